import { CollapsibleList, SectionHeader } from '../common';

/** Retained `items` under a heading that counts the unanswered ones. Renders nothing without any. */
export function InboxSection({ title, items, renderItem }) {
  if (items.length === 0) return null;
  const pendingCount = items.filter(({ isDeleted }) => !isDeleted).length;
  return (
    <>
      <SectionHeader title={title} detail={pendingCount > 0 && String(pendingCount)} />
      <CollapsibleList items={items} getKey={({ id }) => id} renderItem={renderItem} />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { CollapsibleList, SectionHeader } from '../common';
import { RequestCard } from './RequestCard';

/** The `entries` of one category under its heading. Renders nothing without any. */
export function RequestList({ entries }) {
  const { t } = useTranslation();
  if (!entries) return null;

  return (
    <>
      <SectionHeader
        title={t(`requests.sections.${entries[0].category}`)}
        detail={String(entries.length)}
      />
      <CollapsibleList
        items={entries}
        getKey={({ id }) => id}
        renderItem={({ request, outcome }) => <RequestCard request={request} outcome={outcome} />}
      />
    </>
  );
}

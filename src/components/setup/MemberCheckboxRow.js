import { Avatar, Icon, ListRow } from '../common';

/** A member with a checkbox. Other props go to `ListRow`. */
export function MemberCheckboxRow({ member, isChecked, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      showsChevron={false}
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      trailing={
        isChecked ? (
          <Icon name="checkbox-marked" tone="primary" />
        ) : (
          <Icon name="checkbox-blank-outline" />
        )
      }
      {...rowProps}
    />
  );
}

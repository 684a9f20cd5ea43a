import { useTranslation } from 'react-i18next';

import { Avatar, Icon, ListRow } from '../common';

/** A checkbox for one member. `otherPattern` is the one that checking it would replace. */
export function PatternMemberRow({ member, otherPattern, isChecked, onPress }) {
  const { t } = useTranslation();
  const subtitleKey = isChecked ? 'setup.patternMembers.replaces' : 'setup.patternMembers.current';

  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      showsChevron={false}
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={otherPattern && t(subtitleKey, { name: otherPattern.name })}
      subtitleTone={isChecked ? 'warning' : 'muted'}
      trailing={
        isChecked ? (
          <Icon name="checkbox-marked" tone="primary" />
        ) : (
          <Icon name="checkbox-blank-outline" />
        )
      }
      onPress={onPress}
    />
  );
}

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { listSkillNames } from '../../scheduling/members/memberSkills';
import { listAllowedShiftTypes } from '../../scheduling/members/shiftLimits';
import { formatHours } from '../../utils/format/formatHours';
import { formatList } from '../../utils/format/formatNames';
import { Avatar, ListRow, Pill } from '../common';

/** A row has room for one pill, so a leave request moves "Manager" into the subtitle. */
export const MemberRow = memo(function MemberRow({
  member,
  skills,
  patterns,
  shiftTypes,
  hasLeaveRequest,
  onPress,
}) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { active, displayName, weeklyHoursTarget } = member;
  const hasAccount = member.userId !== null;
  const managerLabel = active && member.role === 'manager' && t('teams.roles.manager');
  const details = [
    hasLeaveRequest && managerLabel,
    t(`staff.contracts.${member.contract}`),
    weeklyHoursTarget > 0 ? formatHours(weeklyHoursTarget) : t('staff.noTarget'),
    active && !hasAccount && t('staff.noAccount'),
  ];
  const shiftNames = listAllowedShiftTypes(member, shiftTypes)?.map(({ name }) => name);
  const work = [
    listSkillNames(member, skills).join(', '),
    shiftNames &&
      t('staff.shifts.only', { count: shiftNames.length, shifts: formatList(shiftNames) }),
    patterns.find(({ id }) => id === member.patternId)?.name,
  ];
  const lines = [work, details].map((parts) => parts.filter(Boolean).join(' · '));
  const pill = hasLeaveRequest ? (
    <Pill tone="warning" label={t('staff.leaveRequest')} />
  ) : (
    managerLabel && <Pill tone="primary" label={managerLabel} />
  );
  // With larger text, a trailing pill would leave the name too little width.
  const pillProps = fontScale > 1 ? { titleAccessory: pill } : { trailing: pill };

  return (
    <ListRow
      leading={<Avatar name={displayName} tone={!active && 'muted'} />}
      title={displayName}
      subtitle={lines.filter(Boolean).join('\n')}
      {...pillProps}
      onPress={() => onPress(member)}
    />
  );
});

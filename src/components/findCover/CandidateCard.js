import { useTranslation } from 'react-i18next';

import { useConflictText } from '../../hooks/review/useConflictText';
import { useFairnessText } from '../../hooks/review/useFairnessText';
import { CONFLICT_CODES } from '../../scheduling/rules/conflictRules';
import { formatWeekday } from '../../utils/format/formatDates';
import { formatMinutesAsHours } from '../../utils/format/formatHours';
import { Avatar, OptionCard, Pill } from '../common';

/** A member who could take the shift, with their warnings or else the reasons for their rank. */
export function CandidateCard({ candidate, duty, shiftType, isFirst, selected, onPress }) {
  const { t } = useTranslation();
  const { describeConflict } = useConflictText();
  const { describeDutyCount } = useFairnessText();
  const { member, warnings, hasLeaveRequest } = candidate;

  function describeWarning(conflict) {
    const { code, date, restMinutes, previousShift, nextShift } = conflict;
    const warning = describeConflict(conflict).title;
    if (code !== CONFLICT_CODES.insufficientRest || restMinutes <= 0) return warning;
    return nextShift.date === date
      ? t('findCover.restAfter', { warning, weekday: formatWeekday(previousShift.weekday) })
      : t('findCover.restBefore', { warning, weekday: formatWeekday(nextShift.weekday) });
  }

  function describeCapacity({ assignedMinutes, targetMinutes, overtimeMinutes }) {
    if (targetMinutes === 0) return t('findCover.rested');
    return overtimeMinutes > 0
      ? t('findCover.overtime', { hours: formatMinutesAsHours(overtimeMinutes) })
      : t('findCover.spareHours', { hours: formatMinutesAsHours(targetMinutes - assignedMinutes) });
  }

  function describeDuties({ dutyCount, weekCount }) {
    const duties = duty
      ? describeDutyCount(duty, dutyCount)
      : t('findCover.sameShifts', { count: dutyCount, shift: shiftType.name });
    return t('findCover.dutiesInWeeks', { duties, count: weekCount });
  }

  const warningTexts = warnings.map(describeWarning);
  if (hasLeaveRequest) warningTexts.unshift(t('roster.assign.leaveRequested'));
  const hasWarnings = warningTexts.length > 0;
  const reasons = hasWarnings
    ? warningTexts
    : [describeCapacity(candidate), describeDuties(candidate)];

  return (
    <OptionCard
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      titleAccessory={
        isFirst && !hasWarnings && <Pill tone="success" label={t('findCover.bestFit')} />
      }
      subtitle={reasons.join(' · ')}
      subtitleTone={hasWarnings ? 'warning' : 'muted'}
      selected={selected}
      onPress={onPress}
    />
  );
}

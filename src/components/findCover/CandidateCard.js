import { useTranslation } from 'react-i18next';

import { useConflictText } from '../../hooks/review/useConflictText';
import { useFairnessText } from '../../hooks/review/useFairnessText';
import { useSkillGapText } from '../../hooks/review/useSkillGapText';
import { isGoodFit } from '../../scheduling/cover/findCover';
import { CONFLICT_CODES } from '../../scheduling/rules/conflictRules';
import { formatWeekday } from '../../utils/format/formatDates';
import { formatMinutesAsHours } from '../../utils/format/formatHours';
import { Avatar, OptionCard, Pill } from '../common';

/** A member who could take the shift, with their warnings or else the reasons for their rank. */
export function CandidateCard({ choice, candidate, isFirst }) {
  const { t } = useTranslation();
  const { describeConflict } = useConflictText();
  const { describeDutyCount } = useFairnessText();
  const { describeSkillGap } = useSkillGapText();
  const { context, shift, ranking } = choice;
  const { member, warnings, preference, filledSkillGaps, remainingSkillGaps } = candidate;

  function describeWarning(conflict) {
    const { code, date, restMinutes, previousShift, nextShift } = conflict;
    const warning = describeConflict(conflict).title;
    if (code !== CONFLICT_CODES.insufficientRest || restMinutes <= 0) return warning;
    return nextShift.date === date
      ? t('findCover.restAfter', { warning, weekday: formatWeekday(previousShift.weekday) })
      : t('findCover.restBefore', { warning, weekday: formatWeekday(nextShift.weekday) });
  }

  function describeCapacity({ spareMinutes, overtimeMinutes }) {
    if (spareMinutes === null) return t('findCover.rested');
    return overtimeMinutes > 0
      ? t('findCover.overtime', { hours: formatMinutesAsHours(overtimeMinutes) })
      : t('findCover.spareHours', { hours: formatMinutesAsHours(spareMinutes) });
  }

  function describeDuties({ holidayCount, dutyCount, weekCount }) {
    if (holidayCount !== null) return t('findCover.holidays', { count: holidayCount });
    const duties = ranking.duty
      ? describeDutyCount(ranking.duty, dutyCount)
      : t('findCover.sameShifts', { count: dutyCount, shift: shift.shiftType.name });
    return t('findCover.dutiesInWeeks', { duties, count: weekCount });
  }

  const hasWarnings = !isGoodFit(candidate);
  const reasons = [
    ...filledSkillGaps.map(({ skillId }) => context.skillsById.get(skillId)?.name),
    ...remainingSkillGaps.map((gap) =>
      t('findCover.leavesSkillGap', { shortage: describeSkillGap(context, gap) }),
    ),
    preference && t(`findCover.wishes.${preference.leaveEntry ? 'leave' : preference.kind}`),
    ...(hasWarnings
      ? warnings.map(describeWarning)
      : [describeCapacity(candidate), describeDuties(candidate)]),
  ].filter(Boolean);

  return (
    <OptionCard
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      titleAccessory={
        isFirst && !hasWarnings && <Pill tone="success" label={t('findCover.bestFit')} />
      }
      subtitle={reasons.join(' · ')}
      subtitleTone={hasWarnings ? 'warning' : 'muted'}
      selected={member === choice.selectedMember}
      onPress={() => choice.selectMember(member.id)}
    />
  );
}

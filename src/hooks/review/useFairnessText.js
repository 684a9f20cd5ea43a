import { useTranslation } from 'react-i18next';

import { DUTIES } from '../../scheduling/fairness/duties';
import { HOURS_FLAGS } from '../../scheduling/fairness/fairnessRules';
import { formatMinutesAsHours } from '../../utils/format/formatHours';

/** Describes duty counts, fairness flags and runs in the manager's words. */
export function useFairnessText() {
  const { t } = useTranslation();

  /** "4 nights" */
  function describeDutyCount(duty, count) {
    return t(`review.fairness.duties.${duty}`, { count });
  }

  /** Returns the reason for each flag of a fairness row, hours first. */
  function describeFlags({ duties, hoursFlag, assignedMinutes, targetMinutes }) {
    const dutyReasons = DUTIES.filter((duty) => duties[duty].isFlagged).map((duty) =>
      t('review.fairness.dutyFlag', {
        duties: describeDutyCount(duty, duties[duty].count),
        mean: duties[duty].mean,
      }),
    );
    if (hoursFlag === HOURS_FLAGS.none) return dutyReasons;
    const hours = formatMinutesAsHours(Math.abs(assignedMinutes - targetMinutes));
    return [t(`review.fairness.hoursFlag.${hoursFlag}`, { hours }), ...dutyReasons];
  }

  /** "Third weekend in a row" or "12th weekend in a row" */
  function describeRun({ duty, length }) {
    const position = t([`review.runs.ordinals.${length}`, 'review.runs.number'], {
      count: length,
      ordinal: true,
    });
    return t(`review.runs.${duty}`, { position });
  }

  return { describeDutyCount, describeFlags, describeRun };
}

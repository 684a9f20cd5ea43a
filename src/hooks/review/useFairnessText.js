import { useTranslation } from 'react-i18next';

import { isRealFlag } from '../../scheduling/fairness/flags';
import { formatMinutesAsHours } from '../../utils/format/formatHours';

/** Describes duty counts, fairness flags and runs in the manager's words. */
export function useFairnessText() {
  const { t } = useTranslation();

  /** "4 nights" */
  function describeDutyCount(duty, count) {
    return t(`review.fairness.duties.${duty}`, { count });
  }

  function describeHoursFlag(row, { explanation }) {
    const { hoursFlag, assignedMinutes, targetMinutes, dueMinutes, leaveMinutes } = row;
    const deviationMinutes = Math.abs(assignedMinutes - targetMinutes);
    const values = {
      hours: formatMinutesAsHours(deviationMinutes),
      leave: formatMinutesAsHours(leaveMinutes),
      due: formatMinutesAsHours(dueMinutes),
    };
    if (explanation === 'contract') {
      const context = dueMinutes + leaveMinutes === 0 ? 'none' : undefined;
      return t('review.fairness.hoursFlag.contract', { ...values, context });
    }
    if (hoursFlag === 'over' || leaveMinutes === 0) {
      return t(`review.fairness.hoursFlag.${hoursFlag}`, values);
    }
    const context = leaveMinutes >= deviationMinutes ? 'all' : undefined;
    return t('review.fairness.hoursFlag.leave', { ...values, context });
  }

  function describeDutyFlag(row, { measures, explanation }) {
    const { count, mean, share } = row.duties[measures[0]];
    const values = {
      duties: describeDutyCount(measures[0], count),
      mean,
      share: share && Number(share.toFixed(1)),
      // The last duty is the most specific one.
      kind: t(`review.fairness.kinds.${measures.findLast((name) => name in row.duties)}`),
    };
    const comparison = row.includesHistory ? 'aboveShare' : 'aboveMean';
    if (!measures.includes('freeWeekends')) {
      return t(`review.fairness.dutyFlag.${explanation ?? comparison}`, values);
    }
    const variant = row.duties[measures[0]].isFlagged ? comparison : 'alone';
    return t(`review.fairness.noFreeWeekend.${variant}`, {
      ...values,
      weekendCount: row.weekendRunLength,
    });
  }

  function describeFlag(row, flag) {
    return flag.measures.includes('minutes')
      ? describeHoursFlag(row, flag)
      : describeDutyFlag(row, flag);
  }

  /** Returns the reason for each real flag of a fairness row. */
  function describeFlags(row) {
    return row.flags.filter(isRealFlag).map((flag) => describeFlag(row, flag));
  }

  /** "Third weekend in a row" or "12th weekend in a row" */
  function describeRun({ duty, length }) {
    const position = t([`review.runs.ordinals.${length}`, 'review.runs.number'], {
      count: length,
      ordinal: true,
    });
    return t(`review.runs.${duty}`, { position });
  }

  return { describeDutyCount, describeFlag, describeFlags, describeRun };
}

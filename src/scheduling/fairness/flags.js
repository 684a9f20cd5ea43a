// Turns a fairness row's figures into flags, and says which of them have an explanation.
import { DUTIES, isDuty } from './duties';
import { getDutyFlagLimit, getToleratedMinutes, HOURS_FLAGS } from './fairnessRules';

/**
 * @typedef {object} Flag
 * @property {('minutes' | 'freeWeekends' | import('./duties').Duty)[]} measures What it is about. A
 *   flag about duties is worded by the first.
 * @property {'leave' | 'contract' | 'share' | import('./fairShares').ShareExclusion | null} explanation
 *   Why the fair share or the due hours would not raise it. Null for a real flag.
 */

// Shares are compared in thousandths, so that a floating-point error never moves a boundary.
const SHARE_SCALE = 1000;

export function isRealFlag({ explanation }) {
  return explanation === null;
}

/** Returns the highest count that `share` does not flag. A null `share` flags none. */
export function getShareFlagLimit(share) {
  return share === null ? Infinity : getDutyFlagLimit(Math.round(share * SHARE_SCALE), SHARE_SCALE);
}

/** Returns the `{ min, max }` of assigned minutes that raise no real flag. */
export function getAcceptedMinutes({ targetMinutes, dueMinutes }) {
  if (targetMinutes === 0) return { min: 0, max: Infinity };
  return {
    min: getToleratedMinutes(Math.min(targetMinutes, dueMinutes)).min,
    max: getToleratedMinutes(Math.max(targetMinutes, dueMinutes)).max,
  };
}

function explainHours(row) {
  const { min, max } = getAcceptedMinutes(row);
  if (row.assignedMinutes < min || row.assignedMinutes > max) return null;
  const minutesWithLeave = row.assignedMinutes + row.leaveMinutes;
  const isLeave =
    row.hoursFlag === HOURS_FLAGS.under &&
    minutesWithLeave >= getToleratedMinutes(row.targetMinutes).min;
  return isLeave ? 'leave' : 'contract';
}

function createDutyFlag({ duties, weekendRunLength }, duty) {
  const { count, share, exclusion, isFlagged } = duties[duty];
  if (duty === 'weekend' && weekendRunLength > 0) {
    return { measures: [duty, 'freeWeekends'], explanation: null };
  }
  if (!isFlagged) return null;
  const explanation = count > getShareFlagLimit(share) ? null : (exclusion ?? 'share');
  return { measures: [duty], explanation };
}

function sortRealFlagsFirst(flags) {
  return [...flags.filter(isRealFlag), ...flags.filter((flag) => !isRealFlag(flag))];
}

function isSameFlag(first, second, shifts) {
  const isSameExclusion =
    first.explanation === second.explanation && ![null, 'share'].includes(first.explanation);
  return (
    isSameExclusion ||
    shifts.every((shift) => isDuty(shift, first.measures[0]) === isDuty(shift, second.measures[0]))
  );
}

/**
 * Returns the flags of `row`, real ones first. Duties that count the same `shifts` share one flag,
 * which is real if any of them is.
 *
 * @returns {Flag[]}
 */
export function listFlags(row, shifts) {
  const dutyFlags = DUTIES.map((duty) => createDutyFlag(row, duty)).filter(Boolean);
  const flags = [];
  // The broadest duty is the last.
  for (const flag of sortRealFlagsFirst(dutyFlags.reverse())) {
    const sameFlag = flags.find((otherFlag) => isSameFlag(otherFlag, flag, shifts));
    if (sameFlag) sameFlag.measures.push(...flag.measures);
    else flags.push(flag);
  }
  if (row.hoursFlag === HOURS_FLAGS.none) return flags;
  return sortRealFlagsFirst([{ measures: ['minutes'], explanation: explainHours(row) }, ...flags]);
}

/** Returns the measures of the real flags of `row`. */
export function listFlaggedMeasures(row) {
  return row.flags.filter(isRealFlag).flatMap((flag) => flag.measures);
}

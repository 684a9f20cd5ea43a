// The thresholds of the fairness flags. They compare integers, so rounding never moves a boundary.
import { minutesInHour } from 'date-fns/constants';

export const HOURS_FLAGS = { none: 'none', under: 'under', over: 'over' };

export const HOURS_TOLERANCE_PERCENT = 10;

const DUTY_TOLERANCE_COUNT = 1;
const DUTY_TOLERANCE_PERCENT = 25;

/** Returns 0 for a member with no target. */
export function getTargetMinutes(weeklyHoursTarget, weeks) {
  return Math.round(weeklyHoursTarget * minutesInHour) * weeks;
}

/** Returns the `{ min, max }` of whole minutes that lie within the tolerance of `targetMinutes`. */
export function getToleratedMinutes(targetMinutes) {
  const toleranceMinutes = Math.floor((targetMinutes * HOURS_TOLERANCE_PERCENT) / 100);
  return { min: targetMinutes - toleranceMinutes, max: targetMinutes + toleranceMinutes };
}

/** Exactly ±10% is inside the tolerance, and a `targetMinutes` of 0 is never flagged. */
export function getHoursFlag(assignedMinutes, targetMinutes) {
  if (targetMinutes === 0) return HOURS_FLAGS.none;
  const { min, max } = getToleratedMinutes(targetMinutes);
  if (assignedMinutes < min) return HOURS_FLAGS.under;
  return assignedMinutes > max ? HOURS_FLAGS.over : HOURS_FLAGS.none;
}

/**
 * Returns the highest duty count that is not flagged, for a mean of `total / divisor`. A count is
 * flagged when it exceeds the mean by more than 1 and by more than 25%.
 */
export function getDutyFlagLimit(total, divisor) {
  return Math.max(
    Math.floor(total / divisor) + DUTY_TOLERANCE_COUNT,
    Math.floor((total * (100 + DUTY_TOLERANCE_PERCENT)) / (divisor * 100)),
  );
}

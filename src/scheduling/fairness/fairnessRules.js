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

/** Exactly ±10% is inside the tolerance, and a `targetMinutes` of 0 is never flagged. */
export function getHoursFlag(assignedMinutes, targetMinutes) {
  const deviation = assignedMinutes - targetMinutes;
  const isWithinTolerance = Math.abs(deviation) * 100 <= targetMinutes * HOURS_TOLERANCE_PERCENT;
  if (targetMinutes === 0 || isWithinTolerance) return HOURS_FLAGS.none;
  return deviation < 0 ? HOURS_FLAGS.under : HOURS_FLAGS.over;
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

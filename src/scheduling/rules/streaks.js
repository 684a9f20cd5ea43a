// A streak is all that the sequence rules need to know about the days before a date.
import { isDuty } from '../fairness/duties';
import { HOURS_PER_DAY } from '../../utils/time/dates';

/**
 * @typedef {object} Streak
 * @property {import('../shifts/shifts').Shift | null} lastShift Null once the member is rested.
 * @property {number} workDayCount Days in a row with a shift, up to yesterday.
 * @property {number} offDayCount Days in a row without one, up to yesterday.
 * @property {number} nightCount Nights in a row that ended with `lastShift`.
 * @property {boolean} isAtEdge The days before this run are not planned, so it may be longer.
 */

const CLOCK_CHANGE_HOURS = 1;

/** @type {Streak} The last shift was too long ago for any rule to read it. */
const RESTED_STREAK = {
  lastShift: null,
  workDayCount: 0,
  offDayCount: Infinity,
  nightCount: 0,
  isAtEdge: false,
};

/** @type {Streak} */
export const EDGE_STREAK = { ...RESTED_STREAK, isAtEdge: true };

// The first day off is not counted as rest, since an overnight shift can fill most of it.
function isRested(offDayCount, rules) {
  const restHours = (offDayCount - 1) * HOURS_PER_DAY - CLOCK_CHANGE_HOURS;
  return (
    restHours >= Math.max(rules.minRestHours ?? 0, rules.minRestHoursAfterNights ?? 0) &&
    offDayCount >= (rules.minConsecutiveDaysOff ?? 0)
  );
}

/**
 * Returns `streak` one day later. `shift` is null for a day off.
 *
 * @returns {Streak}
 */
export function extendStreak(streak, shift, rules) {
  if (shift) {
    const previousNightCount = streak.offDayCount === 0 ? streak.nightCount : 0;
    return {
      lastShift: shift,
      workDayCount: streak.workDayCount + 1,
      offDayCount: 0,
      nightCount: isDuty(shift, 'night') ? previousNightCount + 1 : 0,
      isAtEdge: streak.isAtEdge,
    };
  }
  const offDayCount = streak.offDayCount + 1;
  if (isRested(offDayCount, rules)) return RESTED_STREAK;
  return { ...streak, workDayCount: 0, offDayCount, isAtEdge: false };
}

/**
 * Walks `shifts` day by day, and returns `{ dayNumber, streak, shift, shiftIndex }` for each day:
 * the streak before it, its shift or null, and the number of shifts before it. The walk covers the
 * roster, and goes on beyond a planned edge until the member is rested.
 */
export function listStreakSteps(context, shifts, rules) {
  const { firstDayNumber, lastDayNumber, isPlannedBefore, isPlannedAfter } = context;
  const steps = [];
  let shiftIndex = 0;
  let streak = RESTED_STREAK;
  let dayNumber = Math.min(firstDayNumber, shifts[0]?.dayNumber ?? Infinity);

  for (; dayNumber <= lastDayNumber || (isPlannedAfter && streak.lastShift); dayNumber += 1) {
    if (dayNumber === firstDayNumber && !isPlannedBefore) streak = EDGE_STREAK;
    const shift = shifts[shiftIndex]?.dayNumber === dayNumber ? shifts[shiftIndex] : null;
    if (dayNumber >= firstDayNumber) steps.push({ dayNumber, streak, shift, shiftIndex });
    streak = extendStreak(streak, shift, rules);
    if (shift) shiftIndex += 1;
  }
  return steps;
}

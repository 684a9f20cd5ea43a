// The rules that limit a total over any run of consecutive dates.
import { minutesInHour } from 'date-fns/constants';

import { DAYS_PER_WEEK, SATURDAY, SUNDAY } from '../../utils/time/dates';
import { CONFLICT_CODES, createWarning } from './conflictRules';

/**
 * @typedef {object} WindowLimit
 * @property {number} dayCount The length of the window.
 * @property {number} maxTotal
 * @property {(shift: import('../shifts/shifts').Shift, followsWorkDay: boolean) => number} getAmount
 *   What a shift adds to the total. `followsWorkDay` is true if the day before has a shift.
 * @property {object} conflict What is reported, with its `total`, for a window above `maxTotal`.
 */

const SHIFT_LIMIT_DAY_COUNT = 28;
// From a Saturday to the fourth Sunday.
const FOUR_WEEKENDS_DAY_COUNT = 3 * DAYS_PER_WEEK + 2;

/** Returns `{ shift, amount }` for each of a member's `shifts` that adds to a total. */
export function listShiftAmounts(shifts, getAmount) {
  return shifts
    .map((shift, index) => ({
      shift,
      amount: getAmount(shift, shifts[index - 1]?.dayNumber === shift.dayNumber - 1),
    }))
    .filter(({ amount }) => amount > 0);
}

/** @returns {WindowLimit[]} */
export function listHoursLimits({ rules: { maxHoursInSevenDays: limit } }) {
  if (limit === null) return [];
  return [
    {
      dayCount: DAYS_PER_WEEK,
      maxTotal: Math.round(limit * minutesInHour),
      getAmount: (shift) => shift.minutes,
      conflict: createWarning(CONFLICT_CODES.maxHoursInSevenDays, { limit }),
    },
  ];
}

/** Returns 1 for the first shift of a weekend, and otherwise 0. */
export function countWeekendStart({ weekday }, followsWorkDay) {
  return Number(weekday === SATURDAY || (weekday === SUNDAY && !followsWorkDay));
}

/** @returns {WindowLimit[]} */
export function listWeekendLimits({ rules: { maxWeekendsInFour: limit } }) {
  if (limit === null) return [];
  return [
    {
      dayCount: FOUR_WEEKENDS_DAY_COUNT,
      maxTotal: limit,
      getAmount: countWeekendStart,
      conflict: createWarning(CONFLICT_CODES.maxWeekendsInFour, { limit }),
    },
  ];
}

/** @returns {WindowLimit[]} */
export function listShiftLimits({ member }) {
  return member.shiftLimits
    .filter(({ maxCount }) => maxCount > 0)
    .map(({ shiftTypeId, maxCount }) => ({
      dayCount: SHIFT_LIMIT_DAY_COUNT,
      maxTotal: maxCount,
      getAmount: (shift) => Number(shift.shiftType.id === shiftTypeId),
      conflict: createWarning(CONFLICT_CODES.shiftLimit, { limit: maxCount }),
    }));
}

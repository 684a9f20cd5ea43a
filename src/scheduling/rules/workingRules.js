/**
 * The limits that a team sets and a member may override one by one. `null` is off.
 *
 * @typedef {Record<keyof typeof DEFAULT_RULES, number | null>} WorkingRules
 */

export const DEFAULT_RULES = {
  minRestHours: 11,
  minRestHoursAfterNights: 46,
  maxConsecutiveDays: 6,
  maxConsecutiveNights: 4,
  maxHoursInSevenDays: 60,
  maxShiftHours: null,
  maxWeekendsInFour: null,
  minConsecutiveDays: null,
  minConsecutiveDaysOff: null,
};

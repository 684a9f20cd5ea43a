// A duty is a kind of shift that fairness shares out. One shift can be several duties at once.
import { isWeekend } from '../../utils/time/dates';

/** @typedef {'night' | 'weekend' | 'unpopular'} Duty */
/** @typedef {Pick<import('../shifts/shifts').Shift, 'date' | 'shiftType' | 'isPublicHoliday'>} DatedShift */

const DUTY_PREDICATES = {
  night: (shift) => shift.shiftType.category === 'night',
  weekend: (shift) => isWeekend(shift.date),
  unpopular: (shift) => Boolean(shift.shiftType.unpopular || shift.isPublicHoliday),
};

/** @type {Duty[]} */
export const DUTIES = Object.keys(DUTY_PREDICATES);

/** @param {DatedShift} shift */
export function isDuty(shift, duty) {
  return DUTY_PREDICATES[duty](shift);
}

/** Returns `{ night, weekend, unpopular }` with the result of `getValue(duty)` for each. */
export function mapDuties(getValue) {
  const valuesByDuty = {};
  for (const duty of DUTIES) valuesByDuty[duty] = getValue(duty);
  return valuesByDuty;
}

/** @param {DatedShift[]} shifts */
export function countDuties(shifts) {
  return mapDuties((duty) => shifts.filter(DUTY_PREDICATES[duty]).length);
}

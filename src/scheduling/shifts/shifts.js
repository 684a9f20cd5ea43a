import { minutesInDay } from 'date-fns/constants';

import { getMinuteOfDay, isOvernight } from '../../utils/time/clockTimes';
import { addCalendarDays, getWeekday } from '../../utils/time/dates';
import { resolveLocalTime } from '../../utils/time/timeZones';

/**
 * A shift type on one date. It belongs to the date on which it starts.
 *
 * @typedef {object} Shift
 * @property {string} date
 * @property {number} weekday
 * @property {import('../../services/api/schema').ShiftType} shiftType
 * @property {string} lastDate The last date that the shift touches: the next one if overnight.
 * @property {number} startMinute Wall-clock minutes from the midnight that begins `date`.
 * @property {number} minutes Wall-clock length, which a clock change does not affect.
 * @property {number} startsAt Unix milliseconds.
 * @property {number} endsAt Unix milliseconds.
 */

/** Returns (`end` − `start`) mod 24 hours, in minutes. */
export function getShiftMinutes({ start, end }) {
  return (getMinuteOfDay(end) - getMinuteOfDay(start) + minutesInDay) % minutesInDay;
}

/** Returns the category that Setup preselects for these times. */
export function suggestCategory({ start, end }) {
  if (start >= '20:00' || start < '04:00') return 'night';
  if (isOvernight({ start, end }) && end > '03:00') return 'night';
  return start < '12:00' ? 'morning' : 'evening';
}

/** Returns a copy of `shiftTypes` in the order of the day: by start time, then by name. */
export function sortShiftTypes(shiftTypes) {
  return [...shiftTypes].sort(
    (first, second) =>
      getMinuteOfDay(first.start) - getMinuteOfDay(second.start) ||
      first.name.localeCompare(second.name),
  );
}

/** Returns the shift types that pickers offer, in the order of the day. */
export function listActiveShiftTypes(shiftTypes) {
  return sortShiftTypes(shiftTypes.filter((shiftType) => !shiftType.archived));
}

/** @returns {Shift} */
export function createShift(date, shiftType, timeZone) {
  const { start, end } = shiftType;
  const endDate = end < start ? addCalendarDays(date, 1) : date;
  return {
    date,
    weekday: getWeekday(date),
    shiftType,
    lastDate: isOvernight(shiftType) ? endDate : date,
    startMinute: getMinuteOfDay(start),
    minutes: getShiftMinutes(shiftType),
    startsAt: resolveLocalTime(date, start, timeZone),
    endsAt: resolveLocalTime(endDate, end, timeZone),
  };
}

export function isShiftInProgress(shift, now) {
  return shift.startsAt <= now && now < shift.endsAt;
}

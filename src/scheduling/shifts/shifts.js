import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { sumBy } from '../../utils/collections';
import { getClockTime, getMinuteOfDay, isOvernight } from '../../utils/time/clockTimes';
import { addCalendarDays, getDayNumber, getWeekday } from '../../utils/time/dates';
import { resolveLocalTime } from '../../utils/time/timeZones';

/**
 * An unbroken stretch of a shift. A split shift has two.
 *
 * @typedef {object} ShiftPart
 * @property {string} start `HH:mm`.
 * @property {string} end `HH:mm`.
 * @property {number} startMinute Wall-clock minutes from the midnight that begins the shift's date.
 * @property {number} endMinute
 * @property {number} startsAt Unix milliseconds.
 * @property {number} endsAt Unix milliseconds.
 */

/**
 * A shift type on one date, with one assignment's `details` applied. It belongs to the date on which
 * it starts. Its own `ShiftPart` fields run from the outer start to the outer end.
 *
 * @typedef {ShiftPart & ShiftFields} Shift
 *
 * @typedef {object} ShiftFields
 * @property {string} date
 * @property {number} dayNumber
 * @property {number} weekday
 * @property {string} lastDate The last date that the shift touches: the next one if overnight.
 * @property {import('../../services/api/schema').ShiftType} shiftType
 * @property {object | null} details What this shift has in place of its type's values.
 * @property {string} timeZone
 * @property {string} note
 * @property {number} breakMinutes Unpaid.
 * @property {string | null} breakStart Set for a split shift.
 * @property {ShiftPart[]} parts
 * @property {number} spanMinutes Wall-clock length, with the break.
 * @property {number} minutes Paid wall-clock length, which a clock change does not affect.
 * @property {number} elapsedMinutes Paid elapsed time, which a clock change does affect.
 * @property {boolean} [isPublicHoliday] Set by the roster context.
 */

/** Returns (`end` − `start`) mod 24 hours, in minutes. */
export function getSpanMinutes(start, end) {
  return (getMinuteOfDay(end) - getMinuteOfDay(start) + minutesInDay) % minutesInDay;
}

/** True when there is a break that leaves time to work: on both sides of it, if it has a start. */
export function hasValidBreak({ start, end, breakMinutes, breakStart }) {
  if (!breakMinutes || breakStart === start) return false;
  return getSpanMinutes(start, breakStart ?? start) + breakMinutes < getSpanMinutes(start, end);
}

/** Returns the paid minutes of `times`: a shift type, or the values of a form. */
export function getShiftMinutes(times) {
  return getSpanMinutes(times.start, times.end) - (hasValidBreak(times) ? times.breakMinutes : 0);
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

/** @returns {ShiftPart} */
function createPart(date, startMinute, endMinute, timeZone) {
  const [start, end] = [getClockTime(startMinute), getClockTime(endMinute)];
  const getDate = (minute) => (minute < minutesInDay ? date : addCalendarDays(date, 1));
  return {
    start,
    end,
    startMinute,
    endMinute,
    startsAt: resolveLocalTime(getDate(startMinute), start, timeZone),
    endsAt: resolveLocalTime(getDate(endMinute), end, timeZone),
  };
}

/**
 * Resolves an assignment to its times. Each field of `details` overrides the one of `shiftType`.
 * A break that does not fit the result is left out.
 *
 * @returns {Shift}
 */
export function createShift(date, shiftType, timeZone, details = null) {
  const times = { ...shiftType, ...details };
  const { breakMinutes = 0, breakStart = null } = hasValidBreak(times) ? times : {};
  const startMinute = getMinuteOfDay(times.start);
  const spanMinutes = getSpanMinutes(times.start, times.end);
  const span = createPart(date, startMinute, startMinute + spanMinutes, timeZone);

  let parts = [span];
  if (breakStart) {
    const breakMinute = startMinute + getSpanMinutes(times.start, breakStart);
    parts = [
      createPart(date, startMinute, breakMinute, timeZone),
      createPart(date, breakMinute + breakMinutes, span.endMinute, timeZone),
    ];
  }
  const partMinutes = sumBy(parts, (part) => part.endsAt - part.startsAt) / millisecondsInMinute;

  return {
    date,
    dayNumber: getDayNumber(date),
    weekday: getWeekday(date),
    lastDate: isOvernight(times) ? addCalendarDays(date, 1) : date,
    shiftType,
    details,
    timeZone,
    note: details?.note ?? '',
    breakMinutes,
    breakStart,
    parts,
    spanMinutes,
    minutes: getShiftMinutes(times),
    elapsedMinutes: breakStart ? partMinutes : partMinutes - breakMinutes,
    ...span,
  };
}

export function isShiftInProgress(shift, now) {
  return shift.startsAt <= now && now < shift.endsAt;
}

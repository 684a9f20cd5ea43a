// Calendar arithmetic on `YYYY-MM-DD` strings, which also compare correctly with `<` and `>`.
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

export const HOURS_PER_DAY = 24;
export const DAYS_PER_WEEK = 7;

export const SUNDAY = 0;
export const SATURDAY = 6;

// Fairness reads the weekday of every shift in 16 weeks, which have only 112 distinct dates.
const cachedWeekdays = new Map();

/** Returns noon on `date` in the device's zone, for date-fns and pickers. No zone skips noon. */
export function parseDate(date) {
  const [year, month, day] = date.split('-');
  return new Date(Number(year), Number(month) - 1, Number(day), 12);
}

/** Returns the calendar date of `localDate` in the device's zone: the inverse of `parseDate`. */
export function toDateString(localDate) {
  return formatISO(localDate, { representation: 'date' });
}

export function addCalendarDays(date, dayCount) {
  return new Date((getDayNumber(date) + dayCount) * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns `endDate` minus `startDate` in calendar days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseDate(endDate), parseDate(startDate));
}

/** Returns the days from 1970-01-01 to `date`. */
export function getDayNumber(date) {
  return Date.parse(date) / millisecondsInDay;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  if (!cachedWeekdays.has(date)) cachedWeekdays.set(date, parseDate(date).getDay());
  return cachedWeekdays.get(date);
}

export function isWeekend(date) {
  const weekday = getWeekday(date);
  return weekday === SATURDAY || weekday === SUNDAY;
}

export function listDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, dayIndex) => addCalendarDays(startDate, dayIndex));
}

/** Both ends are inclusive, and an end that is not set is no limit. */
export function isDateInRange(date, { startDate, endDate }) {
  return (!startDate || startDate <= date) && (!endDate || date <= endDate);
}

export function areRangesOverlapping(first, second) {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

/** Counts both ends. */
export function countRangeDays({ startDate, endDate }) {
  return countDaysBetween(startDate, endDate) + 1;
}

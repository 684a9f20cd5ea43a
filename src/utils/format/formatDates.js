// Each function takes calendar dates as `YYYY-MM-DD` strings.
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';

import { parseDate } from '../time/dates';

/** Weekday numbers in display order. 0 is Sunday. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

// Every cell of a grid's column has the same long date in its label.
const cachedLongDates = new Map();

/** "Fri 12" */
export function formatShortDate(date) {
  return format(parseDate(date), 'EEE d');
}

/** "12 March" */
export function formatDayAndMonth(date) {
  return format(parseDate(date), 'd MMMM');
}

/** "12 Mar" */
export function formatDayAndShortMonth(date) {
  return format(parseDate(date), 'd MMM');
}

/** "Fri 12 March" */
export function formatDate(date) {
  return format(parseDate(date), 'EEE d MMMM');
}

/** "Friday 12 March" */
export function formatLongDate(date) {
  if (!cachedLongDates.has(date)) cachedLongDates.set(date, format(parseDate(date), 'EEEE d MMMM'));
  return cachedLongDates.get(date);
}

/** "12 March 2027" */
export function formatDateWithYear(date) {
  return format(parseDate(date), 'd MMMM yyyy');
}

/** "Friday 12 March 2027" */
export function formatFullDate(date) {
  return format(parseDate(date), 'EEEE d MMMM yyyy');
}

/** "March", for a `YYYY-MM` month. */
export function formatMonth(month) {
  return format(parseDate(`${month}-01`), 'MMMM');
}

/** "14 May", "8 – 14 March", "29 March – 2 April" or "28 Dec 2026 – 3 Jan 2027" */
export function formatDateRange(startDate, endDate) {
  if (startDate === endDate) return formatDayAndMonth(startDate);

  const start = parseDate(startDate);
  const end = parseDate(endDate);
  if (start.getFullYear() !== end.getFullYear()) {
    return `${format(start, 'd MMM yyyy')} – ${format(end, 'd MMM yyyy')}`;
  }
  const startPattern = start.getMonth() === end.getMonth() ? 'd' : 'd MMMM';
  return `${format(start, startPattern)} – ${formatDayAndMonth(endDate)}`;
}

/** "Friday", for weekday 5. */
export function formatWeekday(weekday) {
  return enUS.localize.day(weekday, { width: 'wide' });
}

/** "Fri", for weekday 5. */
export function formatShortWeekday(weekday) {
  return enUS.localize.day(weekday, { width: 'abbreviated' });
}

/** "F", for weekday 5. */
export function formatNarrowWeekday(weekday) {
  return enUS.localize.day(weekday, { width: 'narrow' });
}

// A roster covers `weeks` blocks of seven days from `startDate`, which may be any weekday.
import { addCalendarDays, countDaysBetween, DAYS_PER_WEEK, listDates } from './dates';

/** Returns the roster's last date. */
export function getRosterEndDate({ startDate, weeks }) {
  return addCalendarDays(startDate, weeks * DAYS_PER_WEEK - 1);
}

export function listRosterDates({ startDate, weeks }) {
  return listDates(startDate, weeks * DAYS_PER_WEEK);
}

/** Returns the zero-based index of the roster week that contains `date`. */
export function getWeekIndex({ startDate }, date) {
  return Math.floor(countDaysBetween(startDate, date) / DAYS_PER_WEEK);
}

export function listWeekDates({ startDate }, weekIndex) {
  return listDates(addCalendarDays(startDate, weekIndex * DAYS_PER_WEEK), DAYS_PER_WEEK);
}

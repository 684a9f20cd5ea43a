// A roster covers `weeks` blocks of seven days from `startDate`, which may be any weekday.
import {
  addCalendarDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  listDates,
} from '../../utils/time/dates';
import { clampValue } from '../../utils/numbers';

const MONDAY = 1;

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

function isRosterOngoing(roster, date) {
  return getRosterEndDate(roster) >= date;
}

/**
 * Finds the week to show for `date`: the one that contains it, else the first week of the next
 * roster, else the last week of the last roster. `rosters` is in date order and not empty.
 */
export function findNearestWeek(rosters, date) {
  const roster = rosters.find((candidate) => isRosterOngoing(candidate, date)) ?? rosters.at(-1);
  const weekIndex = clampValue(getWeekIndex(roster, date), 0, roster.weeks - 1);
  return { roster, weekIndex };
}

/** Returns the week before (`step` −1) or after (`step` 1), on into the next roster, or null. */
export function findAdjacentWeek(rosters, { roster, weekIndex }, step) {
  const adjacentIndex = weekIndex + step;
  if (adjacentIndex >= 0 && adjacentIndex < roster.weeks) {
    return { roster, weekIndex: adjacentIndex };
  }
  const adjacentRoster = rosters[rosters.indexOf(roster) + step];
  if (!adjacentRoster) return null;
  return { roster: adjacentRoster, weekIndex: step > 0 ? 0 : adjacentRoster.weeks - 1 };
}

/** Returns the roster that shares a date with `period`, or null. */
export function findOverlappingRoster(rosters, period) {
  const endDate = getRosterEndDate(period);
  return (
    rosters.find(
      (roster) => roster.startDate <= endDate && isRosterOngoing(roster, period.startDate),
    ) ?? null
  );
}

/** The day after the last roster ends. A first roster starts on the Monday on or after `today`. */
export function suggestStartDate(rosters, today) {
  if (rosters.length > 0) return addCalendarDays(getRosterEndDate(rosters.at(-1)), 1);
  return addCalendarDays(today, (MONDAY - getWeekday(today) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

/** Returns the `{ rosterId, dates }` of each week that starts before `date`, latest first. */
export function listEarlierWeeks(rosters, date) {
  return rosters
    .flatMap((roster) =>
      Array.from({ length: roster.weeks }, (_, index) => ({
        rosterId: roster.id,
        dates: listWeekDates(roster, index),
      })),
    )
    .filter(({ dates }) => dates[0] < date)
    .reverse();
}

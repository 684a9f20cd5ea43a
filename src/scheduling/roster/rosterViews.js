// The Roster tabs show a `day`, a `week` or a `month`, which is a whole roster.
import { findAdjacentWeek, listRosterDates, listWeekDates } from './rosterPeriods';

/** The month of a one-week roster is its week. */
export function resolveRosterView(view, weekCount) {
  return view === 'month' && weekCount === 1 ? 'week' : view;
}

export function listRosterViews(weekCount) {
  return ['day', 'week', 'month'].filter((view) => resolveRosterView(view, weekCount) === view);
}

/**
 * Returns the dates that `view` shows before (`step` −1) or after (`step` 1) `position`, or null at
 * either end of `rosters`. Dates that no roster contains are skipped.
 *
 * @param {{ roster: object, weekIndex: number, selectedDate: string }} position
 */
export function findAdjacentDates(rosters, position, view, step) {
  const { roster, weekIndex, selectedDate } = position;
  if (view === 'month') {
    const adjacentRoster = rosters[rosters.indexOf(roster) + step];
    return adjacentRoster ? listRosterDates(adjacentRoster) : null;
  }
  const adjacentWeek = findAdjacentWeek(rosters, position, step);
  const adjacentDates = adjacentWeek && listWeekDates(adjacentWeek.roster, adjacentWeek.weekIndex);
  if (view === 'week') return adjacentDates;

  const dates = listWeekDates(roster, weekIndex);
  const date = dates[dates.indexOf(selectedDate) + step] ?? adjacentDates?.at(step > 0 ? 0 : -1);
  return date ? [date] : null;
}

import { useState } from 'react';

import {
  findAdjacentWeek,
  findNearestWeek,
  listRosterDates,
  listWeekDates,
} from '../../scheduling/roster/rosterPeriods';
import { useTeamToday } from '../time/useTeamToday';

/**
 * Tracks the week and the day on screen, starting nearest to today.
 *
 * @param {{ startDate: string, weeks: number }[]} rosters Rosters or snapshots, in date order and
 *   not empty.
 */
export function useRosterWeek(rosters) {
  const today = useTeamToday();
  const [requestedDate, selectDate] = useState(null);
  const targetDate = requestedDate ?? today;
  const week = findNearestWeek(rosters, targetDate);
  const { roster, weekIndex } = week;
  const dates = listWeekDates(roster, weekIndex);

  function selectPeriod(periodDates) {
    selectDate(periodDates.includes(today) ? today : periodDates[0]);
  }

  function selectRoster(nextRoster) {
    if (nextRoster.startDate !== roster.startDate) selectPeriod(listRosterDates(nextRoster));
  }

  function createWeekSelector(step) {
    const adjacentWeek = findAdjacentWeek(rosters, week, step);
    if (!adjacentWeek) return null;
    return () => selectPeriod(listWeekDates(adjacentWeek.roster, adjacentWeek.weekIndex));
  }

  return {
    roster,
    weekIndex,
    dates,
    selectedDate: dates.includes(targetDate) ? targetDate : dates[0],
    /** The date that was asked for, which `rosters` need not contain. */
    targetDate,
    selectDate,
    selectRoster,
    /** Null on the first week. */
    selectPreviousWeek: createWeekSelector(-1),
    /** Null on the last week. */
    selectNextWeek: createWeekSelector(1),
  };
}

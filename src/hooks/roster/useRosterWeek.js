import { useMemo, useState } from 'react';

import {
  findNearestWeek,
  listRosterDates,
  listWeekDates,
} from '../../scheduling/roster/rosterPeriods';
import { findAdjacentDates } from '../../scheduling/roster/rosterViews';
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
  const { startDate } = roster;
  const dates = useMemo(() => listWeekDates({ startDate }, weekIndex), [startDate, weekIndex]);
  const selectedDate = dates.includes(targetDate) ? targetDate : dates[0];

  function selectPeriod(periodDates) {
    selectDate(periodDates.includes(today) ? today : periodDates[0]);
  }

  function selectRoster(nextRoster) {
    if (nextRoster.startDate !== roster.startDate) selectPeriod(listRosterDates(nextRoster));
  }

  function createStepHandler(view, step) {
    const adjacentDates = findAdjacentDates(rosters, { ...week, selectedDate }, view, step);
    return adjacentDates && (() => selectPeriod(adjacentDates));
  }

  return {
    roster,
    weekIndex,
    dates,
    selectedDate,
    /** The date that was asked for, which `rosters` need not contain. */
    targetDate,
    selectDate,
    selectRoster,
    selectPeriod,
    /** Returns the handlers that move by one day, week or roster. Each is null at its end. */
    getStepHandlers: (view) => ({
      onPrevious: createStepHandler(view, -1),
      onNext: createStepHandler(view, 1),
    }),
  };
}

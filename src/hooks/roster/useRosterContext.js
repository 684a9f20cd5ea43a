import { useMemo } from 'react';
import { shallow } from 'zustand/shallow';

import { completeRosterContext, createBaseContext } from '../../scheduling/roster/rosterContext';
import { addCalendarDays } from '../../utils/time/dates';
import { useAvailability } from '../availability/availability';
import { useDateAvailability } from '../availability/dateAvailability';
import { useLeave } from '../availability/leave';
import { useMembers } from '../staff/members';
import { useRoster } from './rosters';
import { useSelectedTeam } from '../teams/selectedTeam';
import { useShiftTypes } from '../setup/shiftTypes';
import { useSkills } from '../setup/skills';
import { useSpecialDates } from '../setup/specialDates';

const HISTORY_DAY_COUNT = 84;

/** The latest base context of each roster, keyed by its `boundaryAssignments`, which no edit replaces. */
const cachedBaseContexts = new WeakMap();

/** Memoises `createBaseContext` for all screens that show the roster. */
function getBaseContext(sources) {
  const entry = cachedBaseContexts.get(sources.boundaryAssignments);
  if (shallow(entry?.sources, sources)) return entry.base;

  const { startDate, weeks, frozenShifts, ...teamSources } = sources;
  const base = createBaseContext({ roster: { startDate, weeks, frozenShifts }, ...teamSources });
  cachedBaseContexts.set(sources.boundaryAssignments, { sources, base });
  return base;
}

/** Fair shares count the history's leave and holidays, and the last shift can run into the next day. */
function getPeriodWithHistory({ startDate, endDate }) {
  return {
    startDate: addCalendarDays(startDate, -HISTORY_DAY_COUNT),
    endDate: addCalendarDays(endDate, 1),
  };
}

/**
 * Loads a roster's working copy with the team data that the rules read. `context` is null until
 * all `queries` have data, and `context.roster` is the `RosterDetail`. For managers.
 *
 * @param {{ startDate: string, endDate: string }} [knownPeriod] The roster's dates, with which the
 *   dated lists are requested without waiting for the roster.
 */
export function useRosterContext(rosterId, knownPeriod) {
  const { timeZone, rules } = useSelectedTeam();
  const rosterQuery = useRoster(rosterId);
  const period = rosterQuery.data ?? knownPeriod;
  const periodWithHistory = period ? getPeriodWithHistory(period) : null;
  const queries = [
    rosterQuery,
    useMembers(),
    useShiftTypes(),
    useAvailability(),
    useDateAvailability({ startDate: period?.startDate, endDate: period?.endDate }),
    useLeave(periodWithHistory),
    useSkills(),
    useSpecialDates(periodWithHistory),
  ];
  const [roster, members, shiftTypes, availability, dateAvailability, leave, skills, specialDates] =
    queries.map((query) => query.data);

  const { startDate, weeks, frozenShifts, boundaryAssignments } = roster ?? {};
  const sources = {
    startDate,
    weeks,
    frozenShifts,
    boundaryAssignments,
    timeZone,
    rules,
    members,
    shiftTypes,
    availability,
    dateAvailability,
    leave,
    skills,
    specialDates,
  };
  const base = rules && queries.every((query) => query.data) ? getBaseContext(sources) : null;
  const context = useMemo(
    () => base && completeRosterContext(base, roster, roster.assignments),
    [base, roster],
  );

  return { context, queries };
}

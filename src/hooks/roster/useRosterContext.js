import { useMemo } from 'react';

import { createRosterContext } from '../../scheduling/roster/rosterContext';
import { addCalendarDays } from '../../utils/time/dates';
import { useAvailability } from '../availability/availability';
import { useLeave } from '../availability/leave';
import { useMembers } from '../staff/members';
import { useRoster } from './rosters';
import { useSelectedTeam } from '../teams/selectedTeam';
import { useShiftTypes } from '../setup/shiftTypes';

/** A shift on the roster's last date can run into leave that starts on the next. */
function getLeavePeriod({ startDate, endDate }) {
  return { startDate, endDate: addCalendarDays(endDate, 1) };
}

/**
 * Loads a roster's working copy with the team data that the rules read. `context` is null until
 * all `queries` have data, and `context.roster` is the `RosterDetail`. For managers.
 */
export function useRosterContext(rosterId) {
  const timeZone = useSelectedTeam().timeZone;
  const rosterQuery = useRoster(rosterId);
  const queries = [
    rosterQuery,
    useMembers(),
    useShiftTypes(),
    useAvailability(),
    useLeave(rosterQuery.data ? getLeavePeriod(rosterQuery.data) : null),
  ];
  const [roster, members, shiftTypes, availability, leave] = queries.map((query) => query.data);

  const context = useMemo(() => {
    const sources = { roster, timeZone, members, shiftTypes, availability, leave };
    if (!Object.values(sources).every(Boolean)) return null;
    const { assignments, boundaryAssignments, publishedSetup } = roster;
    return createRosterContext({ ...sources, ...publishedSetup, assignments, boundaryAssignments });
  }, [roster, timeZone, members, shiftTypes, availability, leave]);

  return { context, queries };
}

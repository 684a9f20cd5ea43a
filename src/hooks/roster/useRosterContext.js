import { useMemo } from 'react';

import { createRosterContext, getPublishedSetup } from '../../scheduling/roster/rosterContext';
import { useAvailability } from '../availability/availability';
import { useLeave } from '../availability/leave';
import { useMembers } from '../staff/members';
import { usePublication } from '../review/publications';
import { useRoster } from './rosters';
import { useSelectedTeam } from '../teams/selectedTeam';
import { useShiftTypes } from '../setup/shiftTypes';
import { useTeamToday } from '../time/useTeamToday';

/**
 * Loads a roster's working copy with the team data that the rules read. `context` is null until
 * all `queries` have data, and `context.roster` is the `RosterDetail`. For managers.
 */
export function useRosterContext(rosterId) {
  const timeZone = useSelectedTeam().timeZone;
  const today = useTeamToday();
  const queries = [
    useRoster(rosterId),
    useMembers(),
    useShiftTypes(),
    useAvailability(),
    useLeave(),
  ];
  const [roster, members, shiftTypes, availability, leave] = queries.map((query) => query.data);
  const usesPublishedSetup = Boolean(roster?.publicationId) && roster.endDate < today;
  const publicationQuery = usePublication(usesPublishedSetup ? roster.publicationId : null);
  const snapshot = publicationQuery.data?.snapshot;

  const context = useMemo(() => {
    const sources = { roster, timeZone, members, shiftTypes, availability, leave };
    if (!Object.values(sources).every(Boolean) || (usesPublishedSetup && !snapshot)) return null;
    const { assignments, boundaryAssignments } = roster;
    const publishedSetup = snapshot && getPublishedSetup(shiftTypes, snapshot);
    return createRosterContext({ ...sources, ...publishedSetup, assignments, boundaryAssignments });
  }, [roster, timeZone, members, shiftTypes, availability, leave, usesPublishedSetup, snapshot]);

  return { context, queries: usesPublishedSetup ? [...queries, publicationQuery] : queries };
}

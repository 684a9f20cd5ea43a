import { useMemo } from 'react';

import { createRosterContext, getPublishedSetup } from '../scheduling/rosterContext';
import { useAvailability } from './useAvailability';
import { useLeave } from './useLeave';
import { useMembers } from './useMembers';
import { usePublication } from './usePublications';
import { useRoster } from './useRosters';
import { useSelectedTeam } from './useSelectedTeam';
import { useShiftTypes } from './useShiftTypes';
import { useTeamToday } from './useTeamToday';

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

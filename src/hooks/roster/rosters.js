import { millisecondsInMinute } from 'date-fns/constants';

import { getQueryKey } from '../../services/queryClient';
import { getRosterQuery } from '../../services/rosterEdits/rosterQueries';
import { useServices } from '../../services/ServicesContext';
import { useSelectedTeamId } from '../../stores/selectedTeamStore';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery, useTeamQuery } from '../api/queries';

// The history is the largest response and changes only on a publish, so sheets reuse it for this long.
const HISTORY_STALE_TIME_MS = 10 * millisecondsInMinute;

/** What becomes stale when the server edits a working copy. */
export const ROSTER_RESOURCES = ['rosters', 'roster', 'rosterChanges', 'memberAssignments'];

/** The team's rosters by start date, without their assignments. For managers. */
export function useRosters() {
  return useTeamQuery('rosters', (api, teamId) => api.listRosters(teamId));
}

/** A roster's working copy (`RosterDetail`), including the edits that are still being saved. */
export function useRoster(rosterId) {
  const { api } = useServices();
  const teamId = useSelectedTeamId();
  return useApiQuery({
    ...getRosterQuery(api, teamId, rosterId),
    enabled: Boolean(teamId && rosterId),
  });
}

export function useRosterChanges(rosterId) {
  return useTeamQuery('rosterChanges', (api) => api.getRosterChanges(rosterId), { rosterId });
}

export function useRosterHistory(rosterId) {
  const { api } = useServices();
  return useApiQuery({
    queryKey: getQueryKey('rosterHistory', { teamId: useSelectedTeamId(), rosterId }),
    queryFn: () => api.getRosterHistory(rosterId),
    staleTime: HISTORY_STALE_TIME_MS,
  });
}

/** `mutate({ startDate, weeks })` */
export function useCreateRoster() {
  return useApiMutation({
    request: ({ api, teamId, getClientId }, body) =>
      api.createRoster(teamId, { id: getClientId(), ...body }),
    invalidates: ['rosters'],
  });
}

/** `mutate(id)` */
export function useDeleteRoster() {
  return useApiMutation({
    request: ({ api, teamId }, id) => api.deleteRoster(teamId, id),
    invalidates: ['rosters', 'roster'],
  });
}

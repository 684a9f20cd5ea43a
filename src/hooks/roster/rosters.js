import { millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';

import { getQueryKey } from '../../services/queryClient';
import { getRosterQuery } from '../../services/rosterEdits/rosterQueries';
import { useServices } from '../../services/ServicesContext';
import { useSelectedTeamId } from '../../stores/selectedTeamStore';
import { addCalendarDays } from '../../utils/time/dates';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery, useTeamQuery } from '../api/queries';
import { useTeamToday } from '../time/useTeamToday';
import { useStableCallback } from '../ui/useStableCallback';

const RECENT_DAY_COUNT = 28;

// The history is the largest response and seldom changes, so sheets reuse it for this long.
const HISTORY_STALE_TIME_MS = 10 * millisecondsInMinute;

/** What becomes stale when the server edits a working copy. */
export const ROSTER_RESOURCES = ['rosters', 'roster', 'rosterChanges', 'memberAssignments'];

/**
 * The team's recent and upcoming rosters by start date, without their assignments, after the one
 * roster that precedes them. `includeDate(date)` extends the list back to `date`. For managers.
 */
export function useRosterList() {
  const { api } = useServices();
  const teamId = useSelectedTeamId();
  const today = useTeamToday();
  const [{ startDate, shorterList }, setRange] = useState({
    startDate: addCalendarDays(today, -RECENT_DAY_COUNT),
  });
  const query = useApiQuery({
    queryKey: getQueryKey('rosters', { teamId, startDate }),
    queryFn: () => api.listRosters(teamId, startDate),
    enabled: Boolean(teamId),
    // The shorter list stays on screen while the longer one loads, and if it fails.
    initialData: () => shorterList,
    initialDataUpdatedAt: 0,
  });
  const includeDate = useStableCallback((date) => {
    if (date < startDate) setRange({ startDate: date, shorterList: query.data });
  });
  return { query, startDate, includeDate };
}

/** The query of `useRosterList`, for a screen that needs no older roster. */
export function useRosters() {
  return useRosterList().query;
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

/** Requests a roster during the caller's first render, so that the server works while the screen mounts. */
export function useRosterPrefetch(rosterId) {
  const { api, queryClient } = useServices();
  const teamId = useSelectedTeamId();
  useState(() => queryClient.prefetchQuery(getRosterQuery(api, teamId, rosterId)));
}

export function useRosterChanges(rosterId) {
  return useTeamQuery('rosterChanges', (api) => api.getRosterChanges(rosterId), { rosterId });
}

export function useRosterHistory(rosterId) {
  const { api } = useServices();
  return useApiQuery({
    queryKey: getQueryKey('rosterHistory', { teamId: useSelectedTeamId(), rosterId }),
    queryFn: ({ client, queryKey }) =>
      api.getRosterHistory(rosterId, client.getQueryData(queryKey)),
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

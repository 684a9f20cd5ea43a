import { useQueries } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getQueryKey } from '../../services/queryClient';
import { useServices } from '../../services/ServicesContext';
import {
  getLatestPublicationsQuery,
  pairTeamsWithPublications,
} from '../../services/sharedQueries';
import { useSelectedTeamId } from '../../stores/selectedTeamStore';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery, useTeamQuery } from '../api/queries';
import { ROSTER_RESOURCES } from '../roster/rosters';
import { useTeams } from '../teams/teams';

/** What a publish changes. `team` holds the quota, and `leave` explains a `leave_conflict`. */
export const PUBLISH_RESOURCES = [
  ...ROSTER_RESOURCES,
  'rosterHistory',
  'latestPublications',
  'shiftRequests',
  'team',
  'leave',
];

const NO_TEAMS = [];

const selectPublications = ({ publications }) => publications;

/**
 * The latest version of each current roster of `teamId`, which defaults to the selected team.
 * Available offline; `dataUpdatedAt` is the time of the last successful fetch.
 */
export function useLatestPublications(teamId) {
  const { api } = useServices();
  const selectedTeamId = useSelectedTeamId();
  const queriedTeamId = teamId ?? selectedTeamId;
  return useApiQuery({
    ...getLatestPublicationsQuery(api, queriedTeamId),
    select: selectPublications,
    enabled: Boolean(queriedTeamId),
  });
}

/** Returns `{ team, publications }` for each of the user's teams that has loaded. Available offline. */
export function useAllTeamPublications() {
  const { api } = useServices();
  const { data: teams = NO_TEAMS } = useTeams();
  return useQueries({
    queries: teams.map((team) => getLatestPublicationsQuery(api, team.id)),
    combine: useCallback(
      (results) =>
        pairTeamsWithPublications(
          teams,
          results.map(({ data }) => data),
        ),
      [teams],
    ),
  });
}

export function usePublication(publicationId) {
  return useTeamQuery('publication', (api) => api.getPublication(publicationId), { publicationId });
}

function getAcknowledgmentReportQuery(api, teamId, publicationId) {
  return {
    queryKey: getQueryKey('acknowledgmentReport', { teamId, publicationId }),
    queryFn: () => api.getAcknowledgmentReport(publicationId),
  };
}

export function useAcknowledgmentReport(publicationId) {
  const { api } = useServices();
  return useApiQuery(getAcknowledgmentReportQuery(api, useSelectedTeamId(), publicationId));
}

/** `mutate({ rosterId, expectedRevision })` */
export function usePublishRoster() {
  const { queryClient } = useServices();
  return useApiMutation({
    request: ({ api }, { rosterId, ...body }) => api.publishRoster(rosterId, body),
    // The next screen shows this report, which would otherwise queue behind the refetches.
    applyResult: (publication, { api, teamId }) => {
      queryClient.prefetchQuery(getAcknowledgmentReportQuery(api, teamId, publication.id));
    },
    invalidates: PUBLISH_RESOURCES,
    awaitsRefetch: false,
  });
}

/** `mutate(publicationId)`. A refusal of an outdated version loads the new one. */
export function useAcknowledgePublication() {
  return useApiMutation({
    request: ({ api }, publicationId) => api.acknowledgePublication(publicationId),
    invalidates: ['latestPublications', 'notifications'],
  });
}

/** `mutate(publicationId)` */
export function useSendReminders() {
  return useApiMutation({
    request: ({ api }, publicationId) => api.sendReminders(publicationId),
    invalidates: ['acknowledgmentReport'],
  });
}

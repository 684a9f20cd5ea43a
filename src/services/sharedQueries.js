// Options of the queries that the background task fetches too.
import { getQueryKey } from './queryClient';

export function getTeamsQuery(api) {
  return { queryKey: getQueryKey('teams'), queryFn: () => api.listTeams() };
}

export function getNotificationsQuery(api) {
  return { queryKey: getQueryKey('notifications'), queryFn: () => api.listNotifications() };
}

export function getLatestPublicationsQuery(api, teamId) {
  return {
    queryKey: getQueryKey('latestPublications', { teamId }),
    queryFn: ({ client, queryKey }) =>
      api.listLatestPublications(teamId, client.getQueryData(queryKey)),
  };
}

/** `publicationLists` is in the order of `teams`. A team whose list has not loaded is left out. */
export function pairTeamsWithPublications(teams, publicationLists) {
  return teams
    .map((team, index) => ({ team, publications: publicationLists[index]?.publications }))
    .filter(({ publications }) => publications);
}

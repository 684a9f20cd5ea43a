import { QueryCache, QueryClient } from '@tanstack/react-query';

// Within this time, a component that mounts reuses the data that its screen has just fetched.
const STALE_TIME_MS = 5000;

const ACTIVE_FETCH_FILTERS = { type: 'active', fetchStatus: 'fetching' };

/** A key is one object, so a filter can match on any of its properties. */
export function getQueryKey(resource, parameters) {
  return [{ resource, ...parameters }];
}

/** Marks the named resources as stale, and resolves once those on screen have been refetched. */
export function invalidateResources(queryClient, resources) {
  return invalidateQueries(queryClient, {
    predicate: ({ queryKey }) => resources.includes(queryKey[0].resource),
  });
}

/** `queryClient.invalidateQueries`, which alone would keep the response of a first fetch in flight. */
export function invalidateQueries(queryClient, filters) {
  queryClient.cancelQueries({ ...filters, type: 'inactive' });
  cancelActiveFetches(queryClient, filters);
  return queryClient.invalidateQueries(filters);
}

/** Replaces each fetch in flight for the screen, whose response can be out of date, with a new one. */
export function restartActiveFetches(queryClient) {
  cancelActiveFetches(queryClient);
  return queryClient.refetchQueries(ACTIVE_FETCH_FILTERS);
}

/** The caller must refetch synchronously, so that each cancelled promise resolves with the new fetch. */
function cancelActiveFetches(queryClient, filters) {
  queryClient.cancelQueries(
    { ...filters, ...ACTIVE_FETCH_FILTERS },
    { revert: false, silent: true },
  );
}

/** Calls `onUpdate` with the data of a query of `resource`, each time it is fetched or set. */
function subscribeToResource(queryClient, resource, onUpdate) {
  return queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === 'success' && query.queryKey[0].resource === resource) {
      onUpdate(query.state.data);
    }
  });
}

/** A 403 or 404 is how the app learns of a changed role or a lost membership. */
export function refetchTeamsIfAccessDenied(queryClient, error) {
  if (error.code === 'forbidden' || error.code === 'not_found') {
    invalidateResources(queryClient, ['teams']);
  }
}

export function createQueryClient() {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => {
        if (queryKey[0].teamId) refetchTeamsIfAccessDenied(queryClient, error);
      },
    }),
    // With `networkMode: 'always'` a request fails while offline instead of waiting for a network.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  subscribeToResource(queryClient, 'teams', (teams) => removeFormerTeamQueries(queryClient, teams));
  return queryClient;
}

function removeFormerTeamQueries(queryClient, teams) {
  const teamIds = new Set(teams.map((team) => team.id));
  queryClient.removeQueries({
    predicate: ({ queryKey: [{ teamId }] }) => Boolean(teamId) && !teamIds.has(teamId),
  });
}

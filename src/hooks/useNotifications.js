import { useMutation } from '@tanstack/react-query';

import { invalidateResources } from '../services/queryClient';
import { useServices } from '../services/ServicesContext';
import { getNotificationsQuery } from '../services/sharedQueries';
import { useApiQuery } from './useApiQuery';

/** The user's latest notifications from all teams, newest first. */
export function useNotifications(queryOptions) {
  const { api } = useServices();
  return useApiQuery({ ...getNotificationsQuery(api), ...queryOptions });
}

/** Returns `(ids) => void`. The user did not ask for this write, so a failure is not reported. */
export function useMarkNotificationsRead() {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (ids) => api.markNotificationsRead({ ids }),
    onSuccess: () => invalidateResources(queryClient, ['notifications']),
  }).mutate;
}

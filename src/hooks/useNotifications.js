import { useServices } from '../services/ServicesContext';
import { getNotificationsQuery } from '../services/sharedQueries';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** The user's latest notifications from all teams, newest first. */
export function useNotifications(queryOptions) {
  const { api } = useServices();
  return useApiQuery({ ...getNotificationsQuery(api), ...queryOptions });
}

/** `mutate({ ids })` */
export function useMarkNotificationsRead() {
  return useApiMutation({
    request: ({ api }, body) => api.markNotificationsRead(body),
    invalidates: ['notifications'],
  });
}

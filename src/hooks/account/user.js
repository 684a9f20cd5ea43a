import { getQueryKey } from '../../services/queryClient';
import { useServices } from '../../services/ServicesContext';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/queries';

/** The signed-in user. Available offline. */
export function useUser() {
  const { api } = useServices();
  return useApiQuery({ queryKey: getQueryKey('user'), queryFn: () => api.getUser() });
}

/** `mutate({ displayName?, emailWhenUnread? })` */
export function useUpdateUser() {
  const { queryClient } = useServices();
  return useApiMutation({
    request: ({ api }, body) => api.updateUser(body),
    applyResult: (user) => queryClient.setQueryData(getQueryKey('user'), user),
    invalidates: ['user', 'members', 'colleagues', 'latestPublications'],
  });
}

/** `mutate()` also ends the session. */
export function useDeleteUser() {
  const { session } = useServices();
  return useApiMutation({ request: ({ api }) => api.deleteUser(), applyResult: session.end });
}

import { NavigationContext } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';

import { getQueryKey } from '../../services/queryClient';
import { useServices } from '../../services/ServicesContext';
import { useSelectedTeamId } from '../../stores/selectedTeamStore';
import { useIsSignedIn } from '../../stores/sessionStore';

/** `useQuery` that runs only in a session, and refetches when the enclosing screen gains focus. */
export function useApiQuery({ enabled = true, ...options }) {
  const isEnabled = useIsSignedIn() && enabled;
  const query = useQuery({ ...options, enabled: isEnabled });
  const { refetch } = query;
  // Undefined outside a screen, as in a navigator or a portal, where `useFocusEffect` would throw.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return navigation?.addListener('focus', () => refetch({ cancelRefetch: false }));
  }, [isEnabled, navigation, refetch]);

  return query;
}

/**
 * Reads a resource of the selected team. The query waits until every parameter has a value.
 *
 * @param {string} resource
 * @param {(api: object, teamId: string) => Promise<unknown>} request
 * @param {Record<string, string|null|undefined>} [parameters] What `request` depends on.
 */
export function useTeamQuery(resource, request, parameters) {
  const { api } = useServices();
  const keyParameters = { teamId: useSelectedTeamId(), ...parameters };
  return useApiQuery({
    queryKey: getQueryKey(resource, keyParameters),
    queryFn: () => request(api, keyParameters.teamId),
    enabled: Object.values(keyParameters).every(Boolean),
  });
}

import { NavigationContext } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';

import { getQueryKey } from '../../services/queryClient';
import { useServices } from '../../services/ServicesContext';
import { useSelectedTeamId } from '../../stores/selectedTeamStore';
import { useIsSignedIn } from '../../stores/sessionStore';
import { subscribeToRefreshTicks } from './refreshTicks';

/**
 * `useQuery` that runs only in a session. It refetches when the enclosing screen gains focus, and at
 * an interval while the screen keeps it. It avoids `refetchInterval`, which would take a render of the
 * screen at each change of focus.
 */
export function useApiQuery({ enabled = true, ...options }) {
  const isEnabled = useIsSignedIn() && enabled;
  // Undefined outside a screen, as in a navigator or a portal, where `useFocusEffect` would throw.
  const navigation = useContext(NavigationContext);
  const query = useQuery({ ...options, enabled: isEnabled });
  const { refetch } = query;

  useEffect(() => {
    if (!isEnabled || !navigation) return undefined;
    const refetchIfFocused = () => navigation.isFocused() && refetch({ cancelRefetch: false });
    const removeFocusListener = navigation.addListener('focus', refetchIfFocused);
    const unsubscribeFromTicks = subscribeToRefreshTicks(refetchIfFocused);
    return () => {
      removeFocusListener();
      unsubscribeFromTicks();
    };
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

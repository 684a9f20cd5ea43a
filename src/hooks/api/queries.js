import { NavigationContext } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useContext, useEffect, useSyncExternalStore } from 'react';

import { getQueryKey } from '../../services/queryClient';
import { useServices } from '../../services/ServicesContext';
import { useSelectedTeamId } from '../../stores/selectedTeamStore';
import { useIsSignedIn } from '../../stores/sessionStore';

// With the request's own duration, a change is on screen within 30 seconds.
const REFRESH_INTERVAL_MS = 25_000;

/** `useIsFocused` for a `navigation` that may be undefined. */
function useIsScreenFocused(navigation) {
  const subscribeToFocus = useCallback(
    (onChange) => {
      const removers = ['focus', 'blur'].map((event) => navigation?.addListener(event, onChange));
      return () => removers.forEach((removeListener) => removeListener?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? false);
}

/**
 * `useQuery` that runs only in a session. It refetches when the enclosing screen gains focus, and at
 * an interval while the screen keeps it. A longer `staleTime` lengthens that interval.
 */
export function useApiQuery({ enabled = true, ...options }) {
  const isEnabled = useIsSignedIn() && enabled;
  // Undefined outside a screen, as in a navigator or a portal, where `useFocusEffect` would throw.
  const navigation = useContext(NavigationContext);
  const refetchInterval =
    useIsScreenFocused(navigation) && Math.max(REFRESH_INTERVAL_MS, options.staleTime ?? 0);
  const query = useQuery({ refetchInterval, ...options, enabled: isEnabled });
  const { refetch } = query;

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

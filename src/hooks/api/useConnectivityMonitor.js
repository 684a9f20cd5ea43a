import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { selectIsOffline, useConnectivityStore } from '../../stores/connectivityStore';
import { useOnForeground } from '../ui/useOnForeground';
import { useIsOffline } from './useIsOffline';

const HEALTH_CHECK_INTERVAL_MS = 3000;

// NetInfo's own reachability test polls a third-party host. The app tests its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps the connectivity store current, and makes queries refetch when the app is back online. */
export function useConnectivityMonitor(api) {
  const isOffline = useIsOffline();

  useEffect(() => NetInfo.addEventListener(handleNetworkChange), []);

  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);

  useOnForeground(useCallback(() => checkHealthIfOffline(api), [api]));

  useEffect(() => {
    if (!isOffline) return undefined;
    const intervalId = setInterval(() => checkHealthIfOffline(api), HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [api, isOffline]);
}

/**
 * A response overrides NetInfo, which on iOS misses a reconnection in the background and then
 * returns its stale state from `refresh` too. The API client records `isServerReachable`.
 */
function checkHealthIfOffline(api) {
  if (!selectIsOffline(useConnectivityStore.getState())) return;
  api.getHealth().then(
    () => useConnectivityStore.setState({ isConnected: true }),
    () => {},
  );
}

/** NetInfo also reports changes of signal strength, and `isConnected` is null while unknown. */
function handleNetworkChange(networkState) {
  const isConnected = networkState.isConnected !== false;
  if (isConnected === useConnectivityStore.getState().isConnected) return;
  // A new connection gets a fresh attempt at the server, without waiting for the health check.
  useConnectivityStore.setState({ isConnected, isServerReachable: true });
}

import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useConnectivityStore } from '../../stores/connectivityStore';
import { useIsOffline } from './useIsOffline';

const HEALTH_CHECK_INTERVAL_MS = 3000;

// NetInfo's own reachability test polls a third-party host. The app tests its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps the connectivity store current, and makes queries refetch when the app is back online. */
export function useConnectivityMonitor(api) {
  const isOffline = useIsOffline();
  const needsHealthCheck = useConnectivityStore(
    (state) => state.isConnected && !state.isServerReachable,
  );

  useEffect(() => NetInfo.addEventListener(handleNetworkChange), []);

  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);

  useEffect(() => {
    if (!needsHealthCheck) return undefined;
    // The API client records the outcome of every request in the store, so the result is not needed.
    const intervalId = setInterval(() => api.getHealth().catch(() => {}), HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [api, needsHealthCheck]);
}

/** NetInfo also reports changes of signal strength, and `isConnected` is null while unknown. */
function handleNetworkChange(networkState) {
  const isConnected = networkState.isConnected !== false;
  if (isConnected === useConnectivityStore.getState().isConnected) return;
  // A new connection gets a fresh attempt at the server, without waiting for the health check.
  useConnectivityStore.setState({ isConnected, isServerReachable: true });
}

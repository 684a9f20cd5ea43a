import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useConnectivityMonitor } from '../../hooks/api/useConnectivityMonitor';
import { useIsOffline } from '../../hooks/api/useIsOffline';
import { restartActiveFetches } from '../../services/queryClient';
import { ServicesContext } from '../../services/ServicesContext';
import { useIsSignedIn } from '../../stores/sessionStore';

/**
 * Provides the services and the query cache. It renders its children once the session and the
 * offline cache have been read from the device, which takes no request.
 */
export function DataProvider({ services, children }) {
  const [isRestored, setIsRestored] = useState(false);
  const isOffline = useIsOffline();
  const isSignedIn = useIsSignedIn();

  useConnectivityMonitor(services.api);

  useEffect(() => {
    services.session.restore().then(() => setIsRestored(true));
  }, [services]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      const isActive = appState === 'active';
      // The refetch on focus would reuse a request that was sent before the app was suspended.
      if (isActive) restartActiveFetches(services.queryClient);
      focusManager.setFocused(isActive);
    });
    return () => subscription.remove();
  }, [services]);

  useEffect(() => {
    if (isRestored && isSignedIn && !isOffline) services.rosterEditQueue.sendPendingEdits();
  }, [isOffline, isRestored, isSignedIn, services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        {isRestored && children}
      </QueryClientProvider>
    </ServicesContext>
  );
}

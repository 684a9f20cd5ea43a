import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useIsOffline } from '../../../hooks/api/useIsOffline';

/** A list's `refreshControl`, which refetches `queries`. Android passes the list in `props`. */
export function QueryRefreshControl({ queries, ...props }) {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await Promise.all(queries.map((query) => query.refetch()));
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      // A refetch stays pending for as long as the app is offline.
      refreshing={isRefreshing && !isOffline}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.raisedSurface}
      {...props}
    />
  );
}

import { ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import { useIsOffline } from '../../../hooks/api/useIsOffline';
import { useServices } from '../../../services/ServicesContext';
import { useSelectedTeamStore } from '../../../stores/selectedTeamStore';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

function ErrorFallback({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      style={{ backgroundColor: colors.background }}
    >
      <Button icon="refresh" onPress={resetErrorBoundary}>
        {t('common.retry')}
      </Button>
    </EmptyState>
  );
}

/**
 * Replaces children that throw while rendering with a screen that can mount them again. They then
 * start at the team picker, so that one team's data cannot lock the user out of the app.
 */
export function ErrorBoundary({ children }) {
  const selectTeam = useSelectedTeamStore((state) => state.selectTeam);
  const { queryClient } = useServices();
  const isOffline = useIsOffline();

  function handleReset() {
    selectTeam(null);
    // Cached data may be the cause. Offline it is kept, because nothing could replace it.
    if (!isOffline) queryClient.removeQueries();
  }

  return (
    <ReactErrorBoundary FallbackComponent={ErrorFallback} onReset={handleReset}>
      {children}
    </ReactErrorBoundary>
  );
}

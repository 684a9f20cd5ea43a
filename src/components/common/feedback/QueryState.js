import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../../hooks/api/useIsOffline';
import { getErrorMessage } from '../../../services/api/errorMessages';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';
import { Note } from './Note';
import { Skeleton } from './Skeleton';

export function hasData(query) {
  return query.data !== undefined;
}

/**
 * Renders its children once all `queries` have data, cached or fresh; until then the offline,
 * error or loading state. Children may be a function, which is called only when the data is there.
 * `inline` shows the offline and error states as a note, for a part of a screen.
 */
export function QueryState({ queries, skeleton = <Skeleton />, inline, children }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const incompleteQueries = queries.filter((query) => !hasData(query));
  const failedQueries = incompleteQueries.filter((query) => query.error);

  if (incompleteQueries.length === 0) return typeof children === 'function' ? children() : children;

  if (isOffline) {
    const Message = inline ? Note : EmptyState;
    return (
      <Message
        icon="cloud-off-outline"
        tone="muted"
        title={t('common.offline.noDataTitle')}
        message={t('common.offline.noDataMessage')}
      />
    );
  }

  if (failedQueries.length === 0) return skeleton;

  const errorProps = {
    icon: 'alert-circle-outline',
    tone: 'error',
    title: t('common.loadFailed'),
    message: getErrorMessage(failedQueries[0].error),
  };
  const handleRetry = () => failedQueries.forEach((query) => query.refetch());

  if (inline) {
    const action = (
      <Button compact destructive mode="text" onPress={handleRetry}>
        {t('common.retry')}
      </Button>
    );
    return <Note {...errorProps} action={action} />;
  }

  return (
    <EmptyState {...errorProps}>
      <Button icon="refresh" onPress={handleRetry}>
        {t('common.retry')}
      </Button>
    </EmptyState>
  );
}

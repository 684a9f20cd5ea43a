import { useTranslation } from 'react-i18next';

import { Button, Note } from '../common';

/** Says that counts leave out the published weeks, because `historyQuery` failed. */
export function HistoryErrorNote({ historyQuery }) {
  const { t } = useTranslation();
  return (
    <Note
      tone="warning"
      icon={null}
      message={t('review.fairness.historyFailed')}
      action={
        <Button
          compact
          mode="text"
          loading={historyQuery.isFetching}
          onPress={() => historyQuery.refetch()}
        >
          {t('common.retry')}
        </Button>
      }
    />
  );
}

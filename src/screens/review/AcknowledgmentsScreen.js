import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AcknowledgmentList } from '../../components/acknowledgments/AcknowledgmentList';
import { AcknowledgmentSummary } from '../../components/acknowledgments/AcknowledgmentSummary';
import { RemindButton } from '../../components/acknowledgments/RemindButton';
import { SharePublicationButton } from '../../components/acknowledgments/SharePublicationButton';
import { Button, EmptyState, Note, QueryRefreshControl, Screen } from '../../components/common';
import { useAcknowledgmentReport } from '../../hooks/review/publications';
import { showToast } from '../../services/toast';

/** `route.params.pushFailed` is set when the publish that led here notified nobody. */
export function AcknowledgmentsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const reportQuery = useAcknowledgmentReport(route.params.publicationId);
  const [failedPushKind, setFailedPushKind] = useState(
    route.params.pushFailed ? 'publication' : null,
  );
  const report = reportQuery.data;
  const hasPendingMembers = report?.acknowledgedCount < report?.recipientCount;

  function handleReminderResult({ pushFailed, recipientCount }) {
    setFailedPushKind(pushFailed ? 'reminder' : null);
    if (pushFailed) return;
    const message = t('acknowledgments.reminderSent', { count: recipientCount });
    showToast({ type: 'success', message });
  }

  const reminderFooter = hasPendingMembers && (
    <>
      {failedPushKind && (
        <Note
          tone="warning"
          icon="bell-off-outline"
          title={t(`acknowledgments.pushFailed.${failedPushKind}`)}
          message={t('acknowledgments.pushFailed.message')}
        />
      )}
      <RemindButton report={report} onResult={handleReminderResult} />
    </>
  );
  const shareFooter = report?.members.some(({ hasAccount }) => !hasAccount) && (
    <SharePublicationButton hasLabel publicationId={report.publicationId} />
  );

  return (
    <Screen
      title={t('acknowledgments.title')}
      actions={report && <SharePublicationButton publicationId={report.publicationId} />}
      queries={[reportQuery]}
      scrollable={false}
      footer={reminderFooter || shareFooter}
    >
      {() => (
        <AcknowledgmentList
          members={report.members}
          refreshControl={<QueryRefreshControl queries={[reportQuery]} />}
        >
          <AcknowledgmentSummary report={report} />
          {report.recipientCount === 0 && (
            <EmptyState
              icon="account-multiple-plus-outline"
              title={t('acknowledgments.emptyTitle')}
              message={t('acknowledgments.emptyMessage')}
            >
              <Button
                mode="contained-tonal"
                onPress={() => navigation.popTo('Main', { screen: 'StaffTab' })}
              >
                {t('acknowledgments.invite')}
              </Button>
            </EmptyState>
          )}
          {report.recipientCount > 0 && !hasPendingMembers && (
            <Note tone="success" title={t('acknowledgments.complete')} />
          )}
        </AcknowledgmentList>
      )}
    </Screen>
  );
}

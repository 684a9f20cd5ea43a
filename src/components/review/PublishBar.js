import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { PUBLISH_PROMPTS, usePublishFlow } from '../../hooks/review/usePublishFlow';
import { useRosterEditor } from '../../hooks/rosterEditor/useRosterEditor';
import { useChangeAnnouncement } from '../../hooks/ui/useChangeAnnouncement';
import { formatDateRange, formatDayAndMonth } from '../../utils/format/formatDates';
import { UpgradeSheet } from '../billing/UpgradeSheet';
import { Button, ConfirmDialog, FittedText, Note, ToneText } from '../common';

/** The footer of Review: Publish, beside the remaining quota or the reason that it is disabled. */
export function PublishBar({
  roster,
  quota,
  shiftCount,
  blockingCount,
  gapCount,
  onPublished,
  onOpenAcknowledgments,
}) {
  const { t } = useTranslation();
  const { isSaving, saveError, retrySave } = useRosterEditor(roster.id);
  const flow = usePublishFlow({ roster, quota, onPublished });
  const resetDate = formatDayAndMonth(quota.resetsOn);
  const hasFailedSave = isSaving && Boolean(saveError);
  const isEmpty = roster.version === 0 && shiftCount === 0;
  const isUpToDate = roster.status === 'published' && blockingCount === 0 && !flow.isPublishing;

  function describeStatus() {
    if (hasFailedSave) return { text: t('review.publish.notSaved'), tone: 'error' };
    if (isSaving) return { text: t('review.publish.saving') };
    if (isUpToDate) {
      const title = t('review.publish.upToDate', { version: roster.version });
      return { title, text: t('review.publish.noChanges'), tone: 'success' };
    }
    if (isEmpty) return { text: t('review.publish.empty') };
    if (blockingCount > 0) {
      return { text: t('review.publish.blocked', { count: blockingCount }), tone: 'error' };
    }
    if (flow.remainingCount === Infinity) return { text: t('review.publish.unlimited') };
    return {
      text: t('review.publish.quota', { count: flow.remainingCount, resetDate }),
      tone: flow.remainingCount === 0 ? 'warning' : 'muted',
    };
  }

  function renderAction() {
    if (hasFailedSave) {
      return (
        <Button icon="refresh" onPress={retrySave}>
          {t('review.publish.saveAgain')}
        </Button>
      );
    }
    if (isUpToDate) {
      return (
        <Button mode="contained-tonal" onPress={onOpenAcknowledgments}>
          {t('acknowledgments.title')}
        </Button>
      );
    }
    return (
      <Button
        icon="send"
        requiresConnection
        disabled={isSaving || isEmpty || blockingCount > 0}
        loading={flow.isPublishing}
        onPress={flow.requestPublish}
      >
        {t('review.publish.action')}
      </Button>
    );
  }

  const status = describeStatus();
  useChangeAnnouncement(status.text);
  const confirmSentences = [
    gapCount > 0 && t('review.publish.confirmGaps', { count: gapCount }),
    t('review.publish.confirmMessage', { resetDate }),
  ];
  return (
    <>
      {flow.prompt === PUBLISH_PROMPTS.staleRevision && (
        <Note
          tone="warning"
          title={t('review.publish.staleTitle')}
          message={t('review.publish.staleMessage')}
        />
      )}
      <View style={styles.bar}>
        <View style={styles.text}>
          <FittedText variant="titleMedium" tone="neutral">
            {status.title ?? formatDateRange(roster.startDate, roster.endDate)}
          </FittedText>
          <ToneText tone={status.tone}>{status.text}</ToneText>
        </View>
        {renderAction()}
      </View>
      <ConfirmDialog
        visible={flow.prompt === PUBLISH_PROMPTS.confirmation}
        title={t('review.publish.confirmTitle')}
        message={confirmSentences.filter(Boolean).join(' ')}
        confirmLabel={t('review.publish.confirmAction')}
        requiresConnection
        onConfirm={flow.confirmPublish}
        onDismiss={flow.dismissPrompt}
      />
      <UpgradeSheet
        visible={flow.prompt === PUBLISH_PROMPTS.upgrade}
        reason={t('review.publish.upgradeReason', { resetDate })}
        onDismiss={flow.dismissPrompt}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});

import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateCalendarFeed, useRevokeCalendarFeed } from '../../hooks/myShifts/calendarFeed';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { Button, ButtonRow, ConfirmDialog, IconButton, Note, Sheet, ToneText } from '../common';

function CalendarFeedSheet({ onRevoke, onDismiss }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { name } = useSelectedTeam();
  const createFeedToOpen = useCreateCalendarFeed();
  const createFeedToCopy = useCreateCalendarFeed();

  async function copyUrl(url, toast) {
    await Clipboard.setStringAsync(url);
    showToast(toast);
    onDismiss();
  }

  // The `webcal` scheme subscribes, where `https` would import once. Android may have no app for it.
  function openFeed({ url }) {
    sharing
      .openUrl(url.replace(/^https?:/, 'webcal:'))
      .then(onDismiss, () => copyUrl(url, { type: 'info', message: t('myShifts.calendar.noApp') }));
  }

  function copyFeed({ url }) {
    copyUrl(url, { type: 'success', message: t('myShifts.calendar.copied') });
  }

  const footer = (
    <>
      <ButtonRow>
        <Button
          mode="outlined"
          requiresConnection
          loading={createFeedToCopy.isPending}
          onPress={() => createFeedToCopy.mutate(undefined, { onSuccess: copyFeed })}
        >
          {t('myShifts.calendar.copy')}
        </Button>
        <Button
          requiresConnection
          loading={createFeedToOpen.isPending}
          onPress={() => createFeedToOpen.mutate(undefined, { onSuccess: openFeed })}
        >
          {t('myShifts.calendar.open')}
        </Button>
      </ButtonRow>
      <Button mode="text" compact destructive requiresConnection onPress={onRevoke}>
        {t('myShifts.calendar.revoke')}
      </Button>
    </>
  );

  return (
    <Sheet title={t('myShifts.calendar.title')} footer={footer} onDismiss={onDismiss}>
      <ToneText variant="bodyMedium">{t('myShifts.calendar.message', { name })}</ToneText>
      <Note tone="muted" icon="lock-outline" message={t('myShifts.calendar.secret')} />
    </Sheet>
  );
}

function RevokeFeedDialog({ onDismiss }) {
  const { t } = useTranslation();
  const revokeFeed = useRevokeCalendarFeed();

  function handleRevoked() {
    showToast({ type: 'success', message: t('myShifts.calendar.revoked') });
    onDismiss();
  }

  return (
    <ConfirmDialog
      title={t('myShifts.calendar.revokeTitle')}
      message={t('myShifts.calendar.revokeMessage')}
      confirmLabel={t('myShifts.calendar.revokeConfirm')}
      destructive
      requiresConnection
      loading={revokeFeed.isPending}
      onConfirm={() => revokeFeed.mutate(undefined, { onSuccess: handleRevoked })}
      onDismiss={onDismiss}
    />
  );
}

/** A header action for the user's secret calendar address in the selected team. */
export function CalendarFeedButton() {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState(null);
  const handleDismiss = () => setOverlay(null);

  return (
    <>
      <IconButton
        icon="calendar-sync-outline"
        label={t('myShifts.calendar.title')}
        onPress={() => setOverlay('sheet')}
      />
      {overlay === 'sheet' && (
        <CalendarFeedSheet onRevoke={() => setOverlay('revoke')} onDismiss={handleDismiss} />
      )}
      {overlay === 'revoke' && <RevokeFeedDialog onDismiss={handleDismiss} />}
    </>
  );
}

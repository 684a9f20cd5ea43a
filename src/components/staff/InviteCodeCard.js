import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { SPACING } from '../../constants/theme';
import { useRegenerateInviteCode } from '../../hooks/teams/teams';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { Card, ConfirmDialog, IconButton, ToneText } from '../common';

/** `team` is the manager's view of the team, which has the `inviteCode`. */
export function InviteCodeCard({ team: { name, inviteCode } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sharing } = useServices();
  const regenerateInviteCode = useRegenerateInviteCode();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleCopy() {
    await Clipboard.setStringAsync(inviteCode);
    showToast({ type: 'success', message: t('staff.invite.copied') });
  }

  function handleShare() {
    sharing.shareText(t('staff.invite.message', { name, inviteCode }));
  }

  function handleRegenerate() {
    regenerateInviteCode.mutate(undefined, { onSuccess: () => setIsConfirming(false) });
  }

  return (
    <Card style={styles.card}>
      <View>
        <ToneText>{t('staff.invite.title')}</ToneText>
        <Text
          selectable
          variant="headlineSmall"
          // Spaces make a screen reader spell the code.
          aria-label={[...inviteCode].join(' ')}
          style={[styles.code, { color: colors.primary }]}
        >
          {`${inviteCode.slice(0, 3)} ${inviteCode.slice(3)}`}
        </Text>
      </View>
      <View style={styles.actions}>
        <IconButton tonal icon="content-copy" label={t('staff.invite.copy')} onPress={handleCopy} />
        <IconButton
          tonal
          icon="share-variant"
          label={t('staff.invite.share')}
          onPress={handleShare}
        />
        <IconButton
          tonal
          requiresConnection
          icon="refresh"
          label={t('staff.invite.regenerate')}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmDialog
        visible={isConfirming}
        requiresConnection
        title={t('staff.invite.regenerateTitle')}
        message={t('staff.invite.regenerateMessage')}
        confirmLabel={t('staff.invite.regenerateConfirm')}
        loading={regenerateInviteCode.isPending}
        onConfirm={handleRegenerate}
        onDismiss={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 0,
  },
  code: { fontWeight: '700', letterSpacing: SPACING.xxs },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});

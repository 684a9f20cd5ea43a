import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useRestoreMember } from '../../hooks/staff/members';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { showToast } from '../../services/toast';
import { formatDateWithYear } from '../../utils/format/formatDates';
import { Button, EmptyState } from '../common';
import { DeleteMemberDialog, RemoveMemberDialog } from './MemberExitDialogs';

const ICONS_BY_STATUS = { left: 'account-arrow-right-outline', removed: 'account-off-outline' };

/** A member who left or was removed. */
export function FormerMember({ member }) {
  const { t } = useTranslation();
  const restoreMember = useRestoreMember();
  const today = useTeamToday();
  const hasEnded = member.status === 'left' && member.endDate !== null && member.endDate < today;
  const reason = hasEnded ? 'ended' : member.status;
  const [dialog, setDialog] = useState(null);
  const dialogProps = { member, onDismiss: () => setDialog(null) };

  function handleRestore() {
    const message = t('staff.restore.done', { name: member.displayName });
    restoreMember.mutate(member.id, { onSuccess: () => showToast({ type: 'success', message }) });
  }

  return (
    <EmptyState
      icon={ICONS_BY_STATUS[member.status]}
      tone="muted"
      title={t(`staff.former.${reason}.title`, {
        date: hasEnded && formatDateWithYear(member.endDate),
      })}
      message={t(`staff.former.${reason}.message`)}
    >
      <View style={styles.actions}>
        <Button
          requiresConnection
          mode="contained-tonal"
          icon="restore"
          loading={restoreMember.isPending}
          onPress={handleRestore}
        >
          {t('staff.restore.confirm')}
        </Button>
        {reason === 'left' && (
          <Button destructive requiresConnection mode="text" onPress={() => setDialog('remove')}>
            {t('staff.block.title')}
          </Button>
        )}
        {member.deletable && (
          <Button destructive requiresConnection mode="text" onPress={() => setDialog('delete')}>
            {t('staff.delete.title')}
          </Button>
        )}
      </View>
      {dialog === 'remove' && <RemoveMemberDialog action="block" {...dialogProps} />}
      {dialog === 'delete' && <DeleteMemberDialog {...dialogProps} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.xs },
});

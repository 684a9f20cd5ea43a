import { useTranslation } from 'react-i18next';

import { useRestoreMember } from '../../hooks/staff/members';
import { showToast } from '../../services/toast';
import { Button, EmptyState } from '../common';

export function RemovedMember({ member }) {
  const { t } = useTranslation();
  const restoreMember = useRestoreMember();

  function handleRestore() {
    const message = t('staff.restore.done', { name: member.displayName });
    restoreMember.mutate(member.id, { onSuccess: () => showToast({ type: 'success', message }) });
  }

  return (
    <EmptyState
      icon="account-off-outline"
      tone="muted"
      title={t('staff.restore.title')}
      message={t('staff.restore.message')}
    >
      <Button
        requiresConnection
        mode="contained-tonal"
        icon="restore"
        loading={restoreMember.isPending}
        onPress={handleRestore}
      >
        {t('staff.restore.confirm')}
      </Button>
    </EmptyState>
  );
}

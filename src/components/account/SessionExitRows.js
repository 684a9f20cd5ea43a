import { useTranslation } from 'react-i18next';

import { useDeleteUser } from '../../hooks/account/user';
import { useSignOut } from '../../hooks/account/session';
import { useTeams } from '../../hooks/teams/teams';
import { showToast } from '../../services/toast';
import { selectHasUnsavedEdits, useRosterEditStore } from '../../stores/rosterEditStore';
import { ConfirmRow, Note } from '../common';
import { DepartureRow } from '../teams/DepartureRow';

export function SignOutRow() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const hasUnsavedEdits = useRosterEditStore(selectHasUnsavedEdits);

  return (
    <ConfirmRow
      icon="logout"
      title={t('account.signOut')}
      dialog={{
        title: t('account.signOutTitle'),
        message: t('account.signOutMessage'),
        children: hasUnsavedEdits && (
          <Note
            tone="error"
            title={t('account.unsavedEditsTitle')}
            message={t('account.unsavedEditsMessage')}
          />
        ),
        onConfirm: signOut.mutate,
      }}
    />
  );
}

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const { data: teams = [] } = useTeams();
  const deleteUser = useDeleteUser();
  const onSuccess = () => showToast({ type: 'info', message: t('account.deleted') });

  return (
    <DepartureRow
      teams={teams}
      icon="trash-can-outline"
      title={t('account.delete')}
      dialog={{
        title: t('account.deleteTitle'),
        message: t('account.deleteMessage'),
        loading: deleteUser.isPending,
        onConfirm: () => deleteUser.mutate(undefined, { onSuccess }),
      }}
    />
  );
}

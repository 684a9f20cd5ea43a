import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeleteMember, useRemoveMember } from '../../hooks/staff/members';
import { showToast } from '../../services/toast';
import { ConfirmDialog, Note } from '../common';

/** `action` selects the wording: `'remove'` for an active member, `'block'` for one who left. */
export function RemoveMemberDialog({ action, member: { id, displayName: name }, onDismiss }) {
  const { t } = useTranslation();
  const removeMember = useRemoveMember();

  function handleSuccess() {
    onDismiss();
    showToast({ type: 'success', message: t(`staff.${action}.done`, { name }) });
  }

  return (
    <ConfirmDialog
      destructive
      requiresConnection
      title={t(`staff.${action}.confirmTitle`, { name })}
      message={t(`staff.${action}.confirmMessage`)}
      confirmLabel={t(`staff.${action}.confirm`)}
      loading={removeMember.isPending}
      onConfirm={() => removeMember.mutate(id, { onSuccess: handleSuccess })}
      onDismiss={onDismiss}
    >
      <Note icon="key-outline" message={t('staff.invite.replacedOnRemoval')} />
    </ConfirmDialog>
  );
}

export function DeleteMemberDialog({ member: { id, displayName: name }, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteMember = useDeleteMember();

  function handleSuccess() {
    navigation.goBack();
    showToast({ type: 'success', message: t('staff.delete.done', { name }) });
  }

  return (
    <ConfirmDialog
      destructive
      requiresConnection
      title={t('staff.delete.confirmTitle', { name })}
      message={t('staff.delete.confirmMessage')}
      confirmLabel={t('staff.delete.confirm')}
      loading={deleteMember.isPending}
      onConfirm={() => deleteMember.mutate(id, { onSuccess: handleSuccess })}
      onDismiss={onDismiss}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLinkMember } from '../../hooks/useMembers';
import { getErrorMessage } from '../../services/api/errorMessages';
import { showToast } from '../../services/toast';
import { ConfirmDialog, Note } from '../common';

/** Shows the account's e-mail address, because anyone with the invite code can choose any name. */
export function LinkDialog({ nameOnlyMember, joinedMember, onDismiss }) {
  const { t } = useTranslation();
  const linkMember = useLinkMember();
  const [conflictError, setConflictError] = useState(null);
  const names = { name: joinedMember.displayName, entryName: nameOnlyMember.displayName };

  function handleSuccess() {
    showToast({ type: 'success', message: t('staff.link.linked', names) });
    onDismiss();
  }

  function handleConfirm() {
    linkMember.mutate(
      { id: nameOnlyMember.id, joinedMembershipId: joinedMember.id },
      { onSuccess: handleSuccess, errorHandlers: { link_conflict: setConflictError } },
    );
  }

  return (
    <ConfirmDialog
      requiresConnection
      title={t('staff.link.confirmTitle')}
      message={t('staff.link.confirmMessage', { ...names, email: joinedMember.email })}
      confirmLabel={t('staff.link.confirm')}
      loading={linkMember.isPending}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    >
      {conflictError && <Note tone="error" message={getErrorMessage(conflictError)} />}
    </ConfirmDialog>
  );
}

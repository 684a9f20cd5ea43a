import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLinkMember } from '../../hooks/staff/members';
import { getErrorMessage } from '../../services/api/errorMessages';
import { showToast } from '../../services/toast';
import { Avatar, ConfirmDialog, ListRow, Note } from '../common';

/** Shows the account's e-mail address, because anyone with the invite code can choose any name. */
export function LinkDialog({ nameOnlyMember, joinedMember, onLinked, onDismiss }) {
  const { t } = useTranslation();
  const linkMember = useLinkMember();
  const [conflictError, setConflictError] = useState(null);

  function handleSuccess(linkedMember) {
    const message = t('staff.link.linked', { name: joinedMember.displayName });
    showToast({ type: 'success', message });
    onDismiss();
    onLinked?.(linkedMember);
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
      message={t('staff.link.confirmMessage')}
      confirmLabel={t('staff.link.confirm')}
      loading={linkMember.isPending}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    >
      <ListRow
        leading={<Avatar name={joinedMember.displayName} />}
        title={joinedMember.displayName}
        subtitle={joinedMember.email}
        style={styles.member}
      />
      <ListRow
        leading={<Avatar name={nameOnlyMember.displayName} tone="muted" />}
        title={nameOnlyMember.displayName}
        subtitle={t('staff.link.addedByName')}
        style={styles.member}
      />
      {conflictError && <Note tone="error" message={getErrorMessage(conflictError)} />}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  member: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});

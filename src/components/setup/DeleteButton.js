import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, IconButton } from '../common';

/**
 * A header button that deletes `record` through `mutation` once the user has confirmed `message`.
 * `blockedDialog`, the props of a `ConfirmDialog`, replaces the confirmation while deleting is not allowed.
 */
export function DeleteButton({ label, record, message, blockedDialog, mutation, onDeleted }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const handleDismiss = () => setIsOpen(false);

  function handleDeleted() {
    handleDismiss();
    onDeleted();
  }

  function handleBlockedConfirm() {
    handleDismiss();
    blockedDialog.onConfirm();
  }

  return (
    <>
      <IconButton
        requiresConnection
        icon="trash-can-outline"
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && blockedDialog && (
        <ConfirmDialog
          {...blockedDialog}
          onConfirm={handleBlockedConfirm}
          onDismiss={handleDismiss}
        />
      )}
      {isOpen && !blockedDialog && (
        <ConfirmDialog
          destructive
          requiresConnection
          title={t('setup.deleteTitle', { name: record.name })}
          message={message}
          confirmLabel={t('common.delete')}
          loading={mutation.isPending}
          onConfirm={() => mutation.mutate(record.id, { onSuccess: handleDeleted })}
          onDismiss={handleDismiss}
        />
      )}
    </>
  );
}

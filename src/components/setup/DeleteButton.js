import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, IconButton } from '../common';

/**
 * A header button that deletes `record` through `mutation` once the user has confirmed `message`.
 * `refusal`, the props of a `ConfirmDialog`, replaces the confirmation while deleting is not allowed.
 */
export function DeleteButton({ label, record, message, refusal, mutation, onDeleted }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const handleDismiss = () => setIsOpen(false);

  function handleDeleted() {
    handleDismiss();
    onDeleted();
  }

  function handleRefusalConfirm() {
    handleDismiss();
    refusal.onConfirm();
  }

  return (
    <>
      <IconButton
        requiresConnection
        icon="trash-can-outline"
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && refusal && (
        <ConfirmDialog {...refusal} onConfirm={handleRefusalConfirm} onDismiss={handleDismiss} />
      )}
      {isOpen && !refusal && (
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

import { useIsMutating } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

/**
 * `guard` is the result of `useUnsavedChangesGuard`. A request in flight cannot be discarded, so the
 * dialog waits for it, and opens only if the save fails.
 */
export function UnsavedChangesDialog({ guard }) {
  const { t } = useTranslation();
  const isSaving = useIsMutating() > 0;
  return (
    <ConfirmDialog
      visible={guard.isBlocking && !isSaving}
      destructive
      title={t('common.unsavedChanges.title')}
      message={t('common.unsavedChanges.message')}
      cancelLabel={t('common.unsavedChanges.keepEditing')}
      confirmLabel={t('common.unsavedChanges.discard')}
      onConfirm={guard.discardChanges}
      onDismiss={guard.keepEditing}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

/** `guard` is the result of `useUnsavedChangesGuard`. */
export function UnsavedChangesDialog({ guard }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      visible={guard.isBlocking}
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

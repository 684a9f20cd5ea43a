import { useTranslation } from 'react-i18next';

import { useBulkEdit } from '../../hooks/rosterEditor/useBulkEdit';
import { planDiscardChanges } from '../../scheduling/edits/bulkActions';
import { ConfirmDialog } from '../common';

export function DiscardDialog({ context, publication, onDismiss }) {
  const { t } = useTranslation();
  const applyPlan = useBulkEdit(context.roster.id);

  function handleConfirm() {
    onDismiss();
    applyPlan('discard', planDiscardChanges(context, publication.snapshot));
  }

  return (
    <ConfirmDialog
      destructive
      requiresConnection
      title={t('roster.discard.title')}
      message={t('roster.discard.message', { version: publication.version })}
      confirmLabel={t('roster.discard.confirm')}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  );
}

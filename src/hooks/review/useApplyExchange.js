import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { useRosterEditor } from '../rosterEditor/useRosterEditor';
import { useUndo } from '../rosterEditor/useUndo';
import { useStableCallback } from '../ui/useStableCallback';

/** Returns `applyExchange(exchange)`, which saves it as one edit and offers Undo in a toast. */
export function useApplyExchange(context) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { submitEdit } = useRosterEditor(context.roster.id);
  const { canUndo, undoEdit } = useUndo(context);
  const handleUndo = useStableCallback(undoEdit);
  const hideUndoToast = useRef(null);

  // Another manager's publish ends Undo while the toast can still be showing.
  useEffect(() => {
    if (!canUndo) hideUndoToast.current?.();
  }, [canUndo]);

  return function applyExchange({ changes, moves }) {
    submitEdit(changes, { allowArchivedShiftTypes: true });
    haptics.playSuccess();
    hideUndoToast.current = showToast({
      type: 'success',
      message: t('review.exchanges.applied', { count: moves.length }),
      actionLabel: t('review.exchanges.undo'),
      onAction: handleUndo,
    });
  };
}

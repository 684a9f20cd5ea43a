import { useTranslation } from 'react-i18next';

import { countEditChanges, planUndo } from '../../scheduling/edits/rosterEdits';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { pushUndoStep, removeUndoStep, useRosterEditStore } from '../../stores/rosterEditStore';

/** Takes back the edits made since the roster's last publish. `context` is null while it loads. */
export function useUndo(context) {
  const { t } = useTranslation();
  const { rosterEditQueue } = useServices();
  const { id: rosterId, teamId, version } = context?.roster ?? {};
  const step = useRosterEditStore(({ undoHistory }) =>
    undoHistory.findLast((other) => other.rosterId === rosterId && other.version === version),
  );

  // The error refetches the roster, so the next Undo leaves out the cells that caused it.
  function handleError() {
    pushUndoStep(step);
    return false;
  }

  /** Returns the edit that it sent, which is empty if nothing could be taken back. */
  function undoEdit() {
    const { edit, skippedCount } = planUndo(context, step.edit);
    removeUndoStep(step);
    if (skippedCount > 0) {
      showToast({ type: 'info', message: t('roster.undoSkipped', { count: skippedCount }) });
    }
    if (countEditChanges(edit) > 0) {
      rosterEditQueue.enqueueEdit({ teamId, rosterId, edit }, handleError);
    }
    return edit;
  }

  return { canUndo: Boolean(step), undoEdit };
}

import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../services/errorToast';
import { getQueryKey } from '../../services/queryClient';
import { isEmptyEdit, planUndo } from '../../services/rosterEdits/edits';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { pushUndoStep, removeUndoStep, useRosterEditStore } from '../../stores/rosterEditStore';
import { useSelectedTeamId } from '../../stores/selectedTeamStore';

/**
 * Edits a roster's working copy; `useRoster` shows each edit at once. `isSaving` is true until the
 * server has confirmed them all, and `saveError` is set while they wait for `retrySave`.
 * The functions keep their identity.
 */
export function useRosterEditor(rosterId) {
  const { t } = useTranslation();
  const { queryClient, rosterEditQueue } = useServices();
  const teamId = useSelectedTeamId();

  const isOwnEdit = (edit) => edit.rosterId === rosterId;
  const canUndo = useRosterEditStore((state) => state.undoHistory.some(isOwnEdit));
  const isSaving = useRosterEditStore((state) => state.pendingEdits.some(isOwnEdit));
  const saveError = useRosterEditStore((state) => state.saveError);

  /**
   * Applies a batch as one step of Undo. The step can also carry `noteChanges` and `sickLeave`
   * (`{membershipId, startDate, endDate}`). `onError` replaces the default toast.
   */
  const submitEdit = useCallback(
    (changes, { noteChanges = [], sickLeave, onError = showErrorToast } = {}) => {
      const addedLeave = sickLeave && {
        ...sickLeave,
        id: randomUUID(),
        type: 'sick',
        status: 'approved',
      };
      const edit = { teamId, rosterId, changes, noteChanges, addedLeave };
      if (isEmptyEdit(edit)) return;

      pushUndoStep(edit);
      rosterEditQueue.enqueueEdit({
        ...edit,
        onError: (error) => {
          removeUndoStep(edit);
          onError(error);
        },
      });
    },
    [rosterEditQueue, rosterId, teamId],
  );

  /** Returns the edit that it applied, if any. */
  const undo = useCallback(() => {
    const edit = useRosterEditStore
      .getState()
      .undoHistory.findLast((step) => step.rosterId === rosterId);
    if (!edit) return undefined;

    const { undoEdit, skippedCount } = planUndo(edit, {
      roster: queryClient.getQueryData(getQueryKey('roster', { teamId, rosterId })),
      members: queryClient.getQueryData(getQueryKey('members', { teamId })),
      leave: queryClient.getQueryData(getQueryKey('leave', { teamId })),
    });
    removeUndoStep(edit);
    if (skippedCount > 0) {
      showToast({ type: 'info', message: t('errors.undoSkipped', { count: skippedCount }) });
    }
    if (isEmptyEdit(undoEdit)) return undefined;

    rosterEditQueue.enqueueEdit({
      ...undoEdit,
      // The refusal refetches the roster, so the next Undo leaves out the cells that caused it.
      onError: (error) => {
        pushUndoStep(edit);
        showErrorToast(error);
      },
    });
    return undoEdit;
  }, [queryClient, rosterEditQueue, rosterId, t, teamId]);

  return {
    submitEdit,
    undo,
    canUndo,
    isSaving,
    saveError,
    retrySave: rosterEditQueue.sendPendingEdits,
  };
}

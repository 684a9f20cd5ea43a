import { countEditChanges } from '../../scheduling/edits/rosterEdits';
import { getQueryKey } from '../../services/queryClient';
import { useServices } from '../../services/ServicesContext';
import { pushUndoStep, removeUndoStep, useRosterEditStore } from '../../stores/rosterEditStore';
import { useSelectedTeamId } from '../../stores/selectedTeamStore';

/**
 * Edits a loaded roster's working copy; `useRoster` shows each edit at once. `isSaving` is true until
 * the server has answered them all, and `saveError` is set while they wait for `retrySave`.
 */
export function useRosterEditor(rosterId) {
  const { queryClient, rosterEditQueue } = useServices();
  const teamId = useSelectedTeamId();
  const isSaving = useRosterEditStore(({ pendingEdits }) =>
    pendingEdits.some((record) => record.rosterId === rosterId),
  );
  const saveError = useRosterEditStore((state) => (isSaving ? state.saveError : null));

  /**
   * Saves `changes` as one step of Undo. Resolves to false if the server refuses the edit, and to
   * true once it is saved or waits for a retry.
   *
   * @param {object} [options] `targetGaps` and `onError` are as in `enqueueEdit`. The others are
   *   fields of the `RosterEdit`.
   */
  async function submitEdit(changes, { targetGaps, onError, ...fields } = {}) {
    const edit = { changes, noteChanges: [], ...fields };
    if (countEditChanges(edit) === 0) return true;

    const { version } = queryClient.getQueryData(getQueryKey('roster', { teamId, rosterId }));
    const undoStep = { rosterId, version, edit };
    let isAccepted = true;
    pushUndoStep(undoStep);
    await rosterEditQueue.enqueueEdit({ teamId, rosterId, edit, targetGaps }, (error) => {
      isAccepted = false;
      removeUndoStep(undoStep);
      return onError?.(error);
    });
    return isAccepted;
  }

  return { submitEdit, isSaving, saveError, retrySave: rosterEditQueue.sendPendingEdits };
}

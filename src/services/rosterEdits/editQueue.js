import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import { useRosterEditStore } from '../../stores/rosterEditStore';
import { getErrorMessage } from '../api/errorMessages';
import { showErrorToast } from '../errorToast';
import { getQueryKey, invalidateQueries, invalidateResources } from '../queryClient';
import { showToast } from '../toast';
import { applyEditToLeave, applyEditToRoster, hasLeaveChanges, invertEdit } from './edits';
import { sendEdit } from './sendEdit';

/** @import { RosterEdit } from './edits' */

const { getState, setState } = useRosterEditStore;

/**
 * The grid's one write path. An edit is applied to the cache at once and sent after all earlier
 * ones. A refusal rolls it back. A retryable failure pauses the queue with every edit kept.
 */
export function createRosterEditQueue({ api, queryClient }) {
  let isSending = false;
  let hideRetryToast;

  /** @param {RosterEdit & {onError: (error: Error) => void}} edit */
  function enqueueEdit(edit) {
    setState(({ pendingEdits }) => ({
      pendingEdits: [...pendingEdits, { ...edit, id: randomUUID() }],
    }));
    applyToCache(edit);
    sendPendingEdits();
  }

  async function sendPendingEdits() {
    if (isSending || getState().pendingEdits.length === 0) return;
    isSending = true;
    hideRetryToast?.();
    setState({ saveError: null });

    while (getState().pendingEdits.length > 0 && !getState().saveError) {
      const [edit] = getState().pendingEdits;
      await sendEdit(api, edit, (result) => recordRosterState(edit, result)).then(
        (outcome) => handleSaved(edit, outcome),
        (error) => handleFailure(edit, error),
      );
    }
    isSending = false;
  }

  function recordRosterState(edit, { previousRevision, ...rosterState }) {
    const queryKey = getRosterKey(edit);
    const hasLaterEdits = listPendingEdits(edit.rosterId).length > 1;
    const state = hasLaterEdits ? { ...rosterState, status: 'draft' } : rosterState;

    updateCache(getQueryKey('rosters', { teamId: edit.teamId }), (rosters) =>
      rosters.map((roster) => (roster.id === edit.rosterId ? { ...roster, ...state } : roster)),
    );

    // A refetch can deliver the new revision first. Any other value means that someone else edited.
    const cachedRevision = queryClient.getQueryData(queryKey)?.revision;
    if (cachedRevision === previousRevision || cachedRevision === state.revision) {
      updateCache(queryKey, (roster) => ({ ...roster, ...state }));
    } else {
      invalidateQueries(queryClient, { queryKey, refetchType: 'all' });
      invalidateResources(queryClient, ['rosters']);
    }
  }

  function handleSaved(edit, { isRepeat }) {
    dequeue(edit);
    // The response to a repeat has no revision, and the edit may have been overwritten since.
    if (isRepeat) invalidateResources(queryClient, ['roster', 'rosters']);
    if (hasLeaveChanges(edit)) invalidateResources(queryClient, ['leave']);
    if (listPendingEdits(edit.rosterId).length > 0) return;

    invalidateResources(queryClient, ['rosterChanges', 'memberAssignments']);
    // Other rosters hold this one's first and last days as `boundaryAssignments`.
    invalidateQueries(queryClient, {
      queryKey: getQueryKey('roster', { teamId: edit.teamId }),
      predicate: ({ queryKey }) => queryKey[0].rosterId !== edit.rosterId,
    });
  }

  function handleFailure(edit, error) {
    if (error.isSessionEnded) {
      dequeue(edit);
    } else if (error.isRetryable) {
      setState({ saveError: error });
      hideRetryToast = showErrorToast(error, sendPendingEdits);
    } else {
      rollBack(edit);
      invalidateResources(queryClient, [
        'roster',
        'rosters',
        'rosterChanges',
        'members',
        'shiftTypes',
        'leave',
      ]);
      const { onError = reportRestoredEditRefusal } = edit;
      onError(error);
    }
  }

  /** Later edits can touch the same cells, so they are reverted first and then applied again. */
  function rollBack(edit) {
    listPendingEdits(edit.rosterId).reverse().map(invertEdit).forEach(applyToCache);
    dequeue(edit);
    listPendingEdits(edit.rosterId).forEach(applyToCache);
  }

  function applyToCache(edit) {
    updateCache(getRosterKey(edit), (roster) => applyEditToRoster(roster, edit));
    if (hasLeaveChanges(edit)) {
      updateCache(getQueryKey('leave', { teamId: edit.teamId }), (leave) =>
        applyEditToLeave(leave, edit),
      );
    }
  }

  function updateCache(queryKey, update) {
    queryClient.setQueryData(queryKey, (data) => data && update(data));
  }

  return { enqueueEdit, sendPendingEdits };
}

/** An edit that was restored from storage has no `onError`, and its roster may not be on screen. */
function reportRestoredEditRefusal(error) {
  const message = t('errors.restoredEditRefused', { reason: getErrorMessage(error) });
  showToast({ type: 'error', message });
}

function getRosterKey({ teamId, rosterId }) {
  return getQueryKey('roster', { teamId, rosterId });
}

function listPendingEdits(rosterId) {
  return getState().pendingEdits.filter((edit) => edit.rosterId === rosterId);
}

function dequeue(edit) {
  setState(({ pendingEdits }) => ({
    pendingEdits: pendingEdits.filter((pendingEdit) => pendingEdit !== edit),
  }));
}

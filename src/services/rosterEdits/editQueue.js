import { t } from 'i18next';

import { hasLeaveChanges, invertEdit } from '../../scheduling/edits/rosterEdits';
import { listOverfilledGaps } from '../../scheduling/edits/targetGaps';
import { useRosterEditStore } from '../../stores/rosterEditStore';
import { formatDate } from '../../utils/format/formatDates';
import { createClientId } from '../api/clientIds';
import { showErrorToast } from '../errorToast';
import { getQueryKey, invalidateQueries, invalidateResources } from '../queryClient';
import { showToast } from '../toast';
import { addPendingEdit, deleteEditRecord, markEditFailed } from './editRecords';
import { applyEditToCache, applyResultToCache, listPendingEdits } from './rosterQueries';
import { useSessionStore } from '../../stores/sessionStore';

const { getState, setState } = useRosterEditStore;

/** What can explain why the server refused an edit. */
const CONFLICT_RESOURCES = ['roster', 'rosters', 'rosterChanges', 'members', 'shiftTypes', 'leave'];

/**
 * The grid's one write path. An edit is applied to the cache at once and sent after all earlier
 * ones. A retryable error or the end of the session pauses the queue with every edit kept. Any other
 * error rolls the edit back and moves it to `failedEdits`.
 */
export function createRosterEditQueue({ api, queryClient }) {
  const errorHandlersById = new Map();
  let sendPromise = null;
  let hideRetryToast;

  /**
   * Resolves once the queue is empty or paused.
   *
   * @param {object} fields The `teamId`, `rosterId`, `edit` and `targetGaps` of an `EditRecord`.
   * @param {(error: Error) => boolean} onError Called if the server refuses the edit. It returns
   *   true if it has shown the error and nothing is lost, which keeps the edit out of `failedEdits`.
   */
  function enqueueEdit(fields, onError) {
    const id = createClientId();
    errorHandlersById.set(id, onError);
    addPendingEdit({ ...fields, id });
    applyEditToCache(queryClient, fields);
    return sendPendingEdits();
  }

  function sendPendingEdits() {
    if (canSendEdit()) sendPromise ??= sendUntilPaused();
    return sendPromise;
  }

  async function sendUntilPaused() {
    hideRetryToast?.();
    setState({ saveError: null });

    while (canSendEdit() && !getState().saveError) {
      const [record] = getState().pendingEdits;
      await api.updateAssignments(record.rosterId, record.edit, record.id).then(
        (result) => handleSaved(record, result),
        (error) => handleError(record, error),
      );
    }
    sendPromise = null;
  }

  function handleSaved(record, { shiftCounts, ...result }) {
    completeEdit(record);
    applyResultToCache(queryClient, record, result);
    reportOverfilledGaps(listOverfilledGaps(record.targetGaps ?? [], shiftCounts));
  }

  function handleError(record, error) {
    if (error.isSessionEnded) return;
    if (error.isRetryable) {
      setState({ saveError: error });
      hideRetryToast = showErrorToast(error, sendPendingEdits);
    } else if (error.code === 'already_applied') {
      completeEdit(record);
      // This response has no revision, and the edit may have been overwritten since.
      invalidateResources(queryClient, ['roster', 'rosters']);
    } else {
      failEdit(record, error);
    }
  }

  function completeEdit(record) {
    errorHandlersById.delete(record.id);
    deleteEditRecord(record);
    if (hasLeaveChanges(record.edit)) invalidateResources(queryClient, ['leave']);
    if (listPendingEdits(record.rosterId).length > 0) return;

    invalidateResources(queryClient, ['rosterChanges', 'memberAssignments']);
    // Other rosters hold this one's first and last days as `boundaryAssignments`.
    invalidateQueries(queryClient, {
      queryKey: getQueryKey('roster', { teamId: record.teamId }),
      predicate: ({ queryKey }) => queryKey[0].rosterId !== record.rosterId,
    });
  }

  function failEdit(record, error) {
    rollBackFirstEdit(listPendingEdits(record.rosterId));
    if (errorHandlersById.get(record.id)?.(error)) {
      deleteEditRecord(record);
    } else {
      markEditFailed(record, error);
      showErrorToast(error);
    }
    errorHandlersById.delete(record.id);
    invalidateResources(queryClient, CONFLICT_RESOURCES);
  }

  /** Later edits can touch the same cells, so they are reverted first and then applied again. */
  function rollBackFirstEdit(records) {
    const inverses = records.map((record) => ({ ...record, edit: invertEdit(record.edit) }));
    for (const record of [...inverses.reverse(), ...records.slice(1)]) {
      applyEditToCache(queryClient, record);
    }
  }

  return { enqueueEdit, sendPendingEdits };
}

function canSendEdit() {
  return useSessionStore.getState().token !== null && getState().pendingEdits.length > 0;
}

function reportOverfilledGaps([gap, ...otherGaps]) {
  if (!gap) return;
  const values = { ...gap, date: formatDate(gap.date), count: otherGaps.length };
  showToast({ type: 'error', message: t('roster.cover.overfilled', values) });
}

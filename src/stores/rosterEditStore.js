import { create } from 'zustand';

/**
 * An edit on its way to the server.
 *
 * @typedef {object} EditRecord
 * @property {string} id Also the request's idempotency key.
 * @property {number} sequenceNumber Orders the stored records.
 * @property {string} teamId
 * @property {string} rosterId
 * @property {import('../scheduling/edits/rosterEdits').RosterEdit} edit
 * @property {import('../scheduling/edits/targetGaps').TargetGap[]} [targetGaps]
 * @property {import('../services/api/schema').ErrorBody} [error] Why the server refused it.
 */

const UNDO_HISTORY_LENGTH = 500;

/** The edit queue writes the records, and keeps them on the phone as well. */
export const useRosterEditStore = create(() => ({
  /** @type {EditRecord[]} Edits that the server has not answered, oldest first. */
  pendingEdits: [],
  /** @type {EditRecord[]} Edits that the server refused, until the manager dismisses them. */
  failedEdits: [],
  /** Ids of the records that could not be written to the phone's storage. */
  unstoredIds: [],
  /** Keys of the stored items that could not be read at start. */
  unreadableKeys: [],
  /** The retryable error that paused sending, or null. */
  saveError: null,
  /** `{ rosterId, version, edit }` for all rosters, oldest first. `version` is the roster's. */
  undoHistory: [],
}));

export function pushUndoStep(step) {
  useRosterEditStore.setState(({ undoHistory }) => ({
    undoHistory: [...undoHistory, step].slice(-UNDO_HISTORY_LENGTH),
  }));
}

export function removeUndoStep(step) {
  useRosterEditStore.setState(({ undoHistory }) => ({
    undoHistory: undoHistory.filter((otherStep) => otherStep !== step),
  }));
}

/** Whether a sign-out would lose work. */
export function selectHasUnsavedEdits({ pendingEdits, failedEdits }) {
  return pendingEdits.length > 0 || failedEdits.length > 0;
}

import { createPersistedStore } from './createPersistedStore';

/** @import { RosterEdit } from '../services/rosterEdits/edits' */

const UNDO_HISTORY_LENGTH = 500;

/** Only `pendingEdits` is persisted, so that closing the app loses no edit. */
export const useRosterEditStore = createPersistedStore(
  'rosterEdits',
  () => ({
    /** @type {RosterEdit[]} Edits that the server has not confirmed, oldest first. */
    pendingEdits: [],
    /** The retryable error that paused sending, or null. */
    saveError: null,
    /** @type {RosterEdit[]} Edits of all rosters, oldest first. */
    undoHistory: [],
  }),
  { partialize: ({ pendingEdits }) => ({ pendingEdits }) },
);

export function pushUndoStep(edit) {
  useRosterEditStore.setState(({ undoHistory }) => ({
    undoHistory: [...undoHistory, edit].slice(-UNDO_HISTORY_LENGTH),
  }));
}

export function removeUndoStep(edit) {
  useRosterEditStore.setState(({ undoHistory }) => ({
    undoHistory: undoHistory.filter((step) => step !== edit),
  }));
}

export function resetRosterEdits() {
  useRosterEditStore.setState(useRosterEditStore.getInitialState());
}

import {
  applyChanges,
  dropBlockedChanges,
  invertChanges,
} from '../../scheduling/edits/assignmentChanges';
import { getDayNote } from '../../scheduling/roster/dayNotes';

/**
 * One step of Undo.
 *
 * @typedef {object} RosterEdit
 * @property {string} teamId
 * @property {string} rosterId
 * @property {import('../api/schema').AssignmentChange[]} changes
 * @property {{date: string, expectedText: string, text: string}[]} noteChanges Empty text is no note.
 * @property {import('../api/schema').Leave} [addedLeave]
 * @property {import('../api/schema').Leave} [removedLeave]
 */

export function isEmptyEdit(edit) {
  return !hasRosterChanges(edit) && !hasLeaveChanges(edit);
}

export function hasLeaveChanges({ addedLeave, removedLeave }) {
  return Boolean(addedLeave ?? removedLeave);
}

/** The status is a prediction: only the server knows whether the result equals the publication. */
export function applyEditToRoster(roster, edit) {
  if (!hasRosterChanges(edit)) return roster;
  return {
    ...roster,
    status: 'draft',
    assignments: applyChanges(roster.assignments, edit.changes),
    dayNotes: edit.noteChanges.reduce(applyNoteChange, roster.dayNotes),
  };
}

/** Idempotent, because a fetched list may already include a pending edit. */
export function applyEditToLeave(leave, edit) {
  if (!hasLeaveChanges(edit)) return leave;
  const { id } = edit.addedLeave ?? edit.removedLeave;
  const otherEntries = leave.filter((entry) => entry.id !== id);
  return edit.addedLeave ? [...otherEntries, edit.addedLeave] : otherEntries;
}

/** @returns {RosterEdit} */
export function invertEdit({ teamId, rosterId, changes, noteChanges, addedLeave, removedLeave }) {
  return {
    teamId,
    rosterId,
    changes: invertChanges(changes),
    noteChanges: noteChanges.map(({ date, expectedText, text }) => ({
      date,
      expectedText: text,
      text: expectedText,
    })),
    addedLeave: removedLeave,
    removedLeave: addedLeave,
  };
}

/** Returns the inverse of `edit`, without what is blocked or has been modified since. */
export function planUndo(edit, { roster, members, leave }) {
  const keepsLeave = Boolean(edit.addedLeave) && isLeaveModified(edit.addedLeave, leave);
  const inverse = invertEdit(keepsLeave ? { ...edit, addedLeave: undefined } : edit);
  const { changes, skipped } = dropBlockedChanges(
    { assignments: roster.assignments, members, leave: applyEditToLeave(leave, inverse) },
    inverse.changes,
  );
  const noteChanges = inverse.noteChanges.filter(
    ({ date, expectedText }) => getDayNote(roster, date) === expectedText,
  );
  return {
    undoEdit: { ...inverse, changes, noteChanges },
    skippedCount:
      skipped.length + inverse.noteChanges.length - noteChanges.length + Number(keepsLeave),
  };
}

function isLeaveModified(originalEntry, leave) {
  const entry = leave.find(({ id }) => id === originalEntry.id) ?? originalEntry;
  return Object.keys(originalEntry).some((field) => entry[field] !== originalEntry[field]);
}

function hasRosterChanges({ changes, noteChanges }) {
  return changes.length > 0 || noteChanges.length > 0;
}

function applyNoteChange(dayNotes, { date, text }) {
  const otherNotes = dayNotes.filter((note) => note.date !== date);
  return text === '' ? otherNotes : [...otherNotes, { date, text }];
}

import {
  applyChanges,
  dropBlockedChanges,
  invertChanges,
} from '../../scheduling/assignmentChanges';
import { getDayNote } from '../../scheduling/publishedShifts';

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

/** Returns the inverse of `edit`, without the cells and notes that are blocked or have changed since. */
export function planUndo(edit, { roster, members, leave }) {
  const inverse = invertEdit(edit);
  const { changes, skipped } = dropBlockedChanges(
    { assignments: roster.assignments, members, leave: applyEditToLeave(leave, inverse) },
    inverse.changes,
  );
  const noteChanges = inverse.noteChanges.filter(
    ({ date, expectedText }) => getDayNote(roster, date) === expectedText,
  );
  return {
    undoEdit: { ...inverse, changes, noteChanges },
    skippedCount: skipped.length + inverse.noteChanges.length - noteChanges.length,
  };
}

function hasRosterChanges({ changes, noteChanges }) {
  return changes.length > 0 || noteChanges.length > 0;
}

function applyNoteChange(dayNotes, { date, text }) {
  const otherNotes = dayNotes.filter((note) => note.date !== date);
  return text === '' ? otherNotes : [...otherNotes, { date, text }];
}

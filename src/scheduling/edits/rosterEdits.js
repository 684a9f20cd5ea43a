import { findOverlappingSickLeave } from '../cover/sickLeave';
import { getDayNote } from '../roster/dayNotes';
import { applyChanges, dropBlockedChanges, invertChanges } from './assignmentChanges';

/**
 * One atomic write and one step of Undo. `changes` and `noteChanges` are always present.
 *
 * @typedef {import('../../services/api/schema').RosterEdit} RosterEdit
 */

const SICK_LEAVE_FIELDS = { type: 'sick', status: 'approved' };

export function hasLeaveChanges({ addedLeave, removedLeave }) {
  return Boolean(addedLeave ?? removedLeave);
}

/** Counts the cells, notes and leave entries that `edit` writes. */
export function countEditChanges(edit) {
  return edit.changes.length + edit.noteChanges.length + Number(hasLeaveChanges(edit));
}

/** The status is a prediction: only the server knows whether the result equals the publication. */
export function applyEditToRoster(roster, { changes, noteChanges }) {
  if (changes.length === 0 && noteChanges.length === 0) return roster;
  return {
    ...roster,
    status: 'draft',
    assignments: applyChanges(roster.assignments, changes),
    dayNotes: noteChanges.reduce(applyNoteChange, roster.dayNotes),
  };
}

/** Idempotent, because a fetched list may already include a pending edit. */
export function applyEditToLeave(leave, edit) {
  if (!hasLeaveChanges(edit)) return leave;
  const { id } = edit.addedLeave ?? edit.removedLeave;
  const otherEntries = leave.filter((entry) => entry.id !== id);
  return edit.addedLeave ? [...otherEntries, createLeaveEntry(edit.addedLeave)] : otherEntries;
}

/** @returns {RosterEdit} */
export function invertEdit({ changes, noteChanges, addedLeave, removedLeave }) {
  return {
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
export function planUndo(context, edit) {
  return dropBlockedParts(context, {
    ...invertEdit(edit),
    expectedVersion: context.roster.version,
    allowArchivedShiftTypes: true,
  });
}

/** Returns what can still be applied of `failedEdits`, as edits to send in the same order. */
export function planRemainingEdits(context, failedEdits) {
  let { roster, leave } = context;
  const remainingEdits = [];
  for (const failedEdit of failedEdits) {
    const { edit } = dropBlockedParts({ ...context, roster, leave }, failedEdit);
    const isIncomplete =
      isIndivisible(failedEdit) && edit.changes.length < failedEdit.changes.length;
    const { expectedVersion = roster.version } = edit;
    if (countEditChanges(edit) > 0 && !isIncomplete && expectedVersion === roster.version) {
      remainingEdits.push(edit);
      roster = applyEditToRoster(roster, edit);
      leave = applyEditToLeave(leave, edit);
    }
  }
  return remainingEdits;
}

/** Part of a sick call, a move or an exchange would leave a shift with two people, or with none. */
function isIndivisible(edit) {
  const clearedCount = edit.changes.filter(({ shiftTypeId }) => shiftTypeId === null).length;
  return (
    hasLeaveChanges(edit) ||
    isExchange(edit.changes) ||
    (clearedCount > 0 && clearedCount < edit.changes.length)
  );
}

function isExchange(changes) {
  const [first, second] = changes;
  return (
    changes.length === 2 &&
    first.shiftTypeId === second.expectedShiftTypeId &&
    second.shiftTypeId === first.expectedShiftTypeId
  );
}

/** What is already in place is dropped too, but is not in `skippedCount`. */
function dropBlockedParts({ roster, members, shiftTypes, leave }, edit) {
  const { addedLeave, removedLeave, isLeaveSkipped } = dropBlockedLeave(leave, edit);
  const { changes, skipped } = dropBlockedChanges(
    {
      assignments: roster.assignments,
      members,
      shiftTypes,
      leave: applyEditToLeave(leave, { removedLeave }),
    },
    edit.changes,
    edit,
  );
  const newNotes = edit.noteChanges.filter(({ date, text }) => getDayNote(roster, date) !== text);
  const noteChanges = newNotes.filter(
    ({ date, expectedText }) => getDayNote(roster, date) === expectedText,
  );
  return {
    edit: { ...edit, changes, noteChanges, addedLeave, removedLeave },
    skippedCount: skipped.length + newNotes.length - noteChanges.length + (isLeaveSkipped ? 1 : 0),
  };
}

function dropBlockedLeave(leave, { addedLeave, removedLeave }) {
  if (addedLeave) {
    return findOverlappingSickLeave(leave, addedLeave) ? {} : { addedLeave };
  }
  const entry = leave.find(({ id }) => id === removedLeave?.id);
  if (!removedLeave || !entry) return {};
  const isModified = Object.entries({ ...removedLeave, ...SICK_LEAVE_FIELDS }).some(
    ([field, value]) => entry[field] !== value,
  );
  return isModified ? { isLeaveSkipped: true } : { removedLeave };
}

function createLeaveEntry({ hours, ...sickLeave }) {
  return {
    ...sickLeave,
    ...SICK_LEAVE_FIELDS,
    hours: hours ?? 0,
    hasCustomHours: hours !== undefined,
  };
}

function applyNoteChange(dayNotes, { date, text }) {
  const otherNotes = dayNotes.filter((note) => note.date !== date);
  return text === '' ? otherNotes : [...otherNotes, { date, text }];
}

export const VERSION_0_KEY = 'evenrota.rosterEdits';

/**
 * Converts the edits of storage format 0, in which an edit took several requests. The first edit may
 * be partly applied, so each of its requests becomes a record with that request's idempotency key.
 * The others were never sent, and stay whole.
 *
 * @returns {import('../../stores/rosterEditStore').EditRecord[]}
 */
export function migrateVersion0({ state: { pendingEdits } }) {
  return pendingEdits
    .flatMap((storedEdit, index) => (index === 0 ? splitByRequest(storedEdit) : storedEdit))
    .map(createRecord);
}

function splitByRequest({ id, teamId, rosterId, changes, noteChanges, addedLeave, removedLeave }) {
  return [
    removedLeave && { id: `${id}:removal`, removedLeave },
    changes.length > 0 && { id: `${id}:batch`, changes },
    ...noteChanges.map((change) => ({ id: `${id}:${change.date}`, noteChanges: [change] })),
    addedLeave && { id: `${id}:leave`, addedLeave },
  ]
    .filter(Boolean)
    .map((part) => ({ teamId, rosterId, changes: [], noteChanges: [], ...part }));
}

function createRecord(storedEdit, index) {
  const { id, teamId, rosterId, changes, noteChanges, addedLeave, removedLeave } = storedEdit;
  const edit = {
    changes,
    noteChanges,
    addedLeave: addedLeave && getSickLeave(addedLeave),
    removedLeave: removedLeave && getSickLeave(removedLeave),
    // The format does not say which edits are an Undo or a Discard.
    allowArchivedShiftTypes: true,
  };
  return { id, sequenceNumber: index, teamId, rosterId, edit };
}

function getSickLeave({ id, membershipId, startDate, endDate }) {
  return { id, membershipId, startDate, endDate };
}

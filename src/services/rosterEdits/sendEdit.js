/**
 * Sends the requests of an edit in order. A retry sends them all again, and the server refuses those
 * that it has already applied, by their idempotency keys.
 *
 * @param {import('./edits').RosterEdit & {id: string}} edit
 * @param {(result: import('../api/schema').EditResult) => void} onEditResult
 * @returns {Promise<{isRepeat: boolean}>} `isRepeat` is true if any request had been applied.
 */
export async function sendEdit(api, edit, onEditResult) {
  const { id, teamId, rosterId, changes, noteChanges, addedLeave, removedLeave } = edit;
  let isRepeat = false;

  function ignoreRepeat(error) {
    if (error.code !== 'already_applied') throw error;
    isRepeat = true;
  }

  // Leave is removed before the batch that it would block, and added after one that may be refused.
  if (removedLeave) await api.deleteLeave(teamId, removedLeave.id);
  if (changes.length > 0) {
    await api
      .updateAssignments(rosterId, { changes }, `${id}:batch`)
      .then(onEditResult, ignoreRepeat);
  }
  for (const { date, ...update } of noteChanges) {
    await api.setDayNote(rosterId, date, update, `${id}:${date}`).then(onEditResult, ignoreRepeat);
  }
  if (addedLeave) await api.createLeave(teamId, addedLeave, `${id}:leave`).catch(ignoreRepeat);
  return { isRepeat };
}

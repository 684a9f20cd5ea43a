// Compares a shift request with the working copy, which only a manager has.
import { applyChanges } from '../edits/assignmentChanges';
import { findCandidateConflicts } from '../rules/conflicts';
import { findCoverGaps } from '../cover/cover';
import { createRosterContext } from '../roster/rosterContext';
import { isShiftHeldBy, listTransfers } from './shiftRequests';

/** True when each shift of `request` has passed to its recipient in the working copy. */
export function isRequestApplied({ assignments }, request) {
  return listTransfers(request).every(
    (transfer) =>
      isShiftHeldBy(assignments, transfer, transfer.recipient) &&
      !isShiftHeldBy(assignments, transfer, transfer.owner),
  );
}

function isShiftAvailable(context, transfer) {
  if (transfer.owner) return isShiftHeldBy(context.assignments, transfer, transfer.owner);
  return findCoverGaps(context).some(
    ({ date, shiftTypeId }) => date === transfer.date && shiftTypeId === transfer.shift.shiftTypeId,
  );
}

/**
 * Returns the `conflicts` that approving an accepted request would cause. `isStale` means that the
 * working copy no longer has a shift that it hands over. Returns null while `context` lacks a party.
 */
export function previewApproval(context, request) {
  const { changes } = request;
  if (!changes.every(({ membershipId }) => context.membersById.has(membershipId))) return null;

  const isStale =
    !isRequestApplied(context, request) &&
    !listTransfers(request).every((transfer) => isShiftAvailable(context, transfer));
  if (isStale) return { isStale, conflicts: [] };

  // A shift that a member gives up must not count against the one that they take.
  const removals = changes
    .filter(({ expectedShiftTypeId }) => expectedShiftTypeId !== null)
    .map((change) => ({ ...change, shiftTypeId: null }));
  const contextAfterRemovals = createRosterContext({
    ...context,
    assignments: applyChanges(context.assignments, removals),
  });
  const conflicts = changes
    .filter(({ shiftTypeId }) => shiftTypeId !== null)
    .flatMap((change) => findCandidateConflicts(contextAfterRemovals, change));
  return { isStale, conflicts };
}

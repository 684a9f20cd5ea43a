// The cached roster and leave always include the pending edits, so a refetch never hides one.
import { replaceEqualDeep } from '@tanstack/react-query';

import { getCellKey, indexByCell } from '../../scheduling/edits/assignmentChanges';
import { useRosterEditStore } from '../../stores/rosterEditStore';
import { getQueryKey } from '../queryClient';
import { applyEditToLeave, applyEditToRoster } from './edits';

export function getRosterQuery(api, teamId, rosterId) {
  async function fetchRoster({ client, queryKey }) {
    const revisionAtStart = client.getQueryData(queryKey)?.revision ?? 0;
    const fetched = await api.getRoster(rosterId);
    const cached = client.getQueryData(queryKey);

    // An edit was confirmed while this response was in transit, so the cached working copy is newer.
    if (cached?.revision > Math.max(revisionAtStart, fetched.revision)) {
      const { revision, status, changeCount, assignments, dayNotes } = cached;
      return { ...fetched, revision, status, changeCount, assignments, dayNotes };
    }
    return getPendingEdits()
      .filter((edit) => edit.rosterId === rosterId)
      .reduce(applyEditToRoster, fetched);
  }

  return {
    queryKey: getQueryKey('roster', { teamId, rosterId }),
    queryFn: fetchRoster,
    structuralSharing: shareRosterStructure,
  };
}

export function getLeaveQuery(api, teamId) {
  async function fetchLeave() {
    const fetched = await api.listLeave(teamId);
    return getPendingEdits()
      .filter((edit) => edit.teamId === teamId)
      .reduce(applyEditToLeave, fetched);
  }

  return { queryKey: getQueryKey('leave', { teamId }), queryFn: fetchLeave };
}

function getPendingEdits() {
  return useRosterEditStore.getState().pendingEdits;
}

/** The default matches array items by index, so one inserted assignment would replace all after it. */
function shareRosterStructure(previous, next) {
  if (!previous) return next;
  const shared = replaceEqualDeep(previous, { ...next, assignments: previous.assignments });
  const assignments = shareAssignments(previous.assignments, next.assignments);
  return assignments === previous.assignments ? shared : { ...shared, assignments };
}

function shareAssignments(previous, next) {
  const previousByCell = indexByCell(previous);
  let isEqual = previous.length === next.length;
  const shared = next.map((assignment) => {
    const previousAssignment = previousByCell.get(getCellKey(assignment));
    if (previousAssignment?.shiftTypeId === assignment.shiftTypeId) return previousAssignment;
    isEqual = false;
    return assignment;
  });
  return isEqual ? previous : shared;
}

// The cached roster and leave always include the pending edits, so a refetch never hides one.
import { replaceEqualDeep } from '@tanstack/react-query';

import { getCellKey, indexByCell } from '../../scheduling/edits/assignmentChanges';
import {
  applyEditToLeave,
  applyEditToRoster,
  hasLeaveChanges,
} from '../../scheduling/edits/rosterEdits';
import { useRosterEditStore } from '../../stores/rosterEditStore';
import { getQueryKey, invalidateQueries, invalidateResources } from '../queryClient';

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
    return listPendingEdits(rosterId)
      .map(({ edit }) => edit)
      .reduce(applyEditToRoster, fetched);
  }

  return {
    queryKey: getQueryKey('roster', { teamId, rosterId }),
    queryFn: fetchRoster,
    structuralSharing: shareRosterStructure,
  };
}

export function getLeaveQuery(api, teamId, filter) {
  async function fetchLeave() {
    const fetched = await api.listLeave(teamId, filter);
    return useRosterEditStore
      .getState()
      .pendingEdits.filter((record) => record.teamId === teamId)
      .map(({ edit }) => edit)
      .reduce(applyEditToLeave, fetched);
  }

  return { queryKey: getQueryKey('leave', { teamId, ...filter }), queryFn: fetchLeave };
}

export function listPendingEdits(rosterId) {
  return useRosterEditStore
    .getState()
    .pendingEdits.filter((record) => record.rosterId === rosterId);
}

export function applyEditToCache(queryClient, { teamId, rosterId, edit }) {
  updateQueries(queryClient, getQueryKey('roster', { teamId, rosterId }), (roster) =>
    applyEditToRoster(roster, edit),
  );
  if (hasLeaveChanges(edit)) {
    updateQueries(queryClient, getQueryKey('leave', { teamId }), (leave) =>
      applyEditToLeave(leave, edit),
    );
  }
}

/** Records the `EditResult` of an edit that has left the queue. */
export function applyResultToCache(
  queryClient,
  { teamId, rosterId },
  { previousRevision, ...rosterState },
) {
  const queryKey = getQueryKey('roster', { teamId, rosterId });
  const hasLaterEdits = listPendingEdits(rosterId).length > 0;
  const state = hasLaterEdits ? { ...rosterState, status: 'draft' } : rosterState;

  updateQueries(queryClient, getQueryKey('rosters', { teamId }), (rosters) =>
    rosters.map((roster) => (roster.id === rosterId ? { ...roster, ...state } : roster)),
  );

  // A refetch can deliver the new revision first. Any other value means that someone else edited.
  const cachedRevision = queryClient.getQueryData(queryKey)?.revision;
  if (cachedRevision === previousRevision || cachedRevision === state.revision) {
    updateQueries(queryClient, queryKey, (roster) => ({ ...roster, ...state }));
  } else {
    invalidateQueries(queryClient, { queryKey, refetchType: 'all' });
    invalidateResources(queryClient, ['rosters']);
  }
}

function updateQueries(queryClient, queryKey, update) {
  queryClient.setQueriesData({ queryKey }, (data) => data && update(data));
}

/** The default matches array items by index, so one inserted assignment would replace all after it. */
function shareRosterStructure(previous, next) {
  if (!previous) return next;
  const shared = replaceEqualDeep(previous, { ...next, assignments: previous.assignments });
  const assignments = shareAssignments(previous.assignments, next.assignments);
  return assignments === previous.assignments ? shared : { ...shared, assignments };
}

/** An edit leaves out `details` where the server sends null, which is no change. */
function shareAssignment(previous, next) {
  const shared = replaceEqualDeep(previous, next);
  if (!previous || shared === previous) return shared;
  const normalized = { details: null, ...previous };
  return replaceEqualDeep(normalized, next) === normalized ? previous : shared;
}

function shareAssignments(previous, next) {
  const previousByCell = indexByCell(previous);
  let isEqual = previous.length === next.length;
  const shared = next.map((assignment) => {
    const previousAssignment = previousByCell.get(getCellKey(assignment));
    const sharedAssignment = shareAssignment(previousAssignment, assignment);
    if (sharedAssignment !== previousAssignment) isEqual = false;
    return sharedAssignment;
  });
  return isEqual ? previous : shared;
}

import { getLeaveQuery } from '../../services/rosterEdits/rosterQueries';
import { useServices } from '../../services/ServicesContext';
import { useSelectedTeamId } from '../../stores/selectedTeamStore';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/queries';
import { useTeamToday } from '../time/useTeamToday';

// The latest publications come with the user's own approved leave.
const LEAVE_RESOURCES = ['leave', 'latestPublications'];

/**
 * The leave that overlaps the dates of `filter`, and every undecided request: the whole team's for a
 * manager, their own for staff. The query waits while `filter` is null.
 *
 * @param {import('../../services/api/leave').LeaveFilter | null} filter
 */
export function useLeave(filter) {
  const { api } = useServices();
  const teamId = useSelectedTeamId();
  // The cached list also holds the sick leave of every pending roster edit.
  const selectMemberLeave = (leave) =>
    leave.filter(({ membershipId }) => membershipId === filter.membershipId);
  return useApiQuery({
    ...getLeaveQuery(api, teamId, filter),
    select: filter?.membershipId ? selectMemberLeave : undefined,
    enabled: Boolean(teamId) && filter !== null,
  });
}

/** One member's leave that has not ended, and their undecided requests. */
export function useUpcomingLeave(membershipId) {
  return useLeave({ membershipId, startDate: useTeamToday() });
}

/** Today's leave and every undecided request. */
export function useCurrentLeave() {
  const today = useTeamToday();
  return useLeave({ startDate: today, endDate: today });
}

/** `mutate(fields)` */
export function useCreateLeave() {
  return useApiMutation({
    request: ({ api, teamId, getClientId }, body) =>
      api.createLeave(teamId, { id: getClientId('leave'), ...body }),
    invalidates: LEAVE_RESOURCES,
  });
}

/** `mutate({ id, ...changedFields, expected })` */
export function useUpdateLeave() {
  return useApiMutation({
    request: ({ api, teamId }, { id, ...body }) => api.updateLeave(teamId, id, body),
    invalidates: LEAVE_RESOURCES,
  });
}

/** `mutate(id)` */
export function useDeleteLeave() {
  return useApiMutation({
    request: ({ api, teamId }, id) => api.deleteLeave(teamId, id),
    invalidates: LEAVE_RESOURCES,
  });
}

import { getLeaveQuery } from '../../services/rosterEdits/rosterQueries';
import { useServices } from '../../services/ServicesContext';
import { useSelectedTeamId } from '../../stores/selectedTeamStore';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/queries';

/** The whole team's leave for a manager; their own for staff. */
export function useLeave() {
  const { api } = useServices();
  const teamId = useSelectedTeamId();
  return useApiQuery({ ...getLeaveQuery(api, teamId), enabled: Boolean(teamId) });
}

/** `mutate(fields)` */
export function useCreateLeave() {
  return useApiMutation({
    request: ({ api, teamId, getClientId }, body) =>
      api.createLeave(teamId, { id: getClientId('leave'), ...body }),
    invalidates: ['leave'],
  });
}

/** `mutate({ id, ...changedFields, expected })` */
export function useUpdateLeave() {
  return useApiMutation({
    request: ({ api, teamId }, { id, ...body }) => api.updateLeave(teamId, id, body),
    invalidates: ['leave'],
  });
}

/** `mutate(id)` */
export function useDeleteLeave() {
  return useApiMutation({
    request: ({ api, teamId }, id) => api.deleteLeave(teamId, id),
    invalidates: ['leave'],
  });
}

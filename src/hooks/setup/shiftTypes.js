import { useApiMutation } from '../api/useApiMutation';
import { useTeamQuery } from '../api/queries';
import { ROSTER_RESOURCES } from '../roster/rosters';

/** All shift types, archived ones included. For managers. */
export function useShiftTypes() {
  return useTeamQuery('shiftTypes', (api, teamId) => api.listShiftTypes(teamId));
}

/** `mutate(fields)` */
export function useCreateShiftType() {
  return useApiMutation({
    request: ({ api, teamId, getClientId }, body) =>
      api.createShiftType(teamId, { id: getClientId('shiftType'), ...body }),
    invalidates: ['shiftTypes'],
  });
}

/** `mutate({ [shiftTypeId]: { requiredCounts, requiredSkillId, skillMinimums }, expected })` */
export function useUpdateRequiredCounts() {
  return useApiMutation({
    request({ api, teamId }, { expected, ...needsByShiftTypeId }) {
      const changes = Object.entries(needsByShiftTypeId).map(([shiftTypeId, needs]) => ({
        shiftTypeId,
        ...needs,
      }));
      return api.updateRequiredCounts(teamId, { changes, expected });
    },
    invalidates: ['shiftTypes', 'latestPublications', 'shiftRequests'],
  });
}

/** `mutate({ id, ...changedFields, expected })` */
export function useUpdateShiftType() {
  return useApiMutation({
    request: ({ api, teamId }, { id, ...body }) => api.updateShiftType(teamId, id, body),
    invalidates: ['shiftTypes', ...ROSTER_RESOURCES],
  });
}

/** `mutate(id)` */
export function useDeleteShiftType() {
  return useApiMutation({
    request: ({ api, teamId }, id) => api.deleteShiftType(teamId, id),
    invalidates: ['shiftTypes', 'members', 'specialDates', 'availability', 'shiftRequests'],
  });
}

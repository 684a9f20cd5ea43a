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

/** `mutate([fields, ...])` */
export function useCreateShiftTypes() {
  return useApiMutation({
    request: ({ api, teamId, getClientId }, creations) =>
      api.createShiftTypes(teamId, {
        shiftTypes: creations.map((body) => ({ id: getClientId(body.name), ...body })),
      }),
    invalidates: ['shiftTypes'],
  });
}

/** `mutate({ [shiftTypeId]: requiredCounts, expected })` */
export function useUpdateRequiredCounts() {
  return useApiMutation({
    request({ api, teamId }, { expected, ...countsByShiftTypeId }) {
      const changes = Object.entries(countsByShiftTypeId).map(([shiftTypeId, requiredCounts]) => ({
        shiftTypeId,
        requiredCounts,
      }));
      return api.updateRequiredCounts(teamId, { changes, expected });
    },
    invalidates: ['shiftTypes'],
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
    invalidates: ['shiftTypes'],
  });
}

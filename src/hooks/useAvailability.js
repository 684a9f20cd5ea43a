import { useApiMutation } from './useApiMutation';
import { useTeamQuery } from './useApiQuery';

/** The whole team's weekly ranges for a manager; their own for staff. */
export function useAvailability() {
  return useTeamQuery('availability', (api, teamId) => api.listAvailability(teamId));
}

/** `mutate(fields)` */
export function useCreateAvailability() {
  return useApiMutation({
    request: ({ api, teamId, getClientId }, body) =>
      api.createAvailability(teamId, { id: getClientId(), ...body }),
    invalidates: ['availability'],
  });
}

/** `mutate({ id, ...changedFields })` */
export function useUpdateAvailability() {
  return useApiMutation({
    request: ({ api, teamId }, { id, ...body }) => api.updateAvailability(teamId, id, body),
    invalidates: ['availability'],
  });
}

/** `mutate(id)` */
export function useDeleteAvailability() {
  return useApiMutation({
    request: ({ api, teamId }, id) => api.deleteAvailability(teamId, id),
    invalidates: ['availability'],
  });
}

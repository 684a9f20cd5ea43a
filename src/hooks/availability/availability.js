import { useApiMutation } from '../api/useApiMutation';
import { useTeamQuery } from '../api/queries';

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

/**
 * `mutate({ weekdays, ...fields })` creates the same availability range on each weekday. A weekday
 * keeps its id until all are saved, so saving an edited form after a failure duplicates nothing.
 */
export function useCreateWeeklyRanges() {
  return useApiMutation({
    request: ({ api, teamId, getClientId }, { weekdays, ...fields }) =>
      api.createAvailabilityRanges(teamId, {
        availability: weekdays.map((weekday) => ({ id: getClientId(weekday), weekday, ...fields })),
      }),
    invalidates: ['availability'],
  });
}

/** `mutate({ id, ...changedFields, expected })` */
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

import { useApiMutation } from '../api/useApiMutation';
import { useTeamQuery } from '../api/queries';

// Published rosters are read with the present special dates, and a change can lapse a claim.
const SPECIAL_DATE_RESOURCES = ['specialDates', 'latestPublications', 'shiftRequests'];

/**
 * The special dates in date order. The query waits while `range` is null.
 *
 * @param {{ startDate?: string, endDate?: string } | null} [range]
 */
export function useSpecialDates(range = {}) {
  return useTeamQuery(
    'specialDates',
    (api, teamId) => api.listSpecialDates(teamId, range),
    range ?? { startDate: null },
  );
}

/** `mutate({ date, ...changedFields, expected })`, also for a date that is not yet special. */
export function useUpdateSpecialDate() {
  return useApiMutation({
    request: ({ api, teamId }, { date, ...body }) => api.updateSpecialDate(teamId, date, body),
    invalidates: SPECIAL_DATE_RESOURCES,
  });
}

/** `mutate(date)` */
export function useDeleteSpecialDate() {
  return useApiMutation({
    request: ({ api, teamId }, date) => api.deleteSpecialDate(teamId, date),
    invalidates: SPECIAL_DATE_RESOURCES,
  });
}

import { useApiMutation } from '../api/useApiMutation';
import { useTeamQuery } from '../api/queries';

// Published rosters are read with the present special dates, and a change can lapse a claim.
const SPECIAL_DATE_RESOURCES = [
  'specialDates',
  'rosterHistory',
  'latestPublications',
  'shiftRequests',
];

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

/** `mutate({ date, ...fields })`. It does not replace what another manager stored for that date. */
export function useCreateSpecialDate() {
  const expected = { name: '', isPublicHoliday: false, requiredCounts: [] };
  return useApiMutation({
    request: ({ api, teamId }, { date, ...fields }) =>
      api.updateSpecialDate(teamId, date, { ...fields, expected }),
    invalidates: SPECIAL_DATE_RESOURCES,
  });
}

/** `mutate({ ...changedFields, expected })` */
export function useUpdateSpecialDate(date) {
  return useApiMutation({
    request: ({ api, teamId }, body) => api.updateSpecialDate(teamId, date, body),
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

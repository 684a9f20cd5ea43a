import { addCalendarDays } from '../../utils/time/dates';
import { useTeamQuery } from '../api/queries';
import { useApiMutation } from '../api/useApiMutation';
import { useTeamToday } from '../time/useTeamToday';

const UPCOMING_DAY_COUNT = 366;

/**
 * The whole team's entries for a manager; their own for staff. The query waits until `filter` has its
 * dates. It shares the resource of the weekly ranges, so whatever refetches those refetches it too.
 *
 * @param {import('../../services/api/availability').DateFilter} filter
 */
export function useDateAvailability(filter) {
  return useTeamQuery('availability', (api, teamId) => api.listDateAvailability(teamId, filter), {
    subject: 'dates',
    ...filter,
  });
}

/** One member's entries for a year from today. */
export function useUpcomingDateAvailability(membershipId) {
  const startDate = useTeamToday();
  const endDate = addCalendarDays(startDate, UPCOMING_DAY_COUNT - 1);
  return useDateAvailability({ membershipId, startDate, endDate });
}

/** `mutate({ membershipId, value?, dates })` */
export function useUpdateDateAvailability() {
  return useApiMutation({
    request: ({ api, teamId }, body) => api.updateDateAvailability(teamId, body),
    invalidates: ['availability'],
  });
}

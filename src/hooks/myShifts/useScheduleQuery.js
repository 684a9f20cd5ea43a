import { invalidateResources } from '../../services/queryClient';
import { useServices } from '../../services/ServicesContext';
import { useLatestPublications } from '../review/publications';

// `teams` holds the user's `membershipId`, which changes when a manager links them to a name.
const SCHEDULE_RESOURCES = [
  'teams',
  'latestPublications',
  'earlierShifts',
  'shiftRequests',
  'notifications',
];

/**
 * The query for a `Screen` of the user's own shifts. It waits only for the publications of `teamId`,
 * which are available offline, and its `refetch` reloads everything shown with them, in all teams.
 */
export function useScheduleQuery(teamId) {
  const { queryClient } = useServices();
  const { data, dataUpdatedAt, error } = useLatestPublications(teamId);
  const refetch = () => invalidateResources(queryClient, SCHEDULE_RESOURCES);
  return { data, dataUpdatedAt, error, refetch };
}

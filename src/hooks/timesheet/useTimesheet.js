import { getQueryKey } from '../../services/queryClient';
import { useServices } from '../../services/ServicesContext';
import { loadTimesheet } from '../../services/timesheet/loadTimesheet';
import { useSelectedTeamId } from '../../stores/selectedTeamStore';
import { useApiQuery } from '../api/queries';

/** The timesheet of `range`, a `{ startDate, endDate }`. For managers. */
export function useTimesheet(range) {
  const { api } = useServices();
  const teamId = useSelectedTeamId();
  return useApiQuery({
    queryKey: getQueryKey('timesheet', { teamId, ...range }),
    queryFn: () => loadTimesheet(api, teamId, range),
    // Figures from an earlier visit could be exported before their refetch ends.
    gcTime: 0,
    structuralSharing: false,
  });
}

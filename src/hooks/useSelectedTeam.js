import { useServices } from '../services/ServicesContext';
import { getTeamsQuery } from '../services/sharedQueries';
import { useSelectedTeamId } from '../stores/selectedTeamStore';
import { useApiQuery } from './useApiQuery';

/**
 * Available offline. Null when no team is selected, or when the user is no longer a member.
 *
 * @returns {import('../services/api/schema').Team | null}
 */
export function useSelectedTeam() {
  const { api } = useServices();
  const teamId = useSelectedTeamId();
  // List rows and sheets read the team too, and must not each refetch it.
  const { data: teams } = useApiQuery({ ...getTeamsQuery(api), refetchOnMount: false });
  return teams?.find((team) => team.id === teamId) ?? null;
}

import { useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { getTeamsQuery } from '../../services/sharedQueries';
import { useSelectedTeamId } from '../../stores/selectedTeamStore';
import { useApiQuery } from '../api/queries';

/**
 * Available offline. Null when no team is selected, or when the user is no longer a member.
 *
 * @returns {import('../../services/api/schema').Team | null}
 */
export function useSelectedTeamOrNull() {
  const { api } = useServices();
  const teamId = useSelectedTeamId();
  // List rows and sheets read the team too, and must not each refetch it.
  const { data: teams } = useApiQuery({ ...getTeamsQuery(api), refetchOnMount: false });
  return teams?.find((team) => team.id === teamId) ?? null;
}

/**
 * The selected team, for a screen and its parts. When the membership ends they can render once more
 * before the navigator unmounts them, and then get the team with which they mounted.
 */
export function useSelectedTeam() {
  const team = useSelectedTeamOrNull();
  const [initialTeam] = useState(team);
  return team ?? initialTeam;
}

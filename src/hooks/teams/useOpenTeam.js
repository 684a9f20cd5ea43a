import { useNavigation } from '@react-navigation/native';

import { useSelectedTeamStore } from '../../stores/selectedTeamStore';

/** Returns a function that shows a team's tabs. */
export function useOpenTeam() {
  const navigation = useNavigation();
  const { teamId, selectTeam } = useSelectedTeamStore();

  return function openTeam(team) {
    // Selecting another team resets the root stack by itself.
    if (team.id === teamId) navigation.popToTop();
    else selectTeam(team.id);
  };
}

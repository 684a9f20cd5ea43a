import { createPersistedStore } from './createPersistedStore';

export const useSelectedTeamStore = createPersistedStore('selectedTeam', (set) => ({
  teamId: null,
  selectTeam: (teamId) => set({ teamId }),
}));

export function useSelectedTeamId() {
  return useSelectedTeamStore((state) => state.teamId);
}

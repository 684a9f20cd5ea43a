import { useMemo } from 'react';

import { listOwnShifts } from '../../scheduling/publications/personalSchedule';
import { useAllTeamPublications } from '../review/publications';

/** The user's published shifts in all teams that have loaded, earliest first. Available offline. */
export function useOwnShifts() {
  const teams = useAllTeamPublications();
  return useMemo(() => listOwnShifts(teams), [teams]);
}

export function useOwnShift(teamId, date) {
  return useOwnShifts().find((shift) => shift.team.id === teamId && shift.date === date);
}

import { useSyncExternalStore } from 'react';

import { getToday } from '../../utils/time/timeZones';
import { subscribeToMinutes } from './useNow';
import { useSelectedTeam } from '../teams/selectedTeam';

/** The selected team's date as `YYYY-MM-DD`. It re-renders its caller only when the date changes. */
export function useTeamToday() {
  const { timeZone } = useSelectedTeam();
  return useSyncExternalStore(subscribeToMinutes, () => getToday(timeZone));
}

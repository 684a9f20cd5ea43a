import { useSyncExternalStore } from 'react';

import { getToday } from '../scheduling/timeZones';
import { subscribeToMinutes } from './useNow';
import { useSelectedTeam } from './useSelectedTeam';

/** The selected team's date as `YYYY-MM-DD`. It re-renders its caller only when the date changes. */
export function useTeamToday() {
  const { timeZone } = useSelectedTeam();
  return useSyncExternalStore(subscribeToMinutes, () => getToday(timeZone));
}

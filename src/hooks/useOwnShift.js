import { useMemo } from 'react';

import { listOwnShifts } from '../scheduling/personalSchedule';
import { useNow } from './useNow';
import { useLatestPublications } from './usePublications';
import { useTeams } from './useTeams';

/** The user's published shift on `date` in any of their teams, if they have one. Available offline. */
export function useOwnShift(teamId, date) {
  const now = useNow();
  const team = useTeams().data?.find(({ id }) => id === teamId);
  const publicationsQuery = useLatestPublications(teamId);
  const publications = publicationsQuery.data;

  const shifts = useMemo(
    () => (team && publications ? listOwnShifts({ team, publications }, now) : []),
    [team, publications, now],
  );
  return { shift: shifts.find((shift) => shift.date === date), publicationsQuery };
}

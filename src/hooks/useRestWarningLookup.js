import { useMemo } from 'react';

import { listPublishedShifts } from '../scheduling/publishedShifts';
import { findOwnRestConflict } from '../scheduling/requestOptions';
import { createShift } from '../scheduling/shifts';
import { useConflictText } from './useConflictText';
import { useNow } from './useNow';
import { useLatestPublications } from './usePublications';
import { useSelectedTeam } from './useSelectedTeam';

/**
 * Returns `findRestWarning({ date, shiftType }, excludedDate)`: the `{ title, detail }` of the rest
 * that the user would lack with that shift, or null. A swap gives up their shift on `excludedDate`.
 */
export function useRestWarningLookup() {
  const { membershipId, timeZone } = useSelectedTeam();
  const { describeConflict } = useConflictText();
  const now = useNow();
  const { data: publications } = useLatestPublications();
  const ownShifts = useMemo(
    () => listPublishedShifts(publications ?? [], membershipId, now),
    [publications, membershipId, now],
  );

  return function findRestWarning({ date, shiftType }, excludedDate) {
    const conflict = findOwnRestConflict(
      ownShifts.filter((shift) => shift.date !== excludedDate),
      createShift(date, shiftType, timeZone),
    );
    return conflict && describeConflict({ ...conflict, date });
  };
}

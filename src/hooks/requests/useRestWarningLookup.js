import { useTranslation } from 'react-i18next';

import { findOwnRestConflict } from '../../scheduling/requests/requestOptions';
import { createShift } from '../../scheduling/shifts/shifts';
import { useConflictText } from '../review/useConflictText';
import { useOwnShifts } from '../myShifts/ownShifts';
import { useSelectedTeam } from '../teams/selectedTeam';
import { useShiftText } from '../myShifts/useShiftText';

/**
 * Returns `findRestWarning({ date, shiftType }, excludedDate)`: the `{ title, detail }` of the rest
 * that the user would lack with that shift, counting all their teams, or null. A swap gives up
 * their shift on `excludedDate` in the selected team.
 */
export function useRestWarningLookup() {
  const { t } = useTranslation();
  const { id: teamId, timeZone } = useSelectedTeam();
  const { describeConflict } = useConflictText();
  const { describeTimes } = useShiftText();
  const ownShifts = useOwnShifts();

  return function findRestWarning({ date, shiftType }, excludedDate) {
    const conflict = findOwnRestConflict(
      ownShifts.filter((shift) => shift.team.id !== teamId || shift.date !== excludedDate),
      createShift(date, shiftType, timeZone),
    );
    if (!conflict) return null;

    const { ownShift, restMinutes } = conflict;
    const { title, detail } = describeConflict({ ...conflict, date });
    if (ownShift.team.id === teamId) return { title, detail };
    return {
      title: t(restMinutes < 0 ? 'requests.otherTeam.overlap' : 'requests.otherTeam.rest', {
        rest: title,
        teamName: ownShift.team.name,
      }),
      detail: `${ownShift.shiftType.name} · ${describeTimes(ownShift)}`,
    };
  };
}

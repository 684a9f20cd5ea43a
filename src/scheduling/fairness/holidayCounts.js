import { listAssignedShifts } from '../roster/rosterContext';

/**
 * Counts a member's shifts on public holidays, in the roster and in the 12 months before it.
 *
 * @param {import('../../services/api/schema').RosterHistory | undefined} history
 */
export function countHolidayShifts(context, history, membershipId) {
  const pastEntry = history?.holidayCounts?.find((entry) => entry.membershipId === membershipId);
  const shifts = listAssignedShifts(context, membershipId).filter((shift) => shift.isPublicHoliday);
  return (pastEntry?.count ?? 0) + shifts.length;
}

import {
  countBookedDays,
  getYearRange,
  listColleaguesOnLeave,
} from '../../scheduling/availability/leaveFacts';
import { useLeave } from './leave';
import { useAffectedShifts } from './useAffectedShifts';

/**
 * Loads what the answer to a leave request depends on. `facts` is null until all of it has loaded.
 * `entry` is the request as it is now, also after the list of `listedEntry` has dropped it; its
 * status is `closed` if it no longer exists. For managers.
 */
export function useLeaveFacts(listedEntry, member, members) {
  const yearRange = getYearRange(listedEntry.startDate);
  const memberLeaveQuery = useLeave({ membershipId: member.id, ...yearRange });
  const memberLeave = memberLeaveQuery.data;
  const entry = listedEntry.isDeleted
    ? (memberLeave?.find(({ id }) => id === listedEntry.id) ?? { ...listedEntry, status: 'closed' })
    : listedEntry;
  const teamLeaveQuery = useLeave({ startDate: entry.startDate, endDate: entry.endDate });
  const affected = useAffectedShifts(entry);
  const leaveQueries = [memberLeaveQuery, teamLeaveQuery];
  const isLoaded = Boolean(affected.shifts && memberLeave && teamLeaveQuery.data);

  return {
    entry,
    facts: isLoaded
      ? {
          shifts: affected.shifts,
          colleagues: listColleaguesOnLeave(entry, teamLeaveQuery.data, members),
          bookedDayCount: countBookedDays({ member, leave: memberLeave }, entry.type, yearRange),
        }
      : null,
    hasFailed: affected.hasFailed || leaveQueries.some(({ data, error }) => error && !data),
    refetch: () => [affected, ...leaveQueries].forEach((query) => query.refetch()),
  };
}

// What the answer to a leave request depends on.
import { listWorkingDates } from '../hours/leaveHours';
import { areRangesOverlapping, isDateInRange } from '../../utils/time/dates';

export function getYearRange(date) {
  const [year] = date.split('-');
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** Returns the undecided requests of active members. */
export function listLeaveRequests(leave, members) {
  const activeMemberIds = new Set(members.filter(({ active }) => active).map(({ id }) => id));
  return leave.filter(
    ({ status, membershipId }) => status === 'requested' && activeMemberIds.has(membershipId),
  );
}

/** Returns the active colleagues with approved leave on a date of `entry`, and the others who have requested some. */
export function listColleaguesOnLeave(entry, leave, members) {
  function listColleagues(status) {
    const membershipIds = new Set(
      leave
        .filter((other) => other.status === status && areRangesOverlapping(other, entry))
        .map(({ membershipId }) => membershipId),
    );
    return members.filter(
      ({ id, active }) => active && id !== entry.membershipId && membershipIds.has(id),
    );
  }
  const approved = listColleagues('approved');
  const requested = listColleagues('requested').filter((member) => !approved.includes(member));
  return { approved, requested };
}

/**
 * Counts the working days within `dateRange` of a member's approved `leave` of `type`. A date counts
 * once, and as sick if sick leave covers it.
 */
export function countBookedDays({ member, leave }, type, dateRange) {
  const listApproved = (leaveType) =>
    leave.filter((entry) => entry.status === 'approved' && entry.type === leaveType);
  const overridingLeave = type === 'sick' ? [] : listApproved('sick');
  const dates = listApproved(type)
    .flatMap((entry) => listWorkingDates(member, entry))
    .filter((date) => isDateInRange(date, dateRange))
    .filter((date) => !overridingLeave.some((entry) => isDateInRange(date, entry)));
  return new Set(dates).size;
}

import { minutesInHour } from 'date-fns/constants';

import { sumBy } from '../../utils/collections';
import { findLeaveOnDate } from '../rules/conflictRules';
import { getDefaultLeaveHours } from '../hours/leaveHours';
import { getWeekIndex, listWeekDates } from '../roster/rosterPeriods';
import { areRangesOverlapping } from '../../utils/time/dates';

/** Returns the holder's undecided request for sick leave on the slot's date, or null. */
export function findSickLeaveRequest(context, { membershipId, date }) {
  const sickLeave = context.leave.filter(
    (entry) => entry.membershipId === membershipId && entry.type === 'sick',
  );
  return findLeaveOnDate(sickLeave, date, 'requested');
}

/** True when the slot has an active holder for whom a new entry would not be a second one. */
export function canRecordSickLeave(context, slot) {
  const schedule = context.schedulesByMemberId.get(slot.membershipId);
  if (!schedule?.member.active) return false;
  return !findLeaveOnDate(schedule.leave, slot.date) && !findSickLeaveRequest(context, slot);
}

/** Returns the default leave hours of the dates up to `endDate` that follow the last week with shifts. */
export function getUnrosteredHours(context, { membershipId, startDate, endDate }) {
  const lastShiftDate = [...context.assignments, ...context.boundaryAssignments].reduce(
    (lastDate, { date }) => (date > lastDate ? date : lastDate),
    startDate,
  );
  const [firstDate] = listWeekDates(
    context.roster,
    getWeekIndex(context.roster, lastShiftDate) + 1,
  );
  const member = context.membersById.get(membershipId);
  if (!member || firstDate > endDate) return 0;
  return getDefaultLeaveHours(member, { startDate: firstDate, endDate });
}

/** Returns the paid hours of the missed `shifts` plus `unrosteredHours`, to two decimal places. */
export function getMissedHours(shifts, unrosteredHours = 0) {
  const shiftHours = sumBy(shifts, (shift) => shift.minutes) / minutesInHour;
  return Number((shiftHours + unrosteredHours).toFixed(2));
}

/** Returns the member's approved sick leave that shares a date with a new entry, or null. */
export function findOverlappingSickLeave(leave, { membershipId, ...range }) {
  const isOverlapping = (entry) =>
    entry.membershipId === membershipId &&
    entry.type === 'sick' &&
    entry.status === 'approved' &&
    areRangesOverlapping(entry, range);
  return leave.find(isOverlapping) ?? null;
}

// Applies the rules of conflictRules.js to a candidate cell, a member's row or a whole roster.
import {
  findDoubleBookingConflict,
  findFixedDaysConflict,
  findLeaveConflict,
  findRestConflict,
  findRunsIntoLeaveConflict,
  findUnavailabilityConflict,
  SEVERITIES,
} from './conflictRules';
import { getAssignedShift } from '../roster/rosterContext';

/**
 * A rule's result, with the cell that it concerns.
 *
 * @typedef {object} Conflict
 * @property {string} code
 * @property {'blocking' | 'warning'} severity
 * @property {string} membershipId
 * @property {string} date
 * @property {string} shiftTypeId
 */

export function isBlocking(conflict) {
  return conflict.severity === SEVERITIES.blocking;
}

function findShiftConflicts(schedule, shift, { existingShift, previousShift, nextShift }) {
  const { member, leave, availability } = schedule;
  return [
    findLeaveConflict(shift, leave),
    findDoubleBookingConflict(shift, existingShift),
    previousShift && findRestConflict(previousShift, shift),
    nextShift && findRestConflict(shift, nextShift),
    findUnavailabilityConflict(shift, availability),
    findRunsIntoLeaveConflict(shift, leave),
    findFixedDaysConflict(shift, member.fixedDays),
  ]
    .filter(Boolean)
    .map((conflict) => ({
      ...conflict,
      membershipId: member.id,
      date: shift.date,
      shiftTypeId: shift.shiftType.id,
    }));
}

/**
 * Returns the conflicts that `assignment` would have, blocking ones first. The warnings hold as if
 * it replaced the shift that the cell has now.
 *
 * @returns {Conflict[]}
 */
export function findCandidateConflicts(context, { membershipId, date, shiftTypeId }) {
  const schedule = context.schedulesByMemberId.get(membershipId);
  return findShiftConflicts(schedule, context.getShift(date, shiftTypeId), {
    existingShift: getAssignedShift(context, membershipId, date),
    previousShift: schedule.shifts.findLast((shift) => shift.date < date),
    nextShift: schedule.shifts.find((shift) => shift.date > date),
  });
}

/**
 * Returns the conflicts in a member's row, in date order. A pair of shifts with too little rest is
 * listed once: on the later shift, or on the earlier one if the later is in the next roster.
 *
 * @returns {Conflict[]}
 */
export function findMemberConflicts(context, membershipId) {
  const schedule = context.schedulesByMemberId.get(membershipId);
  const [firstDate, lastDate] = [context.dates[0], context.dates.at(-1)];
  return schedule.shifts.flatMap((shift, index, shifts) => {
    if (shift.date < firstDate || shift.date > lastDate) return [];
    const nextShift = shifts[index + 1];
    return findShiftConflicts(schedule, shift, {
      previousShift: shifts[index - 1],
      nextShift: nextShift?.date > lastDate ? nextShift : null,
    });
  });
}

/** Returns every conflict in the roster, row by row. */
export function findRosterConflicts(context) {
  return context.members.flatMap((member) => findMemberConflicts(context, member.id));
}

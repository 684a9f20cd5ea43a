// Ranks the members who could take a shift.
import { findLeaveOnDate } from '../rules/conflictRules';
import { findCandidateConflicts } from '../rules/conflicts';
import { DAYS_PER_WEEK } from '../../utils/time/dates';
import { DUTIES, isDuty } from '../fairness/duties';
import { getMemberRecord, listFairnessPeriods } from '../fairness/fairnessPeriods';
import { getHoursFlag, getTargetMinutes, HOURS_FLAGS } from '../fairness/fairnessRules';
import { getAssignedShift, sumAssignedMinutes } from '../roster/rosterContext';
import { listGridMembers } from '../roster/weekGrid';

/**
 * @typedef {object} CoverSlot
 * @property {string} date
 * @property {string} shiftTypeId
 * @property {string} [membershipId] The member who holds the shift; absent for a gap.
 */

/**
 * @typedef {object} CoverCandidate
 * @property {import('../../services/api/schema').Member} member
 * @property {import('../rules/conflicts').Conflict[]} warnings
 * @property {boolean} hasLeaveRequest An undecided request covers the date. It ranks as a warning.
 * @property {number} assignedMinutes In the roster, without the shift.
 * @property {number} targetMinutes 0 means no target.
 * @property {number} overtimeMinutes How far above the target the shift would leave the member.
 * @property {number} dutyCount Shifts of the same kind in the roster and its history.
 * @property {number} weekCount The weeks that `dutyCount` covers.
 */

const CAPACITY_RANKS = {
  withinTarget: 0,
  noTarget: 1,
  withinTolerance: 2,
  aboveTolerance: 3,
  worksNoShifts: 4,
};

function getCapacityRank({ member, targetMinutes, overtimeMinutes }) {
  if (!member.worksShifts) return CAPACITY_RANKS.worksNoShifts;
  if (targetMinutes === 0) return CAPACITY_RANKS.noTarget;
  if (overtimeMinutes === 0) return CAPACITY_RANKS.withinTarget;
  return getHoursFlag(targetMinutes + overtimeMinutes, targetMinutes) === HOURS_FLAGS.over
    ? CAPACITY_RANKS.aboveTolerance
    : CAPACITY_RANKS.withinTolerance;
}

function countWarnings({ warnings, hasLeaveRequest }) {
  return warnings.length + Number(hasLeaveRequest);
}

// Duties are compared as a weekly rate, so that a recent joiner does not always come first.
function compareCandidates(first, second) {
  return (
    countWarnings(first) - countWarnings(second) ||
    getCapacityRank(first) - getCapacityRank(second) ||
    first.dutyCount * second.weekCount - second.dutyCount * first.weekCount
  );
}

function createCandidate(context, member, { shift, duty, periods }) {
  const assignment = { membershipId: member.id, date: shift.date, shiftTypeId: shift.shiftType.id };
  const assignedMinutes = sumAssignedMinutes(context, member.id);
  const targetMinutes = getTargetMinutes(member.weeklyHoursTarget, context.roster.weeks);
  const { leave } = context.schedulesByMemberId.get(member.id);
  const record = getMemberRecord(periods, member.id);
  const isSameKind = (otherShift) =>
    duty ? isDuty(otherShift, duty) : otherShift.shiftType.id === assignment.shiftTypeId;

  return {
    member,
    warnings: findCandidateConflicts(context, assignment),
    hasLeaveRequest: findLeaveOnDate(leave, shift.date, 'requested') !== null,
    assignedMinutes,
    targetMinutes,
    overtimeMinutes:
      targetMinutes > 0 ? Math.max(0, assignedMinutes + shift.minutes - targetMinutes) : 0,
    dutyCount: record.shifts.filter(isSameKind).length,
    weekCount: Math.round(record.dayCount / DAYS_PER_WEEK),
  };
}

/**
 * Returns the active members who are free on the slot's date, best first: no warning, then room in
 * their hours, then fewest shifts of the same kind. The kind is `duty`, or the shift type when
 * `duty` is null. `unavailable` lists the others with their `leaveEntry` or `assignedShift`.
 *
 * @param {import('../../services/api/schema').RosterHistory | undefined} history
 * @param {CoverSlot} slot
 */
export function rankCoverCandidates(context, history, slot) {
  const shift = context.getShift(slot.date, slot.shiftTypeId);
  const duty = DUTIES.find((name) => isDuty(shift, name)) ?? null;
  const periods = listFairnessPeriods(context, history);

  /** @type {CoverCandidate[]} */
  const candidates = [];
  const unavailable = [];
  for (const member of listGridMembers(context, context.dates)) {
    if (!member.active || member.id === slot.membershipId) continue;
    const { leave } = context.schedulesByMemberId.get(member.id);
    const leaveEntry = findLeaveOnDate(leave, slot.date);
    const assignedShift = getAssignedShift(context, member.id, slot.date);
    if (leaveEntry || assignedShift) unavailable.push({ member, leaveEntry, assignedShift });
    else candidates.push(createCandidate(context, member, { shift, duty, periods }));
  }
  return { duty, candidates: candidates.sort(compareCandidates), unavailable };
}

/**
 * Returns the batch that takes the slot's shift from its holder, if it has one, and gives it to
 * `replacementId`. A null `replacementId` leaves the shift open.
 *
 * @param {CoverSlot} slot
 */
export function createCoverChanges({ membershipId, date, shiftTypeId }, replacementId) {
  return [
    { membershipId, date, expectedShiftTypeId: shiftTypeId, shiftTypeId: null },
    { membershipId: replacementId, date, expectedShiftTypeId: null, shiftTypeId },
  ].filter((change) => change.membershipId);
}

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

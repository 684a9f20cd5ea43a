// Ranks the members who could take a shift.
import { DAYS_PER_WEEK } from '../../utils/time/dates';
import { createChange } from '../edits/assignmentChanges';
import { DUTIES, isDuty } from '../fairness/duties';
import { createFairnessScope } from '../fairness/fairnessPeriods';
import { getToleratedMinutes } from '../fairness/fairnessRules';
import { getFairShares } from '../fairness/fairShares';
import { countHolidayShifts } from '../fairness/holidayCounts';
import { isEmployedOn } from '../hours/contracts';
import { getDueHours } from '../hours/dueHours';
import { getAssignedShift, listShiftMembers, sumAssignedMinutes } from '../roster/rosterContext';
import { listGridMembers } from '../roster/weekGrid';
import { CONFLICT_CODES, findLeaveOnDate, matchesDateEntry } from '../rules/conflictRules';
import { findCandidateConflicts } from '../rules/conflicts';
import { listPreferences } from '../rules/preferences';
import { getShiftCover } from './cover';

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
 * @property {import('./cover').SkillCover[]} filledSkillGaps Short skills that the member has.
 * @property {import('./cover').SkillCover[]} remainingSkillGaps Short skills that they lack.
 * @property {import('../rules/preferences').Preference | null} preference What they have marked for the shift.
 * @property {number | null} spareMinutes Due minutes less assigned ones. Null without a target.
 * @property {number} overtimeMinutes How far above their due hours the shift would leave them.
 * @property {number} capacityRank
 * @property {number | null} holidayCount In 12 months. Null unless the shift is on a public holiday.
 * @property {number} dutyCount Shifts of the same kind in the roster and its history.
 * @property {number} weekCount The weeks that `dutyCount` covers.
 * @property {number} dutyLoad `dutyCount` less the fair share or, for a shift that is no duty, by week.
 */

const CAPACITY_RANKS = {
  withinDueHours: 0,
  noTarget: 1,
  withinTolerance: 2,
  aboveTolerance: 3,
  worksNoShifts: 4,
};

const EXCLUDING_CODES = [CONFLICT_CODES.missingSkill, CONFLICT_CODES.excludedShiftType];

function getCapacity(context, schedule, shift) {
  const { targetMinutes, dueMinutes } = getDueHours(schedule, context.dates);
  const hasTarget = targetMinutes > 0;
  const spareMinutes = dueMinutes - sumAssignedMinutes(context, schedule.member.id);
  const overtimeMinutes = hasTarget ? Math.max(0, shift.minutes - spareMinutes) : 0;

  function getRank() {
    if (!schedule.member.worksShifts) return CAPACITY_RANKS.worksNoShifts;
    if (!hasTarget) return CAPACITY_RANKS.noTarget;
    if (overtimeMinutes === 0) return CAPACITY_RANKS.withinDueHours;
    return dueMinutes + overtimeMinutes > getToleratedMinutes(dueMinutes).max
      ? CAPACITY_RANKS.aboveTolerance
      : CAPACITY_RANKS.withinTolerance;
  }
  return {
    spareMinutes: hasTarget ? spareMinutes : null,
    overtimeMinutes,
    capacityRank: getRank(),
  };
}

/** True when the candidate has no warning, keeps the skills covered, and has not asked to be off. */
export function isGoodFit({ warnings, remainingSkillGaps, preference }) {
  return warnings.length + remainingSkillGaps.length === 0 && preference?.kind !== 'undesired';
}

// In order of importance. A lower value ranks first.
const RANKING_CRITERIA = [
  ({ warnings }) => Number(warnings.some(({ code }) => EXCLUDING_CODES.includes(code))),
  ({ remainingSkillGaps }) => remainingSkillGaps.length,
  ({ warnings }) => warnings.length,
  ({ preference }) => Number(preference?.kind === 'undesired'),
  ({ capacityRank }) => capacityRank,
  ({ preference }) => Number(preference?.kind !== 'preferred'),
  ({ holidayCount }) => holidayCount ?? 0,
  ({ dutyLoad }) => dutyLoad,
];

function compareCandidates(first, second) {
  return RANKING_CRITERIA.reduce(
    (order, getValue) => order || getValue(first) - getValue(second),
    0,
  );
}

/** Returns `createCandidate(member)` for `shift`, as it is without its holder. */
function createCandidateFactory(context, history, { shift, duty, holderId }) {
  const { date, shiftType, details } = shift;
  const scope = createFairnessScope(context, history);
  const sharesByMemberId = duty && getFairShares(context, history, scope);
  const otherMembers = listShiftMembers(context, shift).filter(({ id }) => id !== holderId);
  const { skillGaps } = getShiftCover(context, shift, otherMembers);

  function getDutyFigures(membershipId) {
    const { shifts, dates } = scope.recordsByMemberId.get(membershipId);
    const weekCount = Math.round(dates.length / DAYS_PER_WEEK);
    if (duty) {
      const { count, share } = sharesByMemberId.get(membershipId)[duty];
      return { weekCount, dutyCount: count, dutyLoad: count - (share ?? count) };
    }
    const dutyCount = shifts.filter((other) => other.shiftType.id === shiftType.id).length;
    return { weekCount, dutyCount, dutyLoad: dutyCount / weekCount };
  }

  /** @returns {CoverCandidate} */
  return function createCandidate(member) {
    const schedule = context.schedulesByMemberId.get(member.id);
    const assignment = { membershipId: member.id, date, shiftTypeId: shiftType.id, details };
    const hasSkill = ({ skillId }) => member.skillIds.includes(skillId);
    return {
      member,
      warnings: findCandidateConflicts(context, assignment),
      filledSkillGaps: skillGaps.filter(hasSkill),
      remainingSkillGaps: skillGaps.filter((gap) => !hasSkill(gap)),
      preference:
        listPreferences(schedule, [date]).find((preference) =>
          matchesDateEntry(shift, preference),
        ) ?? null,
      holidayCount: shift.isPublicHoliday ? countHolidayShifts(context, history, member.id) : null,
      ...getCapacity(context, schedule, shift),
      ...getDutyFigures(member.id),
    };
  };
}

/** Returns the holder's shift with its details, or else the usual shift of the slot's type. */
export function getSlotShift(context, { membershipId, date, shiftTypeId }) {
  const heldShift =
    context.membersById.has(membershipId) && getAssignedShift(context, membershipId, date);
  return heldShift?.shiftType?.id === shiftTypeId ? heldShift : context.getShift(date, shiftTypeId);
}

/**
 * Returns the members who are employed and free on the slot's date, best first. Shifts of the same kind
 * are those of `duty`, or of the shift type when `duty` is null. `unavailable` lists the other employed
 * members with their `leaveEntry` or `assignedShift`.
 *
 * @param {import('../../services/api/schema').RosterHistory | undefined} history
 * @param {CoverSlot} slot
 */
export function rankCoverCandidates(context, history, slot) {
  const shift = getSlotShift(context, slot);
  const duty = DUTIES.find((name) => isDuty(shift, name)) ?? null;
  const holderId = slot.membershipId;
  const createCandidate = createCandidateFactory(context, history, { shift, duty, holderId });

  const candidates = [];
  const unavailable = [];
  for (const member of listGridMembers(context, context.dates)) {
    if (!member.active || member.id === holderId || !isEmployedOn(member, slot.date)) continue;
    const { leave } = context.schedulesByMemberId.get(member.id);
    const leaveEntry = findLeaveOnDate(leave, slot.date);
    const assignedShift = getAssignedShift(context, member.id, slot.date);
    if (leaveEntry || assignedShift) unavailable.push({ member, leaveEntry, assignedShift });
    else candidates.push(createCandidate(member));
  }
  return { duty, candidates: candidates.sort(compareCandidates), unavailable };
}

/**
 * Returns the batch that takes the slot's shift from its holder, if it has one, and gives it with its
 * `details` to `replacementId`. A null `replacementId` leaves the shift open.
 *
 * @param {CoverSlot} slot
 */
export function createCoverChanges(
  { membershipId, date, shiftTypeId },
  replacementId,
  details = null,
) {
  const assignment = { membershipId, date, shiftTypeId, details };
  return [
    createChange(assignment, undefined),
    createChange(undefined, { ...assignment, membershipId: replacementId }),
  ].filter((change) => change.membershipId);
}

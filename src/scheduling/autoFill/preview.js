// What the manager sees before and after a run.
import { sumBy } from '../../utils/collections';
import { getToday } from '../../utils/time/timeZones';
import { listCover } from '../cover/cover';
import { listOverlappingLeaveRequests } from '../requests/leaveRequests';
import { createRosterContext, getAssignedShift, sumAssignedMinutes } from '../roster/rosterContext';
import { findMemberConflicts } from '../rules/conflicts';
import { isPreferenceMet, listPreferences } from '../rules/preferences';
import { listActiveShiftTypes } from '../shifts/shifts';
import { hasShiftStarted } from './options';
import { isAutoFillMember, takesEvenShare } from './profiles';
import { mapInSteps, runInSlices } from './slices';

/**
 * @typedef {object} Preview
 * @property {object[]} assignments What Auto-fill adds.
 * @property {string[]} dates The dates that it filled. Every list below concerns only these.
 * @property {Map<string, import('./profiles').Profile>} profilesByMemberId
 * @property {import('../roster/rosterContext').RosterContext} context With `assignments`.
 * @property {import('../roster/rosterContext').RosterContext} initialContext Without them.
 * @property {{ name: string, checkedCount: number, failedCount: number }[]} checks Of `cover`
 *   (people), `skills` (minimums), `rules` (rows, conflicts) and `preferences`, those with anything to check.
 * @property {import('../cover/cover').Cover[]} gaps Those that it could not fill.
 * @property {import('../cover/cover').Cover[]} pastGaps Those in shifts that have started.
 * @property {import('../rules/conflicts').Conflict[]} conflicts Caused by cells that were filled before.
 * @property {import('../rules/preferences').Preference[]} unmetPreferences
 * @property {{ member: object, assignedMinutes: number, dueMinutes: number }[]} offTargetMembers
 * @property {object[]} membersWithoutTarget
 * @property {object[]} unassignedSkills Those that a gap needs and no member has.
 * @property {object[]} leaveRequests Unanswered ones that cover an added shift.
 */

/**
 * Returns why Auto-fill has nothing to work on, or null when it can run.
 *
 * @returns {'noShiftTypes' | 'noCover' | 'covered' | 'past' | 'noStaff' | null}
 */
export function findUnmetPrecondition(context, { now, dates, allowsSurplus }) {
  if (listActiveShiftTypes(context.shiftTypes).length === 0) return 'noShiftTypes';
  const neededShifts = listCover(context, dates).filter((cover) => cover.requiredCount > 0);
  if (neededShifts.length === 0) return 'noCover';
  const openShifts = neededShifts.filter((cover) => allowsSurplus || cover.gapCount > 0);
  if (openShifts.length === 0) return 'covered';
  if (openShifts.every((cover) => hasShiftStarted(context, cover, now))) return 'past';
  return context.members.some(isAutoFillMember) ? null : 'noStaff';
}

// Lists those with a target who end a whole shift or more from the hours that Auto-fill aimed at.
function listOffTargetMembers(context, { dates, profilesByMemberId }, covers) {
  const neededShifts = covers
    .filter((cover) => cover.requiredCount > 0)
    .map(({ date, shiftTypeId }) => context.getShift(date, shiftTypeId));
  const longestMinutes = Math.max(1, ...neededShifts.map((shift) => shift.minutes));
  return context.members
    .filter((member) => isAutoFillMember(member) && member.weeklyHoursTarget > 0)
    .map((member) => ({
      member,
      assignedMinutes: sumAssignedMinutes(context, member.id, dates),
      dueMinutes: sumBy(profilesByMemberId.get(member.id).weeks, (week) => week.minutes),
    }))
    .filter(
      ({ assignedMinutes, dueMinutes }) => Math.abs(assignedMinutes - dueMinutes) >= longestMinutes,
    );
}

function listUnassignedSkills(context, members, gaps) {
  const neededSkillIds = gaps.flatMap(({ shiftTypeId, skillGaps }) => [
    context.shiftTypesById.get(shiftTypeId).requiredSkillId,
    ...skillGaps.map(({ skillId }) => skillId),
  ]);
  return [...context.skillsById.values()].filter(
    ({ id }) =>
      neededSkillIds.includes(id) && !members.some(({ skillIds }) => skillIds.includes(id)),
  );
}

function listChecks(context, { covers, conflictsByMember, preferences, unmetPreferences }) {
  const countMinimums = ({ shiftTypeId, requiredCount }) =>
    requiredCount > 0 ? context.shiftTypesById.get(shiftTypeId).skillMinimums.length : 0;
  return [
    {
      name: 'cover',
      checkedCount: sumBy(covers, (cover) => cover.requiredCount),
      failedCount: sumBy(covers, (cover) => Math.max(0, cover.requiredCount - cover.assignedCount)),
    },
    {
      name: 'skills',
      checkedCount: sumBy(covers, countMinimums),
      failedCount: sumBy(covers, (cover) => cover.skillGaps.length),
    },
    {
      name: 'rules',
      checkedCount: conflictsByMember.length,
      failedCount: conflictsByMember.flat().length,
    },
    { name: 'preferences', checkedCount: preferences.length, failedCount: unmetPreferences.length },
  ].filter(({ checkedCount }) => checkedCount > 0);
}

function* buildPreview(initialContext, result, now) {
  const { assignments, dates } = result;
  const context = createRosterContext({
    ...initialContext,
    assignments: [...initialContext.assignments, ...assignments],
  });
  const conflictsByMember = yield* mapInSteps(context.members, ({ id }) =>
    findMemberConflicts(context, id, { includesReviewOnly: true }).filter(({ shifts }) =>
      shifts.some(({ date }) => dates.includes(date)),
    ),
  );

  const members = context.members.filter(isAutoFillMember);
  const today = getToday(context.timeZone, now);
  const futureDates = dates.filter((date) => date >= today);
  const preferencesByMember = yield* mapInSteps(members, ({ id }) =>
    listPreferences(context.schedulesByMemberId.get(id), futureDates),
  );
  const preferences = preferencesByMember.flat();
  const unmetPreferences = preferences.filter(
    (preference) =>
      !isPreferenceMet(
        preference,
        getAssignedShift(context, preference.membershipId, preference.date),
      ),
  );
  const isPast = (cover) => hasShiftStarted(context, cover, now);
  const allCovers = listCover(context, dates);
  const covers = allCovers.filter((cover) => !isPast(cover));
  const gaps = covers.filter((cover) => cover.gapCount > 0);

  return {
    ...result,
    context,
    initialContext,
    checks: listChecks(context, { covers, conflictsByMember, preferences, unmetPreferences }),
    gaps,
    pastGaps: allCovers.filter((cover) => cover.gapCount > 0 && isPast(cover)),
    conflicts: conflictsByMember.flat(),
    unmetPreferences,
    offTargetMembers: listOffTargetMembers(context, result, covers),
    membersWithoutTarget: members.filter(takesEvenShare),
    unassignedSkills: listUnassignedSkills(context, members, gaps),
    leaveRequests: listOverlappingLeaveRequests(context, assignments),
  };
}

/**
 * Applies the `result` of `runAutoFill` to a copy of `context`, and checks it as Review would. It
 * takes the same `options`, and resolves to null if their `signal` aborts first.
 *
 * @returns {Promise<Preview | null>}
 */
export function createPreview(context, result, { now, getTime, signal }) {
  return runInSlices(() => buildPreview(context, result, now), { getTime, signal });
}

// The shifts that Auto-fill may add, and the cover that each would count toward.
import { DAYS_PER_WEEK } from '../../utils/time/dates';
import { listCover } from '../cover/cover';
import { getAssignedShift } from '../roster/rosterContext';
import { RULES } from '../rules/ruleList';

/**
 * A shift's head count, or one of its skill minimums.
 *
 * @typedef {object} Requirement
 * @property {string | null} skillId
 * @property {number} requiredCount
 * @property {number} assignedCount Follows the search.
 * @property {number[]} costs By assigned count.
 * @property {number} price What the search offers a member for counting toward it.
 */

/**
 * One value of a cell. Members share the same objects, except for their filled cells.
 *
 * @typedef {object} Option
 * @property {string} date
 * @property {import('../shifts/shifts').Shift | null} shift Null for the day off.
 * @property {Requirement[]} requirements
 */

// A member's graph grows with the square of the shift types that they may take on a day.
const MAX_TEAM_SHIFT_TYPE_PAIRS = 1800;
const MIN_OFFERED_SHIFT_TYPES = 5;

export function hasShiftStarted(context, { date, shiftTypeId }, now) {
  return context.getShift(date, shiftTypeId).startsAt <= now;
}

/** @returns {Requirement} */
function createRequirement(
  context,
  objective,
  shift,
  { skillId = null, requiredCount, assignedCount },
) {
  const costs = Array.from(
    { length: Math.max(context.members.length, requiredCount) + 2 },
    (_, count) =>
      objective.getCoverCost({
        shift,
        skillId,
        requiredCount,
        gapCount: Math.max(0, requiredCount - count),
        surplusCount: Math.max(0, count - requiredCount),
      }),
  );
  return { skillId, requiredCount, assignedCount, costs, price: 0 };
}

/** @returns {Option[]} The day off, then each shift on `date` that may be added. */
export function listOptions(context, date, objective, { dates, now, allowsSurplus }) {
  const shiftOptions = listCover(context, dates.includes(date) ? [date] : [])
    .filter((cover) => (allowsSurplus ? cover.requiredCount : cover.gapCount) > 0)
    .filter((cover) => !hasShiftStarted(context, cover, now))
    .map((cover) => {
      const shift = context.getShift(date, cover.shiftTypeId);
      const requirements = [cover, ...cover.skillGaps].map((counts) =>
        createRequirement(context, objective, shift, counts),
      );
      return { date, shift, requirements };
    });
  return [{ date, shift: null, requirements: [] }, ...shiftOptions];
}

/** Narrows each day's options to the member's filled cell, or to what the shift rules allow. */
export function listMemberOptions(context, schedule, optionsByDay) {
  const shiftRules = RULES.filter((rule) => rule.checkShift);
  const isAllowed = ({ shift }) =>
    !shift || !shiftRules.some((rule) => rule.checkShift(shift, schedule, context));
  return context.dates.map((date, dayIndex) => {
    const shift = getAssignedShift(context, schedule.member.id, date);
    return shift ? [{ date, shift, requirements: [] }] : optionsByDay[dayIndex].filter(isAllowed);
  });
}

/**
 * Bounds the time and memory of a team with many shift types. A member who could work too many is
 * offered every n-th, starting at another one for each member and each week.
 */
export function sampleOptions(optionsByDay, memberIndex, memberCount) {
  const maxCount = Math.max(
    MIN_OFFERED_SHIFT_TYPES,
    Math.sqrt(MAX_TEAM_SHIFT_TYPE_PAIRS / memberCount),
  );
  const getShiftTypeId = ({ shift }) => shift.shiftType.id;
  const shiftTypeIds = [
    ...new Set(optionsByDay.flatMap((options) => options.slice(1).map(getShiftTypeId))),
  ];

  return optionsByDay.map(([firstOption, ...options], dayIndex) => {
    const stride = Math.ceil(options.length / maxCount);
    const offset = memberIndex + Math.floor(dayIndex / DAYS_PER_WEEK);
    const isOffered = (option) =>
      (shiftTypeIds.indexOf(getShiftTypeId(option)) + offset) % stride === 0;
    return [firstOption, ...options.filter(isOffered)];
  });
}

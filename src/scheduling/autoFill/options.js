// The shifts that Auto-fill may add, and the cover that each would count toward.
import { listCover } from '../cover/cover';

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

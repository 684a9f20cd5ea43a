// Cover compares the people assigned to a shift with the people and skills that it needs.
import { groupBy, sumBy } from '../../utils/collections';
import { sortShiftTypes } from '../shifts/shifts';
import { getUsualCount } from '../setup/specialDates';

/**
 * @typedef {object} SkillCover
 * @property {string} skillId
 * @property {number} assignedCount
 * @property {number} requiredCount
 * @property {number} gapCount
 *
 * @typedef {object} Cover
 * @property {string} date
 * @property {string} shiftTypeId
 * @property {number} assignedCount
 * @property {number} requiredCount
 * @property {number} gapCount The fewest people who could complete the head count and every skill.
 * @property {SkillCover[]} skillGaps The skills that are short.
 */

/** A special date's own number comes before the weekday's. An archived shift type needs nobody. */
function getRequiredCount(context, shiftType, date) {
  if (shiftType.archived) return 0;
  const datedEntry = context.specialDatesByDate
    .get(date)
    ?.requiredCounts.find(({ shiftTypeId }) => shiftTypeId === shiftType.id);
  return datedEntry ? datedEntry.count : getUsualCount(shiftType, date);
}

/**
 * Returns the cover that `members` would give a shift. A member counts for each of their skills, and
 * no skill needs more people than the shift does.
 *
 * @returns {Cover}
 */
export function getShiftCover(context, { date, shiftType }, members) {
  const requiredCount = getRequiredCount(context, shiftType, date);
  const skillGaps = shiftType.skillMinimums
    .map(({ skillId, count }) => {
      const assignedCount = members.filter(({ skillIds }) => skillIds.includes(skillId)).length;
      const skillCount = Math.min(count, requiredCount);
      return {
        skillId,
        assignedCount,
        requiredCount: skillCount,
        gapCount: skillCount - assignedCount,
      };
    })
    .filter(({ gapCount }) => gapCount > 0);

  return {
    date,
    shiftTypeId: shiftType.id,
    assignedCount: members.length,
    requiredCount,
    gapCount: Math.max(0, requiredCount - members.length, ...skillGaps.map((gap) => gap.gapCount)),
    skillGaps,
  };
}

/**
 * Returns one entry for each of `dates` and each shift type, in chronological order.
 *
 * @returns {Cover[]}
 */
export function listCover(context, dates = context.dates) {
  const shiftTypes = sortShiftTypes(context.shiftTypes);
  const assignmentsByDate = groupBy(context.assignments, ({ date }) => date);
  return dates.flatMap((date) => {
    const assignmentsByType = groupBy(
      assignmentsByDate.get(date) ?? [],
      (cell) => cell.shiftTypeId,
    );
    return shiftTypes.map((shiftType) => {
      const members = (assignmentsByType.get(shiftType.id) ?? []).map(({ membershipId }) =>
        context.membersById.get(membershipId),
      );
      return getShiftCover(context, { date, shiftType }, members);
    });
  });
}

/** @returns {Cover[]} */
export function findCoverGaps(context) {
  return listCover(context).filter((cover) => cover.gapCount > 0);
}

export function countGaps(coverEntries) {
  return sumBy(coverEntries, (cover) => cover.gapCount);
}

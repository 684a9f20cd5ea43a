// Cover compares the people assigned to a shift with its type's `requiredCounts`.
import { sumBy } from '../../utils/collections';
import { getWeekday } from '../../utils/time/dates';
import { sortShiftTypes } from '../shifts/shifts';

/**
 * @typedef {object} Cover
 * @property {string} date
 * @property {string} shiftTypeId
 * @property {number} assignedCount
 * @property {number} requiredCount
 * @property {number} gapCount People still needed. A surplus never makes it negative.
 */

/** An archived shift type requires nobody. */
export function getRequiredCount(shiftType, weekday) {
  return shiftType.archived ? 0 : shiftType.requiredCounts[weekday];
}

/**
 * Returns one entry for each of `dates` and each shift type, in chronological order.
 *
 * @returns {Cover[]}
 */
export function listCover(context, dates = context.dates) {
  const shiftTypes = sortShiftTypes(context.shiftTypes);
  const countsByDate = new Map(dates.map((date) => [date, new Map()]));
  for (const { date, shiftTypeId } of context.assignments) {
    const counts = countsByDate.get(date);
    counts?.set(shiftTypeId, (counts.get(shiftTypeId) ?? 0) + 1);
  }

  return dates.flatMap((date) => {
    const weekday = getWeekday(date);
    return shiftTypes.map((shiftType) => {
      const assignedCount = countsByDate.get(date).get(shiftType.id) ?? 0;
      const requiredCount = getRequiredCount(shiftType, weekday);
      const gapCount = Math.max(0, requiredCount - assignedCount);
      return { date, shiftTypeId: shiftType.id, assignedCount, requiredCount, gapCount };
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

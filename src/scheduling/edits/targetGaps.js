// Two managers can fill one gap in different cells, so that neither edit is refused.
import { groupBy } from '../../utils/collections';
import { listCover } from '../cover/cover';

/**
 * A shift that an edit is meant to bring up to the people needed, and no further.
 *
 * @typedef {{ date: string, shiftTypeId: string, shiftName: string, requiredCount: number }} TargetGap
 */

function getShiftKey({ date, shiftTypeId }) {
  return `${date} ${shiftTypeId}`;
}

/**
 * Returns the gaps in `context` to which `changes` add a person.
 *
 * @returns {TargetGap[]}
 */
export function listTargetGaps(context, changes) {
  const changesByShift = groupBy(changes, getShiftKey);
  return listCover(context, [...new Set(changes.map(({ date }) => date))])
    .filter((cover) => changesByShift.get(getShiftKey(cover))?.length <= cover.gapCount)
    .map((cover) => createTargetGap(context, cover));
}

/**
 * People who bring a missing skill are needed on top of a full head count.
 *
 * @returns {TargetGap}
 */
export function createTargetGap(context, { date, shiftTypeId, ...cover }) {
  const shiftName = context.shiftTypesById.get(shiftTypeId).name;
  const requiredCount =
    cover.gapCount > 0 ? cover.assignedCount + cover.gapCount : cover.requiredCount;
  return { date, shiftTypeId, shiftName, requiredCount };
}

/** Returns those of `targetGaps` that now have more people than needed, with their `assignedCount`. */
export function listOverfilledGaps(targetGaps, shiftCounts) {
  const countsByShift = new Map(shiftCounts.map((count) => [getShiftKey(count), count]));
  return targetGaps
    .map((gap) => ({ ...gap, ...countsByShift.get(getShiftKey(gap)) }))
    .filter(({ assignedCount, requiredCount }) => assignedCount > requiredCount);
}

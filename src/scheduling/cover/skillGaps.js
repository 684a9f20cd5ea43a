import { getShiftCover } from './cover';

/**
 * Returns the skills that `shift` would be shorter of if `recipient` took it from the one of `members`
 * who has `ownerId`.
 *
 * @returns {import('./cover').SkillCover[]}
 */
export function listAddedSkillGaps(context, shift, members, { ownerId, recipient }) {
  const newMembers = [...members.filter(({ id }) => id !== ownerId), recipient];
  const ownerSkillIds = members.find(({ id }) => id === ownerId)?.skillIds ?? [];
  return getShiftCover(context, shift, newMembers).skillGaps.filter(
    ({ skillId }) => ownerSkillIds.includes(skillId) && !recipient.skillIds.includes(skillId),
  );
}

/**
 * Counts the people with `skillIds` that a shift could use: for a skill of theirs that is short, or for
 * the head count that the skills they lack do not account for.
 *
 * @param {import('./cover').Cover} cover
 */
export function countFillableGaps({ assignedCount, requiredCount, skillGaps }, skillIds) {
  const getLargestGap = (isHeld) =>
    Math.max(
      0,
      ...skillGaps
        .filter(({ skillId }) => skillIds.includes(skillId) === isHeld)
        .map(({ gapCount }) => gapCount),
    );
  return Math.max(getLargestGap(true), requiredCount - assignedCount - getLargestGap(false));
}

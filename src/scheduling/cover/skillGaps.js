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
 * True when one more person with `skillIds` is of use to a shift: they have a skill that is short, or
 * it needs more people than its missing skills account for.
 *
 * @param {import('./cover').Cover} cover
 */
export function canFillGap({ assignedCount, requiredCount, skillGaps }, skillIds) {
  return (
    skillGaps.some(({ skillId }) => skillIds.includes(skillId)) ||
    requiredCount - assignedCount > Math.max(0, ...skillGaps.map(({ gapCount }) => gapCount))
  );
}

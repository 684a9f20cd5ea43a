import { getShiftCover } from '../cover/cover';
import { listShiftMembers } from '../roster/rosterContext';

/** Returns the member's skills of which `shift` is short without them, whether or not they work it now. */
export function listSuppliedSkills(context, shift, membershipId) {
  const { skillIds } = context.membersById.get(membershipId);
  if (!shift.shiftType.skillMinimums.some(({ skillId }) => skillIds.includes(skillId))) return [];
  const otherMembers = listShiftMembers(context, shift).filter(({ id }) => id !== membershipId);
  return getShiftCover(context, shift, otherMembers)
    .skillGaps.filter(({ skillId }) => skillIds.includes(skillId))
    .flatMap(({ skillId }) => context.skillsById.get(skillId) ?? []);
}

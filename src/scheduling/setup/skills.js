export function countSkillHolders(members, skillId) {
  return members.filter(({ active, skillIds }) => active && skillIds.includes(skillId)).length;
}

/** Returns the shift types that are only for the skill, or need a minimum of it. */
export function listShiftTypesUsingSkill(shiftTypes, skillId) {
  return shiftTypes.filter(
    ({ requiredSkillId, skillMinimums }) =>
      requiredSkillId === skillId || skillMinimums.some((minimum) => minimum.skillId === skillId),
  );
}

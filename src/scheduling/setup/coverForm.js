// The form of People needed. It holds lists as objects, so that two managers' changes merge by item.

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value)]));

/** Returns the record that the form edits: what each shift type needs, by its id. */
export function getNeedsById(shiftTypes) {
  return Object.fromEntries(
    shiftTypes.map(({ id, requiredCounts, requiredSkillId, skillMinimums }) => [
      id,
      { requiredCounts, requiredSkillId, skillMinimums },
    ]),
  );
}

export function toCoverValues(needsById) {
  return mapValues(needsById, ({ requiredCounts, requiredSkillId, skillMinimums }) => ({
    countsByWeekday: { ...requiredCounts },
    requiredSkillId,
    minimumsBySkillId: Object.fromEntries(
      skillMinimums.map(({ skillId, count }) => [skillId, count]),
    ),
  }));
}

/** Leaves out a shift type or a skill that was added or deleted after `values` were last merged. */
export function applyCoverValues(shiftTypes, skills, values) {
  const isSkill = (skillId) => skills.some(({ id }) => id === skillId);
  const toNeeds = ({ countsByWeekday, requiredSkillId, minimumsBySkillId }) => ({
    requiredCounts: Object.values(countsByWeekday),
    requiredSkillId: isSkill(requiredSkillId) ? requiredSkillId : null,
    skillMinimums: Object.entries(minimumsBySkillId)
      .filter(([skillId]) => isSkill(skillId))
      .map(([skillId, count]) => ({ skillId, count })),
  });
  return shiftTypes
    .filter(({ id }) => values[id])
    .map((shiftType) => ({ ...shiftType, ...toNeeds(values[shiftType.id]) }));
}

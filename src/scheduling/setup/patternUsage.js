export function listPatternMembers(members, patternId) {
  return members.filter((member) => member.active && member.patternId === patternId);
}

/** Returns the patterns that keep a shift type from being deleted. */
export function listPatternsUsingShiftType(patterns, shiftTypeId) {
  return patterns.filter(({ cycle }) => cycle.includes(shiftTypeId));
}

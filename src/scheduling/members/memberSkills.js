/** Returns the names of a member's skills, in the team's order. */
export function listSkillNames({ skillIds }, skills) {
  return skills.filter(({ id }) => skillIds.includes(id)).map(({ name }) => name);
}

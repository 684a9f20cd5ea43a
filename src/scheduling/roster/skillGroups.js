import { groupBy } from '../../utils/collections';

/** Returns the member's first skill in the team's order, or null. */
function findFirstSkill({ skills }, member) {
  return skills.find(({ id }) => member.skillIds.includes(id)) ?? null;
}

/**
 * Groups `members` by their first skill, in the team's order. Members without one come last, with
 * `skill` null. Empty groups are omitted.
 *
 * @returns {{ skill: object | null, members: object[] }[]}
 */
export function groupMembersBySkill(context, members) {
  const membersBySkill = groupBy(members, (member) => findFirstSkill(context, member));
  return [...context.skills, null]
    .filter((skill) => membersBySkill.has(skill))
    .map((skill) => ({ skill, members: membersBySkill.get(skill) }));
}

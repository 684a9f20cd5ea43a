import { buildMember } from '../../../dev/testing/schedulingBuilders';
import { groupMembersBySkill } from './skillGroups';

const NURSE = { id: 'nurse', name: 'Nurse' };
const CARER = { id: 'carer', name: 'Carer' };

test('a member with two skills is under the first in the team’s order', () => {
  const members = [buildMember({ skillIds: ['carer', 'nurse'] })];

  const groups = groupMembersBySkill({ skills: [NURSE, CARER] }, members);

  expect(groups).toEqual([{ skill: NURSE, members }]);
});

test('groups follow the team’s order, and members without a skill come last', () => {
  const members = [[], ['carer'], ['nurse']].map((skillIds) => buildMember({ skillIds }));

  const groups = groupMembersBySkill({ skills: [NURSE, CARER] }, members);

  expect(groups.map(({ skill }) => skill)).toEqual([NURSE, CARER, null]);
});

import { buildShiftType } from '../../../dev/testing/schedulingBuilders';
import { applyCoverValues, getNeedsById, toCoverValues } from './coverForm';

const SKILLS = [{ id: 'kitchen' }, { id: 'keyholder' }];

const KITCHEN = buildShiftType({
  requiredCounts: [0, 1, 2, 3, 4, 5, 6],
  requiredSkillId: 'kitchen',
  skillMinimums: [
    { skillId: 'keyholder', count: 1 },
    { skillId: 'kitchen', count: 2 },
  ],
});

test('an unedited form changes no shift type', () => {
  const values = toCoverValues(getNeedsById([KITCHEN]));

  expect(applyCoverValues([KITCHEN], SKILLS, values)).toEqual([KITCHEN]);
});

test('leaves out a skill that was deleted while the form was open', () => {
  const values = toCoverValues(getNeedsById([KITCHEN]));

  expect(applyCoverValues([KITCHEN], [{ id: 'keyholder' }], values)).toMatchObject([
    { requiredSkillId: null, skillMinimums: [{ skillId: 'keyholder', count: 1 }] },
  ]);
});

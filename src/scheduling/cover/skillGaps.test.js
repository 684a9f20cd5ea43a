import {
  buildContext,
  buildShiftType,
  buildSpecialDate,
  MONDAY,
} from '../../../dev/testing/schedulingBuilders';
import vectors from '../../../server/testdata/fillable-gap-vectors.json';
import { getShiftCover } from './cover';
import { countFillableGaps } from './skillGaps';

test.each(vectors)('$name', ({ requiredCount, specialCount, minimums, ...vector }) => {
  const shiftType = buildShiftType({
    requiredCounts: Array(7).fill(requiredCount),
    skillMinimums: Object.entries(minimums).map(([skillId, count]) => ({ skillId, count })),
  });
  const requiredCounts =
    specialCount === undefined ? [] : [{ shiftTypeId: 'M', count: specialCount }];
  const context = buildContext({ specialDates: [buildSpecialDate({ requiredCounts })] });
  const members = vector.assignedSkills.map((skillIds) => ({ skillIds }));

  const cover = getShiftCover(context, { date: MONDAY, shiftType }, members);

  expect(countFillableGaps(cover, vector.skills)).toBe(vector.expected);
});

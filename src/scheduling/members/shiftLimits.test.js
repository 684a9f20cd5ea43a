import { EVENING, MORNING, NIGHT } from '../../../dev/testing/schedulingBuilders';
import { allowShiftTypes, listAllowedShiftTypes, toShiftLimits } from './shiftLimits';

test('an allowed shift type keeps its stored count and loses a stored 0', () => {
  const maxCounts = allowShiftTypes([MORNING, EVENING, NIGHT], ['M', 'N'], { M: 0, N: 4 });

  expect(maxCounts).toEqual({ E: 0, N: 4 });
});

test('limits are sorted by id, without that of a deleted shift type', () => {
  expect(toShiftLimits({ N: 4, M: 0, E: 0 }, [NIGHT, EVENING])).toEqual([
    { shiftTypeId: 'E', maxCount: 0 },
    { shiftTypeId: 'N', maxCount: 4 },
  ]);
});

test.each([
  [0, [NIGHT]],
  [4, null],
])('lists the allowed shift types for a Morning maxCount of %i', (maxCount, expected) => {
  const member = { shiftLimits: [{ shiftTypeId: 'M', maxCount }] };

  expect(listAllowedShiftTypes(member, [MORNING, NIGHT])).toEqual(expected);
});

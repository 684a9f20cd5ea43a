import { buildShiftType } from '../../../dev/testing/schedulingBuilders';
import { getWeeklyDemand, isDemandLow, stepRequiredCounts } from './requiredCounts';

test('steps only the given weekdays', () => {
  expect(stepRequiredCounts([1, 2, 2, 2, 2, 2, 1], [6, 0], 1)).toEqual([2, 2, 2, 2, 2, 2, 2]);
});

test('never steps a count below 0', () => {
  expect(stepRequiredCounts([0, 2, 0, 0, 0, 0, 0], [0, 1], -1)).toEqual([0, 1, 0, 0, 0, 0, 0]);
});

test('never steps a count above the limit', () => {
  expect(stepRequiredCounts([200, 5, 0, 0, 0, 0, 0], [0, 1], 1)).toEqual([200, 6, 0, 0, 0, 0, 0]);
});

test('weekly demand weighs each shift by its length', () => {
  const shiftTypes = [
    buildShiftType({ start: '09:00', end: '13:00', requiredCounts: [0, 2, 1, 0, 0, 0, 0] }),
    buildShiftType({ start: '19:00', end: '07:00', requiredCounts: [1, 0, 0, 0, 0, 0, 0] }),
  ];

  expect(getWeeklyDemand(shiftTypes)).toEqual({ shiftCount: 4, minutes: (3 * 4 + 12) * 60 });
});

test.each([
  ['under the tolerance of the target', 4, 40, true],
  ['at the target', 5, 40, false],
  ['under two shifts for a member with no target', 1, 0, true],
  ['at two shifts for a member with no target', 2, 0, false],
])('isDemandLow checks a demand %s', (_, shiftCount, weeklyHoursTarget, expected) => {
  const demand = { shiftCount, minutes: shiftCount * 480 };

  expect(isDemandLow(demand, [{ active: true, weeklyHoursTarget }])).toBe(expected);
});

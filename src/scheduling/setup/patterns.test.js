import { MORNING } from '../../../dev/testing/schedulingBuilders';
import { listDates } from '../../utils/time/dates';
import { expandPattern, getAverageWeeklyHours, listStaggeredOffsets } from './patterns';

test('an offset delays the cycle', () => {
  const pattern = { anchorDate: '2027-03-01', cycle: ['M', 'N', null] };

  expect(expandPattern(pattern, listDates('2027-03-01', 4), 1)).toEqual([null, 'M', 'N', null]);
});

test('averages the hours of a cycle over seven days', () => {
  const fourOnFourOff = ['M', 'M', 'M', 'M', null, null, null, null];

  expect(getAverageWeeklyHours(fourOnFourOff, [MORNING])).toBe(28);
});

test.each([
  { cycleLength: 8, memberCount: 4, expected: [0, 2, 4, 6] },
  { cycleLength: 14, memberCount: 4, expected: [0, 3, 7, 10] },
  { cycleLength: 2, memberCount: 4, expected: [0, 0, 1, 1] },
])(
  'staggers $memberCount members evenly over $cycleLength days',
  ({ cycleLength, memberCount, expected }) => {
    expect(listStaggeredOffsets(cycleLength, memberCount)).toEqual(expected);
  },
);

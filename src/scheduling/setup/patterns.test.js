import { MORNING } from '../../../dev/testing/schedulingBuilders';
import { listDates } from '../../utils/time/dates';
import { expandPattern, getAverageWeeklyHours } from './patterns';

test('an offset delays the cycle', () => {
  const pattern = { anchorDate: '2027-03-01', cycle: ['M', 'N', null] };

  expect(expandPattern(pattern, listDates('2027-03-01', 4), 1)).toEqual([null, 'M', 'N', null]);
});

test('averages the hours of a cycle over seven days', () => {
  const fourOnFourOff = ['M', 'M', 'M', 'M', null, null, null, null];

  expect(getAverageWeeklyHours(fourOnFourOff, [MORNING])).toBe(28);
});

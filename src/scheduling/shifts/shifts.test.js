import { buildShift, EVENING, MORNING, NIGHT } from '../../../dev/testing/schedulingBuilders';
import { isOvernight } from '../../utils/time/clockTimes';
import { isShiftInProgress, sortShiftTypes, suggestCategory } from './shifts';

test('a shift that ends after midnight is overnight', () => {
  expect(isOvernight({ start: '16:00', end: '00:01' })).toBe(true);
});

test('a shift that ends at midnight touches nothing on the next day', () => {
  const shift = buildShift({ date: '2027-03-01', start: '16:00', end: '00:00' });

  expect(shift).toMatchObject({ lastDate: '2027-03-01', endsAt: Date.parse('2027-03-02T00:00Z') });
});

test.each([
  ['07:00', '15:00', 'morning'],
  ['07:00', '19:00', 'morning'],
  ['14:00', '22:00', 'evening'],
  ['17:00', '01:00', 'evening'],
  ['19:00', '07:00', 'night'],
  ['22:00', '06:00', 'night'],
  ['00:00', '08:00', 'night'],
])('%s to %s is preselected as %s', (start, end, expected) => {
  expect(suggestCategory({ start, end })).toBe(expected);
});

test('sorts shift types by start time', () => {
  expect(sortShiftTypes([NIGHT, MORNING, EVENING])).toEqual([MORNING, EVENING, NIGHT]);
});

test('a shift is in progress from its start until just before its end', () => {
  const shift = buildShift();
  const instants = [shift.startsAt - 1, shift.startsAt, shift.endsAt - 1, shift.endsAt];

  expect(instants.map((now) => isShiftInProgress(shift, now))).toEqual([false, true, true, false]);
});

import {
  buildContext,
  buildLeave,
  buildMember,
  buildShift,
} from '../../../dev/testing/schedulingBuilders';
import { findOverlappingSickLeave, getMissedHours, getUnrosteredHours } from './sickLeave';

test('the hours missed are paid hours, by each shift’s own times', () => {
  const shifts = [buildShift({ breakMinutes: 20 }), buildShift({ details: { start: '09:00' } })];

  expect(getMissedHours(shifts)).toBe(13.67);
});

test.each([
  ['the days off of a rostered week add no hours', '2027-03-07', 0],
  ['a week that is not rostered adds the weekly target', '2027-03-14', 30],
])('%s to sick leave', (_description, endDate, expected) => {
  const members = [buildMember({ weeklyHoursTarget: 30 })];
  const context = buildContext({ weeks: 2, members, rows: { A: 'MM' } });

  const hours = getUnrosteredHours(context, {
    membershipId: 'A',
    startDate: '2027-03-01',
    endDate,
  });

  expect(hours).toBe(expected);
});

test.each([
  ['2027-03-02', false],
  ['2027-03-03', true],
])('sick leave until %s overlaps an entry for 3 March: %s', (endDate, expected) => {
  const leave = [buildLeave({ type: 'sick', startDate: '2027-03-03' })];

  const entry = findOverlappingSickLeave(leave, {
    membershipId: 'A',
    startDate: '2027-03-01',
    endDate,
  });

  expect(entry !== null).toBe(expected);
});

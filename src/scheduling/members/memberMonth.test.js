import {
  buildContext,
  buildLeave,
  buildMember,
  parseRows,
} from '../../../dev/testing/schedulingBuilders';
import { summarizeMemberMonth } from './memberMonth';

const summarizeRow = (row, fields) =>
  summarizeMemberMonth(buildContext({ rows: { A: row }, ...fields }), 'A');

test('a weekend counts once, whether one day of it is worked or both', () => {
  const summary = summarizeRow('-----NN------M', { weeks: 4 });

  expect(summary).toMatchObject({ nightCount: 2, workedWeekendCount: 2, weekendCount: 4 });
});

test('the longest run includes its days in the previous roster, and no run that ended there', () => {
  const boundaryAssignments = parseRows({ A: 'MMMMMMMMMMM-MM' }, '2027-02-15');

  expect(summarizeRow('MM-MMM', { boundaryAssignments }).longestRunLength).toBe(4);
});

test.each([
  ['--MMM', 16, 'none'],
  ['--MM', 16, 'under'],
  ['--MMMM', 16, 'over'],
  ['', 40, 'none'],
  ['--M', 40, 'over'],
])('%j with %i of 40 hours on leave has the hours flag %s', (row, hours, expected) => {
  const members = [buildMember({ weeklyHoursTarget: 40 })];

  const summary = summarizeRow(row, {
    members,
    leave: [buildLeave({ endDate: '2027-03-02', hours })],
  });

  expect(summary.hoursFlag).toBe(expected);
});

test('a member without a target has no hours flag', () => {
  expect(summarizeRow('MMM').hoursFlag).toBeNull();
});

import { findNearestWeek } from './rosterPeriods';
import { findAdjacentDates, listRosterViews } from './rosterViews';

// No roster has 15 to 21 March.
const ROSTERS = [
  { startDate: '2027-03-01', weeks: 2 },
  { startDate: '2027-03-22', weeks: 1 },
];

test.each([
  [1, ['day', 'week']],
  [2, ['day', 'week', 'month']],
])('a roster of %d weeks has the views %j', (weekCount, expected) => {
  expect(listRosterViews(weekCount)).toEqual(expected);
});

test.each([
  ['day', '2027-03-02', 1, ['2027-03-03', '2027-03-03']],
  ['day', '2027-03-08', -1, ['2027-03-07', '2027-03-07']],
  ['day', '2027-03-14', 1, ['2027-03-22', '2027-03-22']],
  ['day', '2027-03-01', -1, null],
  ['week', '2027-03-02', 1, ['2027-03-08', '2027-03-14']],
  ['week', '2027-03-23', 1, null],
  ['month', '2027-03-23', -1, ['2027-03-01', '2027-03-14']],
  ['month', '2027-03-09', -1, null],
])('the %s of %s, moved by %d, is %j', (view, selectedDate, step, expectedRange) => {
  const position = { ...findNearestWeek(ROSTERS, selectedDate), selectedDate };

  const dates = findAdjacentDates(ROSTERS, position, view, step);

  expect(dates && [dates[0], dates.at(-1)]).toEqual(expectedRange);
});

import {
  findAdjacentWeek,
  findNearestWeek,
  findOverlappingRoster,
  listWeekDates,
  suggestStartDate,
} from './rosterPeriods';

const march = { startDate: '2027-03-01', weeks: 2 };
const april = { startDate: '2027-04-01', weeks: 3 };
const rosters = [march, april];

test('a roster’s weeks start on its own weekday', () => {
  const dates = listWeekDates(april, 1);

  expect([dates[0], dates.at(-1)]).toEqual(['2027-04-08', '2027-04-14']);
});

describe('findNearestWeek', () => {
  test.each([
    ['the week that contains the date', '2027-03-14', march, 1],
    ['the next roster’s first week between rosters', '2027-03-15', april, 0],
    ['the first week before every roster', '2026-12-01', march, 0],
    ['the last week after every roster', '2027-09-01', april, 2],
  ])('finds %s', (_, date, roster, weekIndex) => {
    expect(findNearestWeek(rosters, date)).toEqual({ roster, weekIndex });
  });
});

describe('findAdjacentWeek', () => {
  test.each([
    ['moves within a roster', [march, 0], 1, { roster: march, weekIndex: 1 }],
    ['moves on into the next roster', [march, 1], 1, { roster: april, weekIndex: 0 }],
    ['moves back to the previous roster’s end', [april, 0], -1, { roster: march, weekIndex: 1 }],
    ['stops before the first roster', [march, 0], -1, null],
    ['stops after the last roster', [april, 2], 1, null],
  ])('%s', (_, [roster, weekIndex], step, expected) => {
    expect(findAdjacentWeek(rosters, { roster, weekIndex }, step)).toEqual(expected);
  });
});

describe('findOverlappingRoster', () => {
  test.each([
    ['starts on a roster’s last day', '2027-03-14', march],
    ['starts the day after a roster', '2027-03-15', null],
    ['ends the day before a roster', '2027-03-25', null],
    ['ends on a roster’s first day', '2027-03-26', april],
  ])('checks a week that %s', (_, startDate, expected) => {
    expect(findOverlappingRoster(rosters, { startDate, weeks: 1 })).toBe(expected);
  });
});

describe('suggestStartDate', () => {
  test('follows the last roster', () => {
    expect(suggestStartDate(rosters, '2027-03-03')).toBe('2027-04-22');
  });

  test('starts a first roster on the next Monday', () => {
    expect(suggestStartDate([], '2027-03-03')).toBe('2027-03-08');
  });

  test('starts a first roster today on a Monday', () => {
    expect(suggestStartDate([], '2027-03-01')).toBe('2027-03-01');
  });
});

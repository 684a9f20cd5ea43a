/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import {
  buildContext,
  buildLeave,
  buildMember,
  buildRange,
  buildShift,
  formatRow,
} from '../../dev/testing/schedulingBuilders';
import { planApplyPatterns } from './edits/bulkActions';
import {
  findFixedDaysConflict,
  findLeaveOnDate,
  findRestConflict,
  findUnavailabilityConflict,
} from './rules/conflictRules';
import { getWeekday, listDates, parseDate, toDateString } from '../utils/time/dates';
import { getPatternIndex } from './setup/patterns';
import { getShiftMinutes } from './shifts/shifts';
import vectors from './testdata/dateRuleVectors.json';
import {
  getLocalDateTime,
  getToday,
  matchesDeviceClock,
  resolveLocalTime,
} from '../utils/time/timeZones';

describe.each([
  { processTimeZone: 'UTC', januaryOffsetMinutes: 0 },
  { processTimeZone: 'America/Los_Angeles', januaryOffsetMinutes: 480 },
  { processTimeZone: 'America/Toronto', januaryOffsetMinutes: 300 },
  { processTimeZone: 'Pacific/Auckland', januaryOffsetMinutes: -780 },
])('with the process in $processTimeZone', ({ processTimeZone, januaryOffsetMinutes }) => {
  beforeAll(() => global.setProcessTimeZone(processTimeZone));

  test('local dates use that zone', () => {
    expect(parseDate('2027-01-15').getTimezoneOffset()).toBe(januaryOffsetMinutes);
  });

  test.each(vectors.weekdays)('$date is weekday $expected', ({ date, expected }) => {
    expect(getWeekday(date)).toBe(expected);
  });

  test('a date survives the round trip through a picker', () => {
    expect(toDateString(parseDate('2027-02-10'))).toBe('2027-02-10');
  });

  test('a year of dates has no repeat and no gap', () => {
    const dates = listDates('2027-01-01', 365);

    expect(new Set(dates).size).toBe(365);
    expect(dates.at(-1)).toBe('2027-12-31');
  });

  test.each(vectors.shiftMinutes)(
    '$start to $end is $expected minutes',
    ({ expected, ...times }) => {
      expect(getShiftMinutes(times)).toBe(expected);
    },
  );

  test.each(vectors.patternIndexes)(
    '$date is index $expected of a $cycleLength-day cycle anchored on $anchorDate',
    ({ date, anchorDate, cycleLength, expected }) => {
      const pattern = { anchorDate, cycle: Array(cycleLength).fill(null) };

      expect(getPatternIndex(pattern, date)).toBe(expected);
    },
  );

  test.each(vectors.appliedPatterns)('the cycle $cycle fills $expected', (vector) => {
    const { fixedDays = [], patternOffsetDays = 0, leaveDates = [] } = vector;
    const cycle = [...vector.cycle].map((shiftTypeId) =>
      shiftTypeId === '-' ? null : shiftTypeId,
    );
    const context = buildContext({
      startDate: vector.startDate,
      weeks: 2,
      members: [buildMember({ patternId: 'P', fixedDays, patternOffsetDays })],
      leave: leaveDates.map((startDate) => buildLeave({ startDate })),
    });

    const plan = planApplyPatterns(context, [{ id: 'P', anchorDate: vector.anchorDate, cycle }]);

    expect(formatRow(plan.changes, context.dates.slice(0, vector.dayCount))).toBe(vector.expected);
  });

  test.each(vectors.rest)(
    'rest before $nextShift.date in $timeZone is $expected.restMinutes minutes',
    ({ timeZone, expected, ...shifts }) => {
      const previousShift = buildShift({ ...shifts.previousShift, timeZone });
      const nextShift = buildShift({ ...shifts.nextShift, timeZone });

      const conflict = findRestConflict(previousShift, nextShift);

      expect(conflict?.restMinutes).toBe(expected.hasWarning ? expected.restMinutes : undefined);
    },
  );

  test.each(vectors.elapsedMinutes)(
    'the night of $shift.date in $timeZone lasts $expected minutes and counts as 480',
    ({ timeZone, shift, expected }) => {
      const { startsAt, endsAt, minutes } = buildShift({ ...shift, timeZone });

      expect((endsAt - startsAt) / 60_000).toBe(expected);
      expect(minutes).toBe(480);
    },
  );

  test.each(vectors.localTimes)(
    '$localTime in $timeZone resolves to $expected',
    ({ timeZone, localTime, expected }) => {
      const [date, time] = localTime.split('T');

      expect(resolveLocalTime(date, time, timeZone)).toBe(Date.parse(expected));
    },
  );

  test.each([
    ['2027-03-14T02:30:00Z', 'Europe/London', { date: '2027-03-14', time: '02:30' }],
    ['2027-09-26T01:30:00Z', 'Europe/London', { date: '2027-09-26', time: '02:30' }],
    ['2027-03-28T00:59:00Z', 'Europe/London', { date: '2027-03-28', time: '00:59' }],
    ['2027-03-28T01:00:00Z', 'Europe/London', { date: '2027-03-28', time: '02:00' }],
    ['2027-02-01T18:30:00Z', 'Asia/Kolkata', { date: '2027-02-02', time: '00:00' }],
    ['2027-02-01T03:29:59.900Z', 'America/St_Johns', { date: '2027-01-31', time: '23:59' }],
  ])('the instant %s in %s reads %j', (instant, timeZone, expected) => {
    expect(getLocalDateTime(instant, timeZone)).toEqual(expected);
  });

  test('only a zone with the same offset matches the device’s clock', () => {
    const now = new Date('2027-07-01T12:00:00Z');

    expect(matchesDeviceClock(processTimeZone, now)).toBe(true);
    expect(matchesDeviceClock('Europe/London', now)).toBe(false);
  });

  test('today is the date in the team’s zone', () => {
    expect(getToday('Pacific/Auckland', new Date('2027-01-31T12:00:00Z'))).toBe('2027-02-01');
  });

  test.each(vectors.unavailability)(
    '$shift.start on $shift.date overlaps weekday $weekday from $from to $to: $expected',
    ({ shift, expected, ...range }) => {
      const conflict = findUnavailabilityConflict(buildShift(shift), [buildRange(range)]);

      expect(conflict !== null).toBe(expected);
    },
  );

  test('a Monday morning in Auckland is inside fixed days of Monday to Friday', () => {
    const shift = buildShift({ date: '2027-02-01', timeZone: 'Pacific/Auckland' });

    expect(findFixedDaysConflict(shift, [1, 2, 3, 4, 5])).toBeNull();
  });

  test('one day of leave covers that day only', () => {
    const leave = [buildLeave({ startDate: '2027-02-10' })];

    const leaveDates = listDates('2027-02-08', 7).filter((date) => findLeaveOnDate(leave, date));

    expect(leaveDates).toEqual(['2027-02-10']);
  });
});

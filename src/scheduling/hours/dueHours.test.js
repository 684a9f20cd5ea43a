import fc from 'fast-check';

import {
  buildContext,
  buildLeave,
  buildMember,
  MONDAY,
} from '../../../dev/testing/schedulingBuilders';
import leaveHoursVectors from '../../../server/testdata/default-leave-hours.json';
import upgradedLeave from '../../../server/testdata/upgraded-leave.json';
import { listDates } from '../../utils/time/dates';
import { getDueHours } from './dueHours';
import { findCountedLeave, getDefaultLeaveHours } from './leaveHours';

const TWO_WEEKS = listDates(MONDAY, 14);
const SUNDAY = '2027-03-07';

function buildSchedule(member, leave = []) {
  const members = [buildMember({ weeklyHoursTarget: 35, ...member })];
  return buildContext({ members, leave }).schedulesByMemberId.get('A');
}

test.each(leaveHoursVectors)('default leave hours: $name', ({ terms, expected, ...dateRange }) => {
  expect(getDefaultLeaveHours({ terms }, dateRange)).toBe(expected);
});

describe('leave on a date', () => {
  const listMinutes = (schedule) =>
    listDates(MONDAY, 3).map((date) => findCountedLeave(schedule, date).minutes);
  const threeDays = buildLeave({ endDate: '2027-03-03', hours: 12 });

  test.each([
    ['all its days', [], [240, 240, 240]],
    ['its fixed days', [1, 3, 5], [360, 0, 360]],
    ['all its days if none is a fixed day', [5], [240, 240, 240]],
  ])('is spread over %s', (_, fixedDays, expected) => {
    expect(listMinutes(buildSchedule({ fixedDays }, [threeDays]))).toEqual(expected);
  });

  test('counts as sick where sick leave overlaps it', () => {
    const schedule = buildSchedule({}, [threeDays, buildLeave({ type: 'sick', hours: 3 })]);

    expect(findCountedLeave(schedule, MONDAY)).toMatchObject({
      entry: { type: 'sick' },
      minutes: 180,
    });
  });

  test('counts once in the overlapping entries that release 1.0.0 stored', () => {
    const schedule = buildSchedule({ weeklyHoursTarget: 37.5 }, upgradedLeave.map(buildLeave));

    const { leaveMinutes } = getDueHours(schedule, listDates('2027-01-18', 14));

    expect(leaveMinutes).toBe(8 * 450);
  });

  test('counts once where two entries overlap', () => {
    expect(getDueHours(buildSchedule({}, [threeDays, threeDays]), TWO_WEEKS).leaveMinutes).toBe(
      720,
    );
  });
});

describe('due hours', () => {
  test('are the target less approved leave', () => {
    const leave = [
      buildLeave({ endDate: SUNDAY, hours: 30 }),
      buildLeave({ startDate: '2027-03-08', status: 'requested', hours: 7 }),
    ];

    expect(getDueHours(buildSchedule({}, leave), TWO_WEEKS)).toEqual({
      targetMinutes: 70 * 60,
      leaveMinutes: 30 * 60,
      dueMinutes: 40 * 60,
    });
  });

  test('cover only the employed part of the period', () => {
    const leave = [buildLeave({ startDate: '2027-03-08', hours: 7 })];
    const schedule = buildSchedule({ startDate: '2027-03-03', endDate: SUNDAY }, leave);

    expect(getDueHours(schedule, TWO_WEEKS).dueMinutes).toBe(25 * 60);
  });

  test('are spread over the fixed days that applied on each date', () => {
    const terms = [
      { effectiveDate: null, weeklyHoursTarget: 16, fixedDays: [1, 2] },
      { effectiveDate: '2027-03-08', weeklyHoursTarget: 16, fixedDays: [4, 5] },
    ];
    const schedule = buildSchedule({ terms, fixedDays: [4, 5] });

    expect(getDueHours(schedule, ['2027-03-01']).dueMinutes).toBe(8 * 60);
  });

  test('end on the day on which a member left', () => {
    const schedule = buildSchedule({ weeklyHoursTarget: 35, leftOn: '2027-03-07' });

    expect(getDueHours(schedule, TWO_WEEKS).dueMinutes).toBe(35 * 60);
  });

  test('follow a change of terms from its effective date', () => {
    const terms = [
      { effectiveDate: null, weeklyHoursTarget: 35, fixedDays: [] },
      { effectiveDate: '2027-03-08', weeklyHoursTarget: 20, fixedDays: [] },
    ];

    expect(getDueHours(buildSchedule({ terms }), TWO_WEEKS).dueMinutes).toBe(55 * 60);
  });

  test('count each date of seven that are not one week', () => {
    const dates = [...listDates(MONDAY, 4), ...listDates('2027-03-08', 3)];

    const { targetMinutes } = getDueHours(buildSchedule({ fixedDays: [1] }), dates);

    expect(targetMinutes).toBe(2 * 35 * 60);
  });

  test('are never negative', () => {
    const schedule = buildSchedule({}, [buildLeave({ hours: 12 })]);

    expect(getDueHours(schedule, [MONDAY]).dueMinutes).toBe(0);
  });

  test('have a target and leave that add up over adjoining ranges', () => {
    const quarterHours = fc.nat(200).map((count) => count / 4);
    const fixedDaysArbitrary = fc.subarray([0, 1, 2, 3, 4, 5, 6]);
    const property = fc.property(
      fc.record({ weeklyHoursTarget: quarterHours, fixedDays: fixedDaysArbitrary }),
      quarterHours,
      fc.nat(14),
      (member, hours, splitIndex) => {
        const schedule = buildSchedule(member, [buildLeave({ endDate: '2027-03-11', hours })]);

        const first = getDueHours(schedule, TWO_WEEKS.slice(0, splitIndex));
        const second = getDueHours(schedule, TWO_WEEKS.slice(splitIndex));

        expect(first.targetMinutes + second.targetMinutes).toBe(member.weeklyHoursTarget * 120);
        expect(first.leaveMinutes + second.leaveMinutes).toBe(hours * 60);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

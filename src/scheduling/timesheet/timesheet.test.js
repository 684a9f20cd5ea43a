import { buildContext, buildLeave, buildMember } from '../../../dev/testing/schedulingBuilders';
import { buildTestTimesheet } from '../../../dev/testing/timesheetBuilders';
import { getRosterCost } from './cost';
import { getPeriodRange } from './periods';

const buildRow = (options) => buildTestTimesheet({ members: [buildMember()], ...options }).rows[0];

test.each([
  ['back', '2026-10-24', 540],
  ['forward', '2027-03-27', 420],
])(
  'a night on which the clocks go %s pays its elapsed time',
  (_direction, startDate, expectedMinutes) => {
    const members = [buildMember({ hourlyRate: 1200 })];

    const row = buildRow({ startDate, members, rows: { A: 'N' } });

    expect(row).toMatchObject({
      paidMinutes: expectedMinutes,
      clockChangeMinutes: expectedMinutes - 480,
      cost: 20 * expectedMinutes,
    });
  },
);

test.each([
  ['approved', { paidMinutes: 0, leaveMinutes: 360 }],
  ['requested', { paidMinutes: 480, leaveMinutes: 0 }],
])('a shift under %s leave counts once', (status, expected) => {
  expect(buildRow({ rows: { A: 'M' }, leave: [buildLeave({ status, hours: 6 })] })).toMatchObject(
    expected,
  );
});

test('a sick day inside annual leave counts as sick only', () => {
  const leave = [
    buildLeave({ type: 'annual', endDate: '2027-03-02', hours: 16 }),
    buildLeave({ type: 'sick', hours: 8 }),
  ];

  expect(buildRow({ leave }).leaveMinutesByType).toEqual({ annual: 480, sick: 480, other: 0 });
});

test.each([
  ['before the range owes all of it', { joinedOn: '2027-02-01' }, [{ balanceMinutes: -1260 }]],
  ['on its Friday owes three days', { joinedOn: '2027-03-05' }, [{ balanceMinutes: -540 }]],
  ['after it is not listed', { joinedOn: '2027-04-01' }, []],
  [
    'after their start date owes from that date',
    { joinedOn: '2027-04-01', startDate: '2027-03-06' },
    [{ balanceMinutes: -360 }],
  ],
])('a member without shifts who was added %s', (_description, fields, expectedRows) => {
  const members = [
    buildMember({ id: 'A', joinedOn: '2027-01-01' }),
    buildMember({ id: 'B', weeklyHoursTarget: 21, ...fields }),
  ];

  expect(buildTestTimesheet({ members }).rows).toMatchObject(expectedRows);
});

test.each([
  ['timesheet', buildTestTimesheet],
  ['draft', (options) => getRosterCost(buildContext(options))],
])('the cost of a %s names only those who work without a rate', (_subject, getCost) => {
  const members = [
    buildMember({ hourlyRate: 1260 }),
    buildMember({ id: 'B' }),
    buildMember({ id: 'C' }),
  ];

  const actual = getCost({ members, rows: { A: 'MM', B: 'M' } });

  expect(actual).toMatchObject({ cost: 20160, membersWithoutRate: [{ id: 'B' }] });
});

test.each([
  ['month', '2028-03-31', -1, { startDate: '2028-02-01', endDate: '2028-02-29' }],
  ['week', '2027-01-03', 0, { startDate: '2026-12-28', endDate: '2027-01-03' }],
])('the %s of %s with offset %i has the calendar’s dates', (unit, date, offset, expected) => {
  expect(getPeriodRange(unit, date, offset)).toEqual(expected);
});

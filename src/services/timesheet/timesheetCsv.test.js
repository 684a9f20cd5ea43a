import Papa from 'papaparse';

import { buildMember, buildShiftType, MONDAY } from '../../../dev/testing/schedulingBuilders';
import { buildTestTimesheet } from '../../../dev/testing/timesheetBuilders';
import '../../i18n';
import { buildPersonCsv, buildShiftCsv } from './timesheetCsv';

const AMARA = buildMember({ id: 'A', displayName: 'Amara Okafor' });
const BEN = buildMember({ id: 'B', displayName: 'Ben Carter' });

const buildSource = (options) => ({
  ...buildTestTimesheet({ members: [BEN, AMARA], ...options }),
  currency: 'GBP',
});
const parseRecords = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

test('a team without rates gets a record a shift, by name and date, and no money', () => {
  const csv = buildShiftCsv(buildSource({ rows: { B: 'M', A: '-EN' } }));

  expect(csv.split('\r\n')).toEqual([
    '\uFEFFName,Date,Day,Shift,Start,End,Paid hours,Unpaid break (minutes),Split at,Clock change (hours),Public holiday,Note',
    'Amara Okafor,2027-03-02,Tuesday,Evening,14:00,22:00,8,0,,,,',
    'Amara Okafor,2027-03-03,Wednesday,Night,22:00,06:00,8,0,,,,',
    'Ben Carter,2027-03-01,Monday,Morning,07:00,15:00,8,0,,,,',
  ]);
});

test('a range without shifts has no records', () => {
  expect(parseRecords(buildShiftCsv(buildSource()))).toEqual([]);
});

test('all of an overnight shift on the last day counts', () => {
  const shiftTypes = [buildShiftType({ id: 'N', start: '19:30', end: '07:45' })];

  const csv = buildShiftCsv(buildSource({ shiftTypes, rows: { B: '------N' } }));

  expect(parseRecords(csv)).toMatchObject([{ Date: '2027-03-07', 'Paid hours': '12.25' }]);
});

test('a person’s minutes are summed before rounding', () => {
  const shiftTypes = [buildShiftType({ start: '07:00', end: '14:20' })];

  expect(buildPersonCsv(buildSource({ shiftTypes, rows: { B: 'MMM' } }))).toContain(
    'Ben Carter,22,',
  );
});

test.each([
  [0, '-8'],
  [1, ''],
])(
  'with %i unpublished days, the hours over contract read "%s"',
  (unpublishedDayCount, expected) => {
    const members = [buildMember({ weeklyHoursTarget: 16 })];

    const csv = buildPersonCsv({
      ...buildSource({ members, rows: { A: 'M' } }),
      unpublishedDayCount,
    });

    expect(parseRecords(csv)).toMatchObject([{ 'Hours over contract': expected }]);
  },
);

describe.each([buildShiftCsv, buildPersonCsv])('%p', (buildCsv) => {
  test('gives no cost for someone without a rate', () => {
    const members = [buildMember({ id: 'A', displayName: 'Amara', hourlyRate: 1260 }), BEN];

    const records = parseRecords(buildCsv(buildSource({ members, rows: { A: 'M', B: 'M' } })));

    expect(records.map((record) => record['Cost (GBP)'])).toEqual(['100.80', 'No rate']);
  });

  test.each([
    ['Zoë "Zo" Šimek, RN', 'Zoë "Zo" Šimek, RN'],
    ['=1+1', "'=1+1"],
    ['+44 Agency', "'+44 Agency"],
    ['-Bank', "'-Bank"],
    ['@SUM(A1)', "'@SUM(A1)"],
  ])('writes the name %s as text', (displayName, expectedCell) => {
    const members = [buildMember({ id: 'B', displayName })];

    const csv = buildCsv(buildSource({ members, rows: { B: 'M' } }));

    expect(parseRecords(csv)).toMatchObject([{ Name: expectedCell, 'Paid hours': '8' }]);
  });
});

test('a note that is a formula over two lines is written as text', () => {
  const assignments = [
    { membershipId: 'B', date: MONDAY, shiftTypeId: 'M', details: { note: '=1\n+1' } },
  ];

  expect(parseRecords(buildShiftCsv(buildSource({ assignments })))).toMatchObject([
    { Note: "'=1\n+1" },
  ]);
});

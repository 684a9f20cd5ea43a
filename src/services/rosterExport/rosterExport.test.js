import Papa from 'papaparse';

import {
  AMARA,
  BEN,
  buildMember,
  buildPublication,
  buildShiftType,
  buildSnapshot,
  MONDAY,
} from '../../../dev/testing/builders';
import '../../i18n';
import { createTimeFormat } from '../../utils/format/formatTimes';
import { createExportSource, getFileName } from './exportSource';
import { buildRosterCsv, buildTotalsCsv } from './rosterCsv';
import { buildRosterHtml } from './rosterHtml';
import { buildRosterText } from './rosterText';

function buildSource({ teamName = 'Ward 3', clockFormat = '24h', weekIndex, ...snapshot } = {}) {
  const publication = buildPublication({ version: 2, snapshot: buildSnapshot(snapshot) });
  const timeFormat = createTimeFormat(clockFormat);
  return createExportSource({ publication, teamName, timeFormat, weekIndex });
}

function buildMembers(memberCount) {
  return Array.from({ length: memberCount }, (_, index) =>
    buildMember({ id: `member-${index}`, displayName: `Person ${index + 1}` }),
  );
}

describe('text', () => {
  test('starts with the team, the dates and the version', () => {
    const text = buildRosterText(buildSource());

    expect(text.split('\n\n')[0]).toBe(
      'Ward 3 · 1 – 7 March\nVersion 2 · Published 22 February 2027, 16:05',
    );
  });

  test('lists who works each shift of a day, above the day’s note', () => {
    const rows = { B: 'N', C: 'M', D: 'M' };
    const dayNotes = [{ date: MONDAY, text: 'Inspection at 10' }];

    const text = buildRosterText(buildSource({ rows, dayNotes }));

    expect(text.split('\n\n')[1].split('\n')).toEqual([
      'Monday 1 March',
      'Morning (07:00 – 15:00): Chloe, Dev',
      'Night (22:00 – 06:00): Ben',
      'Note: Inspection at 10',
    ]);
  });

  test('says when a day has no shifts', () => {
    expect(buildRosterText(buildSource())).toContain('Tuesday 2 March\nNo shifts');
  });

  test('uses the 12-hour clock when it is the preference', () => {
    const text = buildRosterText(buildSource({ rows: { B: 'M' }, clockFormat: '12h' }));

    expect(text).toContain('Morning (7 am – 3 pm): Ben');
  });

  test('keeps markup characters in a name as they were typed', () => {
    const members = [buildMember({ id: 'B', displayName: '<b>"Zo"&=' })];

    const text = buildRosterText(buildSource({ members, rows: { B: 'M' } }));

    expect(text).toContain('): <b>"Zo"&=');
  });
});

describe('CSV', () => {
  const parseRecords = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

  test('starts with a byte order mark and the column names', () => {
    expect(buildRosterCsv(buildSource())).toMatch(/^\uFEFFName,Date,Day,Shift,Start,End,Hours/);
  });

  test('has no records for a roster without shifts', () => {
    expect(parseRecords(buildRosterCsv(buildSource()))).toEqual([]);
  });

  test('has one record a shift, by name and then by date', () => {
    const csv = buildRosterCsv(buildSource({ members: [BEN, AMARA], rows: { B: 'M', A: '-EN' } }));

    expect(csv.split('\r\n').slice(1)).toEqual([
      'Amara Okafor,2027-03-02,Tuesday,Evening,14:00,22:00,8',
      'Amara Okafor,2027-03-03,Wednesday,Night,22:00,06:00,8',
      'Ben Carter,2027-03-01,Monday,Morning,07:00,15:00,8',
    ]);
  });

  test('counts all of an overnight shift on the roster’s last day', () => {
    const shiftTypes = [buildShiftType({ id: 'N', start: '19:30', end: '07:45' })];

    const csv = buildRosterCsv(buildSource({ shiftTypes, rows: { B: '------N' } }));

    expect(parseRecords(csv)).toMatchObject([{ Date: '2027-03-07', Hours: '12.25' }]);
  });

  test.each([
    ['Zoë "Zo" Šimek, RN', 'Zoë "Zo" Šimek, RN'],
    ['=1+1', "'=1+1"],
    ['+44 Agency', "'+44 Agency"],
    ['-Bank', "'-Bank"],
    ['@SUM(A1)', "'@SUM(A1)"],
  ])('writes the name %s as text', (displayName, expectedCell) => {
    const members = [buildMember({ id: 'B', displayName })];

    const csv = buildRosterCsv(buildSource({ members, rows: { B: 'M' } }));

    expect(parseRecords(csv)).toMatchObject([{ Name: expectedCell, Hours: '8' }]);
  });

  test('covers only the chosen week', () => {
    const csv = buildRosterCsv(buildSource({ weeks: 2, weekIndex: 1, rows: { B: '------MN' } }));

    expect(parseRecords(csv)).toMatchObject([{ Date: '2027-03-08', Shift: 'Night' }]);
  });
});

describe('CSV of totals', () => {
  test('has one record a person', () => {
    const csv = buildTotalsCsv(buildSource({ members: [AMARA, BEN], rows: { B: 'NN---M' } }));

    expect(csv.split('\r\n')).toEqual([
      '\uFEFFName,Hours,Shifts,Night shifts,Weekend shifts',
      'Amara Okafor,0,0,0,0',
      'Ben Carter,24,3,2,1',
    ]);
  });

  test('sums minutes before rounding', () => {
    const shiftTypes = [buildShiftType({ start: '07:00', end: '14:20' })];

    const csv = buildTotalsCsv(buildSource({ shiftTypes, rows: { B: 'MMM' } }));

    expect(csv).toContain('Ben Carter,22,');
  });
});

describe('HTML', () => {
  const listPages = (options) => buildRosterHtml(buildSource(options)).split('<section>').slice(1);

  test('names each shift and its times, so that colour is not needed', () => {
    const [page] = listPages({ rows: { B: 'N' } });

    expect(page).toMatch(/>Night<.*>22:00 – 06:00</s);
  });

  test('totals each person’s hours for the week of the page', () => {
    const pages = listPages({ weeks: 2, members: [BEN], rows: { B: 'MMM----N' } });

    expect(pages).toEqual([expect.stringContaining('>24 h<'), expect.stringContaining('>8 h<')]);
  });

  test('fits a week of 22 people and a short note on one page', () => {
    const dayNotes = [{ date: MONDAY, text: 'Inspection at 10' }];

    expect(listPages({ members: buildMembers(22), dayNotes })).toHaveLength(1);
  });

  test('spreads 60 people evenly over the pages', () => {
    const pages = listPages({ members: buildMembers(60) });

    expect(pages.map((page) => page.match(/>Person \d+</g).length)).toEqual([20, 20, 20]);
  });

  test('repeats the version, the dates and the day notes on every page', () => {
    const dayNotes = [{ date: MONDAY, text: 'Inspection at 10' }];

    const pages = listPages({ members: buildMembers(60), dayNotes });

    const completePage = expect.stringMatching(/Version 2.*>Mon 1<.*>Sun 7<.*Inspection at 10/s);
    expect(pages).toEqual([completePage, completePage, completePage]);
  });

  const MARKUP = '<i>"A" & B';

  test.each([
    ['the team’s name', { teamName: MARKUP }],
    ['a person’s name', { members: [buildMember({ displayName: MARKUP })] }],
    ['a shift’s name', { shiftTypes: [buildShiftType({ name: MARKUP })], rows: { B: 'M' } }],
    ['a day note', { dayNotes: [{ date: MONDAY, text: MARKUP }] }],
  ])('escapes markup in %s', (_description, options) => {
    const html = buildRosterHtml(buildSource(options));

    expect(html).toContain('&#60;i&#62;&#34;A&#34; &#38; B');
    expect(html).not.toContain('<i>');
  });
});

test.each([
  ['Ward 3', 'Ward-3'],
  ['../A/B: "Café" #1?', 'A-B-Café-1'],
  ['夜勤チーム', '夜勤チーム'],
  ['***', 'Evenrota'],
])('the file name for the team %s starts with %s', (teamName, expectedPrefix) => {
  const fileName = getFileName(buildSource({ teamName }), '.csv');

  expect(fileName).toBe(`${expectedPrefix}_2027-03-01_2027-03-07_v2.csv`);
});

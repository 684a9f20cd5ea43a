import {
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
import { buildMonthHtml } from './monthHtml';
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

const SPLIT_WITH_NOTE = { start: '08:00', breakStart: '11:00', breakMinutes: 120, note: 'Keys' };

/** Ben has `details` on Monday's Morning, and Chloe works it as usual. */
function buildEditedMonday(details) {
  const cell = { date: MONDAY, shiftTypeId: 'M' };
  return {
    assignments: [
      { ...cell, membershipId: 'B', details },
      { ...cell, membershipId: 'C' },
    ],
  };
}

describe('text', () => {
  test('gives a shift with its own times a line of its own, and adds its note', () => {
    const text = buildRosterText(buildSource(buildEditedMonday(SPLIT_WITH_NOTE)));

    expect(text.split('\n\n')[1].split('\n').slice(1)).toEqual([
      'Morning (07:00 – 15:00): Chloe',
      'Morning (08:00–11:00, 13:00–15:00): Ben',
      'Note for Ben: Keys',
    ]);
  });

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

describe('HTML', () => {
  const listPages = (options) => buildRosterHtml(buildSource(options)).split('<section>').slice(1);

  test('names each shift and its times, so that colour is not needed', () => {
    const [page] = listPages({ rows: { B: 'N' } });

    expect(page).toMatch(/>Night<.*>22:00 – 06:00</s);
  });

  test('shows a shift’s own times, split and note', () => {
    const [page] = listPages(buildEditedMonday(SPLIT_WITH_NOTE));

    expect(page).toMatch(/>08:00 – 11:00<.*>13:00 – 15:00<.*>Keys</s);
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
    ['a shift’s note', buildEditedMonday({ note: MARKUP })],
  ])('escapes markup in %s', (_description, options) => {
    const documents = [buildRosterHtml, buildMonthHtml].map((buildHtml) =>
      buildHtml(buildSource(options)),
    );

    for (const html of documents) {
      expect(html).toContain('&#60;i&#62;&#34;A&#34; &#38; B');
      expect(html).not.toContain('<i>');
    }
  });
});

describe('month HTML', () => {
  test.each([
    [30, 1],
    [31, 2],
  ])('puts %i people on %i pages', (memberCount, expectedPageCount) => {
    const html = buildMonthHtml(buildSource({ weeks: 4, members: buildMembers(memberCount) }));

    expect(html.match(/<section>/g)).toHaveLength(expectedPageCount);
  });

  test('marks a shift that differs from the legend, and explains it below', () => {
    const html = buildMonthHtml(buildSource(buildEditedMonday(SPLIT_WITH_NOTE)));

    expect(html).toMatch(
      />M\*<.*>M<.*Morning 07:00 – 15:00.*Ben Carter, Mon 1.*08:00–11:00, 13:00–15:00, Keys/s,
    );
  });

  test('refers to the weekly PDF for notes that would need a second page', () => {
    const { assignments } = buildSnapshot({
      weeks: 4,
      rows: { B: 'M'.repeat(28), C: 'M'.repeat(28) },
    });
    const details = { note: 'x'.repeat(200) };

    const html = buildMonthHtml(
      buildSource({ weeks: 4, assignments: assignments.map((cell) => ({ ...cell, details })) }),
    );

    expect(html).toContain('See the app or the weekly PDF');
    expect(html).not.toContain(details.note);
  });
});

test.each([
  ['Ward 3', 'Ward-3'],
  ['../A/B: "Café" #1?', 'A-B-Café-1'],
  ['夜勤チーム', '夜勤チーム'],
  ['***', 'Evenrota'],
])('the file name for the team %s starts with %s', (teamName, expectedPrefix) => {
  const fileName = getFileName(buildSource({ teamName }), '.pdf');

  expect(fileName).toBe(`${expectedPrefix}_2027-03-01_2027-03-07_v2.pdf`);
});

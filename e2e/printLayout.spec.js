// Page breaks need a browser's layout, but neither the app nor the server.
import { buildMember, buildPublication, buildSnapshot, MONDAY } from '../dev/testing/builders';
import '../src/i18n';
import { createExportSource } from '../src/services/rosterExport/exportSource';
import { buildMonthHtml } from '../src/services/rosterExport/monthHtml';
import { buildRosterHtml } from '../src/services/rosterExport/rosterHtml';
import { createTimeFormat } from '../src/utils/format/formatTimes';
import { listDates } from '../src/utils/time/dates';
import { expect, test } from './support';

const A4_LANDSCAPE = [842, 595];

function buildSource(snapshot) {
  const publication = buildPublication({ snapshot: buildSnapshot(snapshot) });
  return createExportSource({
    publication,
    teamName: 'Ward 3',
    timeFormat: createTimeFormat('24h'),
  });
}

function buildMembers(memberCount, nameLength) {
  return Array.from({ length: memberCount }, (_, index) =>
    buildMember({ id: `P${index}`, displayName: `Nurse${index}`.padEnd(nameLength, ' Lee') }),
  );
}

/** Prints `html`, and returns each page's width and height in points. */
async function listPageSizes(page, html) {
  await page.setContent(html);
  const pdf = await page.pdf({
    preferCSSPageSize: true,
    path: test.info().outputPath('roster.pdf'),
  });
  const mediaBoxes = [...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 (\S+) (\S+)\]/g)];
  return mediaBoxes.map(([, width, height]) => [width, height].map(Math.round));
}

test('the PDF prints one A4 landscape page a week', async ({ page }) => {
  const html = buildRosterHtml(buildSource({ weeks: 2, rows: { B: 'N', C: 'M' } }));

  expect(await listPageSizes(page, html)).toEqual([A4_LANDSCAPE, A4_LANDSCAPE]);
});

test('the one-page PDF holds four weeks of 30 people', async ({ page }) => {
  const members = buildMembers(30, 60);
  const rows = Object.fromEntries(
    members.map(({ id }, index) => [id, 'MMEENN---'.slice(index % 9).padEnd(28, 'MMEENN---')]),
  );
  const text = 'Inspection'.padEnd(200, ' and fire drill');
  const dayNotes = listDates(MONDAY, 5).map((date) => ({ date, text }));

  const html = buildMonthHtml(buildSource({ weeks: 4, members, rows, dayNotes }));

  expect(await listPageSizes(page, html)).toEqual([A4_LANDSCAPE]);
});

test('split shifts with notes overflow no page of the weekly PDF', async ({ page }) => {
  const members = buildMembers(20);
  const assignments = members.map(({ id }, index) => ({
    membershipId: id,
    date: MONDAY,
    shiftTypeId: 'M',
    details: {
      breakStart: '10:00',
      breakMinutes: 120,
      note: 'Keys'.padEnd(5 * index, ', deliveries'),
    },
  }));

  const pageSizes = await listPageSizes(
    page,
    buildRosterHtml(buildSource({ members, assignments })),
  );

  expect(pageSizes).toHaveLength(await page.locator('section').count());
});

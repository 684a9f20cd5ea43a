import { listDates } from '../src/utils/time/dates';
import {
  addDayNote,
  createRoster,
  createTeam,
  expect,
  pressButton,
  publishRoster,
  test,
} from './support';

/** Returns the document that sharing the roster in the format `formatName` hands to the phone. */
async function shareHtml(page, formatName) {
  await pressButton(page, 'More options');
  await pressButton(page, 'Share published version');
  await page.getByRole('button', { name: formatName }).click();
  const html = await page.waitForFunction(
    () => window.evenrotaStandIns.sharing.sharedItems[0]?.html,
  );
  return html.jsonValue();
}

async function shareAwkwardNames(openApp) {
  const team = await createTeam({ nameOnlyNames: ['Zoë "Zo" Šimek, RN', '=1+1', '<b>Ben</b>'] });
  const rows = { Zoë: 'N', '=1+1': 'M', '<b>Ben</b>': 'M' };
  await publishRoster(team, await createRoster(team, { weeks: 2, rows }));
  return shareHtml(await openApp(team.manager, team), 'PDF for the wall');
}

function listPageSizes(pdf) {
  const mediaBoxes = [...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 (\S+) (\S+)\]/g)];
  return mediaBoxes.map(([, width, height]) => [width, height].map(Math.round));
}

test('the PDF shows every name as it was typed', async ({ openApp, page }) => {
  const html = await shareAwkwardNames(openApp);

  await page.setContent(html);

  await expect(page.locator('tbody').first().locator('th')).toHaveText([
    '<b>Ben</b>',
    '=1+1',
    'Amara Okafor',
    'Zoë "Zo" Šimek, RN',
  ]);
});

test('the PDF prints one A4 landscape page a week', async ({ openApp, page }) => {
  const html = await shareAwkwardNames(openApp);
  await page.setContent(html);

  const pdf = await page.pdf({ preferCSSPageSize: true });

  expect(listPageSizes(pdf)).toEqual([
    [842, 595],
    [842, 595],
  ]);
});

test('the one-page PDF holds four weeks of 30 people', async ({ openApp, page }, testInfo) => {
  const names = Array.from({ length: 29 }, (_, index) => `Nurse${index + 1}`);
  const team = await createTeam({ nameOnlyNames: names.map((name) => name.padEnd(60, ' Lee')) });
  const rows = Object.fromEntries(
    names.map((name, index) => [name, 'MMEENN---'.slice(index % 9).padEnd(28, 'MMEENN---')]),
  );
  const roster = await createRoster(team, { weeks: 4, rows });
  for (const date of listDates(roster.startDate, 5)) {
    await addDayNote(team, roster, date, 'Inspection'.padEnd(200, ' and fire drill'));
  }
  await publishRoster(team, roster);
  await page.setContent(await shareHtml(await openApp(team.manager, team), 'One-page PDF'));

  const pdf = await page.pdf({ preferCSSPageSize: true, path: testInfo.outputPath('month.pdf') });

  expect(listPageSizes(pdf)).toEqual([[842, 595]]);
});

test('split shifts with notes overflow no page of the weekly PDF', async ({
  openApp,
  page,
}, testInfo) => {
  const team = await createTeam({
    nameOnlyNames: Array.from({ length: 19 }, (_, index) => `Cook${index}`),
  });
  const roster = await createRoster(team);
  const changes = Object.values(team.members).map(({ id }, index) => ({
    membershipId: id,
    date: roster.startDate,
    expectedShiftTypeId: null,
    shiftTypeId: team.shiftTypes.M.id,
    details: {
      breakStart: '10:00',
      breakMinutes: 120,
      note: 'Keys'.padEnd(5 * index, ', deliveries'),
    },
  }));
  await team.manager.request('PATCH', `/rosters/${roster.id}/assignments`, { changes });
  await publishRoster(team, roster);
  await page.setContent(await shareHtml(await openApp(team.manager, team), 'PDF for the wall'));

  const pdf = await page.pdf({ preferCSSPageSize: true, path: testInfo.outputPath('week.pdf') });

  expect(listPageSizes(pdf)).toHaveLength(await page.locator('section').count());
});

import Papa from 'papaparse';

import { createRoster, createTeam, expect, pressButton, publishRoster, test } from './support';

/** Publishes a roster of people with awkward names, and returns what sharing it hands to the phone. */
async function shareRoster(openApp, formatTitle) {
  const team = await createTeam({ nameOnlyNames: ['Zoë "Zo" Šimek, RN', '=1+1', '<b>Ben</b>'] });
  const rows = { Zoë: 'N', '=1+1': 'M', '<b>Ben</b>': 'M' };
  await publishRoster(team, await createRoster(team, { weeks: 2, rows }));
  const page = await openApp(team.manager, team);

  await pressButton(page, 'More options');
  await pressButton(page, 'Share published version');
  await page.getByRole('button', { name: formatTitle }).click();

  const sharedItem = await page.waitForFunction(
    () => window.evenrotaStandIns.sharing.sharedItems[0],
  );
  return sharedItem.jsonValue();
}

test('the text for a chat names who is on each shift', async ({ openApp }) => {
  const { text } = await shareRoster(openApp, 'Text for a chat');

  expect(text).toContain('Morning (07:00 – 15:00): <b>Ben</b>, =1+1\nNight (22:00 – 06:00): Zoë');
});

test('the CSV has a byte order mark, the hours, and every name as text', async ({ openApp }) => {
  const { content } = await shareRoster(openApp, 'CSV for payroll');

  expect(content[0]).toBe('\uFEFF');
  expect(Papa.parse(content, { header: true }).data).toMatchObject([
    { Name: '<b>Ben</b>', Shift: 'Morning', Hours: '8' },
    { Name: "'=1+1", Shift: 'Morning', Hours: '8' },
    { Name: 'Zoë "Zo" Šimek, RN', Shift: 'Night', Hours: '8' },
  ]);
});

test('the PDF shows every name as it was typed', async ({ openApp, page }) => {
  const { html } = await shareRoster(openApp, 'PDF for the wall');

  await page.setContent(html);

  await expect(page.locator('tbody').first().locator('th')).toHaveText([
    '<b>Ben</b>',
    '=1+1',
    'Amara Okafor',
    'Zoë "Zo" Šimek, RN',
  ]);
});

test('the PDF prints one A4 landscape page a week', async ({ openApp, page }) => {
  const { html } = await shareRoster(openApp, 'PDF for the wall');
  await page.setContent(html);

  const pdf = await page.pdf({ preferCSSPageSize: true });

  const mediaBoxes = [...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 (\S+) (\S+)\]/g)];
  const pageSizes = mediaBoxes.map(([, width, height]) => [width, height].map(Math.round));
  expect(pageSizes).toEqual([
    [842, 595],
    [842, 595],
  ]);
});

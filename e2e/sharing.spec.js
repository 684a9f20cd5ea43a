import { createRoster, createTeam, expect, pressButton, publishRoster, test } from './support';

/** Publishes a roster of people with awkward names, and returns what sharing it hands to the phone. */
async function sharePdf(openApp) {
  const team = await createTeam({ nameOnlyNames: ['Zoë "Zo" Šimek, RN', '=1+1', '<b>Ben</b>'] });
  const rows = { Zoë: 'N', '=1+1': 'M', '<b>Ben</b>': 'M' };
  await publishRoster(team, await createRoster(team, { weeks: 2, rows }));
  const page = await openApp(team.manager, team);

  await pressButton(page, 'More options');
  await pressButton(page, 'Share published version');
  await page.getByRole('button', { name: 'PDF for the wall' }).click();

  const sharedItem = await page.waitForFunction(
    () => window.evenrotaStandIns.sharing.sharedItems[0],
  );
  return sharedItem.jsonValue();
}

test('the PDF shows every name as it was typed', async ({ openApp, page }) => {
  const { html } = await sharePdf(openApp);

  await page.setContent(html);

  await expect(page.locator('tbody').first().locator('th')).toHaveText([
    '<b>Ben</b>',
    '=1+1',
    'Amara Okafor',
    'Zoë "Zo" Šimek, RN',
  ]);
});

test('the PDF prints one A4 landscape page a week', async ({ openApp, page }) => {
  const { html } = await sharePdf(openApp);
  await page.setContent(html);

  const pdf = await page.pdf({ preferCSSPageSize: true });

  const mediaBoxes = [...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 (\S+) (\S+)\]/g)];
  const pageSizes = mediaBoxes.map(([, width, height]) => [width, height].map(Math.round));
  expect(pageSizes).toEqual([
    [842, 595],
    [842, 595],
  ]);
});

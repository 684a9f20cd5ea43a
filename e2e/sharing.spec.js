import { createRoster, createTeam, expect, pressButton, publishRoster, test } from './support';

test('the PDF shows every name as it was typed', async ({ openApp, page: documentPage }) => {
  const team = await createTeam({ nameOnlyNames: ['Zoë "Zo" Šimek, RN', '=1+1', '<b>Ben</b>'] });
  const rows = { Zoë: 'N', '=1+1': 'M', '<b>Ben</b>': 'M' };
  await publishRoster(team, await createRoster(team, { rows }));
  const page = await openApp(team.manager, team);

  await pressButton(page, 'More options');
  await pressButton(page, 'Share published version');
  await pressButton(page, /^PDF for the wall/);

  const html = await page.waitForFunction(
    () => window.evenrotaStandIns.sharing.sharedItems[0]?.html,
  );
  await documentPage.setContent(await html.jsonValue());
  await expect(documentPage.locator('tbody th')).toHaveText([
    '<b>Ben</b>',
    '=1+1',
    'Amara Okafor',
    'Zoë "Zo" Šimek, RN',
  ]);
});

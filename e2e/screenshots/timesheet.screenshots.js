import {
  assignShifts,
  captureLoadingAndErrorScenes,
  captureOnlineAndOfflineScenes,
  captureScene,
  expect,
  openTab,
  pressButton,
  signInDemoUser,
  test,
} from '../support';
import { openCafe } from '../support/cafeMonth';

async function openTimesheet(page) {
  await openTab(page, 'Team');
  await pressButton(page, /Timesheet/);
}

test('timesheet: a cafe’s month', async ({ openApp }) => {
  const { team, page } = await openCafe(openApp);
  await assignShifts(team, team.rosters[4], { Ben: 'OO' });
  await openTimesheet(page);
  await captureScene(page, 'empty');
  await pressButton(page, 'Previous month');
  await captureScene(page, 'month');

  await pressButton(page, /Ana Silva/);
  await captureScene(page, 'person');
  await page.mouse.click(200, 5);
  await pressButton(page, 'Share timesheet');
  await captureScene(page, 'share');
  await pressButton(page, /CSV by person/);
  await page.getByRole('radio', { name: 'Dates' }).click();
  await captureScene(page, 'dates');
});

test('timesheet: a care home, and its budget', async ({ openApp }) => {
  const { user, team } = await signInDemoUser('nadia', 'Elm House');
  const page = await openApp(user, team);
  await captureLoadingAndErrorScenes(page, 'month', '**/published-shifts*', () =>
    openTimesheet(page),
  );
  await page.getByRole('radio', { name: 'Week' }).click();
  await captureOnlineAndOfflineScenes(page, 'week');
  await page.context().setOffline(true);
  await pressButton(page, 'Previous week');
  await expect(page.getByRole('heading', { name: 'Not available offline' })).toBeVisible();
  await captureScene(page, 'offline-no-data');
  await page.context().setOffline(false);

  await pressButton(page, 'Back');
  await captureScene(page, 'team');
  await pressButton(page, /Weekly budget/);
  await page.getByLabel('Budget for a week').fill('9,500');
  await captureScene(page, 'budget');
});

test('timesheet: the care home’s one-page PDF', async ({ openApp }) => {
  const { user, team } = await signInDemoUser('nadia', 'Elm House');
  const page = await openApp(user, team);
  await pressButton(page, 'More options');
  await pressButton(page, 'Share published version');
  await captureScene(page, 'share-roster');
  await pressButton(page, /One-page PDF/);
  const html = await page.waitForFunction(
    () => window.evenrotaStandIns.sharing.sharedItems[0]?.html,
  );

  const printPage = await page.context().newPage();
  await printPage.setContent(await html.jsonValue());
  await printPage.pdf({ preferCSSPageSize: true, path: 'screenshots/timesheet/month.pdf' });
});

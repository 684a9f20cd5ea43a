import { addCalendarDays } from '../../src/utils/time/dates';
import {
  captureOnlineAndOfflineScenes,
  captureScene,
  createRoster,
  createTeam,
  expect,
  getNextMonday,
  pressButton,
  signInDemoUser,
  test,
} from '../support';

const CYCLE = 'MMEE--MENN---M--';

function scrollToFairness(page) {
  return page
    .getByRole('heading', { name: 'Fairness' })
    .evaluate((heading) => heading.scrollIntoView());
}

async function openExchanges(page) {
  await page
    .getByRole('button', { name: /^Even out/ })
    .first()
    .click();
  await expect(page.getByText(/removes the flag/)).toBeVisible();
}

test('fairness: the demo care home', async ({ openApp }) => {
  const { user, team } = await signInDemoUser('nadia', 'Elm House');
  const page = await openApp(user, team);
  await pressButton(page, 'Check');
  await expect(page.getByLabel(/^\d+ Flagged$/)).toBeVisible();
  await captureScene(page, 'care-home');
  await scrollToFairness(page);
  await captureScene(page, 'care-home-table');
  await openExchanges(page);
  await captureOnlineAndOfflineScenes(page, 'exchanges');

  await page.reload();
  await pressButton(page, 'Check');
  await page.getByRole('radio', { name: 'With last 12 weeks' }).click();
  await scrollToFairness(page);
  await captureScene(page, 'care-home-history');
});

test('fairness: six people, with a warning and a flag that no exchange removes', async ({
  openApp,
}) => {
  const team = await createTeam({
    nameOnlyNames: ['Ben Carter', 'Chloe Tan', 'Dev Patel', 'Elena Rossi', 'Ivan Petrov'],
  });
  const rows = { Ivan: 'NNNNN', Ben: 'MMM', Chloe: '---MM', Dev: 'EEE', Elena: '---EE' };
  // Every shift of last week has started, so none can move.
  await createRoster(team, { startDate: addCalendarDays(getNextMonday(), -14), rows });
  const page = await openApp(team.manager, team);
  await pressButton(page, 'Check');
  await expect(page.getByText('Ivan has 5 nights in a row')).toBeVisible();
  await captureScene(page, 'small-team');
  await pressButton(page, /^Even out/);
  await expect(page.getByText(/^No simple exchange/)).toBeVisible();
  await captureScene(page, 'exchanges-empty');
});

test('fairness: 200 people', async ({ openApp }) => {
  const names = Array.from({ length: 199 }, (_, index) => `Carer${index + 1}`);
  const team = await createTeam({ nameOnlyNames: names });
  const getRow = (index) => CYCLE.repeat(3).substr(index % CYCLE.length, 28);
  const rows = Object.fromEntries(names.map((name, index) => [name, getRow(index)]));
  await createRoster(team, { weeks: 4, rows: { ...rows, Carer1: '----NNN'.repeat(3) } });
  const page = await openApp(team.manager, team);
  await pressButton(page, 'Check');
  await expect(page.getByLabel(/^\d+ Flagged$/)).toBeVisible();
  await captureScene(page, 'large-team');
  await openExchanges(page);
  await captureScene(page, 'large-team-exchanges');
});

import { addDays } from 'date-fns/addDays';

import {
  createRoster,
  createTeam,
  expect,
  holdNextRequest,
  openTab,
  pressButton,
  publishRoster,
  test,
} from './support';

/** Ben's shifts are in the second week, so they are still upcoming a week from now. */
async function createPublishedTeam() {
  const team = await createTeam({ staffNames: ['Ben Carter', 'Chloe Tan'] });
  const roster = await createRoster(team, {
    weeks: 2,
    rows: { Ben: '--------EN', Chloe: '--------E' },
  });
  return { team, roster, publication: await publishRoster(team, roster), ben: team.staff[0] };
}

async function expectOfflineShifts(page) {
  await expect(page.getByText(/^Showing your shifts as of/)).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Next shift.*Evening.*With Chloe/ }),
  ).toBeVisible();
  await expect(page.getByText('Night · 22:00 – Thu 06:00')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Acknowledge' })).toBeDisabled();
}

test('acceptance 10: acknowledging adds 1 to the manager’s count, and a repeat changes nothing', async ({
  openApp,
}) => {
  const { team, publication, ben } = await createPublishedTeam();
  const getReport = () =>
    team.manager.request('GET', `/publications/${publication.id}/acknowledgments`);
  const managerPage = await openApp(team.manager, team);
  await expect(managerPage.getByRole('button', { name: '0 of 2 acknowledged' })).toBeVisible();
  // The banner goes after one tap, so the repeat comes from a second phone.
  const firstPage = await openApp(ben, team);
  const secondPage = await openApp(ben, team);
  await expect(secondPage.getByText('New roster version')).toBeVisible();
  const releaseRepeat = await holdNextRequest(secondPage, '**/ack');
  await pressButton(secondPage, 'Acknowledge');

  await pressButton(firstPage, 'Acknowledge');
  await expect(firstPage.getByText('New roster version')).toBeHidden();
  const firstReport = await getReport();
  await Promise.all([secondPage.waitForResponse('**/ack'), releaseRepeat()]);
  await expect(secondPage.getByText('New roster version')).toBeHidden();
  await managerPage.reload();

  await expect(managerPage.getByRole('button', { name: '1 of 2 acknowledged' })).toBeVisible();
  expect(await getReport()).toEqual(firstReport);
});

test('acceptance 11: offline, My Shifts shows the cached shifts and the banner', async ({
  openApp,
}) => {
  const { team, ben } = await createPublishedTeam();
  const page = await openApp(ben, team);
  await openTab(page, 'Roster');
  await expect(page.getByText('Week 1 of 2')).toBeVisible();

  await page.context().setOffline(true);
  await openTab(page, 'My Shifts');

  await expectOfflineShifts(page);
});

test('acceptance 11: a cold start a week after the last fetch shows the cached shifts', async ({
  openApp,
}) => {
  const { team, ben } = await createPublishedTeam();
  const page = await openApp(ben, team);
  await expect(page.getByText(/^Next shift/)).toBeVisible();

  // A phone has the app's own files installed, so only API requests fail.
  await page.route('**', (route) =>
    route.request().headers().authorization ? route.abort() : route.continue(),
  );
  await page.clock.install({ time: addDays(new Date(), 7) });
  await page.reload();

  await expectOfflineShifts(page);
  await expect(page.getByText(/as of \w{3} \d+ \w+, \d\d:\d\d/)).toBeVisible();
});

test('a phone whose clock is a month ahead shows the next shift by the server’s time', async ({
  openApp,
}) => {
  const { team, ben } = await createPublishedTeam();
  const page = await openApp(ben, team);

  await page.clock.setSystemTime(addDays(new Date(), 30));
  await page.reload();

  await expect(page.getByRole('button', { name: /^Next shift.*Evening/ })).toBeVisible();
});

import {
  createTeam,
  expect,
  openTab,
  pressButton,
  SERVER_ERROR,
  test as baseTest,
} from './support';

const test = baseTest.extend({
  /** The page of a free team's manager, showing the test store's dialog. */
  storePage: async ({ openApp }, use) => {
    const team = await createTeam({ plan: 'free' });
    const page = await openApp(team.manager, team);
    await openTab(page, 'Team');
    await pressButton(page, 'Upgrade');
    await pressButton(page.getByRole('dialog'), 'Upgrade');
    await use(page);
  },
});

async function payWhileServerFails(page) {
  await page.route('**/receipts', (route) => route.fulfill(SERVER_ERROR), { times: 1 });
  await pressButton(page, 'Approve purchase');
  await expect(page.getByText('Paid, but not confirmed yet')).toBeVisible();
}

test('an approved purchase upgrades the team', async ({ storePage }) => {
  await pressButton(storePage, 'Approve purchase');

  await expect(storePage.getByText(/^Active until/)).toBeVisible();
});

for (const [outcome, buttonName, expectedMessage] of [
  ['cancelled', 'Cancel purchase', 'Purchase cancelled'],
  ['failed', 'Fail purchase', 'The purchase didn’t go through'],
]) {
  test(`a ${outcome} purchase shows a message and keeps the free plan`, async ({ storePage }) => {
    await pressButton(storePage, buttonName);

    await expect(storePage.getByText(expectedMessage)).toBeVisible();
    await expect(storePage.getByText('Free plan')).toBeVisible();
  });
}

test('a receipt that the server missed is confirmed at the next start', async ({ storePage }) => {
  await payWhileServerFails(storePage);

  await storePage.reload();

  await openTab(storePage, 'Team');
  await expect(storePage.getByText(/^Active until/)).toBeVisible();
});

test('Restore purchase upgrades the team after the phone lost its receipt', async ({
  storePage,
}) => {
  await payWhileServerFails(storePage);
  await storePage.evaluate(() => window.localStorage.removeItem('evenrota.receipt'));
  await storePage.reload();
  await openTab(storePage, 'Team');
  await pressButton(storePage, 'Upgrade');

  await pressButton(storePage, 'Restore purchase');

  await expect(storePage.getByText(/^Active until/)).toBeVisible();
});

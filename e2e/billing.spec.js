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

test('an approved purchase upgrades the team', async ({ storePage }) => {
  await pressButton(storePage, 'Approve purchase');

  await expect(storePage.getByText(/^Active until/)).toBeVisible();
});

test('a receipt that the server missed is confirmed at the next start', async ({ storePage }) => {
  await storePage.route('**/receipts', (route) => route.fulfill(SERVER_ERROR), { times: 1 });
  await pressButton(storePage, 'Approve purchase');
  await expect(storePage.getByText('Paid, but not confirmed yet')).toBeVisible();

  await storePage.reload();

  await openTab(storePage, 'Team');
  await expect(storePage.getByText(/^Active until/)).toBeVisible();
});

import { createTeam, expect, pressButton, test } from './support';

async function openStaffAccount(openApp) {
  const team = await createTeam({ staffNames: ['Ben Carter'] });
  const [user] = team.staff;
  const page = await openApp(user, team);
  await pressButton(page, 'Ward 3, switch team');
  await pressButton(page, 'Account');
  return { page, team, user };
}

async function confirmAction(page, rowName) {
  await pressButton(page, rowName);
  await pressButton(page.getByRole('dialog'), rowName);
}

test('signing out revokes the session', async ({ openApp }) => {
  const { page, user } = await openStaffAccount(openApp);

  await confirmAction(page, 'Sign out');

  await expect(page.getByText('Sign in or create an account')).toBeVisible();
  await expect(() => expect(user.request('GET', '/me')).rejects.toThrow('401')).toPass();
});

test('deleting an account removes the user from the team', async ({ openApp }) => {
  const { page, team } = await openStaffAccount(openApp);

  await confirmAction(page, 'Delete account');

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  expect(await team.manager.request('GET', `/teams/${team.id}`)).toMatchObject({ memberCount: 1 });
});

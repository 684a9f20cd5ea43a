import { screen } from '@testing-library/react-native';

import { buildRoster, buildTeam } from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, openRoute, renderApp, restartApp } from '../../../dev/testing/renderApp';
import { darkTheme } from '../../constants/theme';

test('shows a saved name', async () => {
  const { user } = await renderApp({ route: 'Account' });
  await pressButton(/Amara Okafor/);
  await user.paste(screen.getByLabelText('Your name'), 'Amara Eze');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /Amara Eze/ })).toBeOnTheScreen();
});

test('applies the dark theme at once', async () => {
  const { user } = await renderApp({ route: 'Account' });

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByText('Appearance')).toHaveStyle({ color: darkTheme.colors.onSurface });
});

test('keeps the chosen theme after a restart', async () => {
  const app = await renderApp({ teams: [], route: 'Account' });
  await app.user.press(screen.getByRole('radio', { name: 'Dark' }));

  await restartApp(app);

  expect(screen.getByText('Start with a team')).toHaveStyle({ color: darkTheme.colors.onSurface });
});

test('applies the 12-hour clock to shift chips', async () => {
  const { user } = await renderApp({ teams: [], route: 'Account' });

  await user.press(screen.getByRole('radio', { name: '12-hour' }));

  expect(screen.getAllByText('7a–3p', { includeHiddenElements: true })).not.toHaveLength(0);
});

test('signs out while the server is unreachable', async () => {
  await renderApp({ route: 'Account', prepareServer: (server) => server.setReachable(false) });
  await pressButton('Sign out');

  await pressButton('Sign out');

  expect(getCurrentRoute().name).toBe('SignIn');
});

test('warns that signing out loses unsaved roster changes', async () => {
  const { server } = await renderApp({ rosters: [buildRoster()] });
  server.failAll('updateAssignments', { status: 500, code: 'internal_error' });
  await pressButton('Quick assign');
  await pressButton(/^Ben, Monday/);
  await openRoute('Account');

  await pressButton('Sign out');

  expect(screen.getByText('Unsaved roster changes will be lost')).toBeOnTheScreen();
});

test('says what teams keep before it deletes anything', async () => {
  const { server } = await renderApp({ route: 'Account' });

  await pressButton('Delete account');

  expect(
    screen.getByText(/teams keep your name, past shifts and leave already taken/),
  ).toBeOnTheScreen();
  expect(server.getRequests('deleteUser')).toEqual([]);
});

test('returns to sign-in once the account is deleted', async () => {
  await renderApp({ route: 'Account' });
  await pressButton('Delete account');

  await pressButton('Delete account');

  expect(getCurrentRoute().name).toBe('SignIn');
});

test('lets staff leave the selected team', async () => {
  await renderApp({ role: 'staff', route: 'Account' });
  await pressButton('Leave Ward 3');

  await pressButton('Leave team');

  expect(screen.getByText('Start with a team')).toBeOnTheScreen();
});

describe.each(['Leave Ward 3', 'Delete account'])('%s', (rowTitle) => {
  test('names the team of an only manager in place of the confirmation', async () => {
    await renderApp({ route: 'Account', teams: [buildTeam({ onlyManager: true })] });

    await pressButton(rowTitle);

    expect(screen.getByText(/^Ward 3 needs a manager/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });

  test('warns the subscriber that Pro renews', async () => {
    await renderApp({ route: 'Account', teams: [buildTeam({ paysForPro: true })] });

    await pressButton(rowTitle);

    expect(screen.getByText(/doesn’t cancel the subscription for Ward 3/)).toBeOnTheScreen();
  });
});

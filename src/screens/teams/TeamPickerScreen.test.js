import { screen } from '@testing-library/react-native';

import { buildNotification, buildTeam } from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderApp } from '../../../dev/testing/renderApp';

const teams = [buildTeam(), buildTeam({ id: 'cafe', name: 'Harbour Cafe', role: 'staff' })];

test('invites a user without a team to create or join one', async () => {
  await renderApp({ teams: [] });

  expect(screen.getByText('Start with a team')).toBeVisible();
});

test('shows the role in each team', async () => {
  await renderApp({ teams, teamId: null });

  expect(screen.getByRole('button', { name: /Ward 3/ })).toHaveTextContent(/Manager/);
  expect(screen.getByRole('button', { name: /Harbour Cafe/ })).toHaveTextContent(/Staff/);
});

test('switches to the tabs of the role in the chosen team', async () => {
  const { user } = await renderApp({ teams, route: 'TeamPicker', parentRoute: 'TeamTab' });

  await user.press(screen.getByRole('button', { name: /Harbour Cafe/ }));

  expect(getCurrentRoute().name).toBe('MyShiftsTab');
});

test('returns to the same tab when the open team is chosen', async () => {
  const { user } = await renderApp({ teams, route: 'TeamTab' });
  await user.press(screen.getByRole('button', { name: 'Ward 3, switch team' }));

  await user.press(screen.getByRole('button', { name: /Ward 3/, selected: true }));

  expect(getCurrentRoute().name).toBe('TeamTab');
});

describe('after a removal', () => {
  const title = 'You were removed from Ward 3';
  const notifications = [buildNotification({ kind: 'member_removed', title })];

  test('says why the team has gone', async () => {
    await renderApp({ teams: [], notifications });

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('drops the message once it is dismissed', async () => {
    await renderApp({ teams: [], notifications });

    await pressButton('Dismiss');

    expect(screen.queryByText(title)).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderApp } from '../../../dev/testing/renderApp';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: () => [{ timeZone: 'Pacific/Auckland' }],
}));

async function renderWithName(name) {
  const app = await renderApp({ teams: [], route: 'CreateTeam' });
  await app.user.paste(screen.getByLabelText('Team name'), name);
  return app;
}

test('opens a new team in the time zone of the phone', async () => {
  const { server } = await renderWithName(' Ward 3 ');

  await pressButton('Create team');

  expect(server.data.teams).toMatchObject([{ name: 'Ward 3', timeZone: 'Pacific/Auckland' }]);
  expect(getCurrentRoute().name).toBe('RosterTab');
});

test('refuses a name of one character', async () => {
  await renderWithName('W');

  await pressButton('Create team');

  expect(screen.getByText('Use at least 2 characters.')).toBeOnTheScreen();
});

test('completes a failed save through the Retry toast', async () => {
  const { server } = await renderWithName('Ward 3');
  server.failNext('createTeam', { status: 500, code: 'internal_error' });
  await pressButton('Create team');

  await pressButton('Retry');

  expect(getCurrentRoute().name).toBe('RosterTab');
});

test.each([
  ['Keep editing', 'CreateTeam'],
  ['Discard', 'TeamPicker'],
])('answering "%s" on leaving an edited form shows %s', async (answer, expectedRoute) => {
  await renderWithName('Ward 3');
  await pressButton('Back');

  await pressButton(answer);

  expect(getCurrentRoute().name).toBe(expectedRoute);
});

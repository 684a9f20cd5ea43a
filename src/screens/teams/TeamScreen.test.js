import { screen } from '@testing-library/react-native';

import { buildQuota, buildTeam } from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, openRoute, renderApp, restartApp } from '../../../dev/testing/renderApp';

test('shows the usage of the free plan', async () => {
  await renderApp({ route: 'TeamTab', quota: buildQuota({ usedCount: 1 }) });

  expect(screen.getByText('1 of 1 publishes used in March')).toBeOnTheScreen();
});

test('counts no more than the free limit in the month in which Pro ended', async () => {
  await renderApp({ route: 'TeamTab', quota: buildQuota({ usedCount: 5 }) });

  expect(screen.getByText('1 of 1 publishes used in March')).toBeOnTheScreen();
});

test('shows when Pro ends, in place of Upgrade', async () => {
  const teams = [buildTeam({ plan: 'pro', proUntil: '2027-04-01' })];

  await renderApp({ route: 'TeamTab', teams, quota: buildQuota({ limit: null }) });

  expect(screen.getByText('Active until 1 April 2027')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
});

test('shows a skeleton until the team has loaded', async () => {
  await renderApp({
    route: 'TeamTab',
    prepareServer: (server) => server.holdNextResponse('getTeam'),
  });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('requests the team again on Retry', async () => {
  const { server } = await renderApp({
    route: 'TeamTab',
    prepareServer: (server) => server.failAll('getTeam', { status: 500, code: 'internal_error' }),
  });
  const requestCount = server.getRequests('getTeam').length;

  await pressButton('Retry');

  expect(server.getRequests('getTeam')).toHaveLength(requestCount + 1);
});

test('disables only the writes after an offline cold start', async () => {
  const app = await renderApp();
  app.server.setReachable(false);
  await restartApp(app);

  await openRoute('TeamTab');

  expect(screen.getByRole('button', { name: 'My shifts' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Delete team' })).toBeDisabled();
});

test('shows a saved team name in the header', async () => {
  const { user } = await renderApp({ route: 'TeamTab' });
  await pressButton(/Team name/);
  await user.paste(screen.getByLabelText('Team name'), 'Ward 4');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Ward 4, switch team' })).toBeOnTheScreen();
});

test('a rename keeps the time zone that another manager has just saved', async () => {
  const { user, server } = await renderApp({ route: 'TeamSettings' });
  await user.paste(screen.getByLabelText('Team name'), 'Ward 4');
  server.data.teams[0].timeZone = 'Europe/Dublin';

  await pressButton('Save');

  expect(server.data.teams[0]).toMatchObject({ name: 'Ward 4', timeZone: 'Europe/Dublin' });
});

test('returns to the team picker once the team is deleted', async () => {
  await renderApp({ route: 'TeamTab' });
  await pressButton('Delete team');

  await pressButton('Delete team');

  expect(getCurrentRoute().name).toBe('TeamPicker');
});

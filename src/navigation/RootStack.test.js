import { screen } from '@testing-library/react-native';

import { AMARA, BEN, buildLeave, CHLOE } from '../../dev/testing/builders';
import { pressButton } from '../../dev/testing/interactions';
import { foregroundApp, getCurrentRoute, openRoute, renderApp } from '../../dev/testing/renderApp';

test('replaces the screens of a demoted manager with the staff tabs', async () => {
  const { server } = await renderApp({ route: 'TeamSettings', parentRoute: 'TeamTab' });
  server.data.teams[0].role = 'staff';

  await foregroundApp();

  expect(getCurrentRoute().name).toBe('MyShiftsTab');
});

test('returns a removed member to the team picker', async () => {
  const { server } = await renderApp({ route: 'TeamSettings', parentRoute: 'TeamTab' });
  server.data.teams = [];

  await foregroundApp();

  expect(getCurrentRoute().name).toBe('TeamPicker');
});

test('returns a removed member to the team picker from an open sheet', async () => {
  const { server } = await renderApp({ role: 'staff', route: 'AvailabilityTab' });
  await pressButton('Request leave');

  server.data.teams = [];
  await foregroundApp();

  expect(screen.getByText('Your teams')).toBeOnTheScreen();
});

test('closes a sheet when its screen is left', async () => {
  await renderApp({ route: 'TeamTab' });
  await pressButton('Upgrade');

  await openRoute('Account');

  expect(screen.queryByText('Monthly')).toBeNull();
});

test('badges the Staff tab with the leave requests of active members', async () => {
  await renderApp({
    members: [AMARA, BEN, { ...CHLOE, active: false }],
    leave: [
      buildLeave({ id: 'requested', status: 'requested' }),
      buildLeave({ id: 'approved', status: 'approved' }),
      buildLeave({ id: 'removed', status: 'requested', membershipId: CHLOE.id }),
    ],
  });

  expect(screen.getByLabelText('Staff, 1 request')).toBeOnTheScreen();
});

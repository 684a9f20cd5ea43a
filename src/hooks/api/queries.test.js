import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { advanceTime, openRoute, renderApp } from '../../../dev/testing/renderApp';

test('an open screen shows another manager’s change within 30 seconds', async () => {
  const { server } = await renderApp({ route: 'SetupTab' });
  server.data.shiftTypes[0].name = 'Early';

  await advanceTime(30_000);

  expect(screen.getByText('Early')).toBeOnTheScreen();
});

test('a screen without the focus does not refresh', async () => {
  const { server } = await renderApp({ route: 'SetupTab' });
  await openRoute('TeamTab');
  const requestCount = server.getRequests('listPatterns').length;

  await advanceTime(30_000);

  expect(server.getRequests('listPatterns')).toHaveLength(requestCount);
});

test('a refresh sends one request for a query that several components read', async () => {
  const { server } = await renderApp({ route: 'StaffTab' });
  const requestCount = server.getRequests('listMembers').length;

  await advanceTime(30_000);

  expect(server.getRequests('listMembers')).toHaveLength(requestCount + 1);
});

test('a screen does not refresh while the app is in the background', async () => {
  const { server } = await renderApp({ route: 'SetupTab' });
  focusManager.setFocused(false);
  const requestCount = server.getRequests('listPatterns').length;

  await advanceTime(30_000);

  expect(server.getRequests('listPatterns')).toHaveLength(requestCount);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { buildRoster, MONDAY, ROSTER_ID } from '../../dev/testing/builders';
import { advanceTime, renderApp, restartApp, settleApp } from '../../dev/testing/renderApp';

const STORAGE_KEY = 'evenrota.rosterEdits';
const ASSIGNMENT = { membershipId: 'B', date: MONDAY, shiftTypeId: 'M' };

const listSavedAssignments = ({ server }) => server.data.rosters[0].assignments;

async function renderAppWithUnsentEdit() {
  const app = await renderApp({ rosters: [buildRoster()] });
  await app.user.press(screen.getByRole('button', { name: 'Quick assign' }));
  app.server.setReachable(false);
  await app.user.press(screen.getByRole('button', { name: /^Ben, Monday/ }));
  await settleApp();
  return app;
}

test('the next start sends an edit that was unsent when the app closed', async () => {
  const app = await renderAppWithUnsentEdit();
  app.server.setReachable(true);

  await restartApp(app);

  expect(listSavedAssignments(app)).toEqual([ASSIGNMENT]);
});

test('an unsent edit persists across an offline start', async () => {
  const app = await renderAppWithUnsentEdit();
  await restartApp(app);

  app.server.setReachable(true);
  await advanceTime(3000);
  await settleApp();

  expect(listSavedAssignments(app)).toEqual([ASSIGNMENT]);
});

test('shows a stored edit that is saved during the first load of its roster', async () => {
  const app = await renderAppWithUnsentEdit();
  app.server.setReachable(true);
  app.server.failNext('updateAssignments', { status: 500, code: 'internal_error' });
  const releaseRoster = app.server.holdNextResponse('getRoster');
  await restartApp(app);

  await app.user.press(screen.getByRole('button', { name: 'Retry' }));
  releaseRoster();
  await settleApp();

  expect(screen.getByRole('button', { name: /^Ben, Monday.*Morning$/ })).toBeOnTheScreen();
});

test('shows the current cell when the server has already applied a stored edit', async () => {
  const app = await renderAppWithUnsentEdit();
  app.server.setReachable(true);
  const releaseResponse = app.server.holdNextResponse('updateAssignments', {
    status: 409,
    code: 'already_applied',
  });
  await restartApp(app);

  releaseResponse();
  await settleApp();

  expect(screen.getByRole('button', { name: /^Ben, Monday.*no shift$/ })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('reports a stored edit that the server refuses', async () => {
  const app = await renderAppWithUnsentEdit();
  app.server.setReachable(true);
  app.server.failNext('updateAssignments', { status: 409, code: 'stale_assignment' });

  await restartApp(app);

  expect(
    screen.getByText(/^An earlier roster change wasn’t saved. Someone else/),
  ).toBeOnTheScreen();
});

test('sign-out erases the stored edits', async () => {
  const { services } = await renderAppWithUnsentEdit();

  await act(services.session.end);

  expect(await AsyncStorage.getItem(STORAGE_KEY)).not.toContain(MONDAY);
});

test('sends an edit stored in format version 0', async () => {
  const app = await renderApp({ rosters: [buildRoster()] });
  const changes = [{ ...ASSIGNMENT, expectedShiftTypeId: null }];
  const pendingEdits = [
    { id: 'edit', teamId: 'ward', rosterId: ROSTER_ID, changes, noteChanges: [] },
  ];
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ state: { pendingEdits }, version: 0 }));

  await restartApp(app);

  expect(listSavedAssignments(app)).toEqual([ASSIGNMENT]);
});

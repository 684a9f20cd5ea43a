import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { buildRoster, MONDAY } from '../../../dev/testing/builders';
import { advanceTime, renderApp, restartApp, settleApp } from '../../../dev/testing/renderApp';
import { addPendingEdit } from './editRecords';
import { getQueryKey } from '../queryClient';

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

  expect(screen.getByText('1 change wasn’t saved')).toBeOnTheScreen();
  expect(screen.getByText(/^Someone else changed that shift/)).toBeOnTheScreen();
});

test.each([
  ['is sent in the same user’s next session', {}, [ASSIGNMENT]],
  ['is not sent in another user’s session', { id: 'user-other' }, []],
])('an edit of a session that the server ended %s', async (_description, userFields, expected) => {
  const app = await renderAppWithUnsentEdit();
  const token = await app.device.tokenStorage.getToken();
  const user = app.services.queryClient.getQueryData(getQueryKey('user'));
  app.server.setReachable(true);
  app.server.failNext('updateAssignments', { status: 401, code: 'unauthenticated' });
  const { services } = await restartApp(app);

  await act(() => services.session.start({ token, user: { ...user, ...userFields } }));
  await settleApp();

  expect(listSavedAssignments(app)).toEqual(expected);
});

test('sign-out erases the stored edits', async () => {
  const { services } = await renderAppWithUnsentEdit();

  await act(services.session.end);

  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedItems)).not.toContain(MONDAY);
});

test('no stored item of three of the largest edits is above Android’s limit of 2 MB', async () => {
  const id = '00000000-0000-4000-8000-000000000000';
  const change = { membershipId: id, date: MONDAY, expectedShiftTypeId: id, shiftTypeId: id };
  const edit = { changes: Array(5600).fill(change), noteChanges: [] };

  ['first', 'second', 'third'].forEach((editId) => addPendingEdit({ id: editId, edit }));

  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const lengths = storedItems.map(([, value]) => value.length).filter((length) => length > 900_000);
  expect(lengths).toHaveLength(3);
  expect(Math.max(...lengths)).toBeLessThan(2_000_000);
});

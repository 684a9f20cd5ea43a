import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';

import {
  buildNotification,
  buildPublication,
  buildRoster,
  buildTeam,
  buildUser,
} from '../../../dev/testing/builders';
import {
  advanceTime,
  foregroundApp,
  getCurrentRoute,
  openRoute,
  renderApp,
  restartApp,
  settleApp,
} from '../../../dev/testing/renderApp';
import { OFFLINE_CACHE_KEY } from '../../services/offlineCache';
import { getQueryKey } from '../../services/queryClient';
import storedCache from './testdata/offlineCacheVersion1.json';

const SERVER_ERROR = { status: 500, code: 'internal_error' };
const UNAUTHENTICATED = { status: 401, code: 'unauthenticated' };
const OFFLINE_TITLE = 'You’re offline';
const PUBLICATION = buildPublication({ rows: { B: 'N' } });

function renderStaffApp(options) {
  return renderApp({
    role: 'staff',
    publications: [PUBLICATION],
    ...options,
  });
}

const readCache = async (device) => (await device.cacheStorage.getItem(OFFLINE_CACHE_KEY)) ?? '';

async function restartWithCache(app, cacheText) {
  await app.device.cacheStorage.setItem(OFFLINE_CACHE_KEY, cacheText);
  return restartApp(app);
}

function expectMyShiftsLoaded({ services: { queryClient } }) {
  const queryKey = getQueryKey('latestPublications', { teamId: 'ward' });
  expect(queryClient.getQueryData(queryKey)).toEqual({ publications: [PUBLICATION] });
  expect(getCurrentRoute().name).toBe('MyShiftsTab');
  expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
}

describe('a cold start', () => {
  test('shows My Shifts from the cache before any request is answered', async () => {
    const app = await renderStaffApp();
    app.server.holdAllResponses();

    const restartedApp = await restartApp(app);

    expectMyShiftsLoaded(restartedApp);
  });

  test('opens a stored cache of format version 1, a week old and without a network', async () => {
    const app = await renderStaffApp({ publications: [] });
    app.server.setReachable(false);

    const restartedApp = await restartWithCache(app, JSON.stringify(storedCache));

    expectMyShiftsLoaded(restartedApp);
    expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
  });

  test('discards a cache that a later version wrote', async () => {
    const app = await renderStaffApp();
    app.server.setReachable(false);

    await restartWithCache(app, JSON.stringify({ ...storedCache, buster: '999' }));

    expect(await readCache(app.device)).not.toContain('Ward 3');
  });

  test.each([
    ['truncated', JSON.stringify(storedCache).slice(0, 100)],
    ['wrongly shaped', JSON.stringify({ ...storedCache, clientState: { queries: [null] } })],
  ])('loads from the server when the cache is %s', async (_, cacheText) => {
    const app = await renderStaffApp();
    // The persister logs the error that it recovers from.
    const consoleSpies = ['error', 'warn'].map((method) =>
      jest.spyOn(console, method).mockImplementation(),
    );

    const restartedApp = await restartWithCache(app, cacheText);
    consoleSpies.forEach((spy) => spy.mockRestore());

    expectMyShiftsLoaded(restartedApp);
  });

  test('shows Sign-in when the stored token cannot be decrypted', async () => {
    const app = await renderStaffApp();
    app.device.tokenStorage.getToken = () => Promise.reject(new Error('decryption failed'));

    await restartApp(app);

    expect(getCurrentRoute().name).toBe('SignIn');
  });
});

describe('the offline cache', () => {
  test('holds no draft and no invite code', async () => {
    const rosters = [buildRoster({ dayNotes: [{ date: '2027-03-01', text: 'Draft note' }] })];
    const { device } = await renderApp({ rosters, inviteCode: 'SECRET', route: 'StaffTab' });

    await foregroundApp();

    expect(await readCache(device)).toContain('Ward 3');
    expect(await readCache(device)).not.toMatch(/Draft note|SECRET/);
  });

  test('keeps publications whose refetch failed', async () => {
    const { server, device } = await renderStaffApp();
    server.failAll('listLatestPublications', SERVER_ERROR);

    await foregroundApp();
    await foregroundApp();

    expect(await readCache(device)).toContain('march-v1');
  });

  test('loses the part of a team that removed the user', async () => {
    const teams = [
      buildTeam({ membershipId: 'B', role: 'staff' }),
      buildTeam({ id: 'cafe', name: 'Harbour Cafe' }),
    ];
    const { server, device } = await renderStaffApp({ teams });
    server.data.teams.shift();

    await foregroundApp();

    expect(await readCache(device)).toContain('Harbour Cafe');
    expect(await readCache(device)).not.toMatch(/Ward 3|march-v1/);
  });
});

describe('the end of a session', () => {
  test('a 401 returns to Sign-in and erases the token and the cache', async () => {
    const { server, device } = await renderStaffApp();
    server.failNext('getUser', UNAUTHENTICATED);

    await foregroundApp();

    expect(getCurrentRoute().name).toBe('SignIn');
    expect(await device.tokenStorage.getToken()).toBeNull();
    expect(await readCache(device)).not.toMatch(/Ben|Ward 3/);
  });

  test('a response that arrives after sign-out is not stored', async () => {
    const { server, services, device } = await renderStaffApp();
    const releaseResponse = server.holdNextResponse('listLatestPublications');
    await foregroundApp();
    await act(services.session.end);

    releaseResponse();
    await settleApp();

    expect(await readCache(device)).not.toContain('march-v1');
  });

  test('the next user of the phone sees nothing of the last', async () => {
    const { server, services } = await renderStaffApp({ notifications: [buildNotification()] });
    await act(services.session.end);
    server.holdAllResponses();

    await act(() => services.session.start({ token: 'next-token', user: buildUser() }));
    await openRoute('Notifications');

    expect(
      screen.queryAllByText(/Ward 3|Ben|Night|New roster for/, { includeHiddenElements: true }),
    ).toEqual([]);
  });
});

describe('connectivity', () => {
  async function renderWithUnreachableServer() {
    const app = await renderStaffApp();
    app.server.setReachable(false);
    await foregroundApp();
    return app;
  }

  async function renderWithoutNetwork() {
    const app = await renderStaffApp();
    const [notifyNetworkChange] = NetInfo.addEventListener.mock.lastCall;
    app.server.setReachable(false);
    await act(async () => notifyNetworkChange({ isConnected: false }));
    return app;
  }

  test('a phone without a network shows the offline banner', async () => {
    await renderWithoutNetwork();

    expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
  });

  test.each([
    ['on foreground', foregroundApp],
    ['within 3 seconds', () => advanceTime(3000)],
  ])('a reconnection that NetInfo does not report is detected %s', async (_, triggerCheck) => {
    const { server } = await renderWithoutNetwork();
    server.setReachable(true);

    await triggerCheck();

    expect(screen.queryByText(OFFLINE_TITLE)).not.toBeOnTheScreen();
  });

  test('an unreachable server shows the offline banner', async () => {
    await renderWithUnreachableServer();

    expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
  });

  test('the app recovers and refetches by itself when the server returns', async () => {
    const { server } = await renderWithUnreachableServer();
    server.data.teams[0].name = 'Ward 4';

    server.setReachable(true);
    await advanceTime(3000);
    await settleApp();

    expect(screen.queryByText(OFFLINE_TITLE)).not.toBeOnTheScreen();
    expect(screen.getByText('Ward 4')).toBeOnTheScreen();
  });
});

test('a screen refetches its data when it regains focus', async () => {
  const { server } = await renderStaffApp({ route: 'Notifications' });
  server.data.teams[0].name = 'Ward 4';

  await openRoute('MyShiftsTab');

  expect(screen.getByText('Ward 4')).toBeOnTheScreen();
});

describe('a return to the foreground', () => {
  test('shows a change that a refetch still in flight has missed', async () => {
    const { server } = await renderStaffApp({ route: 'Notifications' });
    const releaseResponse = server.holdNextResponse('listTeams');
    await openRoute('MyShiftsTab');
    server.data.teams[0].name = 'Ward 4';

    await foregroundApp();
    releaseResponse();
    await settleApp();

    expect(screen.getByText('Ward 4')).toBeOnTheScreen();
  });

  test('shows a change that a first load still in flight has missed', async () => {
    const { server } = await renderStaffApp({
      prepareServer: ({ holdNextResponse }) => holdNextResponse('listNotifications'),
    });
    server.data.notifications = [buildNotification()];

    await foregroundApp();

    expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
  });
});

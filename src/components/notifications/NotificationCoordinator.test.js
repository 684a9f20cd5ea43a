import { act, cleanupAsync, screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../../../dev/fakes/createFakeNotifications';
import {
  buildNotification,
  buildPublication,
  buildShiftRequest,
  buildTeam,
} from '../../../dev/testing/builders';
import { restartServices } from '../../../dev/testing/createTestServices';
import { pressButton } from '../../../dev/testing/interactions';
import {
  advanceTime,
  foregroundApp,
  getCurrentRoute,
  renderApp,
  restartApp,
  settleApp,
} from '../../../dev/testing/renderApp';
import { useSelectedTeamStore } from '../../stores/selectedTeamStore';

const CAFE = buildTeam({ id: 'cafe', name: 'Harbour Cafe', role: 'staff' });
const TWO_TEAMS = [buildTeam(), CAFE];
const CAFE_NOTIFICATION = buildNotification({ teamId: 'cafe' });

const listShownIds = ({ notifications }) => notifications.shownNotifications.map(({ id }) => id);
const listReminderIds = ({ notifications }) => notifications.reminders.map(({ id }) => id);

function buildDevice(permissionStatus) {
  return { notifications: createFakeNotifications({ permissionStatus }) };
}

async function tapNotification(device, data) {
  await act(async () => device.notifications.tapNotification({ data }));
  await settleApp();
}

async function runBackgroundTaskWithAppClosed(app) {
  await cleanupAsync();
  await restartServices(app);
  await app.device.notifications.runBackgroundTask();
}

describe('delivery', () => {
  test('shows a new notification on foreground', async () => {
    const { server, device } = await renderApp({ role: 'staff' });
    server.data.notifications = [buildNotification({ title: 'New roster', body: '3 shifts' })];

    await foregroundApp();

    expect(device.notifications.shownNotifications).toMatchObject([
      { title: 'New roster', body: '3 shifts' },
    ]);
  });

  test('shows a new notification within a minute while the app stays open', async () => {
    const { server, device } = await renderApp({ role: 'staff' });
    server.data.notifications = [buildNotification({ id: 'first' })];

    await advanceTime(60_000);

    expect(listShownIds(device)).toEqual(['first']);
  });

  test('shows a notification once across the background task, a cold start and a foreground', async () => {
    const app = await renderApp({ role: 'staff' });
    app.server.data.notifications = [buildNotification({ id: 'first' })];

    await runBackgroundTaskWithAppClosed(app);
    const idsAfterBackgroundTask = listShownIds(app.device);
    await restartApp(app);
    await foregroundApp();

    expect(idsAfterBackgroundTask).toEqual(['first']);
    expect(listShownIds(app.device)).toEqual(['first']);
  });

  test('does not show a notification that was read on another phone', async () => {
    const { server, device } = await renderApp({ role: 'staff' });
    server.data.notifications = [buildNotification({ readAt: '2027-03-01T04:00:00Z' })];

    await foregroundApp();

    expect(listShownIds(device)).toEqual([]);
  });

  test('does not show the notifications that were waiting at sign-in', async () => {
    const { device } = await renderApp({ role: 'staff', notifications: [buildNotification()] });

    expect(listShownIds(device)).toEqual([]);
  });

  test('finishes the background task when the system rejects a notification', async () => {
    const app = await renderApp({ role: 'staff' });
    app.device.notifications.showNotification = () => Promise.reject(new Error('rejected'));
    app.server.data.notifications = [buildNotification()];
    app.server.data.publications = [buildPublication({ rows: { B: 'N' } })];

    await runBackgroundTaskWithAppClosed(app);

    expect(listReminderIds(app.device)).toEqual(['ward/2027-03-01']);
  });

  test('does not ask for permission at launch', async () => {
    const { device } = await renderApp({ role: 'staff', device: buildDevice('undetermined') });

    expect(device.notifications.permissionStatus).toBe('undetermined');
  });

  test('registers the background task', async () => {
    const { device } = await renderApp();

    expect(device.notifications.isBackgroundTaskRegistered).toBe(true);
  });

  test('the background task sends no request when signed out', async () => {
    const app = await renderApp({ isSignedIn: false });

    await runBackgroundTaskWithAppClosed(app);

    expect(app.server.getRequests('listNotifications')).toEqual([]);
  });
});

test('opening Notifications clears the unread badge', async () => {
  await renderApp({ role: 'staff', notifications: [buildNotification()] });

  await pressButton('Notifications, 1 unread');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

describe('the push token', () => {
  test('is registered once in a session', async () => {
    const { server, device } = await renderApp();

    await foregroundApp();

    expect(server.getRequests('registerPushToken')).toMatchObject([
      { body: { token: device.notifications.pushToken } },
    ]);
  });

  test('is not registered without permission', async () => {
    const { server } = await renderApp({ device: buildDevice('denied') });

    expect(server.getRequests('registerPushToken')).toEqual([]);
  });

  test('is sent again on foreground after a failure', async () => {
    const { server } = await renderApp({
      prepareServer: ({ failNext }) =>
        failNext('registerPushToken', { status: 500, code: 'internal_error' }),
    });

    await foregroundApp();

    expect(server.getRequests('registerPushToken')).toHaveLength(2);
  });
});

describe('a tap', () => {
  const getOpenScreen = () => [useSelectedTeamStore.getState().teamId, getCurrentRoute().name];

  test("opens the notification's team and screen", async () => {
    const notification = { ...CAFE_NOTIFICATION, kind: 'leave_decided' };
    const { device } = await renderApp({ teams: TWO_TEAMS, notifications: [notification] });

    await tapNotification(device, notification);

    expect(getOpenScreen()).toEqual(['cafe', 'AvailabilityTab']);
  });

  test('on a reminder from another team opens that shift, ready to offer', async () => {
    const publications = [buildPublication({ teamId: 'cafe', rows: { A: '-N' } })];
    const { device } = await renderApp({ teams: TWO_TEAMS, publications });

    await tapNotification(device, device.notifications.reminders[0].data);

    expect(screen.getByText('Harbour Cafe · 8 h')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Offer shift' })).toBeEnabled();
  });

  test('on an offer opens it, ready to take', async () => {
    const publications = [buildPublication({ rows: { C: '--M' } })];
    const { server, device } = await renderApp({ role: 'staff', publications });
    server.data.shiftRequests = [
      buildShiftRequest({ requester: { id: 'C', displayName: 'Chloe Tan' } }),
    ];
    server.data.notifications = [buildNotification({ kind: 'shift_request' })];
    await foregroundApp();

    await tapNotification(device, device.notifications.shownNotifications[0].data);

    expect(screen.getByRole('button', { name: 'Take shift' })).toBeEnabled();
  });

  test('opens the team and screen from a cold start without a network', async () => {
    const app = await renderApp({ teams: TWO_TEAMS });
    await cleanupAsync();
    app.server.setReachable(false);

    app.device.notifications.tapNotification({
      data: { ...CAFE_NOTIFICATION, kind: 'leave_decided' },
    });
    await restartApp(app);

    expect(getOpenScreen()).toEqual(['cafe', 'AvailabilityTab']);
  });

  test('opens a screen of the selected team from a cold start', async () => {
    const app = await renderApp({ role: 'staff' });
    await cleanupAsync();

    app.device.notifications.tapNotification({
      data: buildNotification({ kind: 'leave_decided' }),
    });
    await restartApp(app);

    expect(getOpenScreen()).toEqual(['ward', 'AvailabilityTab']);
  });

  test('closes an open screen to show another team', async () => {
    const { device } = await renderApp({ teams: TWO_TEAMS, route: 'Notifications' });

    await tapNotification(device, CAFE_NOTIFICATION);

    expect(getOpenScreen()).toEqual(['cafe', 'MyShiftsTab']);
  });

  test('asks before it leaves an edited form for another team', async () => {
    const { device, user } = await renderApp({ teams: TWO_TEAMS, route: 'AddStaff' });
    await user.paste(screen.getByLabelText('Names'), 'Hana');

    await tapNotification(device, CAFE_NOTIFICATION);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(getOpenScreen()).toEqual(['ward', 'AddStaff']);
  });

  test('marks the notification as read', async () => {
    const { server, device } = await renderApp({
      teams: TWO_TEAMS,
      notifications: [CAFE_NOTIFICATION],
    });

    await tapNotification(device, CAFE_NOTIFICATION);

    expect(server.data.notifications[0].readAt).not.toBeNull();
  });

  test('says so when the user is no longer in the team', async () => {
    const { device } = await renderApp();

    await tapNotification(device, CAFE_NOTIFICATION);

    expect(screen.getByText('You’re no longer in that team.')).toBeOnTheScreen();
  });
});

describe('shift reminders', () => {
  function renderAppWithShifts(options) {
    const publications = [
      buildPublication({ rows: { A: 'M' } }),
      buildPublication({ teamId: 'cafe', rosterId: 'cafe-march', rows: { A: '-E' } }),
    ];
    return renderApp({ teams: TWO_TEAMS, publications, ...options });
  }

  test("cover all of the user's teams", async () => {
    const { device } = await renderAppWithShifts();

    expect(listReminderIds(device)).toEqual(['ward/2027-03-01', 'cafe/2027-03-02']);
  });

  test('follow a new publication', async () => {
    const { server, device } = await renderAppWithShifts();
    server.data.publications[0] = buildPublication({ version: 2, rows: { A: '--M' } });

    await foregroundApp();

    expect(listReminderIds(device)).toEqual(['cafe/2027-03-02', 'ward/2027-03-03']);
  });

  test('follow a new publication while the app is closed', async () => {
    const app = await renderAppWithShifts();
    app.server.data.publications[0] = buildPublication({ version: 2, rows: { A: '--M' } });

    await runBackgroundTaskWithAppClosed(app);

    expect(listReminderIds(app.device)).toEqual(['cafe/2027-03-02', 'ward/2027-03-03']);
  });

  test('start once permission is granted in the system settings', async () => {
    const { device } = await renderAppWithShifts({ device: buildDevice('denied') });
    device.notifications.permissionStatus = 'granted';

    await foregroundApp();

    expect(listReminderIds(device)).toHaveLength(2);
  });

  test('are cancelled for a team that removed the user', async () => {
    const { server, device } = await renderAppWithShifts();
    server.data.teams.pop();

    await foregroundApp();

    expect(listReminderIds(device)).toEqual(['ward/2027-03-01']);
  });

  test('are cancelled on sign-out', async () => {
    const { services, device } = await renderAppWithShifts();

    await act(services.session.end);
    await settleApp();

    expect(listReminderIds(device)).toEqual([]);
  });
});

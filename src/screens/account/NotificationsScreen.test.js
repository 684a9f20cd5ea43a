import { screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../../../dev/fakes/createFakeNotifications';
import { buildNotification } from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderApp, settleApp } from '../../../dev/testing/renderApp';

const SERVER_ERROR = { status: 500, code: 'internal_error' };
const UNREAD = buildNotification({
  id: 'unread',
  kind: 'leave_decided',
  title: 'Leave approved',
  createdAt: '2027-03-01T04:55:00Z',
});
const READ = buildNotification({ id: 'read', title: 'New roster', readAt: '2027-02-22T17:00:00Z' });

function renderNotifications(options) {
  return renderApp({
    role: 'staff',
    route: 'Notifications',
    notifications: [UNREAD, READ],
    ...options,
  });
}

test('the bell counts the unread notifications and opens the screen', async () => {
  const { user } = await renderApp({ role: 'staff', notifications: [UNREAD, READ] });

  await user.press(screen.getByRole('button', { name: 'Notifications, 1 unread' }));
  await settleApp();

  expect(getCurrentRoute().name).toBe('Notifications');
});

test('a row shows its age and team', async () => {
  await renderNotifications();

  expect(screen.getByRole('button', { name: /Leave approved/ })).toHaveTextContent(
    /5 min ago · Ward 3/,
  );
});

test('opening the screen marks the unread notifications as read', async () => {
  const { server } = await renderNotifications();

  expect(server.getRequests('markNotificationsRead')).toMatchObject([
    { body: { ids: ['unread'] } },
  ]);
});

test('a notification stays under New after it is marked as read', async () => {
  await renderNotifications();

  const texts = screen
    .getAllByText(/^(New|Earlier|Leave approved|New roster)$/)
    .map((text) => text.props.children);

  expect(texts).toEqual(['New', 'Leave approved', 'Earlier', 'New roster']);
});

test('a row opens what it is about', async () => {
  const { user } = await renderNotifications();

  await user.press(screen.getByText('Leave approved'));
  await settleApp();

  expect(getCurrentRoute().name).toBe('AvailabilityTab');
});

test('Back from a shift request returns to the list', async () => {
  const notification = buildNotification({ kind: 'shift_request', title: 'Ben offered a shift' });
  await renderNotifications({ notifications: [notification] });
  await pressButton(/Ben offered a shift/);

  await pressButton('Back');

  expect(getCurrentRoute().name).toBe('Notifications');
});

test('shows the empty state without notifications', async () => {
  await renderNotifications({ notifications: [] });

  expect(screen.getByText('Nothing new')).toBeOnTheScreen();
});

test('Retry loads the list after a failure', async () => {
  let stopFailing;
  const { user } = await renderNotifications({
    prepareServer(server) {
      stopFailing = server.failAll('listNotifications', SERVER_ERROR);
    },
  });
  stopFailing();

  await user.press(screen.getByRole('button', { name: 'Retry' }));
  await settleApp();

  expect(screen.getByText('Leave approved')).toBeOnTheScreen();
});

describe('the permission note', () => {
  async function pressNoteAction(label, notificationOverrides) {
    const notifications = createFakeNotifications(notificationOverrides);
    const { user } = await renderNotifications({ device: { notifications } });
    await user.press(screen.getByRole('button', { name: label }));
    await settleApp();
    return notifications;
  }

  test('disappears when the user grants permission', async () => {
    await pressNoteAction('Turn on', { promptResult: 'granted' });

    expect(screen.queryByText('Never miss a change')).not.toBeOnTheScreen();
  });

  test('becomes a reminder when the user denies permission', async () => {
    await pressNoteAction('Turn on', { promptResult: 'denied' });

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test('opens the system settings after a denial', async () => {
    const notifications = await pressNoteAction('Settings', { permissionStatus: 'denied' });

    expect(notifications.hasOpenedSettings).toBe(true);
  });
});

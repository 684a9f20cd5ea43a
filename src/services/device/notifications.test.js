import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

import { notifications } from './notifications';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = {
  id: 'ward/2027-03-01',
  date: new Date('2027-03-01T06:00:00Z'),
  title: 'Morning',
};

const getLastCallOrder = (mockFunction) => mockFunction.mock.invocationCallOrder.at(-1);

beforeEach(() => jest.resetAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (permission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await notifications.getPermissionStatus()).toBe(expected);
});

test('creates the channels before requesting permission', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

  await notifications.requestPermission();

  expect(getLastCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
    getLastCallOrder(Notifications.requestPermissionsAsync),
  );
});

test('has no push token when the build cannot get one', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('no FCM credentials'));

  expect(await notifications.getPushToken()).toBeNull();
});

test('schedules a reminder at its date on the reminders channel', async () => {
  await notifications.replaceReminders([REMINDER]);

  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [
      {
        identifier: REMINDER.id,
        trigger: { type: 'date', date: REMINDER.date, channelId: 'reminders' },
      },
    ],
  ]);
});

test('clearAll also cancels reminders that were still being scheduled', async () => {
  await Promise.all([notifications.replaceReminders([REMINDER]), notifications.clearAll()]);

  expect(getLastCallOrder(Notifications.scheduleNotificationAsync)).toBeLessThan(
    getLastCallOrder(Notifications.cancelAllScheduledNotificationsAsync),
  );
});

test('reports the tap that launched the app, and clears it', () => {
  const data = { teamId: 'ward' };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const onTap = jest.fn();

  notifications.addTapListener(onTap);

  expect(onTap).toHaveBeenCalledWith(data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a failed background task to the system', async () => {
  notifications.initialize(() => Promise.reject(new Error('server unreachable')));
  const [, runTask] = TaskManager.defineTask.mock.lastCall;

  expect(await runTask()).toBe('failed');
});

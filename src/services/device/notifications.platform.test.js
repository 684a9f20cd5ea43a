import * as TaskManager from 'expo-task-manager';

import { system } from '../../../dev/testing/fakeExpoNotifications';
import { notifications } from './notifications';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => require('../../../dev/testing/fakeExpoNotifications'));

const REMINDER = {
  id: 'ward/2027-03-01',
  date: new Date('2027-03-01T06:00:00Z'),
  title: 'Morning starts Mon at 07:00',
  body: 'Ward 3',
  data: { teamId: 'ward' },
};
const AFTER_REMINDER_DATE = new Date('2027-03-01T06:10:00Z');

const listScheduledRequests = () => [...system.requestsById.values()];

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-01T05:00:00Z') }));
afterEach(() => jest.useRealTimers());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (permission, expected) => {
  system.permission = permission;

  expect(await notifications.getPermissionStatus()).toBe(expected);
});

test('creates the channels before requesting permission', async () => {
  await notifications.requestPermission();

  expect(system.channelIdsAtPrompt).toEqual(['updates', 'reminders']);
});

describe('when channels cannot be created, as in Expo Go on Android', () => {
  beforeEach(() => {
    system.hasChannelProvider = false;
  });

  test('requests permission', async () => {
    expect(await notifications.requestPermission()).toBe('granted');
  });

  test('schedules a reminder', async () => {
    await notifications.reconcileReminders([REMINDER]);

    expect(listScheduledRequests()).toHaveLength(1);
  });

  test('shows a notification', async () => {
    await notifications.showNotification({ id: 'first', title: 'New roster', data: {} });

    expect(system.presentedRequests).toMatchObject([{ content: { title: 'New roster' } }]);
  });
});

test('has no push token when the build cannot get one', async () => {
  expect(await notifications.getPushToken()).toBeNull();
});

test('omits null and undefined from the data of a notification', async () => {
  const data = { teamId: 'ward', membershipId: null, date: undefined };

  await notifications.showNotification({ id: 'first', title: 'New roster', data });

  expect(system.presentedRequests[0].content.data).toStrictEqual({ teamId: 'ward' });
});

describe('reconcileReminders', () => {
  beforeEach(() => notifications.reconcileReminders([REMINDER]));

  test('schedules a reminder at its date on the reminders channel', () => {
    expect(listScheduledRequests()).toMatchObject([
      {
        identifier: REMINDER.id,
        trigger: { type: 'date', date: REMINDER.date, channelId: 'reminders' },
      },
    ]);
  });

  test('keeps an inexact alarm that is due but has not fired', async () => {
    jest.setSystemTime(AFTER_REMINDER_DATE);

    await notifications.reconcileReminders([REMINDER]);

    expect(listScheduledRequests()).toHaveLength(1);
  });

  test('does not repeat a reminder that has fired', async () => {
    jest.setSystemTime(AFTER_REMINDER_DATE);
    system.requestsById.clear();

    await notifications.reconcileReminders([REMINDER]);

    expect([...listScheduledRequests(), ...system.presentedRequests]).toEqual([]);
  });

  test('moves a reminder whose date changed', async () => {
    const date = new Date('2027-03-01T06:30:00Z');

    await notifications.reconcileReminders([{ ...REMINDER, date }]);

    expect(listScheduledRequests()).toMatchObject([{ trigger: { date } }]);
  });

  test.each(['title', 'body'])('replaces a reminder whose %s changed', async (field) => {
    await notifications.reconcileReminders([{ ...REMINDER, [field]: 'Changed' }]);

    expect(listScheduledRequests()).toMatchObject([{ content: { [field]: 'Changed' } }]);
  });

  test('cancels a reminder that is no longer listed', async () => {
    await notifications.reconcileReminders([]);

    expect(listScheduledRequests()).toEqual([]);
  });
});

test('clearAll also cancels reminders that were still being scheduled', async () => {
  await Promise.all([notifications.reconcileReminders([REMINDER]), notifications.clearAll()]);

  expect(listScheduledRequests()).toEqual([]);
});

test('reports the tap that launched the app, and clears it', () => {
  const data = { teamId: 'ward' };
  system.lastResponse = { notification: { request: { content: { data } } } };
  const onTap = jest.fn();

  notifications.addTapListener(onTap);

  expect(onTap).toHaveBeenCalledWith(data);
  expect(system.lastResponse).toBeNull();
});

test('reports a failed background task to the system', async () => {
  notifications.initialize(() => Promise.reject(new Error('server unreachable')));
  const [, runTask] = TaskManager.defineTask.mock.lastCall;

  expect(await runTask()).toBe('failed');
});

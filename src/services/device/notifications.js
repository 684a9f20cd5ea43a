import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { t } from 'i18next';
import { Linking } from 'react-native';

const BACKGROUND_TASK_NAME = 'evenrota.syncNotifications';
const BACKGROUND_TASK_INTERVAL_MINUTES = 15;
const UPDATES_CHANNEL_ID = 'updates';
const REMINDERS_CHANNEL_ID = 'reminders';

/**
 * @typedef {'granted'|'undetermined'|'denied'} PermissionStatus `denied` means that only the system
 *   settings can grant the permission.
 * @typedef {{id: string, title: string, subtitle?: string, body: string, data: object}} LocalNotification
 */

let lastOperation = Promise.resolve();

export const notifications = {
  /** Must run while the entry module loads, because a background launch renders nothing. */
  initialize(runBackgroundTask) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    TaskManager.defineTask(BACKGROUND_TASK_NAME, () =>
      runBackgroundTask().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },

  registerBackgroundTask: () =>
    BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, {
      minimumInterval: BACKGROUND_TASK_INTERVAL_MINUTES,
    }),

  /** @returns {Promise<PermissionStatus>} */
  getPermissionStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

  /** @returns {Promise<PermissionStatus>} */
  async requestPermission() {
    // Android 13 shows no permission prompt until a channel exists.
    await createChannels();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  /** Resolves to null in a build without APNs or FCM credentials, and in Expo Go on Android. */
  async getPushToken() {
    try {
      return (await Notifications.getDevicePushTokenAsync()).data;
    } catch {
      return null;
    }
  },

  /** @param {LocalNotification} notification */
  showNotification: (notification) =>
    runSerially(async () => {
      await createChannels();
      await scheduleNotification(notification, { channelId: UPDATES_CHANNEL_ID });
    }),

  /**
   * Makes the scheduled reminders equal to `reminders`. An unchanged one is not touched, because
   * Android can fire an inexact alarm after its date, when it could not be scheduled again.
   *
   * @param {Array<LocalNotification & {date: Date}>} reminders
   */
  reconcileReminders: (reminders) =>
    runSerially(async () => {
      const missingReminders = new Set(reminders);
      for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
        const reminder = reminders.find((candidate) => matchesRequest(candidate, request));
        if (reminder) missingReminders.delete(reminder);
        else await Notifications.cancelScheduledNotificationAsync(request.identifier);
      }
      await createChannels();
      for (const reminder of missingReminders) {
        if (reminder.date > Date.now()) await scheduleReminder(reminder);
      }
    }),

  /** Cancels the reminders and empties the system tray. */
  clearAll: () =>
    runSerially(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  /**
   * Calls `onTap` with the `data` of each tapped notification, including the one that launched the app.
   *
   * @returns {() => void} Removes the listener.
   */
  addTapListener(onTap) {
    const handleResponse = (response) => {
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data);
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

/** Without this, a reconciliation in progress could schedule reminders after a later cancellation. */
function runSerially(operation) {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

function scheduleNotification({ id, data, ...content }, trigger) {
  // iOS stores `data` in `userInfo`, a property list, which cannot hold null.
  const dataEntries = Object.entries(data).filter(
    ([, value]) => value !== null && value !== undefined,
  );
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { ...content, data: Object.fromEntries(dataEntries), sound: true },
    trigger,
  });
}

/** `data` repeats the date, because iOS reports a scheduled date only as an interval. */
function scheduleReminder({ date, data, ...reminder }) {
  return scheduleNotification(
    { ...reminder, data: { ...data, triggerAt: date.toISOString() } },
    {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId: REMINDERS_CHANNEL_ID,
    },
  );
}

function matchesRequest(reminder, { identifier, content }) {
  return (
    reminder.id === identifier &&
    reminder.title === content.title &&
    reminder.body === content.body &&
    reminder.date.toISOString() === content.data.triggerAt
  );
}

function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/**
 * Idempotent on Android, and a no-op on iOS. Expo Go on Android rejects the call, and the library
 * then posts on its fallback channel.
 */
function createChannels() {
  return Promise.allSettled(
    [UPDATES_CHANNEL_ID, REMINDERS_CHANNEL_ID].map((channelId) =>
      Notifications.setNotificationChannelAsync(channelId, {
        name: t(`notifications.channels.${channelId}`),
        importance: Notifications.AndroidImportance.HIGH,
      }),
    ),
  );
}

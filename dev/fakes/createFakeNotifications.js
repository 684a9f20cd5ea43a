import { randomUUID } from 'expo-crypto';

/** A `notifications` service in memory. A test reads and sets its properties. */
export function createFakeNotifications(overrides) {
  let tapListener = null;
  let launchData = null;

  const fake = {
    permissionStatus: 'undetermined',
    /** What the user chooses in the permission prompt. */
    promptResult: 'granted',
    pushToken: `dev-push-token:${randomUUID()}`,
    shownNotifications: [],
    reminders: [],
    isBackgroundTaskRegistered: false,
    hasOpenedSettings: false,
    runBackgroundTask: null,
    ...overrides,

    /** A tap before the app listens is the tap that launched it. */
    tapNotification({ data }) {
      if (tapListener) tapListener(data);
      else launchData = data;
    },

    initialize(runBackgroundTask) {
      fake.runBackgroundTask = runBackgroundTask;
    },
    async registerBackgroundTask() {
      fake.isBackgroundTaskRegistered = true;
    },
    getPermissionStatus: async () => fake.permissionStatus,
    async requestPermission() {
      fake.permissionStatus = fake.promptResult;
      return fake.permissionStatus;
    },
    async openSettings() {
      fake.hasOpenedSettings = true;
    },
    getPushToken: async () => fake.pushToken,
    async showNotification(notification) {
      fake.shownNotifications.push(notification);
    },
    async reconcileReminders(reminders) {
      fake.reminders = reminders;
    },
    async clearAll() {
      fake.reminders = [];
      fake.shownNotifications = [];
    },
    addTapListener(onTap) {
      tapListener = onTap;
      if (launchData) onTap(launchData);
      launchData = null;
      return () => {
        tapListener = null;
      };
    },
  };
  return fake;
}

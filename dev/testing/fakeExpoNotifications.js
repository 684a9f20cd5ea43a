// A stand-in for the expo-notifications module. Each comment names the native source that it follows.
import { Platform } from 'react-native';

export const AndroidImportance = { HIGH: 'high' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

/** The operating system's side. A test reads and sets its properties. */
export const system = {};

beforeEach(() => {
  Object.assign(system, {
    hasChannelProvider: true,
    channelIds: new Set(),
    permission: { granted: false, canAskAgain: true },
    /** The channels that existed when the permission prompt appeared, or null before it has. */
    channelIdsAtPrompt: null,
    /** An alarm stays here until it fires, also after its date (ExpoSchedulingDelegate.kt). */
    requestsById: new Map(),
    presentedRequests: [],
    lastResponse: null,
  });
});

export async function setNotificationChannelAsync(channelId) {
  // NotificationsChannelProviderAccessor.kt
  if (!system.hasChannelProvider) {
    throw new Error('null cannot be cast to non-null type NotificationsChannelsProvider');
  }
  system.channelIds.add(channelId);
}

export async function getPermissionsAsync() {
  return system.permission;
}

export async function requestPermissionsAsync() {
  system.channelIdsAtPrompt = [...system.channelIds];
  system.permission = { granted: true, canAskAgain: true };
  return system.permission;
}

export async function getDevicePushTokenAsync() {
  throw new Error('the build has no APNs or FCM credentials');
}

export async function scheduleNotificationAsync(request) {
  const { date } = request.trigger;
  if (!date) {
    system.presentedRequests.push(request);
  } else if (date > Date.now()) {
    system.requestsById.set(request.identifier, request);
  } else if (Platform.OS === 'ios') {
    // DateTriggerRecord builds a UNTimeIntervalNotificationTrigger.
    throw new Error('time interval must be greater than 0');
  } else {
    // ExpoSchedulingDelegate.kt
    system.requestsById.delete(request.identifier);
  }
}

/** Omits the trigger, which iOS reports as an interval with no date. */
export async function getAllScheduledNotificationsAsync() {
  return [...system.requestsById.values()].map(({ trigger, ...request }) => request);
}

export async function cancelScheduledNotificationAsync(identifier) {
  system.requestsById.delete(identifier);
}

export async function cancelAllScheduledNotificationsAsync() {
  system.requestsById.clear();
}

export async function dismissAllNotificationsAsync() {
  system.presentedRequests = [];
}

export function getLastNotificationResponse() {
  return system.lastResponse;
}

export function clearLastNotificationResponse() {
  system.lastResponse = null;
}

export const addNotificationResponseReceivedListener = jest.fn();
export const setNotificationHandler = jest.fn();

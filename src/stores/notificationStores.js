import { create } from 'zustand';

import { createPersistedStore } from './createPersistedStore';

/** Ids of the notifications that this phone has fetched. Null before a session's first fetch. */
export const useKnownNotificationStore = createPersistedStore('knownNotifications', () => ({
  knownIds: null,
}));

/** The tapped notification that is waiting for its team's screens to mount. */
export const useTappedNotificationStore = create(() => ({ notification: null }));

export function setTappedNotification(notification) {
  useTappedNotificationStore.setState({ notification });
}

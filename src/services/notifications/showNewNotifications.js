import { useKnownNotificationStore } from '../../stores/notificationStores';

/**
 * Shows each unread notification in the system tray once. Those that were already waiting at
 * sign-in, or that arrive without permission, appear only behind the bell.
 *
 * @param {object} deviceNotifications The `notifications` service.
 * @param {import('../api/schema').Notification[]} notifications Newest first.
 * @returns {Promise<number>} How many were new.
 */
export async function showNewNotifications(deviceNotifications, notifications) {
  const fetchedIds = notifications.map(({ id }) => id);
  const knownIds = useKnownNotificationStore.getState().knownIds ?? fetchedIds;
  // Set before the first await, so that a concurrent call finds nothing new.
  useKnownNotificationStore.setState({ knownIds: fetchedIds });

  const newNotifications = notifications.filter(
    ({ id, readAt }) => !readAt && !knownIds.includes(id),
  );
  if ((await deviceNotifications.getPermissionStatus()) === 'granted') {
    // A notification that the system rejects is still listed in the app, and still counts as new.
    await Promise.allSettled(
      newNotifications.reverse().map(toLocalNotification).map(deviceNotifications.showNotification),
    );
  }
  return newNotifications.length;
}

function toLocalNotification({ id, title, body, kind, teamId, teamName, membershipId }) {
  return { id, title, subtitle: teamName, body, data: { id, kind, teamId, membershipId } };
}

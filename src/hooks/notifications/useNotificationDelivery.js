import { useEffect } from 'react';

import { showNewNotifications } from '../../services/notifications/showNewNotifications';
import { getQueryKey, invalidateResources } from '../../services/queryClient';
import { useServices } from '../../services/ServicesContext';
import { useApiQuery } from '../api/queries';
import { useNotificationPermission } from './useNotificationPermission';
import { useNotifications } from './notifications';
import { ROSTER_RESOURCES } from '../roster/rosters';

const POLL_INTERVAL_MS = 60_000;

/**
 * What a notification can be about. A link changes the `membershipId` in `teams` and in the user's
 * records, and someone who leaves changes `members` and the rosters.
 */
const NOTIFIED_RESOURCES = [
  ...ROSTER_RESOURCES,
  'availability',
  'latestPublications',
  'leave',
  'members',
  'shiftRequests',
  'teams',
];

/** Fetches and shows notifications while the app is open, and sets up delivery for when it is not. */
export function useNotificationDelivery() {
  const { notifications: deviceNotifications, queryClient } = useServices();
  const { data: notifications } = useNotifications({ refetchInterval: POLL_INTERVAL_MS });

  usePushTokenRegistration();

  useEffect(() => {
    deviceNotifications.registerBackgroundTask();
  }, [deviceNotifications]);

  useEffect(() => {
    if (!notifications) return;
    showNewNotifications(deviceNotifications, notifications).then((newCount) => {
      if (newCount > 0) invalidateResources(queryClient, NOTIFIED_RESOURCES);
    });
  }, [deviceNotifications, notifications, queryClient]);
}

/** A query, so that it succeeds once in a session and a failure is retried on foreground or reconnect. */
function usePushTokenRegistration() {
  const { api, notifications } = useServices();
  const { isGranted } = useNotificationPermission();

  async function registerPushToken({ signal }) {
    const token = await notifications.getPushToken();
    if (token && !signal.aborted) await api.registerPushToken({ token });
    return token;
  }

  useApiQuery({
    queryKey: getQueryKey('pushToken'),
    queryFn: registerPushToken,
    enabled: isGranted,
    staleTime: Infinity,
    refetchOnReconnect: true,
    refetchOnWindowFocus: true,
  });
}

import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { invalidateResources } from '../../services/queryClient';
import { useServices } from '../../services/ServicesContext';
import { getNotificationsQuery } from '../../services/sharedQueries';
import { useApiQuery } from '../api/queries';

function listUnreadIds(notifications) {
  return notifications.filter(({ readAt }) => !readAt).map(({ id }) => id);
}

/** The user's latest notifications from all teams, newest first. */
export function useNotifications(queryOptions) {
  const { api } = useServices();
  return useApiQuery({ ...getNotificationsQuery(api), ...queryOptions });
}

export function useUnreadNotificationCount() {
  return listUnreadIds(useNotifications().data ?? []).length;
}

/** Returns `(ids) => void`. The user did not ask for this write, so a failure is not reported. */
export function useMarkNotificationsRead() {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (ids) => api.markNotificationsRead({ ids }),
    onSuccess: () => invalidateResources(queryClient, ['notifications']),
  }).mutate;
}

/** Marks `notifications` as read. Returns the ids that were unread, until the caller unmounts. */
export function useNewNotificationIds(notifications) {
  const markRead = useMarkNotificationsRead();
  const [newIds, setNewIds] = useState([]);

  const addedIds = listUnreadIds(notifications).filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  useEffect(() => {
    const unreadIds = listUnreadIds(notifications);
    if (unreadIds.length > 0) markRead(unreadIds);
  }, [markRead, notifications]);

  return newIds;
}

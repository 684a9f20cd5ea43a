import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListCard, Screen, SectionHeader } from '../components/common';
import { NotificationPermissionNote } from '../components/notifications/NotificationPermissionNote';
import { NotificationRow } from '../components/notifications/NotificationRow';
import { useMarkNotificationsRead, useNotifications } from '../hooks/useNotifications';
import { useNow } from '../hooks/useNow';
import { setTappedNotification } from '../stores/notificationStores';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const notificationsQuery = useNotifications();

  return (
    <Screen
      title={t('notifications.title')}
      queries={[notificationsQuery]}
      offlineMessage={t('notifications.offline')}
    >
      <NotificationPermissionNote />
      <NotificationList notifications={notificationsQuery.data} />
    </Screen>
  );
}

function NotificationList({ notifications }) {
  const { t } = useTranslation();
  const newIds = useNewNotificationIds(notifications);

  if (notifications.length === 0) {
    return (
      <EmptyState
        icon="bell-check-outline"
        title={t('notifications.empty.title')}
        message={t('notifications.empty.message')}
      />
    );
  }
  return (
    <>
      <NotificationSection
        title={t('notifications.new')}
        notifications={notifications.filter(({ id }) => newIds.includes(id))}
      />
      <NotificationSection
        title={t('notifications.earlier')}
        notifications={notifications.filter(({ id }) => !newIds.includes(id))}
      />
    </>
  );
}

function NotificationSection({ title, notifications }) {
  const now = useNow();
  if (notifications.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {notifications.map((notification) => (
          <NotificationRow
            key={notification.id}
            notification={notification}
            now={now}
            onPress={() => setTappedNotification(notification)}
          />
        ))}
      </ListCard>
    </>
  );
}

/** Marks the displayed notifications as read. They count as new until the screen closes. */
function useNewNotificationIds(notifications) {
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

function listUnreadIds(notifications) {
  return notifications.filter(({ readAt }) => !readAt).map(({ id }) => id);
}

import { useTranslation } from 'react-i18next';

import { useNewNotificationIds } from '../../hooks/notifications/notifications';
import { useNow } from '../../hooks/time/useNow';
import { setTappedNotification } from '../../stores/notificationStores';
import { EmptyState, ListCard, SectionHeader } from '../common';
import { NotificationRow } from './NotificationRow';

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

export function NotificationList({ notifications }) {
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

import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common';
import { NotificationList } from '../../components/notifications/NotificationList';
import { NotificationPermissionNote } from '../../components/notifications/NotificationPermissionNote';
import { useNotifications } from '../../hooks/notifications/notifications';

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

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadNotificationCount } from '../../hooks/notifications/notifications';
import { IconButton } from '../common';
import { CountBadge } from './CountBadge';

/** A header action that opens Notifications and shows how many are unread. */
export const NotificationBell = memo(function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <IconButton
      icon="bell-outline"
      label={t('notifications.bell', { count: unreadCount })}
      onPress={() => navigation.navigate('Notifications')}
    >
      <CountBadge count={unreadCount} />
    </IconButton>
  );
});

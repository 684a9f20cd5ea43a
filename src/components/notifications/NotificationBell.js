import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';

import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../constants/theme';
import { useUnreadNotificationCount } from '../../hooks/notifications/notifications';
import { IconButton } from '../common';

const BADGE_SIZE = 18;
const BADGE_COUNT_LIMIT = 9;

/** A header action that opens Notifications and shows how many are unread. */
export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <IconButton
      icon="bell-outline"
      label={t('notifications.bell', { count: unreadCount })}
      onPress={() => navigation.navigate('Notifications')}
    >
      {unreadCount > 0 && (
        <Badge
          size={BADGE_SIZE}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.badge}
        >
          {unreadCount > BADGE_COUNT_LIMIT ? `${BADGE_COUNT_LIMIT}+` : unreadCount}
        </Badge>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: SPACING.xs, right: SPACING.xxs, fontWeight: '700' },
});

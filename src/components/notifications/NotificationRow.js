import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { formatAge } from '../../utils/format/formatAge';
import { Icon, ToneText, Touchable } from '../common';

const APPEARANCES_BY_KIND = {
  roster_published: { icon: 'calendar-check', tone: 'primary' },
  acknowledgment_reminder: { icon: 'bell-ring', tone: 'warning' },
  leave_requested: { icon: 'beach', tone: 'warning' },
  leave_decided: { icon: 'beach', tone: 'primary' },
  member_joined: { icon: 'account-plus', tone: 'primary' },
  member_left: { icon: 'account-arrow-right', tone: 'error' },
  member_removed: { icon: 'account-off', tone: 'error' },
  shift_request: { icon: 'swap-horizontal', tone: 'success' },
};

export function NotificationRow({ notification, now, onPress }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { kind, title, body, teamName, createdAt } = notification;
  // A newer server can send a kind that this version does not know.
  const { icon, tone } = APPEARANCES_BY_KIND[kind] ?? APPEARANCES_BY_KIND.roster_published;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={[styles.icon, { backgroundColor: tones[tone].fill }]}>
        <Icon name={icon} tone={tone} />
      </View>
      <View style={styles.text}>
        <Text variant="titleMedium">{title}</Text>
        <Text variant="bodyMedium">{body}</Text>
        <ToneText numberOfLines={1}>
          {t('notifications.source', { age: formatAge(createdAt, now), teamName })}
        </ToneText>
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-right" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  icon: {
    width: SIZES.avatar,
    height: SIZES.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  text: { flex: 1, gap: SPACING.xxs },
  chevron: { alignSelf: 'center', marginHorizontal: -SPACING.xs },
});

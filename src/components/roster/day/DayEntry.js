import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../../constants/theme';
import { Avatar, Icon, ToneText, Touchable } from '../../common';

const AVATAR_SIZE = 30;
const PRESENCE_SIZE = 12;

/** One person on a shift. `ownTimes` is set when their times differ from the shift's usual ones. */
export function DayEntry({ entry, isOwnEntry, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { member, skill, shift, ownTimes, isOnLeave, isOnNow } = entry;
  const Container = onPress ? Touchable : View;
  const facts = [
    isOwnEntry && t('roster.day.you'),
    isOnLeave ? t('rosterViews.day.onLeave') : skill?.name,
    ownTimes,
  ].filter(Boolean);
  const factsTone = (isOnLeave && 'error') || ((ownTimes || isOwnEntry) && 'primary') || 'muted';
  const label = [member.displayName, ...facts, isOnNow && t('rosterViews.day.onNow'), shift.note];

  return (
    <Container
      accessible
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress && (() => onPress({ membershipId: member.id, date: shift.date }))}
      style={styles.entry}
    >
      <View>
        <Avatar name={member.displayName} size={AVATAR_SIZE} />
        {isOnNow && (
          <View
            style={[
              styles.presence,
              { backgroundColor: colors.success, borderColor: colors.surface },
            ]}
          />
        )}
      </View>
      <View style={styles.fill}>
        <ToneText variant="bodyMedium" tone="neutral" numberOfLines={2}>
          {member.displayName}
        </ToneText>
        {facts.length > 0 && (
          <ToneText variant="labelSmall" tone={factsTone} numberOfLines={2}>
            {facts.join(' · ')}
          </ToneText>
        )}
        {shift.note !== '' && (
          <View style={styles.note}>
            <Icon name="note-text-outline" size={SIZES.iconSmall} />
            <ToneText style={styles.fill}>{shift.note}</ToneText>
          </View>
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  entry: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.xs,
  },
  fill: { flex: 1 },
  note: { flexDirection: 'row', gap: SPACING.xs },
  presence: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: PRESENCE_SIZE,
    height: PRESENCE_SIZE,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});

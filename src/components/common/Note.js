import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/theme';
import { Icon } from './Icon';
import { ToneText } from './ToneText';

const ICONS_BY_TONE = {
  neutral: 'information-outline',
  muted: 'information-outline',
  primary: 'information',
  success: 'check-circle',
  warning: 'alert-circle',
  error: 'alert-octagon',
};

/** A tinted message. `action` goes on its right and children below its text. `icon` may be null. */
export function Note({
  tone = 'primary',
  icon = ICONS_BY_TONE[tone],
  title,
  message,
  action,
  style,
  children,
}) {
  const { tones } = useTheme();
  return (
    <View aria-live="polite" style={[styles.note, { backgroundColor: tones[tone].fill }, style]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} tone={tone} />
        </View>
      )}
      <View style={styles.text}>
        {title ? (
          <ToneText variant="titleSmall" tone={tone} style={styles.title}>
            {title}
          </ToneText>
        ) : null}
        {message ? (
          <ToneText variant="bodyMedium" tone={tone}>
            {message}
          </ToneText>
        ) : null}
        {children}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
  },
  icon: { alignSelf: 'flex-start' },
  text: { flex: 1 },
  title: { fontWeight: '700' },
});

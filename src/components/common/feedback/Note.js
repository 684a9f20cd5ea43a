import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { Icon } from '../display/Icon';
import { ToneText } from '../display/ToneText';

const ICONS_BY_TONE = {
  neutral: 'information-outline',
  muted: 'information-outline',
  primary: 'information',
  success: 'check-circle',
  warning: 'alert-circle',
  error: 'alert-octagon',
};

/** An action that would leave the text less than this, at the default text size, goes below it. */
const MINIMUM_TEXT_WIDTH = 140;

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
  const { fontScale } = useWindowDimensions();
  const isUrgent = tone === 'warning' || tone === 'error';
  useAnnouncement(isUrgent && [title, message].filter(Boolean).join('. '));

  return (
    <View style={[styles.note, { backgroundColor: tones[tone].fill }, style]}>
      {icon && (
        <View style={!action && styles.icon}>
          <Icon name={icon} tone={tone} />
        </View>
      )}
      <View style={[styles.text, action && { flexBasis: MINIMUM_TEXT_WIDTH * fontScale }]}>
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
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
  },
  icon: { alignSelf: 'flex-start' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  action: { marginLeft: 'auto' },
  title: { fontWeight: '700' },
});

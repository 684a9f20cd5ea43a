import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../../constants/theme';
import { Icon } from '../display/Icon';
import { RosterIllustration } from '../display/RosterIllustration';
import { ToneText } from '../display/ToneText';

/** Says why there is nothing to show. `icon` replaces the illustration; children are the actions. */
export function EmptyState({ icon, tone = 'primary', title, message, style, children }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.container, style]}>
      {icon ? (
        <View style={[styles.iconCircle, { backgroundColor: tones[tone].fill }]}>
          <Icon name={icon} size={SIZES.iconLarge} tone={tone} />
        </View>
      ) : (
        <RosterIllustration />
      )}
      <View style={styles.text}>
        <Text role="heading" variant="headlineSmall" style={styles.centered}>
          {title}
        </Text>
        {message ? (
          <ToneText variant="bodyMedium" style={styles.centered}>
            {message}
          </ToneText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  iconCircle: { padding: SPACING.xl, borderRadius: RADIUS.pill },
  text: { maxWidth: 300, gap: SPACING.xs, marginTop: SPACING.sm },
  centered: { textAlign: 'center' },
});

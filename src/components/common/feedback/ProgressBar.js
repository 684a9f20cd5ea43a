import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../../../constants/theme';

/** `progress` runs from 0 to 1; a larger value fills the bar. */
export function ProgressBar({ label, progress, tone = 'primary', style }) {
  const { colors, tones } = useTheme();
  const percentage = Math.round(Math.min(progress, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.outlineVariant }, style]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: tones[tone].text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill },
});

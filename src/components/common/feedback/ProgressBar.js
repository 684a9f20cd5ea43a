import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../../../constants/theme';

/** `progress` runs from 0 to 1; a larger value fills the bar. `secondaryProgress` is paler, behind it. */
export function ProgressBar({ label, progress, secondaryProgress = 0, tone = 'primary', style }) {
  const { colors, tones } = useTheme();
  const [percentage, secondaryPercentage] = [progress, secondaryProgress].map((value) =>
    Math.round(Math.min(value, 1) * 100),
  );
  const backgroundColor = tones[tone].text;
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
      {secondaryPercentage > percentage && (
        <View
          style={[
            styles.bar,
            styles.secondaryBar,
            { width: `${secondaryPercentage}%`, backgroundColor },
          ]}
        />
      )}
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill },
  secondaryBar: { position: 'absolute', opacity: 0.35 },
});

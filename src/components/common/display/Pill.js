import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SIZES, SPACING } from '../../../constants/theme';
import { Icon } from './Icon';
import { ToneText } from './ToneText';
import { Touchable } from '../controls/Touchable';

const PILL_HEIGHT = 26;

/** A short status. With `onPress` it is a button whose touch target extends past its edges. */
export function Pill({ label, icon, tone = 'neutral', onPress, style, ...containerProps }) {
  const { tones } = useTheme();
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && { onPress, hitSlop: (SIZES.touchTarget - PILL_HEIGHT) / 2 };

  return (
    <Container
      style={[styles.pill, { backgroundColor: tones[tone].fill }, style]}
      {...pressProps}
      {...containerProps}
    >
      {icon && <Icon name={icon} size={SIZES.iconSmall} tone={tone} />}
      <ToneText
        variant="labelMedium"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.label}
      >
        {label}
      </ToneText>
    </Container>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: PILL_HEIGHT,
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});

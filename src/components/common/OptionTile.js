import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { Touchable } from './Touchable';

/** One choice in a row of several, with the radio role. Children are drawn above `label`. */
export function OptionTile({ label, selected, onPress, style, children }) {
  const { colors } = useTheme();
  const borderWidth = selected ? SIZES.selectedBorder : 1;
  const stateStyle = {
    backgroundColor: colors.surface,
    borderColor: selected ? colors.primary : colors.outlineVariant,
    borderWidth,
    paddingHorizontal: SPACING.xs - borderWidth,
    paddingVertical: SPACING.sm - borderWidth,
  };

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.tile, stateStyle, style]}
    >
      {children}
      <Text
        variant="labelMedium"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: SPACING.xs, borderRadius: RADIUS.md },
});

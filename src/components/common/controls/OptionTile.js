import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../../constants/theme';
import { useOptionStyle } from '../../../hooks/ui/useOptionStyle';
import { Touchable } from './Touchable';

/** One choice in a row of several, with the radio role. Children are drawn above `label`. */
export function OptionTile({ label, selected, onPress, style, children }) {
  const optionStyle = useOptionStyle(selected, SPACING.xs);

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.tile, optionStyle, style]}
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
  tile: { alignItems: 'center', gap: SPACING.xs },
});

import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../../constants/theme';
import { Touchable } from './Touchable';

/** A radio group in one pill. `options` is a list of `{ value, label }`. */
export function SegmentedControl({ label, options, value, onValueChange, style }) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { borderColor: colors.outline }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onValueChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primaryContainer }]}
          >
            <Text
              variant="titleSmall"
              style={[styles.label, isSelected && { color: colors.onPrimaryContainer }]}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.pill, overflow: 'hidden' },
  segment: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  label: { textAlign: 'center' },
});

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES } from '../../../constants/theme';
import { Icon } from '../display/Icon';

export const SHIFT_CATEGORY_ICONS = {
  morning: 'weather-sunny',
  evening: 'weather-sunset',
  night: 'weather-night',
  other: 'clock-outline',
};

/** A tile with a shift type's colour and category icon. Without a `shiftType` it is a grey `icon`. */
export function ShiftIcon({ shiftType, icon = SHIFT_CATEGORY_ICONS[shiftType.category] }) {
  const { shiftColors, tones } = useTheme();
  const { fill, text } = shiftType ? shiftColors[shiftType.colour] : tones.muted;
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Icon name={icon} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.chip,
    height: SIZES.chip,
    borderRadius: RADIUS.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

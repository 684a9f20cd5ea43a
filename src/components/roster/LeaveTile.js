import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

import { RADIUS, SIZES } from '../../constants/theme';
import { Icon } from '../common';

export const ICONS_BY_LEAVE_TYPE = {
  annual: 'beach',
  sick: 'medical-bag',
  other: 'calendar-remove',
};
const ICON_SIZE = 20;
const HATCH_SPACING = 8;

const HATCH_PATH = Array.from(
  { length: (2 * SIZES.chip) / HATCH_SPACING },
  (_, index) => `M${index * HATCH_SPACING} 0L0 ${index * HATCH_SPACING}`,
).join('');

/** A hatched chip for a day of approved leave. */
export function LeaveTile({ leaveType }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}>
      <Svg width={SIZES.chip} height={SIZES.chip} style={StyleSheet.absoluteFill}>
        <Path d={HATCH_PATH} stroke={colors.outline} strokeOpacity={0.2} strokeWidth={1.5} />
      </Svg>
      <Icon name={ICONS_BY_LEAVE_TYPE[leaveType]} size={ICON_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.chip,
    maxWidth: '100%',
    height: SIZES.chip,
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

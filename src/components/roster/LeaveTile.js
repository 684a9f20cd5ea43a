import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES } from '../../constants/theme';
import { Icon } from '../common';
import { Hatching } from './Hatching';

export const ICONS_BY_LEAVE_TYPE = {
  annual: 'beach',
  sick: 'medical-bag',
  other: 'calendar-remove',
};
const ICON_SIZE = 20;

/** A hatched chip for a day of approved leave. */
export function LeaveTile({ leaveType }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}>
      <Hatching width={SIZES.chip} height={SIZES.chip} spacing={8} />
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

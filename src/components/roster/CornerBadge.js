import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../../constants/theme';
import { Icon } from '../common';

const BADGE_SIZE = 14;
const ICON_SIZE = 10;

/** A small marker on the top right corner of a chip. */
export function CornerBadge({ icon, tone }) {
  const { colors, tones } = useTheme();
  return (
    <View
      style={[styles.badge, { backgroundColor: tones[tone].text, borderColor: colors.surface }]}
    >
      <Icon name={icon} size={ICON_SIZE} color={colors.surface} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -3,
    right: -2,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

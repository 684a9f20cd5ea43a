import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../../constants/theme';
import { Icon } from '../common';

const BADGE_SIZE = 14;
const ICON_SIZE = 9;

/** A small marker on a top corner of a chip. */
export function CornerBadge({ icon, tone, side = 'right' }) {
  const { colors, tones } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        styles[side],
        { backgroundColor: tones[tone].text, borderColor: colors.surface },
      ]}
    >
      <Icon name={icon} size={ICON_SIZE} color={colors.surface} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -3,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  left: { left: -2 },
  right: { right: -2 },
});

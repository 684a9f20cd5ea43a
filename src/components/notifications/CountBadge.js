import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';

import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../constants/theme';

const BADGE_SIZE = 18;
const COUNT_LIMIT = 9;

/** A count in the corner of an `IconButton`. Renders nothing for 0. */
export function CountBadge({ count }) {
  if (count === 0) return null;
  return (
    <Badge size={BADGE_SIZE} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} style={styles.badge}>
      {count > COUNT_LIMIT ? `${COUNT_LIMIT}+` : count}
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: SPACING.xs, right: SPACING.xxs, fontWeight: '700' },
});

import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/theme';

/** Lays out a cycle's days in rows of seven. */
export const cycleStyles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.xs,
    // Leaves each day a full touch target, and each chip its full width, on a 360 pt phone.
    marginHorizontal: -SPACING.sm,
  },
  // Just under a seventh, so that rounding never wraps the seventh day.
  day: { width: '14.28%', alignItems: 'center', paddingHorizontal: SPACING.xxs },
});

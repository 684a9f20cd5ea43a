import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { DAYS_PER_WEEK } from '../../../utils/time/dates';
import { NAME_INSET } from '../gridLayout';

/** The columns that the month's header, rows, cover and shading share. */
export const monthStyles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: SPACING.xxs, paddingRight: SPACING.xs },
  nameColumn: { width: '16%', justifyContent: 'center', paddingLeft: NAME_INSET },
  weekColumn: { flex: 1, flexDirection: 'row' },
  dayColumn: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

/** Positions a child of a week column over `length` days from the day at `startIndex`. */
export function getDaySpanStyle(startIndex, length) {
  const formatShare = (dayCount) => `${(100 * dayCount) / DAYS_PER_WEEK}%`;
  // In days, on each side.
  const inset = 0.04;
  return {
    position: 'absolute',
    left: formatShare(startIndex + inset),
    width: formatShare(length - 2 * inset),
  };
}

/** `getDaySpanStyle` for one day, by its index in the week. */
export const dayStyles = StyleSheet.create({
  ...Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => getDaySpanStyle(dayIndex, 1)),
});

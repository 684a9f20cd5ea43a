import { t } from 'i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES } from '../../constants/theme';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { getWeekday, parseDate } from '../../utils/time/dates';
import { formatLongDate, formatShortWeekday } from '../../utils/format/formatDates';
import { CornerBadge } from './CornerBadge';
import { GRID_TEXT_PROPS } from './gridLayout';

export const HOLIDAY_APPEARANCE = { icon: 'star', tone: 'warning' };

/** Returns the `DayLabel` props of each of `dates`. */
export function useDayLabels(context, dates) {
  const today = useTeamToday();
  return dates.map((date) => ({
    date,
    isToday: date === today,
    hasNote: context.roster.dayNotes.some((note) => note.date === date),
    isPublicHoliday: context.isPublicHoliday(date),
  }));
}

/** What a screen reader says for a `DayLabel`. */
export function describeDay({ date, isToday, hasNote, isPublicHoliday }) {
  return [
    formatLongDate(date),
    isToday && t('rosterViews.date.today'),
    isPublicHoliday && t('rosterViews.date.publicHoliday'),
    hasNote && t('rosterViews.date.hasNote'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** A weekday above its day of the month. */
export function DayLabel({ date, isToday, hasNote, isPublicHoliday, isHighlighted = isToday }) {
  const { colors, fonts } = useTheme();
  const emphasis = (isHighlighted && colors.onPrimary) || (isToday && colors.primary);
  return (
    <View
      style={[
        styles.label,
        isPublicHoliday && { backgroundColor: colors.warningContainer },
        isHighlighted && { backgroundColor: colors.primary },
      ]}
    >
      <Text
        {...GRID_TEXT_PROPS}
        style={[fonts.labelSmall, { color: emphasis || colors.onSurfaceVariant }]}
      >
        {formatShortWeekday(getWeekday(date))}
      </Text>
      <Text
        {...GRID_TEXT_PROPS}
        style={[fonts.labelLarge, styles.day, { color: emphasis || colors.onSurface }]}
      >
        {parseDate(date).getDate()}
      </Text>
      {isPublicHoliday && <CornerBadge {...HOLIDAY_APPEARANCE} />}
      {hasNote && (
        <View style={[styles.noteMarker, { backgroundColor: emphasis || colors.primary }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    width: SIZES.chip,
    maxWidth: '100%',
    height: SIZES.chip,
    borderRadius: RADIUS.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: { fontWeight: '700', lineHeight: 18 },
  noteMarker: {
    position: 'absolute',
    right: 3,
    bottom: 9,
    width: 6,
    height: 6,
    borderRadius: RADIUS.pill,
  },
});

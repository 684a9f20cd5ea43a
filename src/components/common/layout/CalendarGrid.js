import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../../constants/theme';
import { formatShortWeekday, WEEKDAYS_FROM_MONDAY } from '../../../utils/format/formatDates';
import { DAYS_PER_WEEK, getWeekday } from '../../../utils/time/dates';
import { ToneText } from '../display/ToneText';

/** Lays consecutive `dates` out in weeks from Monday. `renderDate(date)` fills one column. */
export function CalendarGrid({ dates, renderDate }) {
  const firstColumnIndex = WEEKDAYS_FROM_MONDAY.indexOf(getWeekday(dates[0]));
  const weekCount = Math.ceil((firstColumnIndex + dates.length) / DAYS_PER_WEEK);

  const renderWeek = (_, weekIndex) => (
    <View key={weekIndex} style={styles.week}>
      {WEEKDAYS_FROM_MONDAY.map((weekday, columnIndex) => {
        const date = dates[weekIndex * DAYS_PER_WEEK + columnIndex - firstColumnIndex];
        return (
          <View key={weekday} style={styles.day}>
            {date && renderDate(date)}
          </View>
        );
      })}
    </View>
  );

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <ToneText
            key={weekday}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={[styles.day, styles.weekdayName]}
          >
            {formatShortWeekday(weekday)}
          </ToneText>
        ))}
      </View>
      {Array.from({ length: weekCount }, renderWeek)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs },
  week: { flexDirection: 'row' },
  day: { flex: 1 },
  weekdayName: { textAlign: 'center' },
});

import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../../constants/theme';
import { Card, Touchable } from '../../common';
import { DayLabel, describeDay, useDayLabels } from '../DayLabel';

/** Chooses one of a week's days. */
export function WeekStrip({ context, dates, selectedDate, onSelectDate }) {
  const days = useDayLabels(context, dates);
  return (
    <Card role="radiogroup" style={styles.strip}>
      {days.map((day) => (
        <Touchable
          key={day.date}
          role="radio"
          aria-label={describeDay(day)}
          aria-checked={day.date === selectedDate}
          onPress={() => onSelectDate(day.date)}
          style={styles.day}
        >
          <DayLabel {...day} isHighlighted={day.date === selectedDate} />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 0, padding: SPACING.xs },
  day: { flex: 1, minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
});

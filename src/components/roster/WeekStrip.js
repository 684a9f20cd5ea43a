import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useTeamToday } from '../../hooks/useTeamToday';
import { Card, Touchable } from '../common';
import { DayLabel, describeDay } from './DayLabel';

/** Chooses one of a week's days. */
export function WeekStrip({ dates, dayNotes, selectedDate, onSelectDate }) {
  const today = useTeamToday();
  return (
    <Card role="radiogroup" style={styles.strip}>
      {dates.map((date) => {
        const day = {
          date,
          isToday: date === today,
          hasNote: dayNotes.some((note) => note.date === date),
        };
        return (
          <Touchable
            key={date}
            role="radio"
            aria-label={describeDay(day)}
            aria-checked={date === selectedDate}
            onPress={() => onSelectDate(date)}
            style={styles.day}
          >
            <DayLabel {...day} isHighlighted={date === selectedDate} />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 0, padding: SPACING.sm },
  day: { flex: 1, minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
});

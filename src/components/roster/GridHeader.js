import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useTeamToday } from '../../hooks/useTeamToday';
import { DayColumn } from './DayColumn';
import { DayLabel, describeDay } from './DayLabel';
import { GRID_ROW_HEIGHT, gridStyles } from './gridLayout';
import { memoByValue } from './memoByValue';

export const GridHeader = memoByValue(function GridHeader({ dates, dayNotes, onDayPress }) {
  const { colors } = useTheme();
  const today = useTeamToday();

  return (
    <View style={[gridStyles.row, styles.header, { borderColor: colors.outlineVariant }]}>
      <View style={gridStyles.nameColumn} />
      {dates.map((date) => {
        const day = {
          date,
          isToday: date === today,
          hasNote: dayNotes.some((note) => note.date === date),
        };
        return (
          <DayColumn
            key={date}
            date={date}
            label={describeDay(day)}
            onPress={onDayPress && (() => onDayPress(date))}
          >
            <DayLabel {...day} />
          </DayColumn>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { height: GRID_ROW_HEIGHT, borderBottomWidth: 1 },
});

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { DayColumn } from './DayColumn';
import { DayLabel, describeDay } from '../DayLabel';
import { GRID_ROW_HEIGHT, gridStyles } from '../gridLayout';
import { memoByValue } from '../memoByValue';

export const GridHeader = memoByValue(function GridHeader({ days, onDayPress }) {
  const { colors } = useTheme();

  return (
    <View style={[gridStyles.row, styles.header, { borderColor: colors.outlineVariant }]}>
      <View style={gridStyles.nameColumn} />
      {days.map((day) => (
        <DayColumn
          key={day.date}
          date={day.date}
          label={describeDay(day)}
          onPress={onDayPress && (() => onDayPress(day.date))}
        >
          <DayLabel {...day} />
        </DayColumn>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { height: GRID_ROW_HEIGHT, borderBottomWidth: 1 },
});

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../../constants/theme';
import { useTimeFormat } from '../../../hooks/time/useTimeFormat';
import { groupBy } from '../../../utils/collections';
import { parseDate } from '../../../utils/time/dates';
import { CalendarGrid, ToneText, Touchable } from '../../common';
import { GRID_TEXT_PROPS } from '../gridLayout';
import { CellContent, describeCell } from '../week/GridCell';

function CalendarDay({ cell, isToday, onPress }) {
  const { colors } = useTheme();
  const { formatShiftRange } = useTimeFormat();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={describeCell(cell, { formatShiftRange })}
      onPress={onPress}
      style={styles.day}
    >
      <ToneText
        {...GRID_TEXT_PROPS}
        tone={isToday ? 'primary' : 'muted'}
        style={isToday && styles.today}
      >
        {parseDate(cell.date).getDate()}
      </ToneText>
      <View style={[styles.tile, { backgroundColor: colors.background }]}>
        <CellContent cell={cell} />
      </View>
    </Container>
  );
}

/**
 * One person's shifts and leave in weeks. `cells` are those of `buildGridRow`, on consecutive dates.
 * A date has several only across teams.
 * `onCellPress(cell)` applies to the cells for which `isPressable(cell)` is true.
 */
export function ShiftCalendar({ cells, today, isPressable = () => true, onCellPress }) {
  const cellsByDate = groupBy(cells, (cell) => cell.date);

  const renderDate = (date) =>
    cellsByDate
      .get(date)
      .map((cell, index) => (
        <CalendarDay
          key={index}
          cell={cell}
          isToday={date === today}
          onPress={isPressable(cell) ? () => onCellPress(cell) : undefined}
        />
      ));

  return <CalendarGrid dates={[...cellsByDate.keys()]} renderDate={renderDate} />;
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', paddingHorizontal: 1, paddingTop: SPACING.xxs },
  today: { fontWeight: '700' },
  tile: { maxWidth: '100%', borderRadius: RADIUS.sm },
});

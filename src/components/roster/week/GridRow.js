import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useTimeFormat } from '../../../hooks/time/useTimeFormat';
import { FittedText, ToneText, Touchable } from '../../common';
import { GridCell } from './GridCell';
import { GRID_ROW_HEIGHT, GRID_TEXT_PROPS, gridStyles } from '../gridLayout';
import { describeRowHours } from '../gridText';
import { memoByValue } from '../memoByValue';

/** A member's week. `row` comes from `buildGridRow`. */
export const GridRow = memoByValue(function GridRow({
  row,
  name,
  isOwnRow,
  onCellPress,
  onMemberPress,
  onMemberLongPress,
}) {
  const { colors } = useTheme();
  const { formatShiftRange } = useTimeFormat();
  const hours = describeRowHours(row);
  const NameContainer = onMemberPress ? Touchable : View;

  return (
    <View style={[gridStyles.row, styles.row, { borderColor: colors.outlineVariant }]}>
      <NameContainer
        accessible
        aria-label={`${row.member.displayName}, ${hours.label}`}
        onPress={onMemberPress && (() => onMemberPress(row.member))}
        onLongPress={onMemberLongPress && (() => onMemberLongPress(row.member))}
        style={[gridStyles.nameColumn, isOwnRow && { backgroundColor: colors.primaryContainer }]}
      >
        <ToneText {...GRID_TEXT_PROPS} tone={isOwnRow ? 'primary' : 'neutral'} style={styles.name}>
          {name}
        </ToneText>
        <FittedText variant="labelSmall" style={styles.hours}>
          {hours.text}
        </FittedText>
      </NameContainer>
      {row.cells.map((cell, dayIndex) => (
        <GridCell
          key={dayIndex}
          cell={cell}
          memberName={name}
          formatShiftRange={formatShiftRange}
          onPress={onCellPress}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { height: GRID_ROW_HEIGHT, borderBottomWidth: 1 },
  name: { fontWeight: '500' },
  hours: { fontWeight: '400' },
});

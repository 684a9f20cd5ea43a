import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { formatMinutesAsHours, formatNumber } from '../../utils/format/formatHours';
import { FittedText, ToneText, Touchable } from '../common';
import { GridCell } from './GridCell';
import { GRID_ROW_HEIGHT, GRID_TEXT_PROPS, gridStyles } from './gridLayout';
import { memoByValue } from './memoByValue';

function describeHours(t, { member, assignedMinutes }) {
  if (!member.active) return t('roster.grid.removed', { context: member.status });
  if (member.weeklyHoursTarget === 0) return formatMinutesAsHours(assignedMinutes);
  return t('roster.grid.hoursOfTarget', {
    hours: formatNumber(assignedMinutes / minutesInHour),
    target: formatNumber(member.weeklyHoursTarget),
  });
}

/** A member's week. `row` comes from `buildGridRow`. */
export const GridRow = memoByValue(function GridRow({
  row,
  name,
  isOwnRow,
  onCellPress,
  onMemberPress,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hoursText = describeHours(t, row);
  const NameContainer = onMemberPress ? Touchable : View;

  return (
    <View style={[gridStyles.row, styles.row, { borderColor: colors.outlineVariant }]}>
      <NameContainer
        accessible
        aria-label={`${row.member.displayName}, ${hoursText}`}
        onPress={onMemberPress && (() => onMemberPress(row.member))}
        style={[gridStyles.nameColumn, isOwnRow && { backgroundColor: colors.primaryContainer }]}
      >
        <ToneText {...GRID_TEXT_PROPS} tone={isOwnRow ? 'primary' : 'neutral'} style={styles.name}>
          {name}
        </ToneText>
        <FittedText variant="labelSmall" style={styles.hours}>
          {hoursText}
        </FittedText>
      </NameContainer>
      {row.cells.map((cell, dayIndex) => (
        <GridCell key={dayIndex} cell={cell} memberName={name} onPress={onCellPress} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { height: GRID_ROW_HEIGHT, borderBottomWidth: 1 },
  name: { fontWeight: '500' },
  hours: { fontWeight: '400' },
});

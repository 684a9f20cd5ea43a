import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../../constants/theme';
import { isBlocking } from '../../../scheduling/rules/conflicts';
import { formatLongDate } from '../../../utils/format/formatDates';
import { APPEARANCE_BY_KIND } from '../../availability/kindAppearances';
import { Icon, ShiftChip, ToneText } from '../../common';
import { CornerBadge } from '../CornerBadge';
import { GRID_TEXT_PROPS } from '../gridLayout';
import { describeCellContent, listCellStates } from '../gridText';
import { LeaveTile } from '../LeaveTile';
import { memoByValue } from '../memoByValue';
import { DayColumn } from './DayColumn';

function describeDateEntry({ kind, shiftTypes }) {
  return t(`rosterViews.cell.dateEntry.${kind}`, {
    context: shiftTypes.length > 0 ? 'named' : undefined,
    shiftNames: shiftTypes.map(({ name }) => name).join(', '),
  });
}

/** "Elena, Friday 12 March, Evening, rest warning" */
export function describeCell(cell, { memberName, formatShiftRange }) {
  return [
    memberName,
    formatLongDate(cell.date),
    describeCellContent(cell) ?? t('rosterViews.cell.noShift'),
    cell.shift?.isEdited && t('rosterViews.cell.edited', { times: formatShiftRange(cell.shift) }),
    cell.dateEntry && describeDateEntry(cell.dateEntry),
    ...listCellStates(cell),
  ]
    .filter(Boolean)
    .join(', ');
}

/** A preference or a date that cannot be worked, above the labels of the shifts that it is limited to. */
function DateEntryMark({ entry: { kind, shiftTypes } }) {
  const { icon, tone } = APPEARANCE_BY_KIND[kind];
  return (
    <>
      <Icon name={icon} size={SIZES.iconSmall} tone={tone} />
      {shiftTypes.length > 0 && (
        <ToneText {...GRID_TEXT_PROPS} variant="labelTiny" tone={tone}>
          {shiftTypes.map(({ label }) => label).join(' ')}
        </ToneText>
      )}
    </>
  );
}

function CellTile({ cell, isEditable }) {
  const { colors } = useTheme();
  const { shift, leaveType, hasLeaveRequest, dateEntry, isEmployed, isProposed } = cell;
  if (shift) return <ShiftChip shift={shift} dashed={isProposed} />;
  if (!isEmployed) {
    return <Icon name="account-off-outline" size={SIZES.iconSmall} color={colors.outline} />;
  }
  if (leaveType) return <LeaveTile leaveType={leaveType} />;
  if (hasLeaveRequest) return <Icon name="timer-sand" size={SIZES.iconSmall} />;
  if (dateEntry) return <DateEntryMark entry={dateEntry} />;
  return (
    isEditable && <View style={[styles.placeholder, { backgroundColor: colors.outlineVariant }]} />
  );
}

/** A chip has two corners for badges, which go to the most important ones. */
function ShiftBadges({ cell: { shift, conflicts, dateEntry }, isBlocked }) {
  // A shift that cannot be worked has its warning instead.
  const hasPreference = dateEntry && dateEntry.kind !== 'unavailable';
  const [firstBadge, secondBadge] = [
    isBlocked && { icon: 'close-thick', tone: 'error' },
    !isBlocked && conflicts.length > 0 && { icon: 'exclamation-thick', tone: 'warning' },
    shift.isEdited && { icon: 'pencil', tone: 'primary' },
    hasPreference && APPEARANCE_BY_KIND[dateEntry.kind],
  ].filter(Boolean);

  return (
    <>
      {firstBadge && <CornerBadge {...firstBadge} />}
      {secondBadge && <CornerBadge {...secondBadge} side="left" />}
    </>
  );
}

/** A cell of `buildGridRow` as a chip or tile, with its badges. */
export function CellContent({ cell, isEditable }) {
  const { colors } = useTheme();
  const isBlocked = cell.conflicts.some(isBlocking);
  return (
    <View style={styles.content}>
      <CellTile cell={cell} isEditable={isEditable} />
      {cell.hasLeaveRequest && !cell.leaveType && (
        <View style={[styles.outline, { borderColor: colors.outline }]} />
      )}
      {isBlocked && <View style={[styles.outline, { borderColor: colors.error }]} />}
      {cell.shift && <ShiftBadges cell={cell} isBlocked={isBlocked} />}
    </View>
  );
}

export const GridCell = memoByValue(function GridCell({
  cell,
  memberName,
  formatShiftRange,
  onPress,
}) {
  return (
    <DayColumn
      date={cell.date}
      label={describeCell(cell, { memberName, formatShiftRange })}
      onPress={onPress && (() => onPress(cell))}
    >
      <CellContent cell={cell} isEditable={Boolean(onPress)} />
    </DayColumn>
  );
});

const styles = StyleSheet.create({
  content: {
    width: SIZES.chip,
    maxWidth: '100%',
    height: SIZES.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
  placeholder: { width: SPACING.xs, height: SPACING.xs, borderRadius: RADIUS.pill },
  outline: { position: 'absolute', inset: 0, borderRadius: RADIUS.sm, borderWidth: 1.5 },
});

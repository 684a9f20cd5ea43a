import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { isBlocking } from '../../scheduling/rules/conflicts';
import { formatLongDate } from '../../utils/format/formatDates';
import { Icon, ShiftChip } from '../common';
import { CornerBadge } from './CornerBadge';
import { DayColumn } from './DayColumn';
import { LeaveTile } from './LeaveTile';

function describeContent({ shiftType, leaveType }) {
  if (shiftType) return shiftType.name;
  return t(leaveType ? `roster.grid.leave.${leaveType}` : 'roster.grid.noShift');
}

/** "Elena, Friday 12 March, Evening, rest warning" */
function describeCell(cell, memberName) {
  const conflictCodes = new Set(cell.conflicts.map((conflict) => conflict.code));
  return [
    memberName,
    formatLongDate(cell.date),
    describeContent(cell),
    cell.isProposed && t('roster.grid.proposed'),
    cell.hasLeaveRequest && t('roster.grid.leaveRequested'),
    ...[...conflictCodes].map((code) => t(`conflicts.${code}.label`)),
  ]
    .filter(Boolean)
    .join(', ');
}

export function GridCell({ cell, memberName, onPress }) {
  const { colors } = useTheme();
  const { date, shiftType, leaveType, hasLeaveRequest, conflicts, isProposed } = cell;
  const isEmpty = !shiftType && !leaveType && !hasLeaveRequest;
  const isBlocked = conflicts.some(isBlocking);

  return (
    <DayColumn
      date={date}
      label={describeCell(cell, memberName)}
      onPress={onPress && (() => onPress(cell))}
    >
      <View style={styles.content}>
        {isEmpty && onPress && (
          <View style={[styles.placeholder, { backgroundColor: colors.outlineVariant }]} />
        )}
        {shiftType && <ShiftChip shiftType={shiftType} dashed={isProposed} />}
        {!shiftType && leaveType && <LeaveTile leaveType={leaveType} />}
        {hasLeaveRequest && !leaveType && (
          <View style={[styles.outline, { borderColor: colors.outline }]}>
            {!shiftType && <Icon name="timer-sand" size={SIZES.iconSmall} />}
          </View>
        )}
        {isBlocked && <View style={[styles.outline, { borderColor: colors.error }]} />}
        {isBlocked && <CornerBadge icon="close-thick" tone="error" />}
        {!isBlocked && conflicts.length > 0 && (
          <CornerBadge icon="exclamation-thick" tone="warning" />
        )}
      </View>
    </DayColumn>
  );
}

const styles = StyleSheet.create({
  content: { width: SIZES.chip, maxWidth: '100%', height: SIZES.chip },
  placeholder: { width: SPACING.xs, height: SPACING.xs, borderRadius: RADIUS.pill, margin: 'auto' },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.sm,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

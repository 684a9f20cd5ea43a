import { t } from 'i18next';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FONTS, RADIUS, SIZES, SPACING } from '../../../constants/theme';
import { listCellRuns, splitIntoWeeks } from '../../../scheduling/roster/monthGrid';
import { isBlocking } from '../../../scheduling/rules/conflicts';
import { formatWeekday } from '../../../utils/format/formatDates';
import { getWeekday } from '../../../utils/time/dates';
import { ToneText, Touchable } from '../../common';
import { GRID_TEXT_PROPS } from '../gridLayout';
import { describeCellContent, describeRowHours, listCellStates } from '../gridText';
import { Hatching } from '../Hatching';
import { memoByValue } from '../memoByValue';
import { dayStyles, getDaySpanStyle, monthStyles } from './monthLayout';
import { WeekColumn } from './WeekColumn';

/** The characters of `labelMonth` that would fit a day of a one-week roster on a small phone. */
const CHARACTERS_PER_DAY = 5;

/** "Monday to Thursday, Night; Sunday, Morning, rest warning" */
function describeWeek(cells) {
  const getDayName = (index) => formatWeekday(getWeekday(cells[index].date));
  const runs = listCellRuns(cells, (cell) =>
    [describeCellContent(cell), ...listCellStates(cell)].filter(Boolean).join(', '),
  );
  const descriptions = runs.map(({ value, startIndex, length }) => {
    const [first, last] = [getDayName(startIndex), getDayName(startIndex + length - 1)];
    const days = length > 1 ? t('rosterViews.month.weekdayRange', { first, last }) : first;
    return `${days}, ${value}`;
  });
  return descriptions.join('; ') || t('rosterViews.month.noShifts');
}

function getAbsence({ isEmployed, leaveType, hasLeaveRequest }) {
  if (!isEmployed) return 'notEmployed';
  if (leaveType) return 'leave';
  return hasLeaveRequest ? 'leaveRequest' : null;
}

/** Hatching for leave, an outline for a leave request, and a line for days outside employment. */
function AbsenceBar({ run: { value, startIndex, length }, weekCount }) {
  const { colors } = useTheme();
  const weekWidth = useWindowDimensions().width / weekCount;
  return (
    <View
      style={[getDaySpanStyle(startIndex, length), styles[value], { borderColor: colors.outline }]}
    >
      {value === 'leave' && (
        <Hatching
          width={weekWidth}
          height={SIZES.chip}
          spacing={5}
          opacity={0.7}
          strokeWidth={0.75}
        />
      )}
    </View>
  );
}

function MonthChip({ cell: { shift, conflicts }, dashed, dayIndex, weekCount, theme }) {
  const { colors, shiftColors } = theme;
  const { label, colour } = shift.shiftType;
  const { fill, text: color } = shiftColors[colour];
  const isDense = label.length * weekCount > CHARACTERS_PER_DAY;
  const conflictColor = conflicts.some(isBlocking) ? colors.error : colors.warning;

  return (
    <View style={[dayStyles[dayIndex], styles.chip, { backgroundColor: fill }]}>
      <Text
        allowFontScaling={false}
        style={[styles.label, isDense && styles.denseLabel, { color }]}
      >
        {label}
      </Text>
      {dashed && <View style={[styles.proposal, { borderColor: color }]} />}
      {conflicts.length > 0 && (
        <View
          style={[styles.conflict, { backgroundColor: conflictColor, borderColor: colors.surface }]}
        />
      )}
    </View>
  );
}

/** A member's whole roster. `row` comes from `buildGridRow`. */
export const MonthRow = memoByValue(function MonthRow({
  row,
  name,
  weeks,
  isOwnRow,
  hasDivider,
  marksProposals,
  onWeekPress,
  onMemberPress,
}) {
  const theme = useTheme();
  const NameContainer = onMemberPress ? Touchable : View;
  const weekCount = weeks.length;

  const renderWeek = (cells, weekIndex) => (
    <WeekColumn
      key={weekIndex}
      week={weeks[weekIndex]}
      label={`${name}, ${weeks[weekIndex].range}: ${describeWeek(cells)}`}
      onPress={onWeekPress}
    >
      {listCellRuns(cells, getAbsence).map((run) => (
        <AbsenceBar key={run.startIndex} run={run} weekCount={weekCount} />
      ))}
      {cells.map(
        (cell, dayIndex) =>
          cell.shift && (
            <MonthChip
              key={dayIndex}
              cell={cell}
              dashed={marksProposals && cell.isProposed}
              dayIndex={dayIndex}
              weekCount={weekCount}
              theme={theme}
            />
          ),
      )}
    </WeekColumn>
  );

  return (
    <View
      style={[
        monthStyles.row,
        styles.row,
        hasDivider && [styles.dividedRow, { borderColor: theme.colors.outlineVariant }],
        isOwnRow && { backgroundColor: theme.colors.primaryContainer },
      ]}
    >
      <NameContainer
        accessible
        aria-label={`${row.member.displayName}, ${describeRowHours(row).label}`}
        onPress={onMemberPress && (() => onMemberPress(row.member))}
        style={monthStyles.nameColumn}
      >
        <ToneText
          {...GRID_TEXT_PROPS}
          variant="labelMedium"
          tone={isOwnRow ? 'primary' : 'neutral'}
        >
          {name}
        </ToneText>
      </NameContainer>
      {splitIntoWeeks(row.cells).map(renderWeek)}
    </View>
  );
});

const BAR = { top: '9%', bottom: '9%', borderRadius: 3 };

const styles = StyleSheet.create({
  row: { flex: 1 },
  dividedRow: { paddingVertical: SPACING.xs, borderBottomWidth: 1 },
  chip: { ...BAR, justifyContent: 'center' },
  label: { ...FONTS.labelMonth, textAlign: 'center', includeFontPadding: false },
  denseLabel: { ...FONTS.labelMonthDense },
  proposal: {
    position: 'absolute',
    inset: 0,
    borderRadius: BAR.borderRadius,
    borderWidth: 1,
    borderStyle: 'dashed',
    opacity: 0.6,
  },
  conflict: {
    position: 'absolute',
    top: -2,
    right: -1,
    width: 7,
    height: 7,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  leave: { ...BAR, overflow: 'hidden' },
  leaveRequest: { ...BAR, borderWidth: 1, zIndex: 1 },
  notEmployed: { top: '50%', borderTopWidth: 1 },
});

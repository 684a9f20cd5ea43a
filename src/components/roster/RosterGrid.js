import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useStableCallback } from '../../hooks/ui/useStableCallback';
import { buildCoverRows } from '../../scheduling/roster/weekGrid';
import { useDayLabels } from './DayLabel';
import { GRID_ROW_HEIGHT } from './gridLayout';
import { MemberRows } from './MemberRows';
import { CoverRows } from './week/CoverRows';
import { GridHeader } from './week/GridHeader';
import { GridRow } from './week/GridRow';
import { WeekTotals } from './week/WeekTotals';

/** The rows that fill a large phone. A draft has its cover and actions below them. */
const INITIAL_ROW_COUNTS = { published: 13, draft: 11 };

/**
 * One week of a roster, filling its parent. A part whose handler is absent is read-only.
 *
 * @param {object} props
 * @param {import('../../scheduling/roster/rosterContext').RosterContext} props.context
 * @param {string[]} props.dates
 * @param {object[]} [props.proposedAssignments] Assignments of `context` to draw as not yet saved.
 * @param {boolean} [props.isPublished] Leaves out cover, cost and conflicts, which are for planning.
 * @param {string} [props.ownMembershipId] The row to highlight.
 * @param {(cell: {membershipId: string, date: string}) => void} [props.onCellPress]
 * @param {(gaps: object[]) => void} [props.onGapsPress] Receives one day's gaps, from `listCover`.
 */
export function RosterGrid({
  context,
  dates,
  proposedAssignments,
  ownMembershipId,
  isPublished,
  footer,
  refreshControl,
  onCellPress,
  onMemberPress,
  onMemberLongPress,
  onDayPress,
  onGapsPress,
}) {
  const { colors } = useTheme();
  const days = useDayLabels(context, dates);
  const coverRows = useMemo(
    () => (isPublished ? null : buildCoverRows(context, dates)),
    [context, dates, isPublished],
  );
  const handleCellPress = useStableCallback(onCellPress);
  const handleMemberPress = useStableCallback(onMemberPress);
  const handleMemberLongPress = useStableCallback(onMemberLongPress);
  const handleDayPress = useStableCallback(onDayPress);
  const handleGapsPress = useStableCallback(onGapsPress);

  const renderRow = (row, name) => (
    <GridRow
      row={row}
      name={name}
      isOwnRow={row.member.id === ownMembershipId}
      onCellPress={handleCellPress}
      onMemberPress={handleMemberPress}
      onMemberLongPress={handleMemberLongPress}
    />
  );

  return (
    <View style={[styles.fill, { backgroundColor: colors.surface }]}>
      <GridHeader days={days} onDayPress={handleDayPress} />
      <MemberRows
        context={context}
        dates={dates}
        proposedAssignments={proposedAssignments}
        isPublished={isPublished}
        rowHeight={GRID_ROW_HEIGHT}
        renderRow={renderRow}
        initialNumToRender={INITIAL_ROW_COUNTS[isPublished ? 'published' : 'draft']}
        windowSize={3}
        ListFooterComponent={footer}
        refreshControl={refreshControl}
      />
      {coverRows && (
        <CoverRows rows={coverRows} skills={context.skills} onGapsPress={handleGapsPress} />
      )}
      {!isPublished && <WeekTotals context={context} dates={dates} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

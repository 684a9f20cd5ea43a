import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useStableCallback } from '../../hooks/ui/useStableCallback';
import { getCellKey } from '../../scheduling/edits/assignmentChanges';
import { getShortNames } from '../../scheduling/shifts/labels';
import { buildCoverRows, buildGridRow, listGridMembers } from '../../scheduling/roster/weekGrid';
import { CoverRows } from './CoverRows';
import { GridHeader } from './GridHeader';
import { GRID_ROW_HEIGHT } from './gridLayout';
import { GridRow } from './GridRow';

function getRowLayout(_members, index) {
  return { length: GRID_ROW_HEIGHT, offset: GRID_ROW_HEIGHT * index, index };
}

/**
 * One week of a roster, filling its parent. A part whose handler is absent is read-only.
 *
 * @param {object} props
 * @param {import('../../scheduling/roster/rosterContext').RosterContext} props.context
 * @param {string[]} props.dates
 * @param {object[]} [props.proposedAssignments] Assignments of `context` to draw as not yet saved.
 * @param {boolean} [props.isPublished] Leaves out cover and conflicts, which are for planning.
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
  onDayPress,
  onGapsPress,
}) {
  const { colors } = useTheme();
  const members = listGridMembers(context, dates);
  const names = getShortNames(members);
  const proposedCells = useMemo(
    () => new Set(proposedAssignments?.map(getCellKey)),
    [proposedAssignments],
  );
  const handleCellPress = useStableCallback(onCellPress);
  const handleMemberPress = useStableCallback(onMemberPress);
  const handleDayPress = useStableCallback(onDayPress);
  const handleGapsPress = useStableCallback(onGapsPress);

  // Rows are built here, so that an edit costs nothing for members who are far off screen.
  const renderRow = ({ item: member }) => (
    <GridRow
      row={buildGridRow(context, member.id, dates, { proposedCells, isPublished })}
      name={names.get(member.id)}
      isOwnRow={member.id === ownMembershipId}
      onCellPress={handleCellPress}
      onMemberPress={handleMemberPress}
    />
  );

  return (
    <View style={[styles.fill, { backgroundColor: colors.surface }]}>
      <GridHeader dates={dates} dayNotes={context.roster.dayNotes} onDayPress={handleDayPress} />
      <FlatList
        data={members}
        renderItem={renderRow}
        getItemLayout={getRowLayout}
        initialNumToRender={14}
        windowSize={5}
        ListFooterComponent={footer}
        refreshControl={refreshControl}
        style={styles.fill}
      />
      {!isPublished && (
        <CoverRows rows={buildCoverRows(context, dates)} onGapsPress={handleGapsPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

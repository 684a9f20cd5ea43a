import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';

import { SIZES } from '../../../constants/theme';
import { useStableCallback } from '../../../hooks/ui/useStableCallback';
import { splitIntoWeeks, summarizeRosterCover } from '../../../scheduling/roster/monthGrid';
import { formatDateRange } from '../../../utils/format/formatDates';
import { useDayLabels } from '../DayLabel';
import { MemberRows } from '../MemberRows';
import { MonthCoverRow } from './MonthCoverRow';
import { MonthHeader, WeekendShading } from './MonthHeader';
import { MonthRow } from './MonthRow';

/** `rowHeight` is a minimum. Rows are densest where that can put the whole team on one screen. */
const LAYOUTS = [
  { maximumMemberCount: 10, rowHeight: 30, hasDividers: true },
  { maximumMemberCount: 26, rowHeight: 18 },
  { maximumMemberCount: Infinity, rowHeight: 24 },
];
/** The first render fills this many points: the list's height on a large phone. */
const INITIAL_LIST_HEIGHT = 600;

/** Lets members' rows grow into the height that the list has to spare. */
function GrowingListCell({ item, style, onLayout, onFocusCapture, children }) {
  return (
    <View
      onLayout={onLayout}
      onFocusCapture={onFocusCapture}
      style={[style, { height: item.layout.length }, item.member && styles.growingRow]}
    >
      {children}
    </View>
  );
}

function useWeeks(context) {
  return splitIntoWeeks(useDayLabels(context, context.dates)).map((days) => {
    const dates = days.map(({ date }) => date);
    return { days, dates, range: formatDateRange(dates[0], dates.at(-1)) };
  });
}

/**
 * A whole roster without sideways scrolling, filling its parent. The other props are those of
 * `RosterGrid`.
 *
 * @param {object} props
 * @param {(dates: string[]) => void} [props.onWeekPress]
 */
export function MonthGrid({
  context,
  proposedAssignments,
  ownMembershipId,
  isPublished,
  footer,
  refreshControl,
  onWeekPress,
  onMemberPress,
}) {
  const { colors } = useTheme();
  const weeks = useWeeks(context);
  const covers = useMemo(
    () => (isPublished ? null : summarizeRosterCover(context)),
    [context, isPublished],
  );
  const handleWeekPress = useStableCallback(onWeekPress);
  const handleMemberPress = useStableCallback(onMemberPress);
  const memberCount = context.members.filter(({ active }) => active).length;
  const layout = LAYOUTS.find(({ maximumMemberCount }) => memberCount <= maximumMemberCount);
  // With no saved shift to tell them from, dashes on every chip would be only noise.
  const marksProposals = proposedAssignments?.length < context.assignments.length;

  const renderRow = (row, name) => (
    <MonthRow
      row={row}
      name={name}
      weeks={weeks}
      hasDivider={layout.hasDividers}
      marksProposals={marksProposals}
      isOwnRow={row.member.id === ownMembershipId}
      onWeekPress={handleWeekPress}
      onMemberPress={handleMemberPress}
    />
  );

  return (
    <View style={[styles.fill, { backgroundColor: colors.surface }]}>
      <WeekendShading weeks={weeks} />
      <MonthHeader weeks={weeks} onWeekPress={handleWeekPress} />
      <Divider bold />
      <MemberRows
        context={context}
        dates={context.dates}
        proposedAssignments={proposedAssignments}
        isPublished={isPublished}
        rowHeight={layout.rowHeight}
        renderRow={renderRow}
        initialNumToRender={Math.ceil(INITIAL_LIST_HEIGHT / layout.rowHeight)}
        windowSize={3}
        CellRendererComponent={GrowingListCell}
        contentContainerStyle={styles.content}
        // The footer hides the shading below the last row.
        ListFooterComponent={<View>{footer}</View>}
        ListFooterComponentStyle={[styles.content, { backgroundColor: colors.surface }]}
        refreshControl={refreshControl}
      />
      {covers && <MonthCoverRow covers={covers} weeks={weeks} onWeekPress={handleWeekPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  growingRow: { flexGrow: 1, maxHeight: SIZES.touchTarget },
});

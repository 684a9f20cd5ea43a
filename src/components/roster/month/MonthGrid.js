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

/** Up to this many people can share one screen, in rows of at least `DENSE_ROW_HEIGHT`. */
const MAXIMUM_UNSCROLLED_MEMBERS = 26;
const DENSE_ROW_HEIGHT = 18;
const SCROLLED_ROW_HEIGHT = 24;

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
  const isLargeTeam =
    context.members.filter(({ active }) => active).length > MAXIMUM_UNSCROLLED_MEMBERS;

  const renderRow = (row, name) => (
    <MonthRow
      row={row}
      name={name}
      weeks={weeks}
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
        rowHeight={isLargeTeam ? SCROLLED_ROW_HEIGHT : DENSE_ROW_HEIGHT}
        renderRow={renderRow}
        initialNumToRender={MAXIMUM_UNSCROLLED_MEMBERS + (isLargeTeam ? 0 : context.skills.length)}
        windowSize={3}
        CellRendererComponent={GrowingListCell}
        contentContainerStyle={styles.content}
        ListFooterComponent={footer}
        refreshControl={refreshControl}
      />
      {covers && <MonthCoverRow covers={covers} weeks={weeks} onWeekPress={handleWeekPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  growingRow: { flexGrow: 1, maxHeight: SIZES.chip },
});

import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../../constants/theme';
import { useNow } from '../../../hooks/time/useNow';
import { useTeamToday } from '../../../hooks/time/useTeamToday';
import { useTimeFormat } from '../../../hooks/time/useTimeFormat';
import { getDayNote } from '../../../scheduling/roster/dayNotes';
import { listDaySections, listUnfinishedSections } from '../../../scheduling/roster/daySections';
import { formatLongDate } from '../../../utils/format/formatDates';
import { addCalendarDays } from '../../../utils/time/dates';
import { EmptyState, Note } from '../../common';
import { HOLIDAY_APPEARANCE } from '../DayLabel';
import { DayEntry } from './DayEntry';
import { DayShiftHeader } from './DayShiftHeader';
import { WeekStrip } from './WeekStrip';

/** Two names side by side need this screen width, at the default text size. */
const TWO_COLUMN_WIDTH = 320;

/** Fills rows of `columnCount` entries. Entries with their own times or a note follow, one a row. */
function arrangeRows(entries, columnCount) {
  const isWide = ({ ownTimes, shift }) => Boolean(ownTimes || shift.note);
  const rows = [];
  for (const entry of entries.filter((candidate) => !isWide(candidate))) {
    if (rows.at(-1)?.length < columnCount) rows.at(-1).push(entry);
    else rows.push([entry]);
  }
  return [...rows, ...entries.filter(isWide).map((entry) => [entry])];
}

function useSections(context, previousContext, date) {
  const now = useNow();
  const isToday = useTeamToday() === date;
  const { formatShiftRange } = useTimeFormat();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale < TWO_COLUMN_WIDTH ? 1 : 2;

  return [
    ...(isToday ? listUnfinishedSections(previousContext, addCalendarDays(date, -1), now) : []),
    ...listDaySections(context, date, now),
  ].map((section) => {
    const usualTimes = formatShiftRange(section.shift);
    const entries = section.entries.map((entry) => {
      const times = formatShiftRange(entry.shift);
      return { ...entry, ownTimes: times === usualTimes ? null : times };
    });
    const key = `${section.shift.date}:${section.shift.shiftType.id}`;
    return { ...section, key, data: arrangeRows(entries, columnCount) };
  });
}

function DayNotes({ context, date }) {
  const { t } = useTranslation();
  const note = getDayNote(context.roster, date);
  const { name, isPublicHoliday } = context.specialDatesByDate.get(date) ?? {};
  const occasion = [name, isPublicHoliday && t('rosterViews.day.publicHoliday')].filter(Boolean);
  return (
    <>
      {occasion.length > 0 && <Note {...HOLIDAY_APPEARANCE} message={occasion.join(' · ')} />}
      {note !== '' && <Note icon="note-text-outline" message={note} />}
    </>
  );
}

/**
 * Who is on each shift of `week.selectedDate`. Today begins with those who are still on from the day
 * before, whom `previousContext` holds. The handlers are those of `RosterGrid`.
 */
export function DayView({
  context,
  previousContext = context,
  week,
  ownMembershipId,
  refreshControl,
  onCellPress,
  onGapPress,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { dates, selectedDate: date, selectDate } = week;
  const sections = useSections(context, previousContext, date);

  const renderRow = ({ item: entries, index, section }) => (
    <View
      style={[
        { backgroundColor: colors.surface },
        styles.row,
        index === section.data.length - 1 && styles.lastRow,
      ]}
    >
      {index === 0 && <Divider bold style={styles.divider} />}
      <View style={styles.entries}>
        {entries.map((entry) => (
          <DayEntry
            key={entry.member.id}
            entry={entry}
            isOwnEntry={entry.member.id === ownMembershipId}
            onPress={context.dates.includes(entry.shift.date) ? onCellPress : undefined}
          />
        ))}
      </View>
    </View>
  );

  return (
    <SectionList
      sections={sections}
      keyExtractor={([{ member }]) => member.id}
      renderItem={renderRow}
      renderSectionHeader={({ section }) => (
        <DayShiftHeader
          section={section}
          date={date}
          skillsById={context.skillsById}
          onGapPress={onGapPress}
        />
      )}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      windowSize={3}
      ListHeaderComponent={
        <View style={styles.header}>
          <WeekStrip
            context={context}
            dates={dates}
            selectedDate={date}
            onSelectDate={selectDate}
          />
          <DayNotes context={context} date={date} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="calendar-blank-outline"
          title={t('rosterViews.day.emptyTitle')}
          message={t('rosterViews.day.emptyMessage', { date: formatLongDate(date) })}
        />
      }
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.md, paddingTop: SPACING.xs },
  header: { gap: SPACING.sm },
  row: { paddingHorizontal: SPACING.md },
  divider: { marginBottom: SPACING.xs },
  entries: { flexDirection: 'row', gap: SPACING.sm },
  lastRow: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
});

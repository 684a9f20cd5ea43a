import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useNow } from '../../../hooks/time/useNow';
import { useTimeFormat } from '../../../hooks/time/useTimeFormat';
import { getDayNote } from '../../../scheduling/roster/dayNotes';
import { listShiftMembers } from '../../../scheduling/roster/rosterContext';
import { isShiftInProgress } from '../../../scheduling/shifts/shifts';
import { buildCoverRows } from '../../../scheduling/roster/weekGrid';
import { formatLongDate } from '../../../utils/format/formatDates';
import { Avatar, EmptyState, ListCardItem, ListRow, Note, Pill, ShiftIcon } from '../../common';
import { CoverPill } from '../CoverPill';
import { WeekStrip } from './WeekStrip';

function buildSections(context, date) {
  return buildCoverRows(context, [date]).map(({ shiftType, cells: [cover] }) => {
    const shift = context.getShift(date, shiftType.id);
    return { key: shiftType.id, shift, cover, data: listShiftMembers(context, shift) };
  });
}

function ShiftHeader({ section: { shift, cover, data }, onGapPress }) {
  const { t } = useTranslation();
  const { formatTimeRange } = useTimeFormat();
  const now = useNow();
  const { shiftType } = shift;

  return (
    <View style={styles.shiftHeader}>
      <ListCardItem index={0} count={data.length + 1}>
        <ListRow
          leading={<ShiftIcon shiftType={shiftType} />}
          title={shiftType.name}
          subtitle={formatTimeRange(shiftType.start, shiftType.end)}
          trailing={
            <View style={styles.pills}>
              {isShiftInProgress(shift, now) && (
                <Pill tone="success" label={t('roster.day.onNow')} />
              )}
              {cover.gapCount > 0 && <CoverPill cover={cover} />}
            </View>
          }
          onPress={onGapPress && cover.gapCount > 0 ? () => onGapPress(cover) : undefined}
        />
      </ListCardItem>
    </View>
  );
}

/**
 * Who is on each shift of `week.selectedDate`, under a strip that chooses the day and the day's
 * note. `header` scrolls above the strip. The handlers are those of `RosterGrid`.
 */
export function DayView({
  context,
  week,
  ownMembershipId,
  header,
  refreshControl,
  onCellPress,
  onGapPress,
}) {
  const { t } = useTranslation();
  const { dates, selectedDate: date, selectDate } = week;
  const note = getDayNote(context.roster, date);

  const renderMember = ({ item: member, index, section }) => (
    <ListCardItem index={index + 1} count={section.data.length + 1}>
      <ListRow
        leading={<Avatar name={member.displayName} />}
        title={member.displayName}
        trailing={
          member.id === ownMembershipId && <Pill tone="primary" label={t('roster.day.you')} />
        }
        onPress={onCellPress && (() => onCellPress({ membershipId: member.id, date }))}
      />
    </ListCardItem>
  );

  return (
    <SectionList
      sections={buildSections(context, date)}
      renderItem={renderMember}
      renderSectionHeader={({ section }) => (
        <ShiftHeader section={section} onGapPress={onGapPress} />
      )}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <WeekStrip
            dates={dates}
            context={context}
            selectedDate={date}
            onSelectDate={selectDate}
          />
          {note !== '' && <Note icon="note-text-outline" message={note} />}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="calendar-blank-outline"
          title={t('roster.day.emptyTitle')}
          message={t('roster.day.emptyMessage', { date: formatLongDate(date) })}
        />
      }
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.xs },
  header: { gap: SPACING.md },
  shiftHeader: { paddingTop: SPACING.md },
  pills: { alignItems: 'flex-end', gap: SPACING.xs },
});

import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { findDateValue } from '../../scheduling/availability/dateEntries';
import { findLeaveOnDate } from '../../scheduling/rules/conflictRules';
import { formatLongDate } from '../../utils/format/formatDates';
import { parseDate } from '../../utils/time/dates';
import { listMonthDates } from '../../utils/time/months';
import { CalendarGrid, Card, Icon, IconButton, Touchable } from '../common';
import { Hatching } from '../roster/Hatching';
import { ICONS_BY_LEAVE_TYPE } from '../roster/LeaveTile';
import { APPEARANCE_BY_KIND } from './kindAppearances';

const MARK_ICON_SIZE = 14;

/** Returns the `{ icon, tone, label, isLeave }` that a date shows, or null. */
function getDateMark(t, { entries, leave }, date) {
  const approvedLeave = findLeaveOnDate(leave, date);
  if (approvedLeave) {
    const label = t(`availability.leave.typeNames.${approvedLeave.type}`);
    return { icon: ICONS_BY_LEAVE_TYPE[approvedLeave.type], tone: 'muted', label, isLeave: true };
  }
  const kind = findDateValue(entries, date)?.kind;
  if (kind) return { ...APPEARANCE_BY_KIND[kind], label: t(`availability.dates.kinds.${kind}`) };
  if (!findLeaveOnDate(leave, date, 'requested')) return null;
  return { icon: 'timer-sand', tone: 'muted', label: t('availability.dates.leaveRequested') };
}

function DateTile({ date, mark, isSelected }) {
  const { colors, tones } = useTheme();
  const unselectedColors = mark ? tones[mark.tone] : { text: colors.onSurface };
  const { text, fill } = isSelected
    ? { text: colors.onPrimary, fill: colors.primary }
    : unselectedColors;

  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      {mark?.isLeave && <Hatching width={SIZES.row} height={SIZES.row} spacing={SPACING.sm} />}
      <Text
        variant="titleSmall"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={{ color: text }}
      >
        {parseDate(date).getDate()}
      </Text>
      {mark && <Icon name={mark.icon} size={MARK_ICON_SIZE} color={text} />}
    </View>
  );
}

/** A `month` of `entries` and `leave`. Past dates and those of approved leave cannot be selected. */
export function AvailabilityCalendar({
  month,
  today,
  entries,
  leave,
  selectedDates,
  onDatePress,
  onPreviousMonth,
  onNextMonth,
}) {
  const { t } = useTranslation();
  const dates = listMonthDates(month);

  function renderDate(date) {
    const mark = date < today ? null : getDateMark(t, { entries, leave }, date);
    const isSelected = selectedDates.includes(date);
    const label = [formatLongDate(date), mark?.label].filter(Boolean).join(', ');
    const tile = <DateTile date={date} mark={mark} isSelected={isSelected} />;
    if (mark?.isLeave && !isSelected) {
      return (
        <View accessible role="img" aria-label={label}>
          {tile}
        </View>
      );
    }
    return (
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isSelected}
        disabled={date < today}
        onPress={() => onDatePress(date)}
      >
        {tile}
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('availability.dates.previousMonth')}
          disabled={!onPreviousMonth}
          onPress={onPreviousMonth}
        />
        <Text role="heading" variant="titleMedium">
          {format(parseDate(dates[0]), 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('availability.dates.nextMonth')}
          disabled={!onNextMonth}
          onPress={onNextMonth}
        />
      </View>
      <CalendarGrid dates={dates} renderDate={renderDate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm, paddingTop: 0, gap: 0 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    marginHorizontal: SPACING.xxs,
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
  },
});

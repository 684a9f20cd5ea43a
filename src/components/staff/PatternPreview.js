import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { indexById } from '../../utils/collections';
import { findFixedDaysConflict } from '../../scheduling/rules/conflictRules';
import { DAYS_PER_WEEK, getWeekday, listDates } from '../../utils/time/dates';
import { expandPattern } from '../../scheduling/setup/patterns';
import { formatDateRange, formatLongDate, formatShortDate } from '../../utils/format/formatDates';
import { FittedText, ShiftChip, ToneText } from '../common';

const PREVIEW_DAY_COUNT = 2 * DAYS_PER_WEEK;

/** What `pattern` gives a member from today. Days outside `fixedDays` are off, as when applied. */
export function PatternPreview({ pattern, offsetDays, fixedDays, shiftTypes }) {
  const { t } = useTranslation();
  const dates = listDates(useTeamToday(), PREVIEW_DAY_COUNT);
  const shiftTypesById = indexById(shiftTypes);
  const days = expandPattern(pattern, dates, offsetDays).map((shiftTypeId, index) => {
    const date = dates[index];
    const isSkipped =
      shiftTypeId && findFixedDaysConflict({ weekday: getWeekday(date) }, fixedDays);
    return { date, isSkipped, shiftType: isSkipped ? null : shiftTypesById.get(shiftTypeId) };
  });

  return (
    <View style={styles.preview}>
      <ToneText>
        {t('staff.pattern.preview', { dates: formatDateRange(dates[0], dates.at(-1)) })}
      </ToneText>
      <View style={styles.days}>
        {days.map(({ date, shiftType }) => (
          <View
            key={date}
            accessible
            aria-label={`${formatLongDate(date)}, ${shiftType?.name ?? t('common.off')}`}
            style={styles.day}
          >
            <FittedText variant="labelSmall">{formatShortDate(date)}</FittedText>
            <ShiftChip shiftType={shiftType} />
          </View>
        ))}
      </View>
      {days.some(({ isSkipped }) => isSkipped) && (
        <ToneText tone="warning">{t('staff.pattern.skippedDays')}</ToneText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.sm },
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
  // Just under a seventh, so that rounding never wraps the last day of a week.
  day: { width: '14%', alignItems: 'center', gap: SPACING.xxs },
});

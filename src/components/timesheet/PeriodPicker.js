import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { getPeriodRange } from '../../scheduling/timesheet/periods';
import { formatDateRange } from '../../utils/format/formatDates';
import { isDateInRange, parseDate } from '../../utils/time/dates';
import { FittedText, Icon, IconButton, SegmentedControl, Touchable } from '../common';
import { DateRangeSheet } from './DateRangeSheet';

const UNITS = ['week', 'month', 'dates'];

/** "February 2027" or "8 – 14 March 2027" */
function formatPeriod({ unit, range: { startDate, endDate } }) {
  if (unit === 'month') return format(parseDate(startDate), 'MMMM yyyy');
  const year = endDate.slice(0, 4);
  const rangeText = formatDateRange(startDate, endDate);
  return startDate.startsWith(year) ? `${rangeText} ${year}` : rangeText;
}

/** Chooses a `period`: a `{ unit, range }` that is a week, a month or any dates. */
export function PeriodPicker({ period, onChange }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const { unit, range } = period;
  const label = (
    <FittedText variant="titleMedium" tone="neutral" style={styles.label}>
      {formatPeriod(period)}
    </FittedText>
  );

  function handleUnitChange(newUnit) {
    if (newUnit === 'dates') return setIsChoosingDates(true);
    const date = isDateInRange(today, range) ? today : range.startDate;
    return onChange({ unit: newUnit, range: getPeriodRange(newUnit, date) });
  }

  function handleDatesSubmit(newRange) {
    setIsChoosingDates(false);
    onChange({ unit: 'dates', range: newRange });
  }

  const stepPeriod = (offset) =>
    onChange({ unit, range: getPeriodRange(unit, range.startDate, offset) });

  return (
    <View>
      <SegmentedControl
        label={t('timesheet.period')}
        options={UNITS.map((value) => ({ value, label: t(`timesheet.units.${value}`) }))}
        value={unit}
        onValueChange={handleUnitChange}
        style={styles.units}
      />
      {unit === 'dates' ? (
        <Touchable onPress={() => setIsChoosingDates(true)} style={[styles.row, styles.centered]}>
          {label}
          <Icon name="menu-down" tone="neutral" />
        </Touchable>
      ) : (
        <View style={styles.row}>
          <IconButton
            icon="chevron-left"
            label={t(`timesheet.previous.${unit}`)}
            onPress={() => stepPeriod(-1)}
          />
          {label}
          <IconButton
            icon="chevron-right"
            label={t(`timesheet.next.${unit}`)}
            onPress={() => stepPeriod(1)}
          />
        </View>
      )}
      {isChoosingDates && (
        <DateRangeSheet
          range={range}
          onSubmit={handleDatesSubmit}
          onDismiss={() => setIsChoosingDates(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  units: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: SIZES.touchTarget,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  centered: { justifyContent: 'center' },
  label: { flexShrink: 1 },
});

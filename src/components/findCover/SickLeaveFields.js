import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { formatDateRange, formatDayAndMonth } from '../../utils/format/formatDates';
import { formatHours } from '../../utils/format/formatHours';
import { Button, CheckboxRow, DateField, Note, ToneText } from '../common';

/** The tick for sick leave and its last day. `sickLeave` is from `useSickLeaveForm`. */
export function SickLeaveFields({ sickLeave, name }) {
  const { t } = useTranslation();
  const { control, isRecorded, laterPeriod, laterShiftsQuery, missedShifts, fields } = sickLeave;

  function renderSummary() {
    if (sickLeave.overlappingEntry) {
      const { startDate, endDate } = sickLeave.overlappingEntry;
      const dates = formatDateRange(startDate, endDate);
      return <ToneText tone="error">{t('findCover.alreadySick', { name, dates })}</ToneText>;
    }
    if (missedShifts) {
      const values = {
        count: missedShifts.length,
        hours: formatHours(fields.hours),
        context: sickLeave.unrosteredHours > 0 ? 'unrostered' : undefined,
      };
      return <ToneText>{t('findCover.missedShifts', values)}</ToneText>;
    }
    if (!laterShiftsQuery.error) return <ToneText>{t('findCover.countingShifts')}</ToneText>;
    return (
      <Note
        tone="error"
        message={t('findCover.shiftsFailed')}
        action={
          <Button mode="text" compact onPress={() => laterShiftsQuery.refetch()}>
            {t('common.retry')}
          </Button>
        }
      />
    );
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.checkbox}>
          <CheckboxRow
            label={t('findCover.recordSickLeave', { name })}
            value={isRecorded}
            onValueChange={sickLeave.setIsTicked}
          />
        </View>
        {isRecorded && (
          <DateField
            control={control}
            name="endDate"
            label={t('findCover.lastDay')}
            minimumDate={sickLeave.startDate}
            formatValue={formatDayAndMonth}
            style={styles.dateField}
          />
        )}
      </View>
      {isRecorded && laterPeriod && renderSummary()}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  checkbox: { flex: 5 },
  dateField: { flex: 6 },
});

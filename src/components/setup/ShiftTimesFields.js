import { minutesInHour } from 'date-fns/constants';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getShiftMinutes } from '../../scheduling/shifts/shifts';
import { isOvernight } from '../../utils/time/clockTimes';
import { formatNumber } from '../../utils/format/formatHours';
import { Pill, TimeField } from '../common';

/** The fields `start` and `end`, above the hours that they come to. */
export function ShiftTimesFields({ control }) {
  const { t } = useTranslation();
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const hours = getShiftMinutes({ start, end }) / minutesInHour;

  return (
    <>
      <View style={styles.fields}>
        <TimeField
          control={control}
          name="start"
          label={t('setup.shiftTypeEditor.start')}
          rules={{ deps: 'end' }}
          style={styles.field}
        />
        <TimeField
          control={control}
          name="end"
          label={t('setup.shiftTypeEditor.end')}
          rules={{
            validate: (time, values) => time !== values.start || t('errors.fields.different'),
          }}
          style={styles.field}
        />
      </View>
      {hours > 0 && (
        <View aria-live="polite" style={styles.summary}>
          <Pill
            tone="primary"
            icon="timer-outline"
            label={t('setup.shiftTypeEditor.duration', {
              count: hours,
              hours: formatNumber(hours),
            })}
          />
          {isOvernight({ start, end }) && (
            <Pill icon="weather-night" label={t('setup.shiftTypeEditor.overnight')} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

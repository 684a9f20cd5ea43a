import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { TimeField } from '../common';

const BREAK_FIELDS = ['breakMinutes', 'breakStart'];

/** The fields `start` and `end`. */
export function TimeRangeFields({ control }) {
  const { t } = useTranslation();
  const validate = (end, { start }) => end !== start || t('errors.fields.different');
  return (
    <View style={styles.fields}>
      <TimeField
        control={control}
        name="start"
        label={t('shift.times.start')}
        rules={{ deps: ['end', ...BREAK_FIELDS] }}
        style={styles.field}
      />
      <TimeField
        control={control}
        name="end"
        label={t('shift.times.end')}
        rules={{ validate, deps: BREAK_FIELDS }}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});

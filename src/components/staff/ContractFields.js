import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LIMITS } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { DecimalField, SelectField } from '../common';

const CONTRACTS = ['full_time', 'part_time', 'casual'];

/** The `contract` and `weeklyHoursTarget` fields of a form, side by side unless the text is large. */
export function ContractFields({ control }) {
  const { t } = useTranslation();
  const isStacked = useWindowDimensions().fontScale > 1;
  const fieldStyle = !isStacked && styles.field;
  return (
    <View style={[styles.fields, !isStacked && styles.row]}>
      <SelectField
        control={control}
        name="contract"
        label={t('staff.contract')}
        options={CONTRACTS.map((value) => ({ value, label: t(`staff.contracts.${value}`) }))}
        style={fieldStyle}
      />
      <DecimalField
        control={control}
        name="weeklyHoursTarget"
        label={t('staff.weeklyHours')}
        placeholder={t('staff.noTarget')}
        maximum={LIMITS.weeklyHoursTarget}
        returnKeyType="done"
        style={fieldStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});

import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { suggestGap, toTimes } from '../../scheduling/shifts/shiftForm';
import { hasValidBreak } from '../../scheduling/shifts/shifts';
import { ListCard, SwitchRow, TimeField } from '../common';

const hasValidGap = (values) => hasValidBreak(toTimes({ ...values, isSplit: true }));

/** The fields `isSplit`, `breakStart` and `breakEnd`. */
export function SplitShiftCard({ form: { control, getValues, setValue } }) {
  const { t } = useTranslation();
  const isSplit = useWatch({ control, name: 'isSplit' });
  // A gap that was never shown is a suggestion for the times that the form opened with.
  const [hasShownGap, setHasShownGap] = useState(isSplit);
  const validate = (_time, values) =>
    !values.isSplit || hasValidGap(values) || t('errors.fields.within_shift');

  function handleSplitChange(nextIsSplit) {
    const values = getValues();
    const keepsGap = hasShownGap && hasValidGap(values);
    setHasShownGap(true);
    const changedValues = { ...(!keepsGap && suggestGap(values)), isSplit: nextIsSplit };
    for (const [name, value] of Object.entries(changedValues)) {
      setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <ListCard>
      <SwitchRow
        icon="arrow-split-vertical"
        title={t('shift.split.title')}
        subtitle={t('shift.split.hint')}
        value={isSplit}
        onValueChange={handleSplitChange}
      />
      {isSplit && (
        <View style={styles.fields}>
          <TimeField
            control={control}
            name="breakStart"
            label={t('shift.split.from')}
            rules={{ validate }}
            style={styles.field}
          />
          <TimeField
            control={control}
            name="breakEnd"
            label={t('shift.split.until')}
            rules={{ deps: 'breakStart' }}
            style={styles.field}
          />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
  field: { flex: 1 },
});

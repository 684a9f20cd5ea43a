import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LIMITS } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { getUsualCount, isClosed } from '../../scheduling/setup/specialDates';
import { FieldMessage, ListCard, ListRow, ShiftIcon, Stepper, SwitchRow } from '../common';

/** The field `countsByShiftTypeId` of the special date `date`. */
export function SpecialCountsField({ control, date, shiftTypes }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'countsByShiftTypeId' });
  // With larger text, an icon and a stepper would leave the name too little width.
  const showsIcons = useWindowDimensions().fontScale <= 1;

  function handleClosedChange(isNowClosed) {
    field.onChange(isNowClosed ? Object.fromEntries(shiftTypes.map(({ id }) => [id, 0])) : {});
  }

  function setCount(shiftType, count) {
    const counts = { ...field.value, [shiftType.id]: count };
    if (count === getUsualCount(shiftType, date)) delete counts[shiftType.id];
    field.onChange(counts);
  }

  return (
    <ListCard>
      <SwitchRow
        title={t('specialDates.closed')}
        subtitle={t('specialDates.editor.closedHint')}
        value={isClosed(field.value, shiftTypes)}
        onValueChange={handleClosedChange}
      />
      {shiftTypes.map((shiftType) => (
        <View key={shiftType.id}>
          <ListRow
            leading={showsIcons && <ShiftIcon shiftType={shiftType} />}
            title={shiftType.name}
            subtitle={t('specialDates.editor.usual', { count: getUsualCount(shiftType, date) })}
            trailing={
              <Stepper
                label={shiftType.name}
                value={field.value[shiftType.id] ?? getUsualCount(shiftType, date)}
                maximum={LIMITS.requiredCount}
                onValueChange={(count) => setCount(shiftType, count)}
              />
            }
          />
          <FieldMessage
            error={fieldState.error?.[shiftType.id]}
            formatValue={(count) => String(count ?? getUsualCount(shiftType, date))}
            style={styles.message}
          />
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: 0, paddingBottom: SPACING.md },
});

import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard, SwitchRow } from '../common';

/** Sets `worksShifts` and `rowHidden` in a manager's form. An hours target implies `worksShifts`. */
export function WorksShiftsCard({ form: { control, setValue } }) {
  const { t } = useTranslation();
  const { field: worksShiftsField } = useController({ control, name: 'worksShifts' });
  const { field: rowHiddenField } = useController({ control, name: 'rowHidden' });
  const hasTarget = useWatch({ control, name: 'weeklyHoursTarget' }) > 0;
  const worksShifts = worksShiftsField.value || hasTarget;

  function handleWorksShiftsChange(value) {
    worksShiftsField.onChange(value);
    if (!value) setValue('weeklyHoursTarget', 0, { shouldDirty: true });
  }

  return (
    <ListCard>
      <SwitchRow
        icon="clock-outline"
        title={t('staff.worksShifts.title')}
        subtitle={t('staff.worksShifts.hint')}
        value={worksShifts}
        onValueChange={handleWorksShiftsChange}
      />
      {!worksShifts && (
        <SwitchRow
          icon="eye-off-outline"
          title={t('staff.rowHidden.title')}
          subtitle={t('staff.rowHidden.hint')}
          value={rowHiddenField.value}
          onValueChange={rowHiddenField.onChange}
        />
      )}
    </ListCard>
  );
}

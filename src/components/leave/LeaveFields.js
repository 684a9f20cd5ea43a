import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatLeaveLength } from '../../utils/format/formatAvailability';
import { DateField, SegmentedField } from '../common';
import { LEAVE_TYPES } from '../../scheduling/hours/leaveHours';

/** The `type`, `startDate` and `endDate` of `form`. */
export function LeaveFields({ form: { control, clearErrors, getValues, setValue } }) {
  const { t } = useTranslation();
  const { startDate, endDate } = useWatch({ control });

  function handleStartDateChange({ target: { value } }) {
    clearErrors('endDate');
    if (getValues('endDate') < value) setValue('endDate', value, { shouldDirty: true });
  }

  return (
    <>
      <SegmentedField
        control={control}
        name="type"
        label={t('availability.leave.type')}
        values={LEAVE_TYPES}
        getLabel={(type) => t(`availability.leave.types.${type}`)}
      />
      <DateField
        control={control}
        name="startDate"
        label={t('availability.leave.startDate')}
        rules={{ onChange: handleStartDateChange }}
      />
      <DateField
        control={control}
        name="endDate"
        label={t('availability.leave.endDate')}
        hint={formatLeaveLength({ startDate, endDate })}
        minimumDate={startDate}
      />
    </>
  );
}

import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTeamToday } from '../../hooks/time/useTeamToday';
import { formatLeaveDates, formatLeaveLength } from '../../utils/format/formatAvailability';
import { DateField, Note } from '../common';
import { SegmentedField } from './SegmentedField';

const LEAVE_TYPES = ['annual', 'sick', 'other'];

/** The `type`, `startDate` and `endDate` of `form`. `otherLeave` is checked for an overlap. */
export function LeaveFields({ form: { control, getValues, setValue }, otherLeave }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const { startDate, endDate } = useWatch({ control });
  // Read once, or the entry that this form saves would overlap itself until the sheet closes.
  const [existingLeave] = useState(otherLeave);
  const overlappingLeave = existingLeave.find(
    (entry) =>
      entry.status !== 'declined' && entry.startDate <= endDate && startDate <= entry.endDate,
  );

  function handleStartDateChange({ target: { value } }) {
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
      {overlappingLeave && (
        <Note
          message={t('availability.leave.overlap', {
            dates: formatLeaveDates(overlappingLeave, today),
          })}
        />
      )}
    </>
  );
}

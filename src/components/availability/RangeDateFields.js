import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTeamToday } from '../../hooks/time/useTeamToday';
import { addCalendarDays, DAYS_PER_WEEK } from '../../utils/time/dates';
import { DateField, FormSwitchRow } from '../common';

const DEFAULT_DAY_COUNT = 12 * DAYS_PER_WEEK;

/** The `startDate` and `endDate` of a weekly range's `form`. Null is no limit. */
export function RangeDateFields({ form: { control, setValue } }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const { startDate, endDate } = useWatch({ control });
  const setDate = (name, date) => setValue(name, date, { shouldDirty: true });

  function handleSwitchChange(isOn) {
    setDate('startDate', isOn ? today : null);
    setDate('endDate', isOn ? addCalendarDays(today, DEFAULT_DAY_COUNT - 1) : null);
  }

  function handleStartDateChange({ target: { value } }) {
    if (endDate && endDate < value)
      setDate('endDate', addCalendarDays(value, DEFAULT_DAY_COUNT - 1));
  }

  return (
    <>
      <FormSwitchRow
        title={t('availability.dateLimit.title')}
        subtitle={t('availability.dateLimit.hint')}
        value={Boolean(startDate ?? endDate)}
        onValueChange={handleSwitchChange}
      />
      {startDate && (
        <DateField
          control={control}
          name="startDate"
          label={t('availability.leave.startDate')}
          rules={{ onChange: handleStartDateChange }}
        />
      )}
      {endDate && (
        <DateField
          control={control}
          name="endDate"
          label={t('availability.leave.endDate')}
          minimumDate={startDate ?? undefined}
        />
      )}
    </>
  );
}

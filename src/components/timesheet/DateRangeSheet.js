import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAXIMUM_DAY_COUNT } from '../../scheduling/timesheet/periods';
import { countDaysBetween } from '../../utils/time/dates';
import { Button, DateField, Sheet } from '../common';

/** Asks for a first and a last day, starting from `range`. */
export function DateRangeSheet({ range, onSubmit, onDismiss }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: range });
  const minimumDate = useWatch({ control, name: 'startDate' });

  function validateEndDate(endDate, { startDate }) {
    if (endDate < startDate) return t('errors.fields.not_before');
    return (
      countDaysBetween(startDate, endDate) < MAXIMUM_DAY_COUNT ||
      t('timesheet.dates.tooLong', { maximum: MAXIMUM_DAY_COUNT })
    );
  }

  return (
    <Sheet
      title={t('timesheet.dates.title')}
      footer={
        <Button onPress={handleSubmit((values) => onSubmit(values))}>
          {t('timesheet.dates.show')}
        </Button>
      }
      onDismiss={onDismiss}
    >
      <DateField
        control={control}
        name="startDate"
        label={t('timesheet.dates.start')}
        rules={{ deps: 'endDate' }}
      />
      <DateField
        control={control}
        name="endDate"
        label={t('timesheet.dates.end')}
        minimumDate={minimumDate}
        rules={{ validate: validateEndDate }}
      />
    </Sheet>
  );
}

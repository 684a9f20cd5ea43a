import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../constants/limits';
import { DecimalField, SelectField } from '../common';

const CONTRACTS = ['full_time', 'part_time', 'casual'];

/** The `contract` and `weeklyHoursTarget` fields of a form. */
export function ContractFields({ control, showsHours = true, hoursHint }) {
  const { t } = useTranslation();
  return (
    <>
      <SelectField
        control={control}
        name="contract"
        label={t('staff.contract')}
        options={CONTRACTS.map((value) => ({ value, label: t(`staff.contracts.${value}`) }))}
      />
      {showsHours && (
        <DecimalField
          control={control}
          name="weeklyHoursTarget"
          label={t('staff.weeklyHours')}
          hint={hoursHint ?? t('staff.weeklyHoursHint')}
          maximum={LIMITS.weeklyHoursTarget}
          returnKeyType="done"
        />
      )}
    </>
  );
}

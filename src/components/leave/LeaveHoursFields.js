import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMembers } from '../../hooks/staff/members';
import { getDefaultLeaveHours } from '../../scheduling/hours/leaveHours';
import { formatHours } from '../../utils/format/formatHours';
import { countRangeDays, HOURS_PER_DAY } from '../../utils/time/dates';
import { DecimalField, FormSwitchRow } from '../common';

/** The `hasCustomHours` and `hours` of `form`. `entry` is the stored leave, if there is one. */
export function LeaveHoursFields({ form: { control, setValue }, membershipId, entry }) {
  const { t } = useTranslation();
  const { startDate, endDate, hasCustomHours } = useWatch({ control });
  const member = useMembers().data?.find(({ id }) => id === membershipId);
  if (!member) return null;

  const hasStoredDates = entry?.startDate === startDate && entry.endDate === endDate;
  const keepsStoredHours = hasStoredDates && !entry.hasCustomHours;
  const defaultHours = keepsStoredHours
    ? entry.hours
    : getDefaultLeaveHours(member, { startDate, endDate });

  function handleSwitchChange(isOn) {
    setValue('hours', defaultHours);
    setValue('hasCustomHours', isOn, { shouldDirty: true });
  }

  return (
    <>
      <FormSwitchRow
        title={t('availability.leave.customHours')}
        subtitle={t('availability.leave.defaultHours', { hours: formatHours(defaultHours) })}
        value={hasCustomHours}
        onValueChange={handleSwitchChange}
      />
      {hasCustomHours && (
        <DecimalField
          selectTextOnFocus
          control={control}
          name="hours"
          label={t('availability.leave.hours')}
          hint={entry?.hasCustomHours && !hasStoredDates && t('availability.leave.checkHours')}
          maximum={HOURS_PER_DAY * countRangeDays({ startDate, endDate })}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../constants/limits';
import { getNameRules } from '../../utils/formRules';
import { listTimeZoneOptions } from '../../utils/time/timeZoneOptions';
import { SelectField, TextField } from '../common';

/** The `name` and `timeZone` fields of `form`. */
export function TeamFields({ form, autoFocus }) {
  const { t } = useTranslation();
  const [timeZoneOptions] = useState(() => listTimeZoneOptions(form.getValues('timeZone')));

  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={t('teams.name')}
        rules={getNameRules(LIMITS.minimumTeamNameLength)}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <SelectField
        control={form.control}
        name="timeZone"
        label={t('teams.timeZone')}
        hint={t('teams.timeZoneHint')}
        options={timeZoneOptions}
      />
    </>
  );
}

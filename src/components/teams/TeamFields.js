import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../constants/limits';
import { getNameRules } from '../../utils/formRules';
import { TextField } from '../common';
import { TimeZoneField } from './TimeZoneField';

/** The `name` and `timeZone` fields of `form`. */
export function TeamFields({ form, autoFocus }) {
  const { t } = useTranslation();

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
      <TimeZoneField control={form.control} />
    </>
  );
}

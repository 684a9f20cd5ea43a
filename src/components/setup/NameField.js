import { useTranslation } from 'react-i18next';

import { getNameRules } from '../../utils/formRules';
import { TextField } from '../common';

/** The `name` of a shift type or a pattern. */
export function NameField({ control }) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="name"
      label={t('setup.name')}
      rules={getNameRules()}
      autoCapitalize="sentences"
      autoComplete="off"
      returnKeyType="done"
    />
  );
}

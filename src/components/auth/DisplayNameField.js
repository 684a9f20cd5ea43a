import { useTranslation } from 'react-i18next';

import { getNameRules } from '../../utils/formRules';
import { TextField } from '../common';

export function DisplayNameField({ control, onSubmit }) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="displayName"
      label={t('auth.name')}
      rules={getNameRules()}
      icon="account-outline"
      autoFocus
      autoCapitalize="words"
      autoComplete="name"
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}

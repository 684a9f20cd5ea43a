import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../services/api/errorMessages';
import { Note } from '../common';

export function SignInError({ error }) {
  const { t } = useTranslation();
  return (
    error && <Note tone="error" title={t('auth.signInFailed')} message={getErrorMessage(error)} />
  );
}

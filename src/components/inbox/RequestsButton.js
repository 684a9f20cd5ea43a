import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRequestCount } from '../../hooks/requests/useRequestCount';
import { IconButton } from '../common';
import { CountBadge } from '../notifications/CountBadge';

/** A header action that opens a manager's Requests, and counts what awaits them there. */
export function RequestsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useRequestCount();
  return (
    <IconButton
      icon="inbox-outline"
      label={t('inbox.button', { count })}
      onPress={() => navigation.navigate('Requests')}
    >
      <CountBadge count={count} />
    </IconButton>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRequestCount } from '../../hooks/requests/useRequestCount';
import { ListRow, Pill } from '../common';

/** Opens a manager's Requests, and counts what awaits them there. */
export function RequestsRow({ subtitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestCount = useRequestCount();
  return (
    <ListRow
      icon="inbox-outline"
      title={t('inbox.title')}
      subtitle={subtitle}
      trailing={
        requestCount > 0 && <Pill tone="warning" label={t('inbox.waiting', { requestCount })} />
      }
      onPress={() => navigation.navigate('Requests')}
    />
  );
}

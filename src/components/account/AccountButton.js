import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../common';

export function AccountButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="account-circle-outline"
      label={t('account.title')}
      onPress={() => navigation.navigate('Account')}
    />
  );
}

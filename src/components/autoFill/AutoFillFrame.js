import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen } from '../common';

/** A `Screen` with Auto-fill's title and close button. */
export function AutoFillFrame(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      title={t('autoFill.title')}
      leading={
        <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
      }
      surface
      {...props}
    />
  );
}

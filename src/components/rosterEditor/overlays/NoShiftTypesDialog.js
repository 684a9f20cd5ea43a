import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../common';

export function NoShiftTypesDialog({ onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function handleConfirm() {
    onDismiss();
    navigation.navigate('ReadyMadeShifts');
  }

  return (
    <ConfirmDialog
      title={t('roster.noShiftTypes.title')}
      message={t('roster.noShiftTypes.message')}
      confirmLabel={t('roster.first.addShiftTypes')}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  );
}

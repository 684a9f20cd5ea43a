import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePatterns } from '../../hooks/setup/patterns';
import { useDeleteShiftType } from '../../hooks/setup/shiftTypes';
import { listPatternsUsingShiftType } from '../../scheduling/setup/patternUsage';
import { getErrorMessage } from '../../services/api/errorMessages';
import { DeleteButton } from './DeleteButton';

export function DeleteShiftTypeButton({ shiftType, onDeleted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteShiftType = useDeleteShiftType();
  const { data: patterns = [] } = usePatterns();
  const blockingPatterns = listPatternsUsingShiftType(patterns, shiftType.id);
  const blockedDialog = blockingPatterns.length > 0 && {
    title: t('setup.shiftTypeEditor.inUseTitle', { name: shiftType.name }),
    message: getErrorMessage({ patternNames: blockingPatterns.map(({ name }) => name) }),
    confirmLabel: t('setup.shiftTypeEditor.openPattern'),
    onConfirm: () => navigation.navigate('PatternEditor', { patternId: blockingPatterns[0].id }),
  };

  return (
    <DeleteButton
      label={t('setup.shiftTypeEditor.delete')}
      record={shiftType}
      message={t('setup.shiftTypeEditor.deleteMessage')}
      blockedDialog={blockedDialog}
      mutation={deleteShiftType}
      onDeleted={onDeleted}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useShiftTypes } from '../../hooks/setup/shiftTypes';
import { listActiveShiftTypes } from '../../scheduling/shifts/shifts';
import { Button, EmptyState, Screen } from '../common';

/**
 * Renders the screen that `children(activeShiftTypes)` returns, once `queries` have loaded and the
 * team has a shift type. Until then it is a screen named `title` that says what is missing.
 */
export function ShiftTypesRequired({ title, message, queries = [], children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shiftTypesQuery = useShiftTypes();
  const shiftTypes = listActiveShiftTypes(shiftTypesQuery.data ?? []);

  if (shiftTypes.length > 0 && queries.every((query) => query.data)) return children(shiftTypes);

  return (
    <Screen title={title} queries={[shiftTypesQuery, ...queries]}>
      <EmptyState title={t('setup.noShiftTypes.title')} message={message}>
        <Button requiresConnection onPress={() => navigation.navigate('ReadyMadeShifts')}>
          {t('setup.noShiftTypes.action')}
        </Button>
      </EmptyState>
    </Screen>
  );
}

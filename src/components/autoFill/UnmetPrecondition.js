import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../common';

// `routeName` is where the manager can meet the precondition. Without one, the button goes back.
const STATES = {
  noShiftTypes: { routeName: 'ReadyMadeShifts' },
  noCover: { routeName: 'CoverEditor' },
  noStaff: { icon: 'account-multiple-plus-outline', routeName: 'AddStaff' },
  covered: { icon: 'check-all', tone: 'success' },
  past: { icon: 'history', tone: 'muted' },
};

/** Says why Auto-fill cannot run. `precondition` comes from `useAutoFill`. */
export function UnmetPrecondition({ precondition }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone, routeName } = STATES[precondition];
  const keyPrefix = `autoFill.preconditions.${precondition}`;

  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`)}
    >
      {routeName ? (
        <Button requiresConnection onPress={() => navigation.navigate(routeName)}>
          {t(`${keyPrefix}.action`)}
        </Button>
      ) : (
        <Button mode="outlined" onPress={() => navigation.goBack()}>
          {t('autoFill.backToRoster')}
        </Button>
      )}
    </EmptyState>
  );
}

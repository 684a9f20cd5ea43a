import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRosters } from '../../hooks/roster/rosters';
import { formatDateRange } from '../../utils/format/formatDates';
import { Button, EmptyState } from '../common';

// `routeName` is where the manager can meet the precondition. Without one, the roster is done.
const STATES = {
  noShiftTypes: { routeName: 'ReadyMadeShifts' },
  noCover: { routeName: 'CoverEditor' },
  noStaff: { icon: 'account-multiple-plus-outline', routeName: 'AddStaff' },
  covered: { icon: 'check-all', tone: 'success' },
  past: { icon: 'history', tone: 'muted' },
};

function NextRosterButton({ roster }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: rosters } = useRosters();
  if (!rosters) return null;
  const nextRoster = rosters.find(({ startDate }) => startDate > roster.startDate);

  function handleFill() {
    const params = { rosterId: nextRoster.id };
    navigation.popTo('Main', { screen: 'RosterTab', params });
    navigation.navigate('AutoFill', params);
  }

  return nextRoster ? (
    <Button onPress={handleFill}>
      {t('autoFill.fillNextRoster', {
        dates: formatDateRange(nextRoster.startDate, nextRoster.endDate),
      })}
    </Button>
  ) : (
    <Button requiresConnection onPress={() => navigation.replace('NewRoster')}>
      {t('roster.newRoster')}
    </Button>
  );
}

/** Says why Auto-fill cannot run. `precondition` comes from `useAutoFill`. */
export function UnmetPrecondition({ precondition, roster }) {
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
        <>
          <NextRosterButton roster={roster} />
          <Button mode="outlined" onPress={() => navigation.goBack()}>
            {t('autoFill.backToRoster')}
          </Button>
        </>
      )}
    </EmptyState>
  );
}

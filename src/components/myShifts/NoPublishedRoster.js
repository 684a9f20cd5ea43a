import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { Button, EmptyState } from '../common';

/** The empty state of a team that has never published, with the next step for the user's role. */
export function NoPublishedRoster() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useSelectedTeam();
  const screen = role === 'manager' ? 'RosterTab' : 'AvailabilityTab';

  return (
    <EmptyState
      title={t('myShifts.noRoster.title')}
      message={t(`myShifts.noRoster.${role}.message`)}
    >
      <Button
        mode="contained-tonal"
        onPress={() => navigation.navigate('Main', { screen }, { pop: true })}
      >
        {t(`myShifts.noRoster.${role}.action`)}
      </Button>
    </EmptyState>
  );
}

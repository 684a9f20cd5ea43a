import { useTranslation } from 'react-i18next';

import { AccountButton } from '../../components/account/AccountButton';
import { Button, EmptyState, Screen, Skeleton } from '../../components/common';
import { RemovalNotices } from '../../components/teams/RemovalNotices';
import { TeamCard } from '../../components/teams/TeamCard';
import { useOpenTeam } from '../../hooks/teams/useOpenTeam';
import { useTeams } from '../../hooks/teams/teams';
import { useSelectedTeamId } from '../../stores/selectedTeamStore';
import { UnsavedEditsNotice } from '../../components/rosterEditor/unsavedEdits/UnsavedEditsNotice';

export function TeamPickerScreen({ navigation }) {
  const { t } = useTranslation();
  const teamsQuery = useTeams();
  const selectedTeamId = useSelectedTeamId();
  const openTeam = useOpenTeam();
  const { data: teams = [] } = teamsQuery;

  return (
    <Screen
      title={t('teams.title')}
      actions={<AccountButton />}
      queries={[teamsQuery]}
      skeleton={<Skeleton rowCount={2} />}
      footer={
        <>
          <Button icon="plus" requiresConnection onPress={() => navigation.navigate('CreateTeam')}>
            {t('teams.create')}
          </Button>
          <Button
            mode="outlined"
            icon="key-outline"
            requiresConnection
            onPress={() => navigation.navigate('JoinTeam')}
          >
            {t('teams.join')}
          </Button>
        </>
      }
    >
      <RemovalNotices />
      <UnsavedEditsNotice />
      {teams.length === 0 && (
        <EmptyState title={t('teams.emptyTitle')} message={t('teams.emptyMessage')} />
      )}
      {teams.map((team) => (
        <TeamCard
          key={team.id}
          team={team}
          selected={team.id === selectedTeamId}
          onPress={() => openTeam(team)}
        />
      ))}
    </Screen>
  );
}

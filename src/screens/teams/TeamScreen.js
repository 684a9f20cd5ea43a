import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountButton } from '../../components/account/AccountButton';
import { PlanCard } from '../../components/billing/PlanCard';
import { UpgradeSheet } from '../../components/billing/UpgradeSheet';
import { ListCard, ListRow, Screen, SectionHeader } from '../../components/common';
import { RequestsRow } from '../../components/inbox/RequestsRow';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { PayRows } from '../../components/teams/PayRows';
import { DeleteTeamRow, LeaveTeamRow } from '../../components/teams/TeamExitRows';
import { useIsOffline } from '../../hooks/api/useIsOffline';
import { useMembers } from '../../hooks/staff/members';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useTeam } from '../../hooks/teams/teams';
import { hasRates } from '../../scheduling/timesheet/cost';
import { formatTimeZone } from '../../utils/time/timeZoneOptions';

export function TeamScreen({ navigation }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const cachedTeam = useSelectedTeam();
  const teamQuery = useTeam();
  const { data: members = [] } = useMembers();
  const [isUpgradeOpen, setIsUpgradeOpen] = useState(false);
  const team = teamQuery.data ?? cachedTeam;
  const handleEdit = () => navigation.navigate('TeamSettings');

  return (
    <Screen
      leading={<AccountButton />}
      actions={<NotificationBell />}
      // Offline, the cached team is enough, and keeps the manager's own shifts within reach.
      queries={isOffline && !teamQuery.data ? [] : [teamQuery]}
    >
      <PlanCard team={team} onUpgrade={() => setIsUpgradeOpen(true)} />
      <ListCard>
        <RequestsRow />
        <ListRow
          icon="clipboard-text-clock-outline"
          title={t('timesheet.title')}
          subtitle={t('timesheet.hint')}
          onPress={() => navigation.navigate('Timesheet')}
        />
        <ListRow
          icon="clock-outline"
          title={t('team.myShifts')}
          onPress={() => navigation.navigate('MyShifts')}
        />
        <ListRow
          icon="calendar-check-outline"
          title={t('availability.ownTitle')}
          onPress={() => navigation.navigate('Availability')}
        />
      </ListCard>
      <SectionHeader title={t('team.settings')} />
      <ListCard>
        <ListRow
          icon="pencil-outline"
          title={t('teams.name')}
          subtitle={team.name}
          requiresConnection
          onPress={handleEdit}
        />
        <ListRow
          icon="earth"
          title={t('teams.timeZone')}
          subtitle={formatTimeZone(team.timeZone)}
          requiresConnection
          onPress={handleEdit}
        />
      </ListCard>
      {teamQuery.data && hasRates(members) && <PayRows team={team} />}
      <ListCard>
        <LeaveTeamRow team={team} />
        <DeleteTeamRow team={team} />
      </ListCard>
      <UpgradeSheet visible={isUpgradeOpen} onDismiss={() => setIsUpgradeOpen(false)} />
    </Screen>
  );
}

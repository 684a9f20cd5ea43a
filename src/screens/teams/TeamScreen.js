import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountButton } from '../../components/account/AccountButton';
import { PlanCard } from '../../components/billing/PlanCard';
import { UpgradeSheet } from '../../components/billing/UpgradeSheet';
import { ListCard, ListRow, Pill, Screen, SectionHeader } from '../../components/common';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { DeleteTeamRow, LeaveTeamRow } from '../../components/teams/TeamExitRows';
import { useIsOffline } from '../../hooks/api/useIsOffline';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useShiftRequests } from '../../hooks/requests/shiftRequests';
import { useTeam } from '../../hooks/teams/teams';
import { isAwaitingApproval } from '../../scheduling/requests/shiftRequests';
import { formatTimeZone } from '../../utils/time/timeZoneOptions';

function ShiftRequestsRow({ onPress }) {
  const { t } = useTranslation();
  const { data: shiftRequests = [] } = useShiftRequests();
  const count = shiftRequests.filter(isAwaitingApproval).length;
  return (
    <ListRow
      icon="swap-horizontal"
      title={t('requests.title')}
      trailing={count > 0 && <Pill tone="warning" label={t('team.awaitingApproval', { count })} />}
      onPress={onPress}
    />
  );
}

export function TeamScreen({ navigation }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const cachedTeam = useSelectedTeam();
  const teamQuery = useTeam();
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
        <ShiftRequestsRow onPress={() => navigation.navigate('ShiftRequests')} />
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
      <ListCard>
        <LeaveTeamRow team={team} />
        <DeleteTeamRow team={team} />
      </ListCard>
      <UpgradeSheet visible={isUpgradeOpen} onDismiss={() => setIsUpgradeOpen(false)} />
    </Screen>
  );
}

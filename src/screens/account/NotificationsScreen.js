import { useTranslation } from 'react-i18next';

import { ListCard, Screen } from '../../components/common';
import { RequestsRow } from '../../components/inbox/RequestsRow';
import { NotificationList } from '../../components/notifications/NotificationList';
import { NotificationPermissionNote } from '../../components/notifications/NotificationPermissionNote';
import { useNotifications } from '../../hooks/notifications/notifications';
import { useSelectedTeamOrNull } from '../../hooks/teams/selectedTeam';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const notificationsQuery = useNotifications();
  const team = useSelectedTeamOrNull();

  return (
    <Screen
      title={t('notifications.title')}
      queries={[notificationsQuery]}
      offlineMessage={t('notifications.offline')}
    >
      <NotificationPermissionNote />
      {team?.role === 'manager' && (
        <ListCard>
          <RequestsRow subtitle={team.name} />
        </ListCard>
      )}
      <NotificationList notifications={notificationsQuery.data} />
    </Screen>
  );
}

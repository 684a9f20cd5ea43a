import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getNotificationRoutes } from '../../services/notifications/notificationRoutes';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { setTappedNotification, useTappedNotificationStore } from '../../stores/notificationStores';
import { useSelectedTeamStore } from '../../stores/selectedTeamStore';
import { useMarkNotificationsRead } from './notifications';
import { useTeams } from '../teams/teams';

/** Returns false when an edited form stays open to ask first, which a team change would skip. */
function closeStackScreens(navigation) {
  const isAtRoot = () => navigation.getRootState().routes.length === 1;
  if (!isAtRoot()) navigation.dispatch(StackActions.popToTop());
  return isAtRoot();
}

/** A stack screen opens above the Notifications screen, so that Back returns to the list. */
function openRoutes(navigation, routes) {
  const [, stackRoute] = routes;
  const isListOpen = navigation.getCurrentRoute()?.name === 'Notifications';
  if (stackRoute && isListOpen) navigation.navigate(stackRoute.name, stackRoute.params);
  else navigation.reset({ routes });
}

/** Selects the team of a tapped notification, and then opens the screen that it is about. */
export function useNotificationNavigation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifications } = useServices();
  const { data: teams } = useTeams();
  const { teamId, selectTeam } = useSelectedTeamStore();
  const { notification } = useTappedNotificationStore();
  const markRead = useMarkNotificationsRead();

  useEffect(
    () =>
      notifications.addTapListener((tappedNotification) => {
        // A shift reminder is local, so it has no id on the server.
        if (tappedNotification.id) markRead([tappedNotification.id]);
        setTappedNotification(tappedNotification);
      }),
    [markRead, notifications],
  );

  useEffect(() => {
    if (!notification || !teams) return;
    const team = teams.find(({ id }) => id === notification.teamId);
    if (team && team.id !== teamId) {
      // Selecting the team mounts its routes and runs this effect again.
      if (closeStackScreens(navigation)) selectTeam(team.id);
      else setTappedNotification(null);
      return;
    }

    setTappedNotification(null);
    if (team) openRoutes(navigation, getNotificationRoutes(notification, team.role));
    else showToast({ type: 'info', message: t('notifications.formerTeam') });
  }, [navigation, notification, selectTeam, t, teamId, teams]);
}

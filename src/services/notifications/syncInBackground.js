import { usePreferencesStore } from '../../stores/preferencesStore';
import { useSessionStore } from '../../stores/sessionStore';
import { getNow } from '../../utils/time/clock';
import {
  getLatestPublicationsQuery,
  getNotificationsQuery,
  getTeamsQuery,
  pairTeamsWithPublications,
} from '../sharedQueries';
import { buildShiftReminders } from './shiftReminders';
import { showNewNotifications } from './showNewNotifications';

/**
 * The background task: shows new notifications, refreshes the offline cache and reschedules the
 * shift reminders. The system can run it without rendering the app.
 */
export async function syncInBackground({ api, notifications, queryClient, session }) {
  await session.restore();
  if (!useSessionStore.getState().token) return;

  const fetchFresh = (query) => queryClient.fetchQuery({ ...query, staleTime: 0 });
  await showNewNotifications(notifications, await fetchFresh(getNotificationsQuery(api)));

  const teams = await fetchFresh(getTeamsQuery(api));
  const queries = teams.map((team) => getLatestPublicationsQuery(api, team.id));
  // A team whose request fails keeps the reminders of its cached publications.
  await Promise.allSettled(queries.map(fetchFresh));
  if ((await notifications.getPermissionStatus()) !== 'granted') return;

  const publicationLists = queries.map(({ queryKey }) => queryClient.getQueryData(queryKey));
  await notifications.reconcileReminders(
    buildShiftReminders(
      pairTeamsWithPublications(teams, publicationLists),
      usePreferencesStore.getState(),
      getNow(),
    ),
  );
}

import { addCalendarDays } from '../../src/utils/time/dates';
import {
  assignShifts,
  captureLoadingAndErrorScenes,
  captureOnlineAndOfflineScenes,
  captureScene,
  createRoster,
  createTeam,
  expect,
  pressButton,
  publishRoster,
  test,
} from '../support';
import {
  openNotifications,
  openNotificationSettings,
  requestLeave,
  setNotificationPermission,
} from '../support/notifications';

/** Gives Ben one read notification, and then an unread one of each kind that staff receive. */
async function createNotifiedTeam() {
  const team = await createTeam({ staffNames: ['Ben Carter', 'Chloe Tan'] });
  const { manager, members, shiftTypes } = team;
  const [ben, chloe] = team.staff;
  const roster = await createRoster(team, { rows: { Ben: 'MM', Chloe: '--E' } });
  await publishRoster(team, roster);
  const { notifications } = await ben.request('GET', '/me/notifications');
  await ben.request('POST', '/me/notifications/read', { ids: notifications.map(({ id }) => id) });

  const leave = await requestLeave(team, roster.endDate);
  await manager.request('PATCH', `/teams/${team.id}/leave/${leave.id}`, { status: 'approved' });
  await assignShifts(team, roster, { Ben: '---N' });
  const publication = await publishRoster(team, roster);
  await manager.request('POST', `/publications/${publication.id}/reminders`);
  await chloe.request('POST', `/teams/${team.id}/shift-requests`, {
    kind: 'swap',
    date: addCalendarDays(roster.startDate, 2),
    shiftTypeId: shiftTypes.E.id,
    colleagueId: members.Ben.id,
    swapDate: roster.startDate,
  });
  return team;
}

test('notifications', async ({ openApp }) => {
  const team = await createNotifiedTeam();
  const page = await openApp(team.staff[0], team);
  await expect(page.getByRole('button', { name: 'Notifications, 4 unread' })).toBeVisible();
  await captureScene(page, 'bell');

  await openNotifications(page);
  await captureScene(page, 'notifications-permission');
  await pressButton(page, 'Turn on');
  await captureOnlineAndOfflineScenes(page, 'notifications');
});

test('no notifications', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.manager, team);

  await captureLoadingAndErrorScenes(page, 'notifications', '**/me/notifications', () =>
    openNotifications(page),
  );
  await setNotificationPermission(page, 'denied');
  await captureScene(page, 'notifications-empty-denied');
});

test('notification settings', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.manager, team);

  await openNotificationSettings(page);
  await captureScene(page, 'settings');
  await pressButton(page, /^Shift reminder/);
  await captureScene(page, 'reminder-sheet');
});

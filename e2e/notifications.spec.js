import {
  assignShifts,
  createRoster,
  createTeam,
  expect,
  getNextMonday,
  pressButton,
  publishRoster,
  test,
} from './support';
import {
  foregroundApp,
  listReminders,
  listShownNotifications,
  openNotifications,
  requestLeave,
  setNotificationPermission,
  tapNotification,
} from './support/notifications';
import { createShiftRequest } from './support/shiftRequests';

const STAFF_NAMES = ['Ben Carter'];

async function openAppWithPermission(openApp, user, team) {
  const page = await openApp(user, team);
  await openNotifications(page);
  await pressButton(page, 'Turn on');
  await pressButton(page, 'Back');
  return page;
}

async function receiveNotification(page) {
  await foregroundApp(page);
  await expect.poll(() => listShownNotifications(page)).toHaveLength(1);
  return (await listShownNotifications(page))[0];
}

test('a publish in another team notifies staff, and a tap opens its My Shifts', async ({
  openApp,
}) => {
  const ward = await createTeam({ staffNames: STAFF_NAMES });
  const cafe = await createTeam({ name: 'Harbour Cafe', manager: ward.staff[0] });
  const page = await openAppWithPermission(openApp, ward.staff[0], cafe);
  await publishRoster(ward, await createRoster(ward, { rows: { Ben: 'M' } }));

  await tapNotification(page, await receiveNotification(page));

  await expect(page.getByRole('button', { name: 'Ward 3, switch team' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'My Shifts', selected: true })).toBeVisible();
});

test('a tap on a leave request opens that member, ready to approve', async ({ openApp }) => {
  const team = await createTeam({ staffNames: STAFF_NAMES });
  const page = await openAppWithPermission(openApp, team.manager, team);
  await requestLeave(team, getNextMonday());

  await tapNotification(page, await receiveNotification(page));

  await expect(page.getByRole('heading', { name: 'Ben Carter' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve' })).toBeEnabled();
});

test('a tap on an offer opens it, ready to take', async ({ openApp }) => {
  const team = await createTeam({ staffNames: STAFF_NAMES });
  const roster = await createRoster(team, { rows: { Amara: 'M' } });
  await publishRoster(team, roster);
  const page = await openAppWithPermission(openApp, team.staff[0], team);
  await createShiftRequest(
    team.manager,
    { team, roster },
    { kind: 'offer', dayIndex: 0, shift: 'M' },
  );

  await tapNotification(page, await receiveNotification(page));

  await expect(page.getByRole('button', { name: 'Take shift' })).toBeEnabled();
});

test('a tap on a reminder from another team opens that shift', async ({ openApp }) => {
  const ward = await createTeam({ staffNames: STAFF_NAMES });
  const cafe = await createTeam({ name: 'Harbour Cafe', manager: ward.staff[0] });
  await publishRoster(ward, await createRoster(ward, { rows: { Ben: '-N' } }));
  const page = await openAppWithPermission(openApp, ward.staff[0], cafe);
  await expect.poll(() => listReminders(page)).toHaveLength(1);

  await tapNotification(page, (await listReminders(page))[0]);

  await expect(page.getByText('Ward 3 · 8 h')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Offer shift' })).toBeEnabled();
});

test('a leave decision leads from the bell to Availability', async ({ openApp }) => {
  const team = await createTeam({ staffNames: STAFF_NAMES });
  const leave = await requestLeave(team, getNextMonday());
  await team.manager.request('PATCH', `/teams/${team.id}/leave/${leave.id}`, {
    status: 'approved',
  });
  const page = await openApp(team.staff[0], team);

  await pressButton(page, 'Notifications, 1 unread');
  await pressButton(page, /approved/i);

  await expect(page.getByRole('tab', { name: 'Availability', selected: true })).toBeVisible();
});

test('opening Notifications clears the unread badge', async ({ openApp }) => {
  const team = await createTeam({ staffNames: STAFF_NAMES });
  await requestLeave(team, getNextMonday());
  const page = await openApp(team.manager, team);

  await pressButton(page, 'Notifications, 1 unread');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('with permission denied, staff see a reminder and still find the publish behind the bell', async ({
  openApp,
}) => {
  const team = await createTeam({ staffNames: STAFF_NAMES });
  const page = await openApp(team.staff[0], team);
  await publishRoster(team, await createRoster(team, { rows: { Ben: 'M' } }));

  await setNotificationPermission(page, 'denied');

  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});

test('a republish reschedules the shift reminders', async ({ openApp }) => {
  const team = await createTeam({ staffNames: STAFF_NAMES });
  const roster = await createRoster(team, { rows: { Ben: 'M' } });
  await publishRoster(team, roster);
  const page = await openAppWithPermission(openApp, team.staff[0], team);
  await assignShifts(team, roster, { Ben: '-N' });
  await publishRoster(team, roster);

  await foregroundApp(page);

  await expect
    .poll(() => listReminders(page))
    .toMatchObject([{ title: 'Morning starts in 1 h' }, { title: 'Night starts in 1 h' }]);
});

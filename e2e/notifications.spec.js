import {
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
  listShownNotifications,
  openNotifications,
  requestLeave,
  tapNotification,
} from './support/notifications';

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

test('a tap on a leave request opens it in Requests, ready to approve', async ({ openApp }) => {
  const team = await createTeam({ staffNames: STAFF_NAMES });
  const page = await openAppWithPermission(openApp, team.manager, team);
  await requestLeave(team, getNextMonday());

  await tapNotification(page, await receiveNotification(page));

  await expect(page.getByRole('heading', { name: 'Requests' })).toBeVisible();
  await expect(page.getByText('Ben Carter', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve' })).toBeEnabled();
});

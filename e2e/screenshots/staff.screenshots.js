import { addCalendarDays } from '../../src/utils/time/dates';
import {
  captureFormScenes,
  captureLoadingAndErrorScenes,
  captureOnlineAndOfflineScenes,
  captureScene,
  captureWriteScenes,
  createRoster,
  createTeam,
  expect,
  openTab,
  pressButton,
  SERVER_ERROR,
  signInDemoUser,
  test,
} from '../support';
import { closeSheet, createMemberRecord, getRow, openStaffDetail } from '../support/staff';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz Okafor';

test('staff: list and detail', async ({ openApp }) => {
  const { user, team } = await signInDemoUser('amara', 'Ward 3');
  const page = await openApp(user, team);
  await openTab(page, 'Staff');
  await captureOnlineAndOfflineScenes(page, 'list');
  await pressButton(page, 'Regenerate invite code');
  await captureFormScenes(page, 'regenerate', 'New code');
  await pressButton(page, 'Cancel');

  await openStaffDetail(page, 'Farid');
  await expect(page.getByRole('button', { name: 'Approve' })).toBeEnabled();
  await captureOnlineAndOfflineScenes(page, 'detail');
  await captureWriteScenes(page, 'leave-request', 'Approve');
  await getRow(page, 'Duty pattern').click();
  await page.getByLabel('Pattern', { exact: true }).selectOption({ index: 1 });
  await pressButton(page, 'Increase the delay');
  await captureScene(page, 'pattern');
  await pressButton(page, 'Done');
  await captureWriteScenes(page, 'detail', 'Save');
  await getRow(page, 'Role').click();
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await captureFormScenes(page, 'role', 'Make manager');
  await closeSheet(page);

  await captureLoadingAndErrorScenes(page, 'list', '**/leave?*', () => openTab(page, 'Staff'));
  await captureLoadingAndErrorScenes(page, 'detail', '**/availability', () =>
    openStaffDetail(page, 'Farid'),
  );
  await captureLoadingAndErrorScenes(page, 'add', '**/members', async () => {
    await openTab(page, 'Staff');
    await pressButton(page, 'Add staff');
  });
});

test('staff: offline before the first load', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.manager, team);
  await page.route('**/members', () => {});
  await page.reload();
  await openTab(page, 'Staff');
  await page.context().setOffline(true);
  await expect(page.getByRole('heading', { name: 'Not available offline' })).toBeVisible();
  await captureScene(page, 'list-offline-no-data');
});

test('staff: adding by name', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.manager, team);
  await openTab(page, 'Staff');
  await captureScene(page, 'list-empty');
  await getRow(page, 'Amara').click();
  await getRow(page, 'Role').click();
  await captureScene(page, 'role-last-manager');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add staff');
  await captureScene(page, 'add-empty');
  await page.getByLabel('Names').fill('1. Hana Sato\n2. Amara Okafor\n3. Ivan Petrov\n4. Jo Lee');
  await captureFormScenes(page, 'add', 'Add 3 people');
  await page.getByLabel('Names').fill([...'ABCDEFGH'].map((initial) => `Jo ${initial}`).join('\n'));
  await captureScene(page, 'add-long-list');
  await page.getByLabel('Names').fill(`${LONG_NAME} Junior\nHana Sato\nhana sato`);
  await pressButton(page, 'Add 1 person');
  await captureScene(page, 'add-invalid');
});

test('staff: a team of 200', async ({ openApp }) => {
  const firstNames = ['Ben', 'Chloe', 'Dev', 'Elena', 'Farid', 'Grace', 'Hana', 'Ivan', 'Zoë'];
  const nameOnlyNames = [...'ABCDEFGHIJKLMNOPRSTUVW'].flatMap((initial) =>
    firstNames.map((firstName) => `${firstName} ${initial}. Lund`),
  );
  const team = await createTeam({ staffNames: [LONG_NAME], nameOnlyNames });
  const { startDate } = await createRoster(team, { rows: { Maximiliana: 'MM-NN' } });
  await createMemberRecord(team, 'Maximiliana', 'leave', {
    startDate,
    endDate: addCalendarDays(startDate, 4),
    type: 'annual',
    status: 'requested',
  });
  const page = await openApp(team.manager, team);
  await openTab(page, 'Staff');
  await captureScene(page, 'list-large');

  await page.getByLabel('Search staff').fill('Quentin');
  await captureScene(page, 'search-empty');
  await page.getByLabel('Search staff').fill('zoe');
  await captureScene(page, 'search');
  await page.getByLabel('Search staff').fill('max');
  await getRow(page, 'Leave request').click();
  await expect(page.getByText('4 shifts to cover')).toBeVisible();
  await captureScene(page, 'detail-affected-shifts');

  await page.route('**/assignments?*', (route) => route.fulfill(SERVER_ERROR));
  await page.reload();
  await openTab(page, 'Staff');
  await page.getByLabel('Search staff').fill('max');
  await getRow(page, 'Leave request').click();
  await expect(page.getByText('Couldn’t check which shifts')).toBeVisible();
  await captureScene(page, 'detail-affected-shifts-error');
});

test('staff: linking and removing', async ({ openApp }) => {
  const team = await createTeam({
    staffNames: ['Hana Sato', 'Ben Carter'],
    nameOnlyNames: ['Hana S'],
  });
  const page = await openApp(team.manager, team);
  await openTab(page, 'Staff');
  await captureScene(page, 'link-suggestion');
  await pressButton(page, 'Not the same');
  await captureScene(page, 'link-suggestion-dismissed');

  await getRow(page, 'Ben Carter').click();
  await pressButton(page, 'More options');
  await getRow(page, 'Link to a name').click();
  await captureScene(page, 'link-names');
  await closeSheet(page);
  await pressButton(page, 'Back');

  await getRow(page, 'Not on the app').click();
  await captureScene(page, 'detail-name-only');
  await getRow(page, 'Duty pattern').click();
  await captureScene(page, 'pattern-empty');
  await closeSheet(page);
  await getRow(page, 'Link to an account').click();
  await captureScene(page, 'link-accounts');
  await getRow(page, team.staff[0].email).click();
  await captureFormScenes(page, 'link', 'Link');
  await pressButton(page, 'Link');
  await pressButton(page, 'Dismiss');

  await pressButton(page, 'More options');
  await captureOnlineAndOfflineScenes(page, 'detail-menu');
  await getRow(page, 'Unlink account').click();
  await captureFormScenes(page, 'unlink', 'Unlink');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'More options');
  await pressButton(page, 'Remove from team');
  await captureFormScenes(page, 'remove', 'Remove');
  await pressButton(page, 'Remove');
  await expect(page.getByText('No longer in the team')).toBeVisible();
  await captureFormScenes(page, 'detail-removed', 'Restore to team');
  await pressButton(page, 'Back');
  await captureScene(page, 'list-removed');
});

test('staff: an entry that another manager has linked', async ({ openApp }) => {
  const team = await createTeam({ staffNames: ['Ben Carter'], nameOnlyNames: ['Benjamin'] });
  const page = await openApp(team.manager, team);
  await openStaffDetail(page, 'Ben Carter');
  await getRow(page, 'Availability and leave').click();
  await team.manager.request('POST', `/teams/${team.id}/members/${team.members.Benjamin.id}/link`, {
    joinedMembershipId: team.members.Ben.id,
  });

  await pressButton(page, 'Back');
  await expect(page.getByText('This entry has gone')).toBeVisible();
  await captureScene(page, 'detail-missing');
});

import {
  createRoster,
  createTeam,
  createUser,
  expect,
  openTab,
  pressButton,
  publishRoster,
  test,
} from './support';
import { getRow, openStaffDetail } from './support/staff';

test('someone added by name sees their published shifts once linked', async ({ openApp }) => {
  const team = await createTeam({ nameOnlyNames: ['Hana'] });
  await publishRoster(team, await createRoster(team, { rows: { Hana: 'N' } }));
  const hana = await createUser('Hana Sato');
  await hana.request('POST', '/teams/join', { code: team.inviteCode });
  const page = await openApp(team.manager, team);
  await openTab(page, 'Staff');

  await pressButton(page, 'Yes, link');
  await expect(page.getByRole('dialog')).toContainText(hana.email);
  await pressButton(page, 'Link');

  await expect(page.getByRole('heading', { name: '2 people' })).toBeVisible();
  const staffPage = await openApp(hana, team);
  await expect(staffPage.getByText('Night', { exact: true }).first()).toBeVisible();
});

test('unlinking gives the account an entry of its own again', async ({ openApp }) => {
  const team = await createTeam({ staffNames: ['Ben Carter'], nameOnlyNames: ['Hana Sato'] });
  await team.manager.request('POST', `/teams/${team.id}/members/${team.members.Hana.id}/link`, {
    joinedMembershipId: team.members.Ben.id,
  });
  const page = await openApp(team.manager, team);
  await openStaffDetail(page, 'Ben Carter');

  await pressButton(page, 'More options');
  await getRow(page, 'Unlink account').click();
  await pressButton(page, 'Unlink');

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Hana Sato');
  await pressButton(page, 'Back');
  await expect(getRow(page, 'Hana Sato')).toContainText('Not on the app');
  await expect(getRow(page, 'Ben Carter')).toBeVisible();
});

test('a removed member is told why the team has gone', async ({ openApp }) => {
  const team = await createTeam({ staffNames: ['Ben Carter'] });
  const page = await openApp(team.staff[0], team);
  await team.manager.request('DELETE', `/teams/${team.id}/members/${team.members.Ben.id}`);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Your teams' })).toBeVisible();
  await expect(page.getByText('You were removed from Ward 3').first()).toBeVisible();
});

test('a manager who hands over the team gets the staff tabs', async ({ openApp }) => {
  const team = await createTeam({ staffNames: ['Ben Carter'] });
  await team.manager.request('PATCH', `/teams/${team.id}/members/${team.members.Ben.id}`, {
    role: 'manager',
  });
  const page = await openApp(team.manager, team);
  await openStaffDetail(page, 'Amara Okafor');

  await getRow(page, 'Role').click();
  await page.getByRole('radio', { name: /^Staff/ }).click();
  await pressButton(page, 'Change to staff');

  await expect(page.getByRole('tab', { name: 'My Shifts' })).toBeVisible();
});

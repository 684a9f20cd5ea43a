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
import { expectCell } from './support/rosterGrid';
import { getRow, openStaffDetail } from './support/staff';

function joinTeam(user, code) {
  return user.request('POST', '/teams/join', { code });
}

test('a pasted list adds everyone with one contract and hours target', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.manager, team);
  await openTab(page, 'Staff');
  await pressButton(page, 'Add staff');

  await page.getByLabel('Names').fill('1. Hana Sato\n\n • "Ivan Petrov" \nhana sato');
  await page.getByLabel('Contract').selectOption({ label: 'Part-time' });
  await page.getByLabel('Hours a week').fill('22,5');
  await pressButton(page, 'Add 2 people');

  await expect(getRow(page, 'Hana Sato')).toContainText('Part-time · 22.5 h · Not on the app');
  await expect(getRow(page, 'Ivan Petrov')).toContainText('Part-time · 22.5 h');
});

test('someone added by name sees their published shifts once linked', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.manager, team);
  await openTab(page, 'Staff');
  await pressButton(page, 'Add staff by name');
  await page.getByLabel('Names').fill('Hana');
  await pressButton(page, 'Add 1 person');
  await expect(getRow(page, 'Hana')).toContainText('Not on the app');
  const { members } = await team.manager.request('GET', `/teams/${team.id}/members`);
  team.members.Hana = members.find(({ displayName }) => displayName === 'Hana');
  await publishRoster(team, await createRoster(team, { rows: { Hana: 'N' } }));
  const hana = await createUser('Hana Sato');
  await joinTeam(hana, team.inviteCode);

  await openTab(page, 'Team');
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
  const page = await openApp(team.manager, team);
  await openStaffDetail(page, 'Hana Sato');
  await getRow(page, 'Link to an account').click();
  await getRow(page, team.staff[0].email).click();
  await pressButton(page, 'Link');
  await expect(page.getByRole('heading', { name: 'Ben Carter' })).toBeVisible();

  await pressButton(page, 'More options');
  await getRow(page, 'Unlink account').click();
  await pressButton(page, 'Unlink');
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Hana Sato');
  await pressButton(page, 'Back');

  await expect(getRow(page, 'Hana Sato')).toContainText('Not on the app');
  await expect(getRow(page, 'Ben Carter')).toBeVisible();
});

test('a removed member has no access until a manager restores them', async ({ openApp }) => {
  const team = await createTeam({ staffNames: ['Ben Carter'] });
  const [ben] = team.staff;
  const page = await openApp(team.manager, team);
  await openStaffDetail(page, 'Ben Carter');

  await pressButton(page, 'More options');
  await pressButton(page, 'Remove from team');
  await pressButton(page, 'Remove');
  await expect(page.getByText('No longer in the team')).toBeVisible();
  await expect(joinTeam(ben, team.inviteCode)).rejects.toThrow('removed_from_team');

  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Removed' })).toBeVisible();
  await getRow(page, 'Ben Carter').click();
  await pressButton(page, 'Restore to team');
  await expect(page.getByText('Ben Carter is back in the team')).toBeVisible();
  expect(await ben.request('GET', '/teams')).toMatchObject({ teams: [{ id: team.id }] });
});

test('only the regenerated invite code lets someone join', async ({ openApp }) => {
  const team = await createTeam();
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openApp(team.manager, team, { permissions });
  await openTab(page, 'Staff');

  await pressButton(page, 'Regenerate invite code');
  await pressButton(page, 'New code');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressButton(page, 'Copy invite code');
  await expect(page.getByText('Invite code copied')).toBeVisible();

  const copiedCode = await page.evaluate(() => navigator.clipboard.readText());
  const ben = await createUser('Ben Carter');
  await expect(joinTeam(ben, team.inviteCode)).rejects.toThrow('invalid_invite_code');
  expect(await joinTeam(ben, copiedCode)).toMatchObject({ id: team.id });
});

test('a pattern with an offset fills the member’s row a day later', async ({ openApp }) => {
  const team = await createTeam({ nameOnlyNames: ['Ben Carter'] });
  const roster = await createRoster(team);
  await team.manager.request('POST', `/teams/${team.id}/patterns`, {
    name: 'One in three',
    cycle: [team.shiftTypes.M.id, null, null],
    anchorDate: roster.startDate,
  });
  const page = await openApp(team.manager, team);
  await openStaffDetail(page, 'Ben Carter');

  await getRow(page, 'Duty pattern').click();
  await page.getByLabel('Pattern', { exact: true }).selectOption({ label: 'One in three' });
  await pressButton(page, 'Increase the delay');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await openTab(page, 'Roster');
  await pressButton(page, 'Apply patterns');

  await expectCell(page, 'Ben', 'Tuesday', 'Morning');
  await expectCell(page, 'Ben', 'Monday', 'no shift');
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

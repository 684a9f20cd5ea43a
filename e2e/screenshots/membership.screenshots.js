import { captureScene, createTeam, expect, openTab, pressButton, test } from '../support';
import { getRow, openStaffDetail } from '../support/staff';

test('membership: former members and a mistaken entry', async ({ openApp }) => {
  const team = await createTeam({
    staffNames: ['Ben Carter', 'Chloe Tan'],
    nameOnlyNames: ['Hnaa Sato'],
  });
  await team.staff[0].request('DELETE', `/teams/${team.id}/membership`);
  await team.manager.request('DELETE', `/teams/${team.id}/members/${team.members.Chloe.id}`);
  const page = await openApp(team.manager, team);
  await openTab(page, 'Staff');
  await expect(page.getByRole('heading', { name: 'Left' })).toBeVisible();
  await captureScene(page, 'list-former');

  await getRow(page, 'Ben Carter').click();
  await captureScene(page, 'detail-left');
  await pressButton(page, 'Block from rejoining');
  await captureScene(page, 'block');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await getRow(page, 'Hnaa Sato').click();
  await pressButton(page, 'More options');
  await captureScene(page, 'menu-deletable');
  await getRow(page, 'Delete entry').click();
  await captureScene(page, 'delete');

  const removedPage = await openApp(team.staff[1]);
  await expect(removedPage.getByText('You were removed from Ward 3')).toBeVisible();
  await captureScene(removedPage, 'picker-removed');
});

test('membership: a manager’s own row and departure', async ({ openApp }) => {
  const team = await createTeam({ plan: 'free', staffNames: ['Ben Carter'] });
  const page = await openApp(team.manager, team);
  await openStaffDetail(page, 'Amara Okafor');
  await captureScene(page, 'detail-manager');
  await pressButton(page, 'Back');
  await openTab(page, 'Team');
  await pressButton(page, 'Leave Ward 3');
  await captureScene(page, 'leave-only-manager');

  await team.manager.request('PATCH', `/teams/${team.id}/members/${team.members.Ben.id}`, {
    role: 'manager',
  });
  await team.manager.request('POST', `/teams/${team.id}/receipts`, {
    store: 'app_store',
    token: `dev-receipt:${team.id}`,
  });
  await page.reload();
  await openTab(page, 'Team');
  await pressButton(page, 'Leave Ward 3');
  await expect(page.getByText('Pro keeps renewing').first()).toBeVisible();
  await captureScene(page, 'leave-subscriber');
});

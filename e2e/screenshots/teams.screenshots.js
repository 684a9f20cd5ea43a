import {
  captureFormScenes,
  captureLoadingAndErrorScenes,
  captureOnlineAndOfflineScenes,
  captureScene,
  createTeam,
  createUser,
  expect,
  pressButton,
  test,
} from '../support';

test('teams: picker', async ({ openApp }) => {
  const ward = await createTeam({ nameOnlyNames: ['Ben Carter', 'Chloe Tan', 'Dev Patel'] });
  const cafe = await createTeam({ name: 'Harbour Cafe' });
  const home = await createTeam({
    name: 'St Bartholomew’s Residential and Nursing Care Home, East',
  });
  for (const { inviteCode } of [cafe, home])
    await ward.manager.request('POST', '/teams/join', { code: inviteCode });
  const page = await openApp(ward.manager, ward);

  await pressButton(page, 'Ward 3, switch team');
  await captureOnlineAndOfflineScenes(page, 'picker');
  await captureLoadingAndErrorScenes(page, 'picker', '**/teams', () =>
    expect(page.getByRole('heading', { name: 'Your teams' })).toBeVisible(),
  );
});

test('teams: join and create', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await expect(page.getByText('Start with a team')).toBeVisible();
  await captureScene(page, 'picker-empty');

  await pressButton(page, 'Join team');
  await page.getByLabel('Invite code').fill('k7m 4q0');
  await captureFormScenes(page, 'join', 'Join team');
  await pressButton(page, 'Join team');
  await expect(page.getByText('No team has that code')).toBeVisible();
  await captureScene(page, 'join-error');

  await pressButton(page, 'Back');
  await pressButton(page, 'Create team');
  await page.getByLabel('Team name').fill('Ward 3');
  await captureFormScenes(page, 'create', 'Create team');

  await pressButton(page, 'Back');
  await captureScene(page, 'create-discard');
});

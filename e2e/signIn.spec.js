import {
  createEmailAddress,
  createTeam,
  createUser,
  expect,
  openTab,
  pressButton,
  readSignInCode,
  test,
} from './support';

async function requestCode(page, email) {
  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Sign in');
  await expect(page.getByText('Check your email')).toBeVisible();
}

test('acceptance 1: a new user creates a team and becomes its manager', async ({ openApp }) => {
  const email = createEmailAddress();
  const page = await openApp();
  await requestCode(page, email);
  await page.getByLabel('6-digit code').fill(await readSignInCode(email));
  await page.getByLabel('Your name').fill('Amara Okafor');
  await pressButton(page, 'Continue');

  await pressButton(page, 'Create team');
  await page.getByLabel('Team name').fill('Ward 3');
  await pressButton(page, 'Create team');

  await expect(page.getByRole('button', { name: 'New roster' })).toBeVisible();
  await pressButton(page, 'Ward 3, switch team');
  await expect(page.getByRole('button', { name: /Ward 3.*Manager/ })).toBeVisible();
});

test('acceptance 2: a second user joins by invite code as staff', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(await createUser('Ben Carter'));

  await pressButton(page, 'Join team');
  await page.getByLabel('Invite code').fill(team.inviteCode);
  await pressButton(page, 'Join team');

  await expect(page.getByText('No published roster yet')).toBeVisible();
  await pressButton(page, 'Ward 3, switch team');
  await expect(page.getByRole('button', { name: /Ward 3.*Staff/ })).toBeVisible();
  const managerPage = await openApp(team.manager, team);
  await openTab(managerPage, 'Staff');
  await expect(managerPage.getByRole('button', { name: /^Ben Carter/ })).toBeVisible();
});

test('a demo login takes one tap', async ({ openApp }) => {
  const page = await openApp();

  await pressButton(page, /Demo account: Marco/);

  await expect(page.getByRole('button', { name: /Harbour Cafe/ })).toBeVisible();
});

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

test('signs in the same user with a capitalised address and a spaced code', async ({ openApp }) => {
  const { manager } = await createTeam();
  const page = await openApp();
  await requestCode(page, manager.email.toUpperCase());
  const code = await readSignInCode(manager.email);

  await page.getByLabel('6-digit code').fill(` ${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('button', { name: /Ward 3/ })).toBeVisible();
});

test('shows the retry message for a wrong code', async ({ openApp }) => {
  const email = createEmailAddress();
  const page = await openApp();
  await requestCode(page, email);
  const wrongCode = (await readSignInCode(email)) === '000000' ? '000001' : '000000';

  await page.getByLabel('6-digit code').fill(wrongCode);

  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
});

test('a demo login takes one tap', async ({ openApp }) => {
  const page = await openApp();

  await pressButton(page, /Demo account: Marco/);

  await expect(page.getByRole('button', { name: /Harbour Cafe/ })).toBeVisible();
});

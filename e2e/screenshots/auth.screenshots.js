import {
  captureFormScenes,
  captureScene,
  captureWriteScenes,
  createEmailAddress,
  expect,
  pressButton,
  readSignInCode,
  test,
} from '../support';

test('auth: sign-in', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByText('Fair rosters for small teams')).toBeVisible();
  await captureScene(page, 'sign-in');

  await page.getByLabel('Email').fill('amara');
  await pressButton(page, 'Sign in');
  await captureScene(page, 'sign-in-invalid');

  await page.getByLabel('Email').fill('amara@example.com');
  await captureWriteScenes(page, 'sign-in', 'Sign in');
  await page.context().setOffline(true);
  await pressButton(page, 'Sign in');
  await expect(page.getByText('Can’t reach Evenrota')).toBeVisible();
  await captureScene(page, 'sign-in-offline');
});

test('auth: code and name', async ({ openApp }) => {
  const email = createEmailAddress();
  const page = await openApp();
  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Sign in');
  await page.getByLabel('6-digit code').fill('0042');
  await captureFormScenes(page, 'code', 'Send a new code');

  const code = await readSignInCode(email);
  await page.getByLabel('6-digit code').fill(code === '004217' ? '004218' : '004217');
  await expect(page.getByText('We couldn’t sign you in')).toBeVisible();
  await captureScene(page, 'code-error');

  await page.getByLabel('6-digit code').fill(code);
  await page.getByLabel('Your name').fill('Amara Okafor');
  await captureFormScenes(page, 'name', 'Continue');
});

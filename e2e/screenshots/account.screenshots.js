import {
  captureFormScenes,
  captureLoadingAndErrorScenes,
  captureOnlineAndOfflineScenes,
  captureScene,
  pressButton,
  signInDemoUser,
  test,
} from '../support';

test('account: settings and dialogs', async ({ openApp }) => {
  const { user, team } = await signInDemoUser('elena', 'Ward 3');
  const page = await openApp(user, team);
  await captureLoadingAndErrorScenes(page, 'account', '**/me', async () => {
    await pressButton(page, 'Ward 3, switch team');
    await pressButton(page, 'Account');
  });
  await captureOnlineAndOfflineScenes(page, 'account');

  await pressButton(page, 'Sign out');
  await captureScene(page, 'sign-out');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Leave Ward 3');
  await captureFormScenes(page, 'leave-team', 'Leave team');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete account');
  await captureFormScenes(page, 'delete', 'Delete account');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Elena/);
  await captureFormScenes(page, 'edit-name', 'Save');
});

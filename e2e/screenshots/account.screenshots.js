import {
  captureLoadingAndErrorScenes,
  captureOfflineScene,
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
  await captureScene(page, 'account');
  await captureOfflineScene(page, 'account');

  for (const [name, buttonName] of [
    ['sign-out', 'Sign out'],
    ['leave-team', 'Leave Ward 3'],
    ['delete', 'Delete account'],
  ]) {
    await pressButton(page, buttonName);
    await captureScene(page, name);
    await pressButton(page, 'Cancel');
  }

  await pressButton(page, /^Elena/);
  await captureScene(page, 'edit-name');
});

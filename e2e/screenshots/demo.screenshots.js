// The demo teams, as the README's picture shows them.
import { captureScene, expect, pressButton, signInDemoUser, test } from '../support';

test('demo: the ward manager', async ({ openApp }) => {
  const { user, team } = await signInDemoUser('amara', 'Ward 3');
  const page = await openApp(user, team);
  await captureScene(page, 'roster');
  await pressButton(page, 'Check');
  await expect(page.getByRole('button', { name: 'Publish' })).toBeVisible();
  await captureScene(page, 'review');
});

test('demo: a nurse', async ({ openApp }) => {
  const { user, team } = await signInDemoUser('elena', 'Ward 3');
  const page = await openApp(user, team);
  await captureScene(page, 'my-shifts');
});

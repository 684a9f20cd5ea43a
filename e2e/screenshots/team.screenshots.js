import {
  captureFormScenes,
  captureLoadingAndErrorScenes,
  captureLoadingScene,
  captureOfflineScene,
  captureOnlineAndOfflineScenes,
  captureScene,
  createRoster,
  createTeam,
  expect,
  openTab,
  pressButton,
  publishRoster,
  SERVER_ERROR,
  signInDemoUser,
  test,
} from '../support';
import { pickTimeZone } from '../support/setup';

test('team: Pro plan and settings', async ({ openApp }) => {
  const { user, team } = await signInDemoUser('amara', 'Ward 3');
  const page = await openApp(user, team);
  await captureLoadingAndErrorScenes(page, 'team', `**/teams/${team.id}`, () =>
    openTab(page, 'Team'),
  );
  await captureScene(page, 'team-pro');
  await captureOfflineScene(page, 'team');

  await pressButton(page, 'Delete team');
  await captureFormScenes(page, 'delete', 'Delete team');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Time zone/);
  await pickTimeZone(page, 'Dublin');
  await captureFormScenes(page, 'settings', 'Save');
});

test('team: free plan and payment sheet', async ({ openApp }) => {
  const team = await createTeam({ plan: 'free' });
  await publishRoster(team, await createRoster(team, { rows: { Amara: 'M' } }));
  const page = await openApp(team.manager, team);
  await openTab(page, 'Team');
  await captureScene(page, 'team-free');

  await pressButton(page, 'Upgrade');
  await expect(page.getByText('Monthly')).toBeVisible();
  await captureOnlineAndOfflineScenes(page, 'payment');

  await pressButton(page, 'Restore purchase');
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await captureScene(page, 'payment-nothing-to-restore');

  await page.route('**/receipts', (route) => route.fulfill(SERVER_ERROR));
  for (const [name, buttonName, message] of [
    ['payment-cancelled', 'Cancel purchase', 'Purchase cancelled'],
    ['payment-failed', 'Fail purchase', 'The purchase didn’t go through'],
    ['payment-unconfirmed', 'Approve purchase', 'Paid, but not confirmed yet'],
  ]) {
    await pressButton(page.getByRole('dialog'), 'Upgrade');
    await pressButton(page, buttonName);
    await expect(page.getByText(message)).toBeVisible();
    await captureScene(page, name);
  }
});

test('team: a store that is slow, then offers nothing', async ({ openApp }) => {
  const team = await createTeam({ plan: 'free' });
  const page = await openApp(team.manager, team);
  const offer = await page.evaluateHandle(() => {
    const deferredOffer = Promise.withResolvers();
    window.evenrotaStandIns.billing.getOffer = () => deferredOffer.promise;
    return deferredOffer;
  });
  await openTab(page, 'Team');
  await pressButton(page, 'Upgrade');
  await captureLoadingScene(page, 'payment');

  await offer.evaluate(({ resolve }) => resolve(null));
  await captureScene(page, 'payment-unavailable');
});

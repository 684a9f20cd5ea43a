// The demo care home, as the README's picture shows it.
import { captureScene, expect, openTab, pressButton, signInDemoUser, test } from '../support';
import { selectView } from '../support/rosterGrid';

test('demo: the manager', async ({ openApp }) => {
  const { user, team } = await signInDemoUser('nadia', 'Elm House');
  const page = await openApp(user, team);
  await captureScene(page, 'roster');
  await pressButton(page, 'Check');
  await expect(page.getByRole('heading', { name: 'Fairness' })).toBeVisible();
  await captureScene(page, 'review');
  await pressButton(page, 'Back');

  await selectView(page, 'Month');
  await pressButton(page, 'Next roster');
  await pressButton(page, 'Auto-fill');
  await expect(page.getByRole('button', { name: 'Try another' })).toBeVisible();
  await captureScene(page, 'auto-fill');
  await pressButton(page, 'Close');

  await openTab(page, 'Team');
  await pressButton(page, /^Timesheet/);
  await pressButton(page, 'Previous month');
  await captureScene(page, 'timesheet');
});

test('demo: a nurse', async ({ openApp }) => {
  const { user, team } = await signInDemoUser('priya', 'Elm House');
  const page = await openApp(user, team);
  await pressButton(page, /show month$/);
  await captureScene(page, 'my-shifts');
});

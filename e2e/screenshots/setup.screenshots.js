import {
  captureLoadingAndErrorScenes,
  captureOfflineScene,
  captureScene,
  createTeam,
  getNextMonday,
  openTab,
  pressButton,
  SHIFT_TYPES,
  signInDemoUser,
  test,
} from '../support';
import { chooseOptions, pickTime } from '../support/setup';

const LONG_NAME = 'Waking night with medication round, east wing and the annexe';

async function openDemoWard(openApp) {
  const { user, team } = await signInDemoUser('amara', 'Ward 3');
  return openApp(user, team);
}

test('Setup tab', async ({ openApp }) => {
  const page = await openDemoWard(openApp);
  await captureLoadingAndErrorScenes(page, 'setup', '**/patterns', () => openTab(page, 'Setup'));
  await page.getByText('Duty patterns').waitFor();
  await captureScene(page, 'setup');
  await captureOfflineScene(page, 'setup');
});

test('first setup', async ({ openApp }) => {
  const team = await createTeam({ shiftTypes: {} });
  const page = await openApp(team.manager, team);
  await openTab(page, 'Setup');
  await captureScene(page, 'setup-empty');

  await pressButton(page, 'Choose a ready-made set');
  await captureScene(page, 'ready-made-shifts');
  await pressButton(page, 'Add 3 shifts');
  await page.getByText('Added Morning').waitFor();
  await captureScene(page, 'setup-no-patterns');

  await pressButton(page, /^Ready-made shifts/);
  await chooseOptions(page, 'Security');
  await captureScene(page, 'ready-made-shifts-skipped');
  await pressButton(page, 'Back');

  await pressButton(page, /^Ready-made patterns/);
  await captureScene(page, 'ready-made-patterns');
  await pressButton(page, 'Back');

  await pressButton(page, /^Evening/);
  await pressButton(page, 'Delete shift type');
  await captureScene(page, 'shift-type-delete');
});

test('shift type editor', async ({ openApp }) => {
  const page = await openDemoWard(openApp);
  await openTab(page, 'Setup');
  await pressButton(page, /^Night.*overnight/);
  await captureScene(page, 'shift-type');
  await pressButton(page, 'Delete shift type');
  await captureScene(page, 'shift-type-in-use');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add shift type');
  await pickTime(page, 'End', '09:00');
  await pressButton(page, 'Save shift type');
  await captureScene(page, 'shift-type-invalid');
  await pressButton(page, 'Increase people needed');
  await captureOfflineScene(page, 'shift-type');
});

test('people needed', async ({ openApp }) => {
  const page = await openDemoWard(openApp);
  await openTab(page, 'Setup');
  await pressButton(page, /^People needed/);
  const morning = page.getByRole('group', { name: 'Morning' });
  await morning.getByRole('checkbox', { name: 'Saturday' }).click();
  await morning.getByRole('checkbox', { name: 'Sunday' }).click();
  await captureScene(page, 'cover');
});

test('pattern editor', async ({ openApp }) => {
  const page = await openDemoWard(openApp);
  await openTab(page, 'Setup');
  await page
    .getByRole('button', { name: /, \d+ days, / })
    .first()
    .click();
  await captureScene(page, 'pattern');
  await pressButton(page, 'Delete pattern');
  await captureScene(page, 'pattern-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add pattern');
  await captureScene(page, 'pattern-new');
  await pressButton(page, 'Save pattern');
  await captureScene(page, 'pattern-invalid');
});

test('people on a pattern', async ({ openApp }) => {
  const page = await openDemoWard(openApp);
  await openTab(page, 'Setup');
  await page.getByRole('button', { name: 'Choose people' }).first().click();
  await page.getByRole('checkbox', { name: 'Amara' }).click();
  await captureScene(page, 'pattern-members');
  await captureOfflineScene(page, 'pattern-members');
});

test('long names and the longest cycle', async ({ openApp }) => {
  const longNight = { ...SHIFT_TYPES.N, name: LONG_NAME, start: '19:30', colour: 'violet' };
  const team = await createTeam({ shiftTypes: { ...SHIFT_TYPES, W: longNight } });
  const { M, W } = team.shiftTypes;
  await team.manager.request('POST', `/teams/${team.id}/patterns`, {
    name: LONG_NAME,
    cycle: Array(14).fill([M.id, M.id, W.id, W.id, null, null]).flat(),
    anchorDate: getNextMonday(),
  });
  const page = await openApp(team.manager, team);
  await openTab(page, 'Setup');
  await captureScene(page, 'setup-long');

  await pressButton(page, /, 84 days, /);
  await chooseOptions(page, 'Day 35, Off', 'Evening');
  await captureScene(page, 'pattern-long');
});

test('share sheet', async ({ openApp }) => {
  const page = await openDemoWard(openApp);
  await pressButton(page, 'More options');
  await pressButton(page, 'Share published version');
  await captureScene(page, 'share');
});

import {
  captureFormScenes,
  captureLoadingAndErrorScenes,
  captureOfflineScene,
  captureOnlineAndOfflineScenes,
  captureScene,
  captureWriteScenes,
  createTeam,
  expect,
  getNextMonday,
  openTab,
  pressButton,
  SHIFT_TYPES,
  signInDemoUser,
  test,
} from '../support';
import { chooseOptions, pickTime } from '../support/setup';
import { getRow, openStaffDetail } from '../support/staff';

const LONG_NAME = 'Waking night with medication round, east wing and the annexe';

async function openDemoWard(openApp) {
  const { user, team } = await signInDemoUser('amara', 'Ward 3');
  return openApp(user, team);
}

test('Setup tab', async ({ openApp }) => {
  const page = await openDemoWard(openApp);
  await captureLoadingAndErrorScenes(page, 'setup', '**/patterns', () => openTab(page, 'Setup'));
  await page.getByText('Duty patterns').waitFor();
  await captureOnlineAndOfflineScenes(page, 'setup');
});

test('first setup', async ({ openApp }) => {
  const team = await createTeam({ shiftTypes: {} });
  const page = await openApp(team.manager, team);
  await openTab(page, 'Setup');
  await captureScene(page, 'setup-empty');

  await pressButton(page, 'Choose a ready-made set');
  await captureFormScenes(page, 'ready-made-shifts', 'Add 3 shifts');
  await pressButton(page, 'Add 3 shifts');
  await page.getByText('Added Morning').waitFor();
  await captureScene(page, 'setup-no-patterns');

  await pressButton(page, /^Ready-made shifts/);
  await chooseOptions(page, 'Security');
  await captureScene(page, 'ready-made-shifts-skipped');
  await pressButton(page, 'Back');

  await pressButton(page, /^Ready-made patterns/);
  await captureOnlineAndOfflineScenes(page, 'ready-made-patterns');
  await pressButton(page, 'Back');

  await pressButton(page, /^Evening/);
  await pressButton(page, 'Delete shift type');
  await captureFormScenes(page, 'shift-type-delete', 'Delete');
});

test('a pattern before any shift type', async ({ openApp }) => {
  const team = await createTeam({ shiftTypes: {} });
  const page = await openApp(team.manager, team);
  await openStaffDetail(page, 'Amara');
  await getRow(page, 'Duty pattern').click();
  await pressButton(page, 'New pattern');
  await expect(page.getByText('Add shift types first')).toBeVisible();
  await captureScene(page, 'pattern-no-shift-types');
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
  await page.getByLabel('Name', { exact: true }).fill('Day');
  await pickTime(page, 'End', '17:00');
  await captureWriteScenes(page, 'shift-type', 'Save shift type');
});

test('people needed', async ({ openApp }) => {
  const page = await openDemoWard(openApp);
  await openTab(page, 'Setup');
  await pressButton(page, /^People needed/);
  const morning = page.getByRole('group', { name: 'Morning' });
  await morning.getByRole('checkbox', { name: 'Saturday' }).click();
  await morning.getByRole('checkbox', { name: 'Sunday' }).click();
  await pressButton(morning, 'Increase people needed');
  await captureFormScenes(page, 'cover', 'Save');
});

test('stale setup forms', async ({ openApp }) => {
  const team = await createTeam();
  const updateMorning = (body) =>
    team.manager.request('PATCH', `/teams/${team.id}/shift-types/${team.shiftTypes.M.id}`, body);
  const page = await openApp(team.manager, team);
  await openTab(page, 'Setup');
  await pressButton(page, /^People needed/);
  await pressButton(page.getByRole('group', { name: 'Morning' }), 'Increase people needed');
  await updateMorning({ requiredCounts: [0, 0, 0, 0, 0, 0, 3] });
  await pressButton(page, 'Save');
  await expect(page.getByText('Changed to 3 on Saturday')).toBeVisible();
  await captureScene(page, 'cover-stale');
  await pressButton(page, 'Save');

  await pressButton(page, /^Morning/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Opening');
  await pickTime(page, 'Start', '06:00');
  await updateMorning({ name: 'Early', start: '06:30' });
  await pressButton(page, 'Save shift type');
  await expect(page.getByText('Changed to Early')).toBeVisible();
  await captureScene(page, 'shift-type-stale');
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
  await captureFormScenes(page, 'pattern-delete', 'Delete');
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
  await captureFormScenes(page, 'pattern-members', 'Save');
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
  await captureFormScenes(page, 'pattern-long', 'Save pattern');
});

test('share sheet', async ({ openApp }) => {
  const page = await openDemoWard(openApp);
  await pressButton(page, 'More options');
  await pressButton(page, 'Share published version');
  await captureScene(page, 'share');

  await page.evaluate(() => {
    window.evenrotaStandIns.sharing.shareText = () =>
      Promise.reject(new Error('injected by the test'));
  });
  await pressButton(page, /^Text for a chat/);
  await expect(page.getByText('Couldn’t share that')).toBeVisible();
  await captureScene(page, 'share-error');
});

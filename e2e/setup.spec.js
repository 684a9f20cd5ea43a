import {
  createRoster,
  createTeam,
  expect,
  getNextMonday,
  openTab,
  pressButton,
  restartAppAt,
  startTapCounter,
  test,
} from './support';
import { chooseOptions, pickTime } from './support/setup';

const PASTED_NAMES = `Ben Carter
  Chloe Tan

Dev Patel\t
Elena Rossi
Farid Haddad
Grace Mensah
Hana Sato
Zoë Šimek
`;

async function listRecords(team, path) {
  const responseBody = await team.manager.request('GET', `/teams/${team.id}/${path}`);
  return Object.values(responseBody)[0];
}

async function openSetup(openApp, team) {
  const page = await openApp(team.manager, team);
  await openTab(page, 'Setup');
  return page;
}

test('acceptance 3: Night 22:00–06:00 is saved as 8 hours and shown as overnight', async ({
  openApp,
}) => {
  const team = await createTeam({ shiftTypes: {} });
  const page = await openSetup(openApp, team);

  await pressButton(page, 'Add shift type');
  await page.getByRole('textbox', { name: 'Name' }).fill('Night');
  await pickTime(page, 'Start', '22:00');
  await pickTime(page, 'End', '06:00');
  await pressButton(page, 'Save shift type');

  await expect(page.getByRole('button', { name: /^Night/ })).toContainText(
    '22:00 – 06:00 · 8 h · overnight',
  );
  expect(await listRecords(team, 'shift-types')).toMatchObject([
    { name: 'Night', start: '22:00', end: '06:00', category: 'night' },
  ]);
});

test('a pattern takes one tap a day', async ({ openApp }) => {
  const team = await createTeam();
  const { M, E, N } = team.shiftTypes;
  const page = await openSetup(openApp, team);
  await pressButton(page, 'Add pattern');
  await page.getByRole('textbox', { name: 'Name' }).fill('Forward rotation');
  const getTapCount = await startTapCounter(page);

  await chooseOptions(page, 'Morning', 'Morning', 'Evening', 'Night', 'Off', 'Off');
  const tapCount = await getTapCount();
  await pressButton(page, 'Save pattern');

  await expect(page.getByRole('button', { name: 'Forward rotation, 6 days' })).toBeVisible();
  expect(tapCount).toBe(6);
  expect(await listRecords(team, 'patterns')).toMatchObject([
    { cycle: [M.id, M.id, E.id, N.id, null, null] },
  ]);
});

test('a pattern takes its people with one tap each', async ({ openApp }) => {
  const team = await createTeam({ nameOnlyNames: ['Ben Carter', 'Chloe Tan'] });
  const page = await openSetup(openApp, team);
  await pressButton(page, /^No patterns yet/);
  await pressButton(page, /^Weekdays/);
  await pressButton(page, 'Save pattern');

  await pressButton(page, /^Choose people/);
  for (const name of ['Ben', 'Chloe']) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Save');

  await expect(page.getByText('7 days · 2 people')).toBeVisible();
});

test('a shift type can be deleted once its pattern is gone', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openSetup(openApp, team);
  await pressButton(page, /^Ready-made patterns/);
  await chooseOptions(page, 'Night');
  await pressButton(page, /^4 on, 4 off/);
  await pressButton(page, 'Save pattern');

  await pressButton(page, /^Night/);
  await pressButton(page, 'Delete shift type');
  await expect(page.getByText('The pattern “4 on, 4 off (Night)” uses')).toBeVisible();
  await pressButton(page, 'Open pattern');
  await pressButton(page, 'Delete pattern');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete shift type');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('button', { name: /^Evening/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Night/ })).toHaveCount(0);
});

test('a ready-made set is saved with its cover', async ({ openApp }) => {
  const team = await createTeam({ shiftTypes: {} });
  const page = await openSetup(openApp, team);

  await pressButton(page, 'Choose a ready-made set');
  await chooseOptions(page, 'Security');
  await pressButton(page, 'Add 2 shifts');

  await expect(page.getByRole('button', { name: /^Night/ })).toContainText('12 h · overnight');
  await expect(page.getByRole('button', { name: /^People needed/ })).toContainText(
    '19 shifts a week · 228 h',
  );
});

test('Auto-fill runs as soon as the people needed are set', async ({ openApp }) => {
  const team = await createTeam({ nameOnlyNames: ['Ben Carter', 'Chloe Tan'] });
  await createRoster(team);
  const page = await openApp(team.manager, team);
  await pressButton(page, 'Auto-fill');
  await pressButton(page, 'Set people needed');

  await pressButton(page.getByRole('group', { name: 'Morning' }), 'Increase people needed');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Keep 7 shifts' })).toBeVisible();
});

test('a new manager with 8 pasted names publishes a fully assigned week in 13 taps', async ({
  openApp,
}) => {
  const team = await createTeam({ plan: 'free', shiftTypes: {} });
  const page = await openApp(team.manager, team);
  // On a Monday a first roster starts that day, and Auto-fill skips shifts that have started.
  await restartAppAt(page, team, getNextMonday(), '00:00');
  const getTapCount = await startTapCounter(page);

  await pressButton(page, /^Add shift types/);
  await pressButton(page, 'Add 3 shifts');
  await pressButton(page, /^Add your staff/);
  await page.getByRole('textbox', { name: 'Names' }).click();
  await page.keyboard.insertText(PASTED_NAMES);
  await pressButton(page, 'Add 8 people');
  await pressButton(page, 'New roster');
  await chooseOptions(page, '1');
  await pressButton(page, 'Create roster');
  await pressButton(page, 'Auto-fill');
  await pressButton(page, 'Keep 33 shifts');
  await pressButton(page, /^Check/);
  await expect(page.getByText('No conflicts or gaps')).toBeVisible();
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish now');

  await expect(page.getByText('Version 1 is published')).toBeVisible();
  expect(await getTapCount()).toBe(13);
  const [{ snapshot }] = await listRecords(team, 'publication/latest');
  expect(snapshot.assignments).toHaveLength(33);
  expect(new Set(snapshot.assignments.map(({ membershipId }) => membershipId)).size).toBe(8);
});

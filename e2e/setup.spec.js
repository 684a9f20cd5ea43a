import {
  createTeam,
  expect,
  getNextMonday,
  openTab,
  pressButton,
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

function getTeamResource(team, path) {
  return team.manager.request('GET', `/teams/${team.id}/${path}`);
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
  const { shiftTypes } = await getTeamResource(team, 'shift-types');
  expect(shiftTypes).toMatchObject([
    { name: 'Night', start: '22:00', end: '06:00', category: 'night' },
  ]);
});

test('two managers’ changes to the people needed on different days are both kept', async ({
  openApp,
}) => {
  const team = await createTeam();
  const page = await openSetup(openApp, team);
  await pressButton(page, /^People needed/);
  const morning = page.getByRole('group', { name: 'Morning' });
  await morning.getByRole('checkbox', { name: 'Tuesday' }).click();
  await pressButton(morning, 'Increase people needed');
  await team.manager.request('PATCH', `/teams/${team.id}/shift-types/${team.shiftTypes.M.id}`, {
    requiredCounts: [0, 0, 0, 0, 0, 0, 3],
  });

  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^People needed/ })).toContainText('4 shifts');
  const { shiftTypes } = await getTeamResource(team, 'shift-types');
  const { requiredCounts } = shiftTypes.find(({ name }) => name === 'Morning');
  expect(requiredCounts).toEqual([0, 0, 1, 0, 0, 0, 3]);
});

test('a new manager with 8 pasted names publishes a fully assigned week in 13 taps', async ({
  openApp,
}) => {
  const team = await createTeam({ plan: 'free', shiftTypes: {} });
  // On a Monday a first roster starts that day, and Auto-fill skips shifts that have started.
  const clock = { date: getNextMonday(), time: '00:00' };
  const page = await openApp(team.manager, team, { clock });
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
  const { publications } = await getTeamResource(team, 'publication/latest');
  expect(publications).toHaveLength(1);
  const [{ snapshot }] = publications;
  expect(snapshot.assignments).toHaveLength(33);
  expect(new Set(snapshot.assignments.map(({ membershipId }) => membershipId)).size).toBe(8);
});

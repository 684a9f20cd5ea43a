import { addCalendarDays } from '../../src/utils/time/dates';
import {
  captureScene,
  createRoster,
  createTeam,
  getNextMonday,
  openTab,
  pressButton,
  SHIFT_TYPES,
  test,
} from '../support';
import { chooseShift, getCell } from '../support/rosterGrid';

const SPLIT = {
  ...SHIFT_TYPES.E,
  name: 'Split',
  colour: 'pink',
  start: '11:00',
  breakStart: '15:00',
  breakMinutes: 180,
};
const OTHER_NAMES = [
  'Opening',
  'Brunch',
  'Kitchen prep',
  'Deliveries',
  'Bar',
  'Twilight',
  'Closing',
  'Stocktake and ordering',
];
const OTHER_COLOURS = ['sky', 'green', 'violet', 'coral'];

/** Morning needs two people, one of them a keyholder, which only Ben is. */
async function createCafe(otherShiftTypes) {
  const team = await createTeam({
    name: 'Harbour Cafe',
    nameOnlyNames: ['Ben Carter', 'Chloe Tan', 'Dev Patel'],
    shiftTypes: {
      ...SHIFT_TYPES,
      E: { ...SHIFT_TYPES.E, start: '14:30' },
      S: SPLIT,
      ...otherShiftTypes,
    },
  });
  const request = (method, path, body) =>
    team.manager.request(method, `/teams/${team.id}/${path}`, body);
  const { id: skillId } = await request('POST', 'skills', { name: 'Keyholder' });
  await request('PATCH', `members/${team.members.Ben.id}`, {
    skillIds: [skillId],
    weeklyHoursTarget: 32,
  });
  await request('PATCH', `shift-types/${team.shiftTypes.M.id}`, {
    breakMinutes: 30,
    requiredCounts: Array(7).fill(2),
    skillMinimums: [{ skillId, count: 1 }],
  });
  await createRoster(team, {
    startDate: addCalendarDays(getNextMonday(), -35),
    weeks: 4,
    rows: { Dev: '-'.repeat(21) + 'EEEEE' },
  });
  await createRoster(team, { rows: { Ben: 'ME-SS', Chloe: 'SMMM-E', Dev: 'N' } });
  return team;
}

test('Edit shift', async ({ openApp }) => {
  const team = await createCafe();
  const page = await openApp(team.manager, team);

  await getCell(page, 'Ben', 'Monday').click();
  await pressButton(page, 'Edit shift');
  await pressButton(page, 'Start 1 h later');
  await page.getByRole('textbox', { name: 'Note' }).fill('Back from the course by 8');
  await captureScene(page, 'edit-shift');
  await page.getByRole('radio', { name: 'Other break' }).click();
  await page.getByRole('textbox', { name: 'Break in minutes' }).fill('450');
  await captureScene(page, 'edit-shift-invalid-break');
  await page.getByRole('switch', { name: 'Split shift' }).click();
  await captureScene(page, 'edit-shift-split');
  await pressButton(page, 'Save');
  await getCell(page, 'Ben', 'Monday').click();
  await captureScene(page, 'assign-edited-shift');
  await pressButton(page, 'Move or swap');
  await captureScene(page, 'move');
});

test('skills in the Assign sheet, copying and a split shift type', async ({ openApp }) => {
  const team = await createCafe();
  const page = await openApp(team.manager, team);

  await chooseShift(page, 'Ben', 'Wednesday', 'Morning');
  await captureScene(page, 'assign-supplies-skill');
  await pressButton(page, 'Cancel');
  await chooseShift(page, 'Ben', 'Monday', 'Night');
  await captureScene(page, 'assign-removes-skill');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'More options');
  await pressButton(page, 'Copy an earlier week');
  await captureScene(page, 'copy-week');
  await pressButton(page, /^Copy \d/);
  await openTab(page, 'Setup');
  await pressButton(page, /^Split/);
  await captureScene(page, 'split-shift-type');
});

test('the Assign sheet with 12 shift types', async ({ openApp }) => {
  const team = await createCafe(
    OTHER_NAMES.map((name, index) => ({
      ...SHIFT_TYPES.E,
      name,
      start: `${10 + index}:00`,
      colour: OTHER_COLOURS[index % OTHER_COLOURS.length],
    })),
  );
  const page = await openApp(team.manager, team);

  await chooseShift(page, 'Ben', 'Sunday', 'Brunch');
  await captureScene(page, 'assign-12-shift-types');
});

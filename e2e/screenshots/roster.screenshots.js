import { addCalendarDays } from '../../src/utils/time/dates';
import {
  addDayNote,
  assignShifts,
  captureFormScenes,
  captureLoadingAndErrorScenes,
  captureOnlineAndOfflineScenes,
  captureScene,
  createRoster,
  createTeam,
  expect,
  getNextMonday,
  openTab,
  pressButton,
  publishRoster,
  SHIFT_TYPES,
  test,
} from '../support';
import { chooseShift, getCell } from '../support/rosterGrid';

const DAY_NOTE = 'Fire drill at 10:00. Meet in the car park.';
const LONG_PRESS_MS = 1000;
const LONG_NAME = 'Maximiliana-Alexandrina Featherstonehaugh-Cholmondeley Smyth';

function requireDaily(shiftType, count) {
  return { ...shiftType, requiredCounts: Array(7).fill(count) };
}

/** A published week with later edits, leave, a note, a gap and each kind of conflict. */
async function createWard() {
  const team = await createTeam({
    staffNames: ['Ben Carter', 'Elena Rossi'],
    nameOnlyNames: ['Chloe Tan', 'Dev Patel', 'Farid Haddad', 'Grace Lund'],
    shiftTypes: {
      M: requireDaily(SHIFT_TYPES.M, 2),
      E: requireDaily(SHIFT_TYPES.E, 1),
      N: requireDaily(SHIFT_TYPES.N, 1),
    },
  });
  const { manager, members } = team;
  const monday = addCalendarDays(getNextMonday(), -7);
  const addRecord = (resource, name, fields) =>
    manager.request('POST', `/teams/${team.id}/${resource}`, {
      membershipId: members[name].id,
      ...fields,
    });
  const addLeave = (name, firstDayIndex, lastDayIndex, fields) =>
    addRecord('leave', name, {
      startDate: addCalendarDays(monday, firstDayIndex),
      endDate: addCalendarDays(monday, lastDayIndex),
      type: 'annual',
      ...fields,
    });

  const targets = { Amara: 40, Ben: 40, Chloe: 24, Dev: 37.5, Elena: 32, Farid: 40, Grace: 8 };
  for (const [name, weeklyHoursTarget] of Object.entries(targets)) {
    await manager.request('PATCH', `/teams/${team.id}/members/${members[name].id}`, {
      weeklyHoursTarget,
    });
  }
  const previousRoster = await createRoster(team, {
    startDate: addCalendarDays(monday, -14),
    weeks: 2,
    rows: { Elena: '-----M------M' },
  });
  await publishRoster(team, previousRoster);
  const roster = await createRoster(team, {
    startDate: monday,
    weeks: 4,
    rows: {
      Amara: 'MMMM--E',
      Ben: 'NN--NNN',
      Chloe: 'EE',
      Dev: 'M-MMMM',
      Elena: '--NN',
      Farid: '-MEE-EM',
    },
  });
  const publication = await publishRoster(team, roster);
  await team.staff[0].request('POST', `/publications/${publication.id}/ack`);
  await assignShifts(team, roster, { Elena: '----E-M', Grace: '----M' });
  await addDayNote(team, roster, addCalendarDays(monday, 2), DAY_NOTE);
  await addLeave('Chloe', 2, 4);
  await addLeave('Dev', 0, 1, { type: 'sick' });
  await addLeave('Grace', 3, 4, { status: 'requested' });
  await addRecord('availability', 'Elena', {
    weekday: 6,
    from: '07:00',
    to: '15:00',
    kind: 'preferred',
  });
  await addRecord('availability', 'Elena', {
    weekday: 5,
    from: '08:00',
    to: '12:00',
    kind: 'unavailable',
  });
  await createRoster(team, { startDate: addCalendarDays(monday, 28) });
  return { ...team, roster };
}

async function captureDialog(page, name, captureScenes = captureScene) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScenes(page, name);
  await pressButton(page, 'Cancel');
}

test('week grid', async ({ openApp }) => {
  const team = await createWard();
  const page = await openApp(team.manager, team);
  await captureOnlineAndOfflineScenes(page, 'grid');
  await pressButton(page, 'Next week');
  await captureScene(page, 'grid-next-week');
  await pressButton(page, 'Previous week');

  await pressButton(page, 'Quick assign');
  await page.getByRole('radio', { name: 'Night' }).click();
  await captureOnlineAndOfflineScenes(page, 'quick-assign');

  await page.route(/\/(me|teams|rosters)\b/, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Showing published version 1.')).toBeVisible();
  await captureScene(page, 'published-offline');
  await page.unrouteAll();

  await captureLoadingAndErrorScenes(page, 'grid', '**/members');
  await captureLoadingAndErrorScenes(page, 'rosters', '**/rosters?*');
});

test('unsaved edits', async ({ openApp }) => {
  const team = await createWard();
  const page = await openApp(team.manager, team);
  await page.route('**/assignments', (route) => route.fulfill({ status: 500 }));
  await pressButton(page, 'Next week');
  await pressButton(page, 'Same as last week');
  await chooseShift(page, 'Grace', 'Monday', 'Evening');
  await pressButton(page, 'Save');
  await pressButton(page, /^Monday/);
  await pressButton(page, 'Add note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Inspection at 10:00.');
  await pressButton(page, 'Save');
  await page.getByRole('radio', { name: 'Week', exact: true }).click();
  await expect(page.getByText('Not saved · Retry')).toBeVisible();
  await captureScene(page, 'not-saved');
  await openTab(page, 'Team');
  await pressButton(page, 'Account');
  await pressButton(page, 'Sign out');
  await captureDialog(page, 'sign-out-not-saved');

  await page.route(/\/(me|teams|rosters|healthz)\b/, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(/roster changes are waiting/)).toBeVisible();
  await captureScene(page, 'not-saved-offline');

  await assignShifts(team, team.roster, { Ben: '-------M', Grace: '-------N' });
  await addDayNote(team, team.roster, getNextMonday(), 'Closed until noon.');
  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('Someone else changed that note first.')).toBeVisible();
  await captureScene(page, 'failed-edits-notice');
  await pressButton(page, 'Show');
  await expect(page.getByRole('button', { name: /^Apply the other/ })).toBeVisible();
  await captureScene(page, 'failed-edits');
});

test('Off sick with the free publish used', async ({ openApp }) => {
  const team = await createTeam({ plan: 'free', staffNames: ['Ben Carter', 'Chloe Tan'] });
  await publishRoster(team, await createRoster(team, { rows: { Ben: 'N' } }));
  const page = await openApp(team.manager, team);

  await getCell(page, 'Ben', 'Monday').click();
  await pressButton(page, 'Off sick');
  await expect(page.getByText('Staff won’t see this change')).toBeVisible();
  await captureScene(page, 'off-sick-no-publish');

  await page.getByRole('checkbox', { name: /^Then let/ }).click();
  await pressButton(page, 'Give to Chloe');
  await pressButton(page, 'More options');
  await pressButton(page, 'Discard changes');
  await captureDialog(page, 'discard-sick-call');
});

test('Assign sheet', async ({ openApp }) => {
  const team = await createWard();
  const page = await openApp(team.manager, team);

  await chooseShift(page, 'Elena', 'Saturday', 'Morning');
  await captureDialog(page, 'assign-warning');
  await getCell(page, 'Ben', 'Friday').click();
  await captureDialog(page, 'assign-filled', captureOnlineAndOfflineScenes);
  await chooseShift(page, 'Elena', 'Friday', 'Morning');
  await captureDialog(page, 'assign-double-booking');
  await getCell(page, 'Chloe', 'Thursday').click();
  await captureDialog(page, 'assign-leave');
});

test('menus and dialogs', async ({ openApp }) => {
  const team = await createWard();
  const page = await openApp(team.manager, team);

  await pressButton(page, 'More options');
  await captureOnlineAndOfflineScenes(page, 'menu');
  await pressButton(page, 'Discard changes');
  await captureDialog(page, 'discard', captureOnlineAndOfflineScenes);

  await page.getByRole('button', { name: /^Ben Carter/ }).click({ delay: LONG_PRESS_MS });
  await captureOnlineAndOfflineScenes(page, 'member-menu');
  await pressButton(page, 'Clear row');
  await captureDialog(page, 'clear', captureOnlineAndOfflineScenes);

  await pressButton(page, /choose a roster$/);
  await captureOnlineAndOfflineScenes(page, 'roster-list');
  await pressButton(page, /^Delete the roster/);
  await captureFormScenes(page, 'delete-roster', 'Delete');
});

test('day view and note', async ({ openApp }) => {
  const team = await createWard();
  const page = await openApp(team.manager, team);

  await pressButton(page, /^Saturday/);
  await captureScene(page, 'day-gap');
  await page.getByRole('radio', { name: 'Wednesday' }).click();
  await captureOnlineAndOfflineScenes(page, 'day');
  await pressButton(page, 'Edit note');
  await captureOnlineAndOfflineScenes(page, 'day-note');

  const date = addCalendarDays(team.roster.startDate, 2);
  await team.manager.request('PATCH', `/rosters/${team.roster.id}/assignments`, {
    noteChanges: [{ date, expectedText: DAY_NOTE, text: 'Fire drill cancelled.' }],
  });
  await page.getByRole('textbox', { name: 'Note' }).fill('Fire drill at 11:00.');
  await pressButton(page, 'Save');
  await expect(page.getByText('Someone else saved this note first')).toBeVisible();
  await captureScene(page, 'day-note-refused');
});

test('first roster', async ({ openApp }) => {
  const team = await createTeam({ plan: 'free', shiftTypes: {} });
  const page = await openApp(team.manager, team);
  await captureOnlineAndOfflineScenes(page, 'empty');

  await pressButton(page, 'New roster');
  await captureFormScenes(page, 'new-roster', 'Create roster');
  await pressButton(page, 'Create roster');
  await expect(getCell(page, 'Amara', 'Monday')).toBeVisible();
  await captureScene(page, 'grid-empty');

  await getCell(page, 'Amara', 'Monday').click();
  await captureDialog(page, 'no-shift-types');
  await pressButton(page, /^Monday/);
  await captureScene(page, 'day-empty');
});

test('a render error', async ({ openApp }) => {
  const team = await createWard();
  const page = await openApp(team.manager, team);
  await page.route('**/members', (route) =>
    route.fulfill({ json: { members: [{ active: true }] } }),
  );
  await page.reload();
  await expect(page.getByText('Evenrota hit an unexpected problem')).toBeVisible();
  await captureScene(page, 'crash');
});

test('200 people, long names, many shift types and a 12-hour clock', async ({ openApp }) => {
  const buildShiftType = (name, start, end, colour) =>
    requireDaily({ name, start, end, colour, category: 'other' }, 20);
  const numberedNames = Array.from({ length: 196 }, (_, index) => `Nurse${index + 1}`);
  const team = await createTeam({
    name: LONG_NAME,
    timeZone: 'America/New_York',
    nameOnlyNames: [LONG_NAME, 'Amara Diallo', 'Christopher Lee', ...numberedNames],
    shiftTypes: {
      ...SHIFT_TYPES,
      I: buildShiftType('Middle', '10:00', '22:00', 'sky'),
      L: buildShiftType('Long day', '07:30', '19:45', 'green'),
      T: buildShiftType(LONG_NAME, '12:30', '23:00', 'pink'),
    },
  });
  const rows = numberedNames.map((name, index) => [name, 'MILT-E-N-MILT-E-'.substr(index % 9, 7)]);
  await createRoster(team, { rows: { ...Object.fromEntries(rows), Christopher: 'LLL-TT' } });
  const page = await openApp(team.manager, team);
  await page.evaluate(() => {
    window.localStorage.setItem(
      'evenrota.preferences',
      JSON.stringify({ state: { clockFormat: '12h' }, version: 0 }),
    );
  });
  await page.reload();
  await expect(getCell(page, 'Christopher', 'Monday')).toBeVisible();
  await captureScene(page, 'large');

  await pressButton(page, 'Cover by shift');
  await captureScene(page, 'large-cover');
  await chooseShift(page, 'Maximiliana-Alexandrina', 'Monday', 'Long day');
  await captureDialog(page, 'large-assign');
  await pressButton(page, 'Quick assign');
  await captureScene(page, 'large-quick-assign');
});

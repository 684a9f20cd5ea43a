import { addCalendarDays } from '../../src/utils/time/dates';
import {
  assignShifts,
  captureLoadingAndErrorScenes,
  captureOnlineAndOfflineScenes,
  captureScene,
  createRoster,
  createTeam,
  getNextMonday,
  openTab,
  pressButton,
  publishRoster,
  restartAppAt,
  SHIFT_TYPES,
  signInDemoUser,
  test,
} from '../support';
import { STAFF_NAMES } from '../support/careHome';
import { selectView } from '../support/rosterGrid';

const ROSTER_DAYS = 28;

function getDate(dayIndex) {
  return addCalendarDays(getNextMonday(), dayIndex);
}

/** Gives every member `cycle` for four weeks, each starting a day later in it. */
function createCyclicRoster(team, cycle) {
  const rows = Object.keys(team.members).map((name, index) => [
    name,
    cycle.slice(index % cycle.length).padEnd(ROSTER_DAYS, cycle),
  ]);
  return createRoster(team, { weeks: 4, rows: Object.fromEntries(rows) });
}

/** 24 people in three skills, on long days and nights that each need a nurse. */
async function createSkilledTeam() {
  const longShift = { breakMinutes: 60, requiredCounts: Array(7).fill(6) };
  const team = await createTeam({
    name: 'Elm House',
    staffNames: STAFF_NAMES.slice(0, 1),
    nameOnlyNames: [...STAFF_NAMES.slice(1), 'Yasmin Christodoulou-Whitaker'],
    shiftTypes: {
      D: { ...SHIFT_TYPES.M, ...longShift, name: 'Day', start: '08:00', end: '20:00' },
      N: { ...SHIFT_TYPES.N, ...longShift, start: '20:00', end: '08:00' },
    },
  });
  const requestTeam = (method, path, body) =>
    team.manager.request(method, `/teams/${team.id}${path}`, body);
  const names = ['Nurse', 'Senior carer', 'Carer'];
  const { skills } = await requestTeam('POST', '/skills/batch', { names });
  const members = Object.fromEntries(Object.entries(team.members).sort());
  for (const [index, { id }] of Object.values(members).entries()) {
    const skillIds = [skills[Math.min(Math.floor(index / 6), 2)].id];
    await requestTeam('PATCH', `/members/${id}`, {
      skillIds,
      weeklyHoursTarget: 38.5,
      hourlyRate: 1500,
    });
  }
  for (const { id } of Object.values(team.shiftTypes)) {
    const skillMinimums = [{ skillId: skills[0].id, count: 1 }];
    await requestTeam('PATCH', `/shift-types/${id}`, { skillMinimums });
  }
  return { ...team, members, requestTeam };
}

/** A published roster whose second week has every kind of mark. */
async function createCareHome() {
  const team = await createSkilledTeam();
  const { manager, members, shiftTypes, requestTeam } = team;
  const roster = await createCyclicRoster(team, 'DDNN----');
  const { assignments } = await manager.request('GET', `/rosters/${roster.id}`);
  const editShifts = (name, firstDayIndex, lastDayIndex, fields) =>
    manager.request('PATCH', `/rosters/${roster.id}/assignments`, {
      changes: assignments
        .filter(({ membershipId }) => membershipId === members[name].id)
        .filter(({ date }) => getDate(firstDayIndex) <= date && date <= getDate(lastDayIndex))
        .map((cell) => ({ ...cell, expectedShiftTypeId: cell.shiftTypeId, ...fields })),
    });
  const addDateEntry = (name, dayIndex, kind, shiftTypeIds = []) =>
    requestTeam('PATCH', '/date-availability', {
      membershipId: members[name].id,
      value: { kind, shiftTypeIds },
      dates: [{ date: getDate(dayIndex) }],
    });
  const addLeave = (name, firstDayIndex, lastDayIndex, status) =>
    requestTeam('POST', '/leave', {
      membershipId: members[name].id,
      startDate: getDate(firstDayIndex),
      endDate: getDate(lastDayIndex),
      type: 'annual',
      status,
    });

  await editShifts('Amara', 8, 8, { details: { start: '11:00', note: 'Dentist first' } });
  await editShifts('Ivan', 8, 8, { details: { breakStart: '12:00', breakMinutes: 240 } });
  await editShifts('Hana', 21, 27, { shiftTypeId: null });
  await addLeave('Hana', 21, 27);
  await addLeave('Dev', 10, 12);
  await addLeave('Chloe', 12, 13, 'requested');
  await editShifts('Grace', 0, 9, { shiftTypeId: null });
  await requestTeam('PATCH', `/members/${members.Grace.id}`, { startDate: getDate(10) });
  await requestTeam('PATCH', `/special-dates/${getDate(11)}`, {
    name: 'Founders’ Day',
    isPublicHoliday: true,
  });
  await addDateEntry('Amara', 12, 'unavailable');
  await addDateEntry('Amara', 10, 'undesired');
  await addDateEntry('Ben', 11, 'undesired', [shiftTypes.N.id]);
  await addDateEntry('Elena', 10, 'preferred');
  await publishRoster(team, roster);
  await assignShifts(team, roster, { Farid: '----------N' });
  return team;
}

async function captureViews(page, name) {
  for (const view of ['Week', 'Month', 'Day']) {
    await selectView(page, view);
    await captureScene(page, `${name}-${view.toLowerCase()}`);
  }
}

test('the demo care home', async ({ openApp }) => {
  const { user, team } = await signInDemoUser('nadia', 'Elm House');
  await captureViews(await openApp(user, team), 'demo');
});

test('24 people with skills', async ({ openApp }) => {
  const team = await createCareHome();
  const page = await openApp(team.manager, team);
  await restartAppAt(page, team, getDate(8), '10:00');
  await captureViews(page, '24');

  const staffPage = await openApp(team.staff[0], team);
  await restartAppAt(staffPage, team, getDate(11), '03:00');
  await openTab(staffPage, 'Roster');
  await captureViews(staffPage, '24-staff');
});

test('6 people with nothing set up', async ({ openApp }) => {
  const team = await createTeam({ nameOnlyNames: STAFF_NAMES.slice(0, 5) });
  await createCyclicRoster(team, 'MMEN--');
  await createRoster(team, { startDate: getDate(ROSTER_DAYS), weeks: 2 });
  const page = await openApp(team.manager, team);
  await captureScene(page, '6-week');
  await selectView(page, 'Day');
  await captureScene(page, '6-day');
  await selectView(page, 'Month');
  await captureOnlineAndOfflineScenes(page, '6-month');
  await pressButton(page, 'Next roster');
  await captureScene(page, '6-month-empty');
  await captureLoadingAndErrorScenes(page, '6-month', '**/members', () =>
    selectView(page, 'Month'),
  );
});

test('200 people with long labels', async ({ openApp }) => {
  const requiredCounts = Array(7).fill(20);
  const team = await createTeam({
    nameOnlyNames: Array.from({ length: 199 }, (_, index) => `Nurse${index + 1}`),
    shiftTypes: {
      M: { ...SHIFT_TYPES.M, name: 'Long day', label: 'LD', start: '07:30', requiredCounts },
      E: { ...SHIFT_TYPES.E, label: 'Eve', requiredCounts },
      N: { ...SHIFT_TYPES.N, requiredCounts },
      T: { ...SHIFT_TYPES.E, name: 'Twilight', start: '16:00', colour: 'pink', requiredCounts },
    },
  });
  await publishRoster(team, await createCyclicRoster(team, 'MMETN---'));
  const page = await openApp(team.manager, team);
  await captureViews(page, '200');
});

import { addCalendarDays } from '../../src/utils/time/dates';
import { getShiftLink } from '../../src/services/notifications/notificationRoutes';
import {
  addDayNote,
  captureFormScenes,
  captureLoadingAndErrorScenes,
  captureOfflineScene,
  captureOnlineAndOfflineScenes,
  captureScene,
  captureWriteScenes,
  createRoster,
  createTeam,
  expect,
  openTab,
  pressButton,
  publishRoster,
  restartAppAt,
  signInDemoUser,
  test,
} from '../support';
import { tapNotification } from '../support/notifications';

const LONG_SHIFT_NAME = 'Emergency admissions and overnight observation, senior cover';

/** Elena has acknowledged version 1. Version 2 changes her Friday and removes her Saturday. */
async function createChangedWard() {
  const team = await createTeam({ staffNames: ['Elena Rossi', 'Chloe Tan', 'Dev Patel'] });
  const roster = await createRoster(team, {
    weeks: 2,
    rows: { Amara: 'MMMM--E', Elena: '-EE-EMM-NN-E', Chloe: 'EE--N--MM', Dev: 'NE-MN--EEE' },
  });
  const [elena] = team.staff;
  const { id } = await publishRoster(team, roster);
  await elena.request('POST', `/publications/${id}/ack`);

  const { M, E, N } = team.shiftTypes;
  const membershipId = team.members.Elena.id;
  const [friday, saturday] = [4, 5].map((dayIndex) => addCalendarDays(roster.startDate, dayIndex));
  await team.manager.request('PATCH', `/rosters/${roster.id}/assignments`, {
    changes: [
      { membershipId, date: friday, expectedShiftTypeId: E.id, shiftTypeId: N.id },
      { membershipId, date: saturday, expectedShiftTypeId: M.id, shiftTypeId: null },
    ],
  });
  await addDayNote(team, roster, friday, 'Fire drill at 23:00. Use the east stairs.');
  await publishRoster(team, roster);
  return { team, roster, elena };
}

test('My Shifts', async ({ openApp }) => {
  const ward = await createChangedWard();
  const page = await openApp(ward.elena, ward.team);
  await restartAppAt(page, ward.team, addCalendarDays(ward.roster.startDate, 1), '09:41');
  await expect(page.getByText('New roster version')).toBeVisible();
  await captureScene(page, 'my-shifts-changed');
  await pressButton(page, 'Turn on');
  await page.getByText('Next week').scrollIntoViewIfNeeded();
  await captureScene(page, 'my-shifts-list');

  await pressButton(page, /^Friday .*, Night/);
  await captureOnlineAndOfflineScenes(page, 'shift-detail');
  await pressButton(page, 'Back');
  await captureWriteScenes(page, 'acknowledge', 'Acknowledge');
  await pressButton(page, 'Acknowledge');
  await expect(page.getByText('New roster version')).toBeHidden();
  await captureOfflineScene(page, 'my-shifts');

  await pressButton(page, 'Shifts in your calendar');
  await captureFormScenes(page, 'calendar-feed', 'Add to calendar');
  await pressButton(page, 'Turn off my link');
  await captureFormScenes(page, 'calendar-feed-revoke', 'Turn off');

  await restartAppAt(page, ward.team, addCalendarDays(ward.roster.startDate, 5), '00:30');
  await expect(page.getByText(/^On now/)).toBeVisible();
  await captureScene(page, 'my-shifts-on-now');
  await captureLoadingAndErrorScenes(page, 'my-shifts', '**/publication/latest');
});

test('leave that was approved over the next shift', async ({ openApp }) => {
  const { team, roster, elena } = await createChangedWard();
  const tuesday = addCalendarDays(roster.startDate, 1);
  await team.manager.request('POST', `/teams/${team.id}/leave`, {
    membershipId: team.members.Elena.id,
    startDate: tuesday,
    endDate: tuesday,
    type: 'annual',
  });
  const page = await openApp(elena, team);
  await restartAppAt(page, team, tuesday, '09:41');
  await pressButton(page, 'Turn on');
  await expect(page.getByText(/Note “Fire drill/)).toBeVisible();
  await captureScene(page, 'my-shifts-on-leave-changed');
  await pressButton(page, 'Acknowledge');
  await expect(page.getByText('New roster version')).toBeHidden();
  await captureScene(page, 'my-shifts-on-leave');

  await pressButton(page, /^Tuesday .*, On leave/);
  await captureScene(page, 'shift-detail-on-leave');
  await pressButton(page, 'Back');
  await openTab(page, 'Roster');
  await captureScene(page, 'roster-on-leave');
});

test('one of two rosters acknowledged', async ({ openApp }) => {
  const { team, roster, elena } = await createChangedWard();
  const startDate = addCalendarDays(roster.startDate, 14);
  await publishRoster(team, await createRoster(team, { startDate, rows: { Elena: 'MM' } }));
  const page = await openApp(elena, team);

  await page.getByRole('button', { name: 'Acknowledge' }).first().click();
  await expect(page.getByText('Acknowledged')).toBeVisible();
  await captureScene(page, 'my-shifts-one-acknowledged');
});

test('a shift that is opened from an outdated reminder', async ({ openApp }) => {
  const { team, roster, elena } = await createChangedWard();
  const page = await openApp(elena, team);

  await captureLoadingAndErrorScenes(page, 'shift-detail', '**/publication/latest', async () => {
    await tapNotification(page, { data: getShiftLink(team.id, roster.startDate) });
    await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  });
  await expect(page.getByText('You’re off that day')).toBeVisible();
  await captureScene(page, 'shift-detail-no-shift');
});

test('shifts that overlap across teams', async ({ openApp }) => {
  const { team, elena } = await createChangedWard();
  const cafe = await createTeam({ name: 'Harbour Cafe', manager: elena });
  await publishRoster(cafe, await createRoster(cafe, { rows: { Elena: '--M' } }));
  const page = await openApp(elena, team);
  await pressButton(page, 'Acknowledge');
  await pressButton(page, 'Show shifts from');
  await page.getByRole('radio', { name: 'All teams' }).click();
  await expect(page.getByText('New roster version')).toBeHidden();
  await captureScene(page, 'all-teams-overlap');

  await pressButton(page, /^Wednesday .*, Morning/);
  await captureScene(page, 'shift-detail-other-team');
});

test('two teams and the published roster', async ({ openApp }) => {
  const { user, team } = await signInDemoUser('elena', 'Ward 3');
  const page = await openApp(user, team);
  await pressButton(page, 'Show shifts from');
  await page.getByRole('radio', { name: 'All teams' }).click();
  await captureScene(page, 'all-teams');

  await openTab(page, 'Roster');
  await captureScene(page, 'roster-week');
  await captureOfflineScene(page, 'roster');
  await page.getByRole('radio', { name: 'Day', exact: true }).click();
  await captureScene(page, 'roster-day');
  await captureLoadingAndErrorScenes(page, 'roster', '**/publication/latest', () =>
    openTab(page, 'Roster'),
  );
});

test('empty states, and a manager abroad with a long shift name', async ({ openApp }) => {
  const shiftType = { start: '19:30', end: '07:45', colour: 'violet', category: 'night' };
  const team = await createTeam({
    staffNames: ['Ben Carter'],
    shiftTypes: { L: { ...shiftType, name: LONG_SHIFT_NAME } },
  });
  const page = await openApp(team.staff[0], team);
  await captureScene(page, 'my-shifts-no-roster');

  await publishRoster(team, await createRoster(team, { rows: { Amara: 'L-L' } }));
  await page.reload();
  await expect(page.getByText('No upcoming shifts')).toBeVisible();
  await captureScene(page, 'my-shifts-no-shifts');

  const managerPage = await openApp(team.manager, team, { timezoneId: 'America/Toronto' });
  await openTab(managerPage, 'Team');
  await pressButton(managerPage, /^My shifts/i);
  await captureScene(managerPage, 'my-shifts-manager');
});

test('own month, and a shift with its own times', async ({ openApp }) => {
  const team = await createTeam({
    staffNames: ['Elena Rossi'],
    nameOnlyNames: ['Chloe Tan', 'Dev Patel'],
  });
  const rows = { Elena: 'NN--MM--MEE--MM--NN---MME', Chloe: 'M'.repeat(12), Dev: 'E'.repeat(12) };
  const roster = await createRoster(team, { weeks: 4, rows });
  const editShift = (dayIndex, { id }, details) => ({
    membershipId: team.members.Elena.id,
    date: addCalendarDays(roster.startDate, dayIndex),
    expectedShiftTypeId: id,
    shiftTypeId: id,
    details,
  });
  await team.manager.request('PATCH', `/rosters/${roster.id}/assignments`, {
    changes: [
      editShift(8, team.shiftTypes.M, {
        start: '09:00',
        breakMinutes: 30,
        note: 'After the course',
      }),
      editShift(9, team.shiftTypes.E, { start: '11:00', breakStart: '15:00', breakMinutes: 180 }),
    ],
  });
  const { id } = await publishRoster(team, roster);
  await team.staff[0].request('POST', `/publications/${id}/ack`);
  const page = await openApp(team.staff[0], team);
  await restartAppAt(page, team, addCalendarDays(roster.startDate, 7), '11:00');
  await expect(page.getByText('After the course')).toBeVisible();
  await captureScene(page, 'own-times');

  await pressButton(page, /show month$/);
  await captureScene(page, 'own-month');
  await pressButton(page, /After the course/);
  await captureScene(page, 'own-times-detail');
});

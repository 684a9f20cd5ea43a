import { addCalendarDays } from '../../src/utils/time/dates';
import { listMonths } from '../../src/utils/time/months';
import { getToday } from '../../src/utils/time/timeZones';
import {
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
  test,
} from '../support';
import { closeSheet, createMemberRecord, getRow, openStaffDetail } from '../support/staff';

const RANGES = [
  { weekday: 1, from: '00:00', to: '00:00', kind: 'unavailable' },
  { weekday: 3, from: '07:00', to: '15:00', kind: 'preferred' },
  { weekday: 3, from: '15:00', to: '19:00', kind: 'unavailable' },
  { weekday: 0, from: '07:00', to: '15:00', kind: 'preferred' },
];

const LEAVE = [
  { offsetDays: -30, dayCount: 2, type: 'sick', status: 'approved' },
  { offsetDays: 18, dayCount: 5, type: 'annual', status: 'requested' },
  { offsetDays: 60, dayCount: 1, type: 'annual', status: 'approved' },
];

async function createTeamWithAvailability() {
  const team = await createTeam({ staffNames: ['Farid Haddad'] });
  await team.manager.request('PATCH', `/teams/${team.id}/members/${team.members.Farid.id}`, {
    weeklyHoursTarget: 37.5,
  });
  for (const range of RANGES) await createMemberRecord(team, 'Farid', 'availability', range);
  for (const { offsetDays, dayCount, ...fields } of LEAVE) {
    const startDate = addCalendarDays(getNextMonday(), offsetDays);
    const endDate = addCalendarDays(startDate, dayCount - 1);
    await createMemberRecord(team, 'Farid', 'leave', { startDate, endDate, ...fields });
  }
  return team;
}

test('availability: staff', async ({ openApp }) => {
  const team = await createTeamWithAvailability();
  const page = await openApp(team.staff[0], team);
  await openTab(page, 'Availability');
  await captureOnlineAndOfflineScenes(page, 'own');

  await getRow(page, 'Wednesday').click();
  await captureOnlineAndOfflineScenes(page, 'weekday');
  await pressButton(page, 'Add a time');
  await page.getByRole('switch', { name: 'All day' }).click();
  await captureFormScenes(page, 'range', 'Save');
  await closeSheet(page);
  await pressButton(page, 'Discard');

  await pressButton(page, 'Request leave');
  await captureFormScenes(page, 'request', 'Send request');
  await closeSheet(page);
  await getRow(page, 'Requested').click();
  await captureFormScenes(page, 'withdraw', 'Withdraw');

  await captureLoadingAndErrorScenes(page, 'own', '**/availability', () =>
    openTab(page, 'Availability'),
  );

  await getRow(page, 'Monday').click();
  await pressButton(page, /^Remove/);
  await expect(page.getByText('Time removed')).toBeVisible();
  await captureScene(page, 'weekday-empty');
});

test('availability: manager', async ({ openApp }) => {
  const team = await createTeamWithAvailability();
  const startDate = addCalendarDays(getNextMonday(), 14);
  await createRoster(team, { startDate, rows: { Farid: '----EE' } });
  const page = await openApp(team.manager, team, { timezoneId: 'America/Toronto' });
  await openTab(page, 'Team');
  await getRow(page, 'My availability').click();
  await captureScene(page, 'manager-empty');
  await pressButton(page, 'Back');

  await openStaffDetail(page, 'Farid Haddad');
  await getRow(page, 'Availability and leave').click();
  await page.getByRole('radio', { name: 'Leave' }).click();
  await pressButton(page, 'Show past');
  await captureOnlineAndOfflineScenes(page, 'member');
  await pressButton(page, 'Add leave');
  await captureScene(page, 'leave-new');
  await closeSheet(page);
  await getRow(page, 'Requested').click();
  await page.getByRole('radio', { name: 'Approved' }).click();
  await expect(page.getByRole('dialog')).toContainText('2 shifts will need cover');
  await captureFormScenes(page, 'leave-editor', 'Save');
  await pressButton(page, 'Delete');
  await captureFormScenes(page, 'leave-delete', 'Delete');
});

test('answered leave request', async ({ openApp }) => {
  const team = await createTeamWithAvailability();
  const { startDate } = await createRoster(team, { rows: { Farid: 'M' } });
  const request = { startDate, endDate: startDate, type: 'other', status: 'requested' };
  await createMemberRecord(team, 'Farid', 'leave', request);
  const page = await openApp(team.manager, team);
  await openStaffDetail(page, 'Farid Haddad');
  await page.getByRole('button', { name: 'Approve' }).first().click();
  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
  await captureScene(page, 'leave-answered');
});

test('dates, term time and leave hours', async ({ openApp }) => {
  const team = await createTeamWithAvailability();
  const [, nextMonth] = listMonths(getToday(team.timeZone), 2);
  const getDate = (day) => addCalendarDays(`${nextMonth}-01`, day - 1);
  const markDays = (days, kind, shiftTypeIds = []) =>
    team.manager.request('PATCH', `/teams/${team.id}/date-availability`, {
      membershipId: team.members.Farid.id,
      value: { kind, shiftTypeIds },
      dates: days.map((day) => ({ date: getDate(day) })),
    });
  await markDays([5], 'unavailable');
  await markDays([12, 13], 'undesired', [team.shiftTypes.N.id]);
  await markDays([17], 'preferred');
  const dateRange = { startDate: getDate(22), endDate: getDate(25) };
  await createMemberRecord(team, 'Farid', 'leave', { ...dateRange, type: 'sick' });
  const page = await openApp(team.manager, team);
  await openStaffDetail(page, 'Farid Haddad');
  await getRow(page, 'Availability and leave').click();

  await getRow(page, 'Tuesday').click();
  await page.getByRole('switch', { name: 'Only between two dates' }).click();
  await captureScene(page, 'term-time');
  await pressButton(page.getByRole('dialog'), 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureScene(page, 'term-time-saved');

  await page.getByRole('radio', { name: 'Dates' }).click();
  await pressButton(page, 'Next month');
  await captureScene(page, 'dates');
  await page.getByRole('checkbox', { name: / 26 / }).click();
  await page.getByRole('checkbox', { name: / 27 / }).click();
  await captureScene(page, 'dates-selected');

  await page.getByRole('radio', { name: 'Leave' }).click();
  await captureScene(page, 'leave');
  await getRow(page, 'Requested').click();
  await page.getByRole('switch', { name: 'Set the hours yourself' }).click();
  await captureScene(page, 'leave-hours');
});

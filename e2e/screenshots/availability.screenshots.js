import { addCalendarDays } from '../../src/scheduling/dates';
import {
  captureLoadingAndErrorScenes,
  captureOfflineScene,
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
  await captureScene(page, 'own');
  await captureOfflineScene(page, 'own');

  await getRow(page, 'Wednesday').click();
  await captureScene(page, 'weekday');
  await pressButton(page, 'Add a time');
  await page.getByRole('switch', { name: 'All day' }).click();
  await captureScene(page, 'range');
  await closeSheet(page);
  await pressButton(page, 'Discard');

  await pressButton(page, 'Request leave');
  await captureScene(page, 'request');
  await closeSheet(page);
  await getRow(page, 'Requested').click();
  await captureScene(page, 'withdraw');

  await captureLoadingAndErrorScenes(page, 'own', '**/availability', () =>
    openTab(page, 'Availability'),
  );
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
  await pressButton(page, 'Show past');
  await captureScene(page, 'member');
  await getRow(page, 'Requested').click();
  await page.getByRole('radio', { name: 'Approved' }).click();
  await expect(page.getByRole('dialog')).toContainText('2 shifts will need cover');
  await captureScene(page, 'leave-editor');
  await pressButton(page, 'Delete');
  await captureScene(page, 'leave-delete');
});

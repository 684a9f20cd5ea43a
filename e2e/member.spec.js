import { addCalendarDays } from '../src/utils/time/dates';
import { createRoster, createTeam, expect, pressButton, publishRoster, test } from './support';
import { getRow, openStaffDetail, pickDate } from './support/staff';

test('a pay rise from a date leaves the earlier rate in place', async ({ openApp }) => {
  const team = await createTeam({ nameOnlyNames: ['Hana Sato'] });
  const memberPath = `/teams/${team.id}/members/${team.members.Hana.id}`;
  await team.manager.request('PATCH', memberPath, { hourlyRate: 1200 });
  const roster = await createRoster(team, { rows: { Hana: 'MM' } });
  await publishRoster(team, roster);
  const effectiveDate = addCalendarDays(roster.startDate, 1);
  const page = await openApp(team.manager, team);
  await openStaffDetail(page, 'Hana Sato');

  await getRow(page, /^Pay/).click();
  await page.getByLabel('Hourly rate').fill('12,60');
  await pressButton(page, 'Save');
  await pickDate(page, 'Applies from', effectiveDate);
  await pressButton(page.getByRole('dialog'), 'Save');

  await expect(page.getByRole('heading', { name: '2 people' })).toBeVisible();
  const { members } = await team.manager.request('GET', `/teams/${team.id}/members`);
  expect(members.find(({ id }) => id === team.members.Hana.id).terms).toMatchObject([
    { effectiveDate: null, hourlyRate: 1200 },
    { effectiveDate, hourlyRate: 1260 },
  ]);
});

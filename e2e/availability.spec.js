import { addCalendarDays } from '../src/utils/time/dates';
import { formatDate, formatDayAndMonth, formatLongDate } from '../src/utils/format/formatDates';
import { createRoster, createTeam, expect, openTab, pressButton, test } from './support';
import { expectCell, getCell } from './support/rosterGrid';
import { getRow, openStaffDetail, pickDate } from './support/staff';

test('a leave request is approved and shades the grid', async ({ openApp }) => {
  const team = await createTeam({ staffNames: ['Ben Carter'] });
  const { startDate } = await createRoster(team, { rows: { Ben: 'M' } });
  await team.staff[0].request('POST', `/teams/${team.id}/leave`, {
    membershipId: team.members.Ben.id,
    type: 'annual',
    startDate,
    endDate: addCalendarDays(startDate, 1),
  });
  const page = await openApp(team.manager, team);
  await openTab(page, 'Staff, 1 request');
  await getRow(page, 'Leave request').click();
  await expect(page.getByText(`Morning: ${formatDate(startDate)}`)).toBeVisible();

  await pressButton(page, 'Approve');
  await expect(page.getByRole('button', { name: 'Find cover' })).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Roster');

  await expectCell(page, 'Ben', 'Tuesday', 'on annual leave');
  await expectCell(page, 'Ben', 'Monday', 'conflicts with leave');
});

test('one day of leave entered on a phone in Toronto shades only that day', async ({ openApp }) => {
  const team = await createTeam({ nameOnlyNames: ['Ben Carter'] });
  const { startDate } = await createRoster(team);
  const wednesday = addCalendarDays(startDate, 2);
  // It is still Sunday in Toronto.
  const clock = { date: startDate, time: '02:00' };
  const page = await openApp(team.manager, team, { clock, timezoneId: 'America/Toronto' });
  await openStaffDetail(page, 'Ben Carter');
  await getRow(page, 'Availability and leave').click();

  await pressButton(page, 'Add leave');
  await pickDate(page, 'First day', wednesday);
  await pressButton(page.getByRole('dialog'), 'Save');
  await expect(getRow(page, 'Annual · 1 day')).toContainText(formatDayAndMonth(wednesday));

  const { leave } = await team.manager.request('GET', `/teams/${team.id}/leave`);
  expect(leave).toMatchObject([{ startDate: wednesday, endDate: wednesday }]);
  await page.reload();
  await expectCell(page, 'Ben', 'Tuesday', 'no shift');
  await expectCell(page, 'Ben', 'Wednesday', 'on annual leave');
  await expectCell(page, 'Ben', 'Thursday', 'no shift');
});

test('a day that staff mark as unavailable warns the manager', async ({ openApp }) => {
  const team = await createTeam({ staffNames: ['Ben Carter'] });
  await createRoster(team, { rows: { Ben: 'MM' } });
  const staffPage = await openApp(team.staff[0], team);
  await openTab(staffPage, 'Availability');

  await getRow(staffPage, 'Monday').click();
  await pressButton(staffPage, 'Save');
  await expect(getRow(staffPage, 'Monday')).toContainText('Unavailable all day');

  const page = await openApp(team.manager, team);
  await expect(getCell(page, 'Ben', 'Monday')).toHaveAccessibleName(/warning$/);
  await expectCell(page, 'Ben', 'Tuesday', 'Morning');
});

test('a date that staff cannot work warns the manager', async ({ openApp }) => {
  const team = await createTeam({ staffNames: ['Ben Carter'] });
  const { startDate } = await createRoster(team, { rows: { Ben: 'MM' } });
  const staffPage = await openApp(team.staff[0], team);
  await openTab(staffPage, 'Availability');
  await staffPage.getByRole('radio', { name: 'Dates' }).click();
  const nextMonthButton = staffPage.getByRole('button', { name: 'Next month' });
  const dateCheckbox = staffPage.getByRole('checkbox', { name: formatLongDate(startDate) });
  await nextMonthButton.waitFor();
  if ((await dateCheckbox.count()) === 0) await nextMonthButton.click();

  await dateCheckbox.click();
  await pressButton(staffPage, 'Save as “Can’t work”');
  await expect(dateCheckbox).toHaveAccessibleName(/Can’t work$/);

  const page = await openApp(team.manager, team);
  await expect(getCell(page, 'Ben', 'Monday')).toHaveAccessibleName(/warning$/);
  await expectCell(page, 'Ben', 'Tuesday', 'Morning');
});

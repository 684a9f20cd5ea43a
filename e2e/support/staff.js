import { formatFullDate } from '../../src/utils/format/formatDates';
import { openTab, pressButton } from './fixtures';

/** Locates a pressable row by a part of its text. */
export function getRow(page, text) {
  return page.getByRole('button', { name: text });
}

export async function openStaffDetail(page, displayName) {
  await openTab(page, 'Staff');
  await getRow(page, displayName).click();
}

/** Sets a date field to `date`, which is in the month that the picker opens on or in the next. */
export async function pickDate(page, fieldLabel, date) {
  await pressButton(page, new RegExp(`^${fieldLabel}, `));
  const picker = page.getByRole('dialog', { name: fieldLabel });
  const nextMonthButton = picker.getByRole('button', { name: 'Next month' });
  const dayButton = picker.getByRole('button', { name: formatFullDate(date) });
  await nextMonthButton.waitFor();
  if ((await dayButton.count()) === 0) await nextMonthButton.click();
  await dayButton.click();
  await pressButton(picker, 'Done');
}

/** Creates an `availability` range or a `leave` entry for a member, as the manager. */
export function createMemberRecord(team, firstName, resource, fields) {
  return team.manager.request('POST', `/teams/${team.id}/${resource}`, {
    membershipId: team.members[firstName].id,
    ...fields,
  });
}

/** Taps the backdrop at the top, where no sheet covers it. */
export function closeSheet(page) {
  return page.getByRole('button', { name: 'Close' }).click({ position: { x: 10, y: 10 } });
}

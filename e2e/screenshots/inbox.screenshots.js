import { addCalendarDays } from '../../src/utils/time/dates';
import {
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
import { createMemberRecord } from '../support/staff';

const FIRST_NAMES =
  'Ada Ben Chloe Dev Elena Farid Grace Hana Ivan Jade Kofi Lena Mia Noor Omar Pia Quinn Rosa Sam Tom'.split(
    ' ',
  );
const SURNAMES = 'Adams Brown Clark Diaz Evans Fox Gill Hunt Ito Jones'.split(' ');

function buildLeave(offsetDays, dayCount, status) {
  const startDate = addCalendarDays(getNextMonday(), offsetDays);
  return { startDate, endDate: addCalendarDays(startDate, dayCount - 1), type: 'annual', status };
}

test('inbox: 6 people', async ({ openApp }) => {
  const team = await createTeam({
    staffNames: ['Kofi Mensah'],
    nameOnlyNames: ['Grace Lund', 'Elena Rossi', 'Jade Wong', 'Lena Fox', 'Kofi'],
  });
  await createRoster(team, { rows: { Grace: 'MM-N' } });
  await createMemberRecord(team, 'Grace', 'leave', buildLeave(0, 5, 'requested'));
  await createMemberRecord(team, 'Grace', 'leave', buildLeave(14, 11, 'approved'));
  await createMemberRecord(team, 'Lena', 'leave', buildLeave(4, 1, 'requested'));
  await createMemberRecord(team, 'Elena', 'leave', buildLeave(0, 2, 'approved'));
  await createMemberRecord(team, 'Jade', 'leave', buildLeave(1, 2, 'approved'));
  const page = await openApp(team.manager, team);
  await openTab(page, 'Staff');
  await captureScene(page, 'staff-entry');
  await pressButton(page, /^Notifications/);
  await captureScene(page, 'bell-entry');

  await pressButton(page, /^Requests/);
  await captureOnlineAndOfflineScenes(page, 'small');
  await page.getByRole('button', { name: 'Approve' }).first().click();
  await expect(page.getByRole('button', { name: 'Find cover' })).toBeVisible();
  await captureScene(page, 'approved');
});

for (const memberCount of [24, 200]) {
  test(`inbox: ${memberCount} people`, async ({ openApp }) => {
    const names = SURNAMES.flatMap((surname) => FIRST_NAMES.map((name) => `${name} ${surname}`));
    const team = await createTeam({ nameOnlyNames: names.slice(0, memberCount - 1) });
    const { members } = await team.manager.request('GET', `/teams/${team.id}/members`);
    for (const [index, { id }] of members.filter((_, index) => index % 3 === 0).entries()) {
      const leave = buildLeave(index % 7, 5, index % 2 === 0 ? 'requested' : 'approved');
      await team.manager.request('POST', `/teams/${team.id}/leave`, { membershipId: id, ...leave });
    }
    const page = await openApp(team.manager, team);
    await openTab(page, 'Staff');
    await pressButton(page, /^Requests/);
    await captureScene(page, `people-${memberCount}`);
  });
}

test('inbox: empty, loading and error', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.manager, team);
  await captureLoadingAndErrorScenes(page, 'inbox', '**/shift-requests', async () => {
    await openTab(page, 'Staff');
    await pressButton(page, 'Requests');
  });
  await expect(page.getByText('Nothing to answer')).toBeVisible();
  await captureScene(page, 'empty');
});

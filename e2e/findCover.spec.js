import { createCoverChanges } from '../src/scheduling/cover/findCover';
import { addCalendarDays } from '../src/utils/time/dates';
import {
  createRoster,
  createTeam,
  expect,
  holdNextRequest,
  pressButton,
  publishRoster,
  startTapCounter,
  test,
} from './support';
import { createNursingTeam } from './support/nursingTeam';
import { expectCell } from './support/rosterGrid';
import { pickDate } from './support/staff';

async function createPublishedTeam() {
  const team = await createTeam({ staffNames: ['Ben Carter', 'Chloe Tan', 'Dev Patel'] });
  const roster = await createRoster(team, { rows: { Ben: '----N', Chloe: '-----E', Dev: 'MM' } });
  await publishRoster(team, roster);
  return { ...team, roster };
}

async function coverSickCall(page) {
  await pressButton(page, /^Ben, Friday .*Night/);
  await pressButton(page, 'Off sick');
  await pressButton(page, 'Give to Dev');
}

async function listLeave(team) {
  const { leave } = await team.manager.request('GET', `/teams/${team.id}/leave`);
  return leave;
}

test('a sick call takes at most 6 taps from the grid to a republished roster', async ({
  openApp,
}) => {
  const team = await createPublishedTeam();
  const page = await openApp(team.manager, team);
  const getTapCount = await startTapCounter(page);

  await coverSickCall(page);
  await pressButton(page, 'Check');
  await expect(page.getByText('Night removed')).toBeVisible();
  await pressButton(page, 'Publish');

  await expect(page.getByText('Version 2 is published')).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(6);
  const { publications } = await team.manager.request(
    'GET',
    `/teams/${team.id}/publication/latest`,
  );
  const nights = publications[0].snapshot.assignments.filter(
    ({ shiftTypeId }) => shiftTypeId === team.shiftTypes.N.id,
  );
  expect(nights).toMatchObject([{ membershipId: team.members.Dev.id }]);
  expect(await listLeave(team)).toMatchObject([
    { membershipId: team.members.Ben.id, startDate: nights[0].date, type: 'sick' },
  ]);
});

test('a sick nurse is covered by a nurse, and that is published, in 5 taps', async ({
  openApp,
}) => {
  const team = await createNursingTeam();
  const rows = { Ben: '----N', Elena: 'N', Farid: '-NN' };
  await publishRoster(team, await createRoster(team, { rows }));
  const page = await openApp(team.manager, team);
  const getTapCount = await startTapCounter(page);

  await pressButton(page, /^Ben, Friday .*Night/);
  await pressButton(page, 'Off sick');
  await pressButton(page, 'Give to Elena');
  await expectCell(page, 'Elena', 'Friday', 'Night');
  await pressButton(page, 'Check');
  await pressButton(page, 'Publish');

  await expect(page.getByText('Version 2 is published')).toBeVisible();
  expect(await getTapCount()).toBe(5);
});

test('sick leave that runs into the next roster takes in the shifts of both', async ({
  openApp,
}) => {
  const team = await createPublishedTeam();
  const startDate = addCalendarDays(team.roster.endDate, 1);
  const nextRoster = await createRoster(team, { startDate, rows: { Ben: 'NN' } });
  const page = await openApp(team.manager, team);
  await pressButton(page, /^Ben, Friday .*Night/);
  await pressButton(page, 'Off sick');

  await pickDate(page, 'Last day off', startDate);
  await pressButton(page, 'Give to Dev');
  await pressButton(page, 'Give to Chloe');

  await expect(page.getByText('Every shift is covered')).toBeVisible();
  expect(await listLeave(team)).toMatchObject([{ endDate: startDate, hours: 16 }]);
  await expect
    .poll(() => team.manager.request('GET', `/rosters/${nextRoster.id}`))
    .toMatchObject({
      assignments: [{ membershipId: team.members.Chloe.id }, { membershipId: team.members.Ben.id }],
    });
});

test('one Undo returns the shift and deletes the sick leave', async ({ openApp }) => {
  const team = await createPublishedTeam();
  const page = await openApp(team.manager, team);
  await coverSickCall(page);
  await expect.poll(() => listLeave(team)).toHaveLength(1);
  await expect(page.getByLabel('Draft, 2 changes')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(page.getByText('Published v1')).toBeVisible();
  await expectCell(page, 'Ben', 'Friday', 'Night');
  expect(await listLeave(team)).toEqual([]);
});

test('the second of two managers to cover one sick call is refused', async ({ openApp }) => {
  const team = await createPublishedTeam();
  const { manager, members, roster, shiftTypes } = team;
  const page = await openApp(manager, team);
  const releaseEdit = await holdNextRequest(page, '**/assignments');
  await coverSickCall(page);
  const slot = {
    membershipId: members.Ben.id,
    date: addCalendarDays(roster.startDate, 4),
    shiftTypeId: shiftTypes.N.id,
  };
  await manager.request('PATCH', `/rosters/${roster.id}/assignments`, {
    changes: createCoverChanges(slot, members.Chloe.id),
  });

  releaseEdit();

  await expect(page.getByText('3 changes weren’t saved')).toBeVisible();
  await expectCell(page, 'Chloe', 'Friday', 'Night');
  await expectCell(page, 'Dev', 'Friday', 'no shift');
  expect(await listLeave(team)).toEqual([]);
});

import { createRoster, createTeam, expect, pressButton, startTapCounter, test } from './support';
import { getCell } from './support/rosterGrid';

async function createWard(rows) {
  const team = await createTeam({ nameOnlyNames: ['Ben Carter', 'Chloe Tan'] });
  const roster = await createRoster(team, { rows });
  const listAssignments = async () =>
    (await team.manager.request('GET', `/rosters/${roster.id}/assignments`)).assignments;
  return { team, listAssignments };
}

async function saveLateStart(page) {
  await getCell(page, 'Ben', 'Monday').click();
  await pressButton(page, 'Edit shift');
  await pressButton(page, 'Start 1 h later');
  await pressButton(page, 'Start 30 min later');
  await pressButton(page, 'Save');
}

test('a late start takes at most 6 taps from the grid to saved', async ({ openApp }) => {
  const { team, listAssignments } = await createWard({ Ben: 'M' });
  const page = await openApp(team.manager, team);
  const getTapCount = await startTapCounter(page);

  await saveLateStart(page);

  await expect.poll(listAssignments).toMatchObject([{ details: { start: '08:30', end: '15:00' } }]);
  expect(await getTapCount()).toBe(5);
});

test('Undo takes back a late start', async ({ openApp }) => {
  const { team, listAssignments } = await createWard({ Ben: 'M' });
  const page = await openApp(team.manager, team);
  await saveLateStart(page);
  await expect.poll(listAssignments).toMatchObject([{ details: { start: '08:30' } }]);

  await pressButton(page, 'Undo');

  await expect.poll(listAssignments).toMatchObject([{ details: null }]);
});

test('exchanging two shifts takes 3 taps', async ({ openApp }) => {
  const { team, listAssignments } = await createWard({ Ben: 'M', Chloe: '-N' });
  const page = await openApp(team.manager, team);
  const getTapCount = await startTapCounter(page);

  await getCell(page, 'Ben', 'Monday').click();
  await pressButton(page, 'Move or swap');
  await getCell(page, 'Chloe', 'Tuesday').click();

  await expect.poll(listAssignments).toMatchObject([
    { membershipId: team.members.Ben.id, shiftTypeId: team.shiftTypes.N.id },
    { membershipId: team.members.Chloe.id, shiftTypeId: team.shiftTypes.M.id },
  ]);
  expect(await getTapCount()).toBe(3);
});

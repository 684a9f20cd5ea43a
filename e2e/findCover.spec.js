import {
  createRoster,
  createTeam,
  expect,
  pressButton,
  publishRoster,
  startTapCounter,
  test,
} from './support';

async function createPublishedTeam() {
  const team = await createTeam({ staffNames: ['Ben Carter', 'Chloe Tan', 'Dev Patel'] });
  const roster = await createRoster(team, { rows: { Ben: '----N', Chloe: '-----E', Dev: 'MM' } });
  await publishRoster(team, roster);
  return team;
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

test('one Undo returns the shift and deletes the sick leave', async ({ openApp }) => {
  const team = await createPublishedTeam();
  const page = await openApp(team.manager, team);
  await coverSickCall(page);
  await expect.poll(() => listLeave(team)).toHaveLength(1);

  await pressButton(page, 'Undo');

  await expect(page.getByText('Published v1')).toBeVisible();
  expect(await listLeave(team)).toEqual([]);
});

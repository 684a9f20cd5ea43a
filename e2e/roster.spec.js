import { createChange } from '../src/scheduling/edits/assignmentChanges';
import { addCalendarDays } from '../src/utils/time/dates';
import {
  createRoster,
  createTeam,
  expect,
  pressButton,
  publishRoster,
  startTapCounter,
  test,
} from './support';
import { chooseShift, expectCell, getCell } from './support/rosterGrid';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

async function createWard(rosterOptions) {
  const team = await createTeam({ nameOnlyNames: ['Ben Carter', 'Chloe Tan'] });
  const roster = await createRoster(team, rosterOptions);
  const listAssignments = async () =>
    (await team.manager.request('GET', `/rosters/${roster.id}/assignments`)).assignments;
  return { team, roster, listAssignments };
}

test('acceptance 4: applying a pattern skips approved leave', async ({ openApp }) => {
  const { team, roster, listAssignments } = await createWard();
  const { manager, members, shiftTypes } = team;
  const pattern = await manager.request('POST', `/teams/${team.id}/patterns`, {
    name: 'Rotation',
    cycle: [shiftTypes.M.id, shiftTypes.M.id, null, shiftTypes.N.id],
    anchorDate: roster.startDate,
  });
  await manager.request('PATCH', `/teams/${team.id}/members/${members.Ben.id}`, {
    patternId: pattern.id,
  });
  const secondDay = addCalendarDays(roster.startDate, 1);
  await manager.request('POST', `/teams/${team.id}/leave`, {
    membershipId: members.Ben.id,
    startDate: secondDay,
    endDate: secondDay,
    type: 'annual',
  });
  const page = await openApp(manager, team);

  await pressButton(page, 'Apply patterns');

  await expect(page.getByText('Filled 4 shifts. Skipped 1 on leave.')).toBeVisible();
  await expectCell(page, 'Ben', 'Monday', 'Morning');
  await expectCell(page, 'Ben', 'Tuesday', 'on annual leave');
  await expectCell(page, 'Ben', 'Thursday', 'Night');
  await expect.poll(listAssignments).toHaveLength(4);
});

test('acceptance 5: a second shift on the same day is blocked', async ({ openApp }) => {
  const { team, listAssignments } = await createWard({ rows: { Ben: 'M' } });
  const page = await openApp(team.manager, team);

  await chooseShift(page, 'Ben', 'Monday', 'Evening');

  await expect(page.getByText('Double booking')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(await listAssignments()).toMatchObject([{ shiftTypeId: team.shiftTypes.M.id }]);
});

test('acceptance 6: a morning after a night warns and can be saved', async ({ openApp }) => {
  const { team, listAssignments } = await createWard({ rows: { Ben: 'N' } });
  const page = await openApp(team.manager, team);

  await chooseShift(page, 'Ben', 'Tuesday', 'Morning');
  await expect(page.getByText('Only 1 hour of rest')).toBeVisible();
  await pressButton(page, 'Save anyway');

  await expectCell(page, 'Ben', 'Tuesday', 'Morning, rest warning');
  await expect.poll(listAssignments).toHaveLength(2);
});

test('Quick assign costs one tap a shift', async ({ openApp }) => {
  const { team, listAssignments } = await createWard();
  const page = await openApp(team.manager, team);
  await pressButton(page, 'Quick assign');
  await page.getByRole('radio', { name: 'Night' }).click();
  const getTapCount = await startTapCounter(page);

  for (const weekday of WEEKDAYS) await getCell(page, 'Ben', weekday).click();

  await expect
    .poll(listAssignments)
    .toMatchObject(Array(7).fill({ shiftTypeId: team.shiftTypes.N.id }));
  expect(await getTapCount()).toBe(7);
});

test('an edit whose response was lost does not revert a later change at the next start', async ({
  openApp,
}) => {
  const { team, roster, listAssignments } = await createWard();
  const page = await openApp(team.manager, team);
  await pressButton(page, 'Quick assign');
  let serverResponse;
  await page.route('**/assignments', async (route) => (serverResponse = await route.fetch()), {
    times: 1,
  });
  await getCell(page, 'Ben', 'Monday').click();
  await expect.poll(() => serverResponse).toBeDefined();
  const [{ shiftTypeId, ...cell }] = await listAssignments();
  await team.manager.request('PATCH', `/rosters/${roster.id}/assignments`, {
    changes: [{ ...cell, expectedShiftTypeId: shiftTypeId, shiftTypeId: null }],
  });

  const [repeatResponse] = await Promise.all([
    page.waitForResponse('**/assignments'),
    page.reload(),
  ]);

  expect(repeatResponse.status()).toBe(409);
  await expectCell(page, 'Ben', 'Monday', 'no shift');
  expect(await listAssignments()).toEqual([]);
});

test('Discard changes takes back cleared shifts and a new note', async ({ openApp }) => {
  const { team, roster, listAssignments } = await createWard({ rows: { Ben: 'M', Chloe: 'N' } });
  await publishRoster(team, roster);
  const changes = (await listAssignments()).map((assignment) => createChange(assignment, null));
  const noteChanges = [{ date: roster.startDate, expectedText: '', text: 'Closed for repairs' }];
  await team.manager.request('PATCH', `/rosters/${roster.id}/assignments`, {
    changes,
    noteChanges,
  });
  const page = await openApp(team.manager, team);
  await expect(page.getByLabel('Draft, 3 changes')).toBeVisible();

  await pressButton(page, 'More options');
  await pressButton(page, 'Discard changes');
  await pressButton(page, 'Discard');

  await expect(page.getByText('Published v1')).toBeVisible();
});

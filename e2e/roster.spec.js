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

test('seven quick edits on a slow connection are all stored and none flickers', async ({
  openApp,
}) => {
  const { team, listAssignments } = await createWard();
  const page = await openApp(team.manager, team);
  await pressButton(page, 'Quick assign');
  const heldRequests = [];
  await page.route('**/assignments', (route) => heldRequests.push(route));
  const labelChanges = await page.evaluateHandle(() => {
    const labels = [];
    const recordLabels = (mutations) =>
      labels.push(...mutations.map(({ target }) => target.ariaLabel));
    new window.MutationObserver(recordLabels).observe(window.document.body, {
      subtree: true,
      attributeFilter: ['aria-label'],
    });
    return labels;
  });

  for (const weekday of WEEKDAYS) await getCell(page, 'Ben', weekday).click();
  await expectCell(page, 'Ben', 'Sunday', 'Morning');
  for (let requestCount = 1; requestCount <= WEEKDAYS.length; requestCount += 1) {
    await expect.poll(() => heldRequests.length).toBe(requestCount);
    await heldRequests.at(-1).continue();
  }

  await expect.poll(listAssignments).toHaveLength(7);
  const cellLabels = (await labelChanges.jsonValue()).filter((label) => label?.startsWith('Ben,'));
  expect(cellLabels).toEqual(Array(7).fill(expect.stringMatching(/Morning$/)));
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('the second of two managers to fill a cell sees the double booking', async ({ openApp }) => {
  const team = await createTeam({ staffNames: ['Elena Rossi'], nameOnlyNames: ['Ben Carter'] });
  await team.manager.request('PATCH', `/teams/${team.id}/members/${team.members.Elena.id}`, {
    role: 'manager',
  });
  await createRoster(team);
  const firstPage = await openApp(team.manager, team);
  const secondPage = await openApp(team.staff[0], team);
  await chooseShift(firstPage, 'Ben', 'Monday', 'Morning');
  await chooseShift(secondPage, 'Ben', 'Monday', 'Evening');
  const releaseSecondEdit = await holdNextRequest(secondPage, '**/assignments');

  await pressButton(secondPage, 'Save');
  await Promise.all([firstPage.waitForResponse('**/assignments'), pressButton(firstPage, 'Save')]);
  releaseSecondEdit();

  await expect(secondPage.getByText('Double booking')).toBeVisible();
  await pressButton(secondPage, 'Cancel');
  await expectCell(secondPage, 'Ben', 'Monday', 'Morning');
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

test('Undo returns an edited roster to its published version', async ({ openApp }) => {
  const { team, roster } = await createWard({ rows: { Ben: 'M' } });
  await publishRoster(team, roster);
  const page = await openApp(team.manager, team);
  await chooseShift(page, 'Ben', 'Monday', 'Evening');
  await pressButton(page, 'Replace Morning');
  await expect(page.getByText('Draft · 1 change')).toBeVisible();

  await pressButton(page, 'Undo');

  await expectCell(page, 'Ben', 'Monday', 'Morning');
  await expect(page.getByText('Published v1')).toBeVisible();
});

test('Discard changes takes back cleared shifts and a new note', async ({ openApp }) => {
  const { team, roster } = await createWard({ rows: { Ben: 'M', Chloe: 'N' } });
  await publishRoster(team, roster);
  const page = await openApp(team.manager, team);
  await pressButton(page, /^Monday/);
  await pressButton(page, 'Add note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Closed for repairs');
  await pressButton(page, 'Save');
  await pressButton(page, 'Clear day');
  await pressButton(page.getByRole('dialog'), 'Clear day');
  await expect(page.getByText('Draft · 3 changes')).toBeVisible();

  await pressButton(page, 'More options');
  await pressButton(page, 'Discard changes');
  await pressButton(page, 'Discard');

  await expect(page.getByText('Published v1')).toBeVisible();
});

test('a new roster copies the last week of the previous one', async ({ openApp }) => {
  const { team } = await createWard({ rows: { Ben: 'MM', Chloe: '----N' } });
  const page = await openApp(team.manager, team);
  await pressButton(page, /choose a roster$/);
  await pressButton(page, 'New roster');
  await pressButton(page, 'Create roster');
  await expectCell(page, 'Ben', 'Monday', 'no shift');

  await pressButton(page, 'More options');
  await pressButton(page, 'Copy previous week');

  await expect(page.getByText('Copied 3 shifts.')).toBeVisible();
  await expectCell(page, 'Ben', 'Monday', 'Morning');
  await expectCell(page, 'Chloe', 'Friday', 'Night');
});

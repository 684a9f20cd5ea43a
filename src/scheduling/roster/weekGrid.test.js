import {
  buildContext,
  buildDateEntry,
  buildLeave,
  buildMember,
  EVENING,
  MONDAY,
  MORNING,
  NIGHT,
  parseRows,
} from '../../../dev/testing/schedulingBuilders';
import { completeRosterContext } from './rosterContext';
import {
  buildCoverRows,
  buildGridRow,
  createGridRowCache,
  findRequiredSkillId,
  listGridMembers,
  summarizeCover,
} from './weekGrid';

const ONE_EACH_DAY = [1, 1, 1, 1, 1, 1, 1];

test('a removed member has the last row, and only in a week with their shifts', () => {
  const members = [buildMember({ id: 'A', active: false }), buildMember({ id: 'B' })];
  const context = buildContext({ weeks: 2, members, rows: { A: 'M' } });

  expect(listGridMembers(context, context.dates.slice(0, 7))).toMatchObject([
    members[1],
    members[0],
  ]);
  expect(listGridMembers(context, context.dates.slice(7))).toMatchObject([members[1]]);
});

test.each([
  ['', []],
  ['-------M', [{ id: 'A' }]],
])('a hidden row with the shifts "%s" lists %j', (row, expected) => {
  const members = [buildMember({ rowHidden: true })];
  const context = buildContext({ weeks: 2, members, rows: { A: row } });

  expect(listGridMembers(context, context.dates.slice(0, 7))).toMatchObject(expected);
});

test('leave that spans the week shades all seven cells', () => {
  const leave = [buildLeave({ startDate: '2027-01-25', endDate: '2027-02-19' })];
  const context = buildContext({ startDate: '2027-02-01', leave });

  const { cells } = buildGridRow(context, 'A', context.dates, { proposedCells: new Set() });

  expect(cells.map((cell) => cell.leaveType)).toEqual(Array(7).fill('annual'));
});

test('a published row shows no warnings', () => {
  const context = buildContext({ rows: { A: 'NM' } });

  const { cells } = buildGridRow(context, 'A', context.dates, {
    proposedCells: new Set(),
    isPublished: true,
  });

  expect(cells.flatMap((cell) => cell.conflicts)).toEqual([]);
});

test('a shift type that needs nobody and has nobody gets no cover row', () => {
  const shiftTypes = [MORNING, EVENING, { ...NIGHT, requiredCounts: ONE_EACH_DAY }];
  const context = buildContext({ shiftTypes, rows: { A: 'M' } });

  const rows = buildCoverRows(context, context.dates);

  expect(rows.map((row) => row.shiftType.id)).toEqual(['M', 'N']);
});

test('a surplus on one shift does not hide a gap in the day’s summary', () => {
  const shiftTypes = [MORNING, NIGHT].map((type) => ({ ...type, requiredCounts: ONE_EACH_DAY }));
  const context = buildContext({ shiftTypes, rows: { A: 'M', B: 'M' } });

  const [monday] = summarizeCover(buildCoverRows(context, context.dates));

  expect(monday).toMatchObject({ assignedCount: 1, requiredCount: 2, gapCount: 1 });
});

test('a row’s due hours are its target less approved leave', () => {
  const members = [buildMember({ weeklyHoursTarget: 40 })];
  const context = buildContext({ members, leave: [buildLeave({ hours: 8 })] });

  expect(buildGridRow(context, 'A', context.dates).dueMinutes).toBe(32 * 60);
});

test('an edited shift has its own times and paid hours', () => {
  const details = { start: '09:00', breakMinutes: 30 };
  const assignments = [{ membershipId: 'A', date: MONDAY, shiftTypeId: 'M', details }];

  const row = buildGridRow(buildContext({ assignments }), 'A', [MONDAY]);

  expect(row).toMatchObject({
    assignedMinutes: 330,
    cells: [{ shift: { start: '09:00', end: '15:00', isEdited: true } }],
  });
});

test('cells outside a member’s start and end dates are marked', () => {
  const members = [buildMember({ startDate: '2027-03-02', endDate: '2027-03-03' })];
  const context = buildContext({ members });

  const { cells } = buildGridRow(context, 'A', context.dates.slice(0, 4));

  expect(cells.map((cell) => cell.isEmployed)).toEqual([false, true, true, false]);
});

test('a cell has its date’s availability with the shift types that it names', () => {
  const dateAvailability = [buildDateEntry({ kind: 'undesired', shiftTypeIds: ['N'] })];

  const { cells } = buildGridRow(buildContext({ dateAvailability }), 'A', [MONDAY]);

  expect(cells[0].dateEntry).toEqual({ kind: 'undesired', shiftTypes: [NIGHT] });
});

test.each([
  [1, 'nurse'],
  [2, null],
])('a gap of %d that lacks one nurse requires the skill %s', (gapCount, expectedSkillId) => {
  const cover = { gapCount, skillGaps: [{ skillId: 'nurse', gapCount: 1 }] };

  expect(findRequiredSkillId(cover)).toBe(expectedSkillId);
});

describe('the row cache', () => {
  test('rebuilds the row of the edited member only', () => {
    const context = buildContext({ rows: { A: 'M', B: 'M' } });
    const getRow = createGridRowCache(context.dates);
    const [, otherRow] = [getRow(context, 'A'), getRow(context, 'B')];

    const editedContext = completeRosterContext(
      context.base,
      context.roster,
      parseRows({ A: 'N', B: 'M' }),
    );

    expect(getRow(editedContext, 'A').cells[0].shift.shiftType).toBe(NIGHT);
    expect(getRow(editedContext, 'B')).toBe(otherRow);
  });

  test('rebuilds a row whose leave has changed', () => {
    const getRow = createGridRowCache([MONDAY]);
    getRow(buildContext(), 'A');

    const row = getRow(buildContext({ leave: [buildLeave()] }), 'A');

    expect(row.cells[0].leaveType).toBe('annual');
  });
});

import {
  buildContext,
  buildLeave,
  buildMember,
  MONDAY,
  MORNING,
  parseRows,
} from '../../../dev/testing/schedulingBuilders';
import { applyChanges, createChange, dropBlockedChanges, invertChanges } from './assignmentChanges';

function buildChange(expectedShiftTypeId, shiftTypeId) {
  return { membershipId: 'A', date: MONDAY, expectedShiftTypeId, shiftTypeId };
}

describe('applyChanges', () => {
  test.each([
    ['fills an empty cell', '-N', buildChange(null, 'M'), 'MN'],
    ['replaces a shift', 'MN', buildChange('M', 'E'), 'EN'],
    ['clears a cell', 'MN', buildChange('M', null), '-N'],
  ])('%s', (_, row, change, expectedRow) => {
    const assignments = applyChanges(parseRows({ A: row }), [change]);

    expect(new Set(assignments)).toEqual(new Set(parseRows({ A: expectedRow })));
  });
});

describe('dropBlockedChanges', () => {
  test.each([
    ['leave_conflict', { leave: [buildLeave()] }],
    ['inactive_member', { members: [buildMember({ active: false })] }],
    ['archived_shift_type', { shiftTypes: [{ ...MORNING, archived: true }] }],
    ['stale_assignment', { rows: { A: 'E' } }],
  ])('skips a change for %s', (reason, overrides) => {
    const change = buildChange(null, 'M');

    const plan = dropBlockedChanges(buildContext(overrides), [change]);

    expect(plan).toEqual({ changes: [], skipped: [{ ...change, reason }] });
  });

  test('lets a removed member’s shift during leave be cleared', () => {
    const members = [buildMember({ active: false })];
    const context = buildContext({ members, rows: { A: 'M' }, leave: [buildLeave()] });
    const change = buildChange('M', null);

    expect(dropBlockedChanges(context, [change])).toEqual({ changes: [change], skipped: [] });
  });

  test('does not report a change that its cell already satisfies', () => {
    const plan = dropBlockedChanges(buildContext({ rows: { A: 'M' } }), [buildChange(null, 'M')]);

    expect(plan).toEqual({ changes: [], skipped: [] });
  });
});

describe('an assignment’s other fields', () => {
  const assignment = { ...parseRows({ A: 'M' })[0], details: { end: '13:00' } };

  test('are expected by the change that clears it', () => {
    expect(createChange(assignment, null).expectedDetails).toEqual({ end: '13:00' });
  });

  test('come back with the inverse of that change', () => {
    expect(applyChanges([], invertChanges([createChange(assignment, null)]))).toEqual([assignment]);
  });

  test('make a change although the shift type stays', () => {
    const context = { ...buildContext(), assignments: [assignment] };
    const change = createChange(assignment, { ...assignment, details: { end: '14:00' } });

    expect(dropBlockedChanges(context, [change]).changes).toEqual([change]);
  });
});

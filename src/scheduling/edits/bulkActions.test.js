import {
  buildContext,
  buildLeave,
  buildMember,
  buildShiftType,
  formatRow,
  MONDAY,
  parseRows,
} from '../../../dev/testing/schedulingBuilders';
import { listDates } from '../../utils/time/dates';
import { applyChanges } from './assignmentChanges';
import {
  planApplyPatterns,
  planClear,
  planCopyPreviousWeek,
  planCopyWeek,
  planDiscardChanges,
} from './bulkActions';

function getRowAfter(context, plan, membershipId = 'A') {
  return formatRow(applyChanges(context.assignments, plan.changes), context.dates, membershipId);
}

function listSkipReasons(plan) {
  return plan.skipped.map((change) => change.reason);
}

describe('planApplyPatterns', () => {
  const members = [buildMember({ patternId: 'P' })];
  const patterns = [
    { id: 'P', anchorDate: '2027-02-01', cycle: ['M', 'M', 'M', 'M', 'M', null, null] },
  ];

  test('keeps the cycle’s phase in a roster that starts on a Thursday', () => {
    const context = buildContext({ members, startDate: '2027-02-04' });

    expect(getRowAfter(context, planApplyPatterns(context, patterns))).toBe('MM--MMM');
  });

  test('fills only empty cells', () => {
    const context = buildContext({ members, rows: { A: '-N---E' } });

    expect(getRowAfter(context, planApplyPatterns(context, patterns))).toBe('MNMMME-');
  });

  test('reports the shifts that long leave skips', () => {
    const leave = [buildLeave({ startDate: '2027-01-25', endDate: '2027-02-19' })];

    const plan = planApplyPatterns(
      buildContext({ members, leave, startDate: '2027-02-01' }),
      patterns,
    );

    expect(plan.changes).toEqual([]);
    expect(listSkipReasons(plan)).toEqual(Array(5).fill('leave_conflict'));
  });

  test.each(['requested', 'declined'])('fills a day with %s leave', (status) => {
    const context = buildContext({ members, leave: [buildLeave({ status })] });

    expect(getRowAfter(context, planApplyPatterns(context, patterns))).toBe('MMMMM--');
  });

  test('a second run fills nothing', () => {
    const context = buildContext({ members, rows: { A: 'MMMMM--' } });

    expect(planApplyPatterns(context, patterns)).toEqual({ changes: [], skipped: [] });
  });

  test('ignores a removed member’s pattern', () => {
    const context = buildContext({ members: [buildMember({ patternId: 'P', active: false })] });

    expect(planApplyPatterns(context, patterns)).toEqual({ changes: [], skipped: [] });
  });
});

describe('planCopyPreviousWeek', () => {
  const boundaryAssignments = parseRows({ A: 'MMM' }, '2027-02-22');

  test('copies from the week before into empty cells', () => {
    const context = buildContext({ weeks: 2, rows: { A: 'ME-N----N' } });

    const plan = planCopyPreviousWeek(context, context.dates.slice(7));

    expect(getRowAfter(context, plan)).toBe('ME-N---MN-N---');
  });

  test('copies the last week of the previous roster', () => {
    const context = buildContext({ boundaryAssignments });

    expect(getRowAfter(context, planCopyPreviousWeek(context, context.dates))).toBe('MMM----');
  });

  test.each([
    ['approved leave', { leave: [buildLeave({ startDate: '2027-03-03' })] }, 'leave_conflict'],
    ['a non-working day', { members: [buildMember({ fixedDays: [1, 2] })] }, 'outside_fixed_days'],
  ])('skips %s', (_, overrides, expectedReason) => {
    const context = buildContext({ boundaryAssignments, ...overrides });

    const plan = planCopyPreviousWeek(context, context.dates);

    expect(getRowAfter(context, plan)).toBe('MM-----');
    expect(listSkipReasons(plan)).toEqual([expectedReason]);
  });

  test('skips an archived shift type', () => {
    const shiftTypes = [buildShiftType({ archived: true })];
    const context = buildContext({ boundaryAssignments, shiftTypes });

    expect(planCopyPreviousWeek(context, context.dates).changes).toEqual([]);
  });
});

describe('planClear', () => {
  const context = buildContext({ weeks: 2, rows: { A: 'MM-----M', B: 'NN' } });

  test('clears one member’s week', () => {
    const plan = planClear(context, { dates: context.dates.slice(0, 7), membershipId: 'A' });

    expect(applyChanges(context.assignments, plan.changes)).toEqual(
      parseRows({ A: '-------M', B: 'NN' }),
    );
  });

  test('clears a day for everyone', () => {
    const plan = planClear(context, { dates: [MONDAY] });

    expect(applyChanges(context.assignments, plan.changes)).toEqual(
      parseRows({ A: '-M-----M', B: '-N' }),
    );
  });
});

describe('planDiscardChanges', () => {
  test('reverts added, changed and removed shifts', () => {
    const context = buildContext({ rows: { A: 'ME-N' } });

    const plan = planDiscardChanges(context, {
      assignments: parseRows({ A: 'MMM' }),
      dayNotes: [],
    });

    expect(getRowAfter(context, plan)).toBe('MMM----');
  });

  test('restores a deleted note', () => {
    const dayNotes = [{ date: MONDAY, text: 'Inspection' }];

    const plan = planDiscardChanges(buildContext(), { assignments: [], dayNotes });

    expect(plan.noteChanges).toEqual([{ date: MONDAY, expectedText: '', text: 'Inspection' }]);
  });

  test('does not restore a shift on leave that was approved since', () => {
    const context = buildContext({ leave: [buildLeave()] });

    const plan = planDiscardChanges(context, { assignments: parseRows({ A: 'MM' }), dayNotes: [] });

    expect(getRowAfter(context, plan)).toBe('-M-----');
    expect(listSkipReasons(plan)).toEqual(['leave_conflict']);
  });
});

describe('planCopyWeek', () => {
  const source = {
    dates: listDates('2027-01-06', 7),
    assignments: parseRows({ A: 'M----N' }, '2027-01-06'),
  };

  test('keeps the weekdays of a week that starts on another', () => {
    const context = buildContext();

    expect(getRowAfter(context, planCopyWeek(context, context.dates, source))).toBe('N-M----');
  });

  test('leaves the details behind', () => {
    const context = buildContext();
    const assignments = [{ ...source.assignments[0], details: { note: 'Dentist' } }];

    const [change] = planCopyWeek(context, context.dates, { ...source, assignments }).changes;

    expect(change).not.toHaveProperty('details');
  });

  test('skips a date outside employment', () => {
    const context = buildContext({ members: [buildMember({ endDate: MONDAY })] });

    const plan = planCopyWeek(context, context.dates, source);

    expect(getRowAfter(context, plan)).toBe('N------');
    expect(listSkipReasons(plan)).toEqual(['outside_employment']);
  });
});

test('planDiscardChanges restores the published details', () => {
  const [assignment] = parseRows({ A: 'M' });
  const context = buildContext({ assignments: [{ ...assignment, details: { note: 'New' } }] });
  const snapshot = { assignments: [{ ...assignment, details: { note: 'Old' } }], dayNotes: [] };

  const { changes } = planDiscardChanges(context, snapshot);

  expect(changes).toMatchObject([{ expectedDetails: { note: 'New' }, details: { note: 'Old' } }]);
});

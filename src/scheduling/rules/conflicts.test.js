import {
  buildContext,
  buildLeave,
  buildMember,
  buildRange,
  buildShift,
  buildShiftType,
  MONDAY,
  parseRows,
} from '../../../dev/testing/schedulingBuilders';
import { isPreferredShift } from './conflictRules';
import { findCandidateConflicts, findRosterConflicts } from './conflicts';

const TUESDAY = '2027-03-02';

function checkCandidate(context, shiftTypeId, date = MONDAY) {
  return findCandidateConflicts(context, { membershipId: 'A', date, shiftTypeId });
}

describe('a candidate cell', () => {
  test('is blocked by another shift on the same day', () => {
    const context = buildContext({ rows: { A: 'M' } });

    expect(checkCandidate(context, 'E')).toMatchObject([
      { code: 'double_booking', severity: 'blocking', existingShift: { shiftType: { id: 'M' } } },
    ]);
  });

  test('does not conflict with itself', () => {
    expect(checkCandidate(buildContext({ rows: { A: 'M' } }), 'M')).toEqual([]);
  });

  test('is blocked by approved leave', () => {
    const context = buildContext({ leave: [buildLeave({ endDate: TUESDAY })] });

    expect(checkCandidate(context, 'N')).toMatchObject([
      { code: 'leave_conflict', severity: 'blocking' },
    ]);
  });

  test.each(['requested', 'declined'])('is not blocked by %s leave', (status) => {
    expect(checkCandidate(buildContext({ leave: [buildLeave({ status })] }), 'M')).toEqual([]);
  });

  test('is not blocked by a colleague’s leave', () => {
    const context = buildContext({ leave: [buildLeave({ membershipId: 'B' })] });

    expect(checkCandidate(context, 'M')).toEqual([]);
  });

  test('warns when a night runs into the first day of leave', () => {
    const context = buildContext({ leave: [buildLeave({ startDate: TUESDAY })] });

    expect(checkCandidate(context, 'N')).toMatchObject([
      { code: 'runs_into_leave', severity: 'warning' },
    ]);
  });

  test('warns about unavailability', () => {
    const context = buildContext({ availability: [buildRange({ from: '14:59', to: '18:00' })] });

    expect(checkCandidate(context, 'M')).toMatchObject([
      { code: 'unavailable', severity: 'warning' },
    ]);
  });

  test('never warns about a preferred range', () => {
    const context = buildContext({ availability: [buildRange({ kind: 'preferred' })] });

    expect(checkCandidate(context, 'M')).toEqual([]);
  });

  test('warns about a day outside the fixed days', () => {
    const context = buildContext({ members: [buildMember({ fixedDays: [2, 3] })] });

    expect(checkCandidate(context, 'M')).toMatchObject([
      { code: 'outside_fixed_days', severity: 'warning' },
    ]);
  });

  test('tests fixed days by the start date only', () => {
    const context = buildContext({ members: [buildMember({ fixedDays: [1] })] });

    expect(checkCandidate(context, 'N')).toEqual([]);
  });

  test('checks rest against both the previous and the next shift', () => {
    const context = buildContext({ rows: { A: 'N-M' } });

    expect(checkCandidate(context, 'E', TUESDAY)).toMatchObject([
      { code: 'insufficient_rest', severity: 'warning', restMinutes: 480 },
      { code: 'insufficient_rest', severity: 'warning', restMinutes: 540 },
    ]);
  });

  test('checks rest across a day with no shift', () => {
    const shiftTypes = [
      buildShiftType({ id: 'L', start: '20:00', end: '14:00' }),
      buildShiftType({ id: 'G', start: '00:00', end: '08:00' }),
    ];
    const context = buildContext({ shiftTypes, rows: { A: 'L' } });

    expect(checkCandidate(context, 'G', '2027-03-03')).toMatchObject([{ restMinutes: 600 }]);
  });

  test('checks rest after the previous roster’s last shift', () => {
    const boundaryAssignments = parseRows({ A: 'N' }, '2027-02-07');
    const context = buildContext({ startDate: '2027-02-08', boundaryAssignments });

    expect(checkCandidate(context, 'M', '2027-02-08')).toMatchObject([
      { severity: 'warning', restMinutes: 60 },
    ]);
  });

  test('checks rest before the next roster’s first shift', () => {
    const boundaryAssignments = parseRows({ A: 'M' }, '2027-02-08');
    const context = buildContext({ startDate: '2027-02-01', boundaryAssignments });

    expect(checkCandidate(context, 'N', '2027-02-07')).toMatchObject([
      { severity: 'warning', restMinutes: 60 },
    ]);
  });
});

describe('a roster', () => {
  test('lists a pair with too little rest once, on the later shift', () => {
    const context = buildContext({ rows: { B: 'NM' } });

    expect(findRosterConflicts(context)).toMatchObject([
      { code: 'insufficient_rest', membershipId: 'B', date: TUESDAY, shiftTypeId: 'M' },
    ]);
  });

  test('lists a pair that ends in the next roster on its own last shift', () => {
    const boundaryAssignments = parseRows({ A: 'M' }, '2027-03-08');
    const context = buildContext({ rows: { A: '------N' }, boundaryAssignments });

    expect(findRosterConflicts(context)).toMatchObject([{ date: '2027-03-07', restMinutes: 60 }]);
  });

  test('leaves out conflicts that lie wholly in another roster', () => {
    const context = buildContext({ boundaryAssignments: parseRows({ A: 'NM' }, '2027-03-08') });

    expect(findRosterConflicts(context)).toEqual([]);
  });

  test('lists a shift under leave that was approved later as blocking', () => {
    const context = buildContext({ rows: { A: 'M' }, leave: [buildLeave()] });

    expect(findRosterConflicts(context)).toMatchObject([
      { code: 'leave_conflict', severity: 'blocking' },
    ]);
  });
});

describe('isPreferredShift', () => {
  test.each([
    ['07:00', '15:00', true],
    ['07:01', '15:00', false],
    ['07:00', '14:59', false],
  ])('07:00 to 15:00 lies inside %s to %s: %s', (from, to, expected) => {
    const availability = [buildRange({ kind: 'preferred', from, to })];

    expect(isPreferredShift(buildShift(), availability)).toBe(expected);
  });
});

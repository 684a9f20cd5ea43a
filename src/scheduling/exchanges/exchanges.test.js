import {
  buildHistory,
  buildTeamContext,
  buildWeeklySnapshots,
} from '../../../dev/testing/fairnessBuilders';
import {
  buildDateEntry,
  buildShiftType,
  formatRow,
  NIGHT,
  parseRows,
} from '../../../dev/testing/schedulingBuilders';
import { applyChanges } from '../edits/assignmentChanges';
import { reviewRoster } from '../fairness/review';
import { createRosterContext } from '../roster/rosterContext';
import { findExchanges } from './exchanges';

/** Returns the context after each exchange that is proposed for A's first flag. */
function listResults({ history, now = 0, ...overrides }) {
  const context = buildTeamContext(overrides);
  const { fairness } = reviewRoster(context, history);
  const scope = history ? 'history' : 'roster';
  const [flag] = fairness[scope].rows[0].flags;
  return findExchanges(context, { fairness, history, now }, { scope, membershipId: 'A', flag }).map(
    ({ changes }) =>
      createRosterContext({ ...context, assignments: applyChanges(context.assignments, changes) }),
  );
}

function listRows(overrides, membershipId) {
  return listResults(overrides).map(({ assignments, dates }) =>
    formatRow(assignments, dates, membershipId),
  );
}

describe('with two nights against none', () => {
  const rows = { A: 'NN', B: '', C: '' };
  const NO_SHIFTS = ['-------'];

  test('proposes giving one to each colleague', () => {
    expect(listRows({ rows }, 'B')).toEqual(['N------', '-------']);
  });

  test('passes over a night that would leave too little rest', () => {
    expect(listRows({ rows: { ...rows, A: 'N--N', B: '-M' } }, 'B')[0]).toBe('-M-N---');
  });

  test('passes over a colleague who would leave a skill missing', () => {
    const skillMinimums = [{ skillId: 'nurse', count: 1 }];
    const shiftTypes = [{ ...NIGHT, requiredCounts: [0, 1, 1, 0, 0, 0, 0], skillMinimums }];
    const members = { A: { skillIds: ['nurse'] }, C: { skillIds: ['nurse'] } };

    expect(listRows({ rows, shiftTypes, members }, 'B')).toEqual(NO_SHIFTS);
  });

  test('passes over a colleague who would rather not', () => {
    const dateAvailability = ['2027-03-01', '2027-03-02'].map((date) =>
      buildDateEntry({ membershipId: 'B', date, kind: 'undesired' }),
    );

    expect(listRows({ rows, dateAvailability }, 'B')).toEqual(NO_SHIFTS);
  });

  test('moves no shift that has started', () => {
    expect(listRows({ rows, now: Date.parse('2027-03-01T22:00:00Z') }, 'B')[0]).toBe('-N-----');
  });

  test('proposes nothing once both have started', () => {
    expect(listResults({ rows, now: Date.parse('2027-03-02T22:00:00Z') })).toEqual([]);
  });

  test('moves a shift with its details', () => {
    const details = { start: '23:00' };
    const assignments = parseRows(rows).map((assignment) => ({ ...assignment, details }));

    const [result] = listResults({ rows, assignments });

    expect(result.assignments).toContainEqual(
      expect.objectContaining({ membershipId: 'B', details }),
    );
  });
});

test('spreads shifts over two colleagues when one would be flagged in turn', () => {
  const [result] = listResults({ rows: { A: 'NNNN', B: '----N', C: '----N', D: '----N' } });

  const counts = reviewRoster(result).fairness.roster.rows.map((row) => row.duties.night.count);
  expect(counts).toEqual([2, 2, 2, 1]);
});

test('gives a shift back so that both keep their hours', () => {
  const member = { weeklyHoursTarget: 16 };
  const members = { A: member, B: member, C: member };

  const [row] = listRows({ rows: { A: '-----MM', B: 'MM', C: '--MM' }, members }, 'A');

  expect(row).toMatch(/^(M-|-M)---(M-|-M)$/);
});

test('prefers keeping someone’s hours to giving their shift to a casual', () => {
  const member = { weeklyHoursTarget: 40 };
  const members = { A: member, B: { contract: 'casual' }, C: member, D: member };
  const shiftTypes = [buildShiftType({ end: '17:00' })];
  const weekdays = 'MMMM---'.repeat(3);
  const rows = { A: `MM---MM-MMMM--MMMM`, B: '', C: weekdays, D: weekdays };

  const [row] = listRows({ weeks: 3, rows, members, shiftTypes }, 'B');

  expect(row).not.toContain('M');
});

test('takes a shift from a colleague for someone who is under their hours', () => {
  const members = { A: { weeklyHoursTarget: 16 }, B: { weeklyHoursTarget: 8 } };

  expect(listRows({ rows: { A: 'M', B: '-MM' }, members }, 'A')).toEqual(['MM-----']);
});

test('frees a weekend for someone whom the last 12 weeks flag', () => {
  const rows = { A: '-----M', B: '-----M', C: '' };
  const history = buildHistory(buildWeeklySnapshots(3, rows));

  expect(listRows({ rows, history }, 'C')).toEqual(['-----M-']);
});

import {
  buildHistory,
  buildTeamContext,
  buildWeeklySnapshots,
} from '../../../dev/testing/fairnessBuilders';
import { EVENING, parseRows } from '../../../dev/testing/schedulingBuilders';
import { findDutyRun } from './dutyRuns';

// `candidate` is a row that holds only the assignment under test.
function findRun({ row = '', candidate, history, ...overrides }) {
  const context = buildTeamContext({ weeks: 3, rows: { A: row, B: '' }, ...overrides });
  return findDutyRun(context, history, parseRows({ A: candidate })[0]);
}

test('continues a run of weekends from published rosters', () => {
  const history = buildHistory(buildWeeklySnapshots(2, { A: '-----M-' }));

  expect(findRun({ history, candidate: '------M' })).toEqual({ duty: 'weekend', length: 3 });
});

test("ignores a colleague's weekends", () => {
  const history = buildHistory(buildWeeklySnapshots(2, { B: '-----M-' }));

  expect(findRun({ history, candidate: '-----M' })).toBeNull();
});

test('counts Saturday and Sunday as one weekend', () => {
  expect(findRun({ row: '-----M', candidate: '------M' })).toBeNull();
});

test('ends a run at a weekend off', () => {
  expect(findRun({ row: '-----M', candidate: '-------------------M' })).toBeNull();
});

test('reports no run for a weekday shift after several weekends', () => {
  expect(findRun({ row: '-----M------M', candidate: '--------------M' })).toBeNull();
});

test('reports no run for a second night', () => {
  expect(findRun({ row: 'N', candidate: '-N' })).toBeNull();
});

test('counts the nights on both sides of the assignment', () => {
  expect(findRun({ row: 'NN-N', candidate: '--N' })).toEqual({ duty: 'night', length: 4 });
});

test('counts the nights at the end of the previous roster', () => {
  const boundaryAssignments = parseRows({ A: 'NN' }, '2027-02-27');

  expect(findRun({ boundaryAssignments, candidate: 'N' })).toEqual({ duty: 'night', length: 3 });
});

test('reports a run of unpopular shifts that are not nights', () => {
  const shiftTypes = [{ ...EVENING, unpopular: true }];

  const run = findRun({ shiftTypes, row: 'EE', candidate: '--E' });

  expect(run).toEqual({ duty: 'unpopular', length: 3 });
});

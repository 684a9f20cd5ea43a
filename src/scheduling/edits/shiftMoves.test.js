import {
  buildContext,
  buildLeave,
  MONDAY,
  parseRows,
} from '../../../dev/testing/schedulingBuilders';
import { applyChanges } from './assignmentChanges';
import { planExchange } from './shiftMoves';

const SOURCE = { membershipId: 'A', date: MONDAY };
const TARGET = { membershipId: 'B', date: '2027-03-02' };

test('a shift moves to an empty cell with its details', () => {
  const values = { shiftTypeId: 'M', details: { start: '09:00' } };
  const context = buildContext({ assignments: [{ ...SOURCE, ...values }] });

  const { changes } = planExchange(context, SOURCE, TARGET);

  expect(applyChanges(context.assignments, changes)).toEqual([{ ...TARGET, ...values }]);
});

test('two shifts change cells', () => {
  const context = buildContext({ rows: { A: 'M', B: '-N' } });

  const { changes } = planExchange(context, SOURCE, TARGET);

  expect(applyChanges(context.assignments, changes)).toEqual(parseRows({ A: 'N', B: '-M' }));
});

test('a move to its own cell changes nothing', () => {
  const context = buildContext({ rows: { A: 'M' } });

  expect(planExchange(context, SOURCE, SOURCE)).toMatchObject({ changes: [], skipped: [] });
});

test('a move onto leave keeps the shift where it is', () => {
  const leave = [buildLeave({ membershipId: 'B', startDate: TARGET.date })];

  const plan = planExchange(buildContext({ rows: { A: 'M' }, leave }), SOURCE, TARGET);

  expect(plan).toMatchObject({ changes: [], skipped: [{ reason: 'leave_conflict' }] });
});

test('a move warns about the rest in its new cell', () => {
  const context = buildContext({ rows: { A: 'M', B: 'N' } });

  const { warnings } = planExchange(context, SOURCE, TARGET);

  expect(warnings).toMatchObject([{ code: 'insufficient_rest', membershipId: 'B' }]);
});

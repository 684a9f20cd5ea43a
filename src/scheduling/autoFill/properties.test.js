import fc from 'fast-check';

import { arbitraryContext, buildProblem, fillRoster } from '../../../dev/testing/autoFillBuilders';
import { getCellKey } from '../edits/assignmentChanges';
import { sumBy } from '../../utils/collections';
import { findRosterConflicts } from '../rules/conflicts';
import { countGaps, findCoverGaps } from '../cover/cover';
import { addCalendarDays } from '../../utils/time/dates';
import { createRosterContext, getAssignedShift, sumAssignedMinutes } from '../roster/rosterContext';
import { findBestExchange } from './bestExchange';
import { exchangeDays, fillOpenSlots, tryRepackMove } from './moves';
import { createRandom } from './random';
import { FORBIDDEN_COST, scoreSolution, WEIGHTS } from './score';
import { createInitialSolution } from './solution';

const PARAMETERS = { seed: 20270301, numRuns: 100 };

function assertForEveryResult(assertResult) {
  const property = fc.asyncProperty(arbitraryContext, fc.nat(), async (context, seed) => {
    const result = await fillRoster(context, { seed, moveCount: 400 });
    const assignments = [...context.assignments, ...result.assignments];
    assertResult({
      ...result,
      context,
      filledContext: createRosterContext({ ...context, assignments }),
    });
  });
  return fc.assert(property, PARAMETERS);
}

test('no result adds a conflict or a warning to Review', () =>
  assertForEveryResult(({ context, filledContext }) => {
    expect(findRosterConflicts(filledContext)).toEqual(findRosterConflicts(context));
  }));

test('every added shift takes an empty cell and an open slot', () =>
  assertForEveryResult(({ assignments, context, filledContext }) => {
    const cellKeys = filledContext.assignments.map(getCellKey);
    expect(new Set(cellKeys).size).toBe(cellKeys.length);
    expect(countGaps(findCoverGaps(filledContext))).toBe(
      countGaps(findCoverGaps(context)) - assignments.length,
    );
  }));

test('no added shift lies in a run of seven working days', () =>
  assertForEveryResult(({ assignments, filledContext }) => {
    const countWorkingDays = (membershipId, date, step) =>
      getAssignedShift(filledContext, membershipId, date)
        ? 1 + countWorkingDays(membershipId, addCalendarDays(date, step), step)
        : 0;
    const getRunLength = ({ membershipId, date }) =>
      countWorkingDays(membershipId, date, -1) + countWorkingDays(membershipId, date, 1) - 1;
    expect(assignments.filter((assignment) => getRunLength(assignment) >= 7)).toEqual([]);
  }));

test('no result leaves a member above their overtime cap', () =>
  assertForEveryResult(({ problem, filledContext }) => {
    const isAboveCap = ({ id, hours }) => sumAssignedMinutes(filledContext, id) > hours.maxMinutes;
    expect(problem.members.filter(isAboveCap)).toEqual([]);
  }));

test('every locked shift stays in its row', () =>
  assertForEveryResult(({ solution }) => {
    const listMovedShifts = ({ member, cells }) =>
      member.lockedCells.filter((option) => option.shift && cells[option.dayIndex] !== option);
    expect(solution.rows.flatMap(listMovedShifts)).toEqual([]);
  }));

test('the incremental cost of a result equals its full score', () =>
  assertForEveryResult(({ problem, solution }) => {
    expect(solution.cost).toBe(scoreSolution(problem, solution).total);
  }));

test('an exchange changes the cost by what its search predicted', () => {
  const property = fc.property(
    arbitraryContext,
    fc.nat(5),
    fc.nat(5),
    (context, startDay, extraDayCount) => {
      const problem = buildProblem(context);
      const solution = createInitialSolution(problem);
      fillOpenSlots(problem, solution, createRandom(1));
      const [first, second] = solution.rows;

      const { dayMask, costChange } = findBestExchange(first, second, {
        startDay,
        endDay: 9 + extraDayCount,
        drawNoise: () => 0,
        maxTotalsSaving: 100_000,
      });

      const exchanged = exchangeDays(first, second, dayMask);
      const exchangedCost = exchanged.first.cost + exchanged.second.cost;
      fc.pre(dayMask !== 0 && exchangedCost < FORBIDDEN_COST);
      expect(costChange).toBe(exchangedCost - first.cost - second.cost);
    },
  );

  fc.assert(property, PARAMETERS);
});

test('a repack without noise never raises the cost of period hours and duties', () => {
  const settings = { periodWeight: WEIGHTS.periodMinutesOutsideTolerance, drawNoise: () => 0 };
  const getTotalsCost = ({ rows }) => sumBy(rows, (row) => row.periodCost + row.dutiesCost);
  const property = fc.property(arbitraryContext, fc.nat(), (context, seed) => {
    const problem = buildProblem(context);
    const solution = createInitialSolution(problem);
    fillOpenSlots(problem, solution, createRandom(seed));
    const initialCost = getTotalsCost(solution);

    tryRepackMove(solution, 0, 1, settings);

    expect(getTotalsCost(solution)).toBeLessThanOrEqual(initialCost);
  });

  fc.assert(property, PARAMETERS);
});

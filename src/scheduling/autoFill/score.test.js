import { buildProblem, requireCover } from '../../../dev/testing/autoFillBuilders';
import {
  buildHistory,
  buildTeamContext,
  buildWeeklySnapshots,
} from '../../../dev/testing/fairnessBuilders';
import { buildLeave, buildRange, MORNING, NIGHT } from '../../../dev/testing/schedulingBuilders';
import { scoreSolution } from './score';
import { createInitialSolution } from './solution';

function scoreRoster(roster, history) {
  const problem = buildProblem(buildTeamContext(roster), history);
  return scoreSolution(problem, createInitialSolution(problem));
}

test('counts required slots with nobody assigned', () => {
  const shiftTypes = [requireCover(MORNING, '2210000')];

  const { terms } = scoreRoster({ rows: { A: 'MM-M' }, shiftTypes });

  expect(terms.unfilledSlotCount).toBe(3);
});

describe('period hours', () => {
  test.each([
    ['nothing within 10% of the target', 'MMMMM', 0],
    ['the minutes beyond 10%', 'MMMM', 240],
    ['the minutes beyond 25% twice', 'MMM', 720 + 360],
  ])('counts %s', (_, row, expected) => {
    const { terms } = scoreRoster({ rows: { A: row }, members: { A: { weeklyHoursTarget: 40 } } });

    expect(terms.periodMinutesOutsideTolerance).toBe(expected);
  });

  test('lowers the target by the share of fixed days on leave', () => {
    const members = { A: { weeklyHoursTarget: 32, fixedDays: [1, 2, 3, 4] } };
    const leave = [buildLeave({ startDate: '2027-03-03', endDate: '2027-03-07' })];

    const { terms } = scoreRoster({ rows: { A: 'MM' }, members, leave });

    expect(terms.periodMinutesOutsideTolerance).toBe(0);
  });

  test('counts only the minutes above 40 hours a week for a casual member', () => {
    const { terms } = scoreRoster({
      rows: { A: 'MMMMMM' },
      members: { A: { contract: 'casual' } },
    });

    expect(terms.periodMinutesOutsideTolerance).toBe(480);
  });
});

describe('weekly hours', () => {
  test('counts uneven weeks that add up to the period target', () => {
    const members = { A: { weeklyHoursTarget: 20 } };

    const { terms } = scoreRoster({ weeks: 2, rows: { A: 'MMM----MM' }, members });

    expect(terms.weeklyMinutesOutsideTolerance).toBe(120 + 120);
  });

  test('counts every minute of a casual member', () => {
    const { terms } = scoreRoster({ rows: { A: 'MM' }, members: { A: { contract: 'casual' } } });

    expect(terms.weeklyMinutesOutsideTolerance).toBe(960);
  });
});

describe('duties', () => {
  const shiftTypes = [{ ...NIGHT, unpopular: false }];

  test('counts the duties above the flag limit', () => {
    const { terms } = scoreRoster({ rows: { A: 'NNNNN', B: '' }, shiftTypes });

    expect(terms.dutiesAboveFlagLimit).toBe(2);
  });

  test('squares each deviation from the mean', () => {
    const { terms } = scoreRoster({ rows: { A: 'NNNN', B: '' }, shiftTypes });

    expect(terms.dutySquaredDeviation).toBe(4 + 4);
  });

  test('adds the history before it compares with the mean', () => {
    const history = buildHistory(buildWeeklySnapshots(1, { A: '', B: '-----MM' }));

    const { terms } = scoreRoster({ rows: { A: '-----MM', B: '' } }, history);

    expect(terms.dutySquaredDeviation).toBe(0);
  });
});

test.each([
  ['a single working day', '--M----', 1],
  ['a single day off', 'MM-MM--', 1],
  ['neither the first nor the last day', 'M-----M', 0],
])('counts %s as isolated', (_, row, expected) => {
  const { terms } = scoreRoster({ rows: { A: row } });

  expect(terms.isolatedDayCount).toBe(expected);
});

test('counts a change of shift type only between consecutive days', () => {
  const { terms } = scoreRoster({ rows: { A: 'MME-N' } });

  expect(terms.shiftTypeChangeCount).toBe(1);
});

test('counts shifts outside the preferred ranges of a member who has any', () => {
  const availability = [buildRange({ membershipId: 'A', kind: 'preferred' })];

  const { terms } = scoreRoster({ rows: { A: 'MMM', B: 'MMM' }, availability });

  expect(terms.shiftsOutsidePreferred).toBe(2);
});

test('weights the terms in the total', () => {
  const { total } = scoreRoster({
    rows: { A: 'ME-MM' },
    members: { A: { weeklyHoursTarget: 32 } },
  });

  expect(total).toBe(300 + 150);
});

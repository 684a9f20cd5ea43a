import { buildProblem, requireCover } from '../../../dev/testing/autoFillBuilders';
import { buildTeamContext } from '../../../dev/testing/fairnessBuilders';
import { MORNING, NIGHT } from '../../../dev/testing/schedulingBuilders';
import { tryRepackMove } from './moves';
import { WEIGHTS } from './score';
import { createInitialSolution, createRow, removeOpenSlot, replaceRow } from './solution';

const PERIOD_WEIGHT = WEIGHTS.periodMinutesOutsideTolerance;
const DAILY_MORNING = requireCover(MORNING, '2222222');
const DAILY_NIGHT = requireCover(NIGHT, '2222222');

/** `addedRows` holds the shifts that the search has added so far, and `lockedRows` the others. */
function buildSolution({ addedRows, lockedRows = {}, ...roster }) {
  const rows = Object.fromEntries(Object.keys(addedRows).map((id) => [id, lockedRows[id] ?? '']));
  const problem = buildProblem(
    buildTeamContext({ rows, shiftTypes: [DAILY_MORNING, DAILY_NIGHT], ...roster }),
  );
  const solution = createInitialSolution(problem);
  const shiftOptions = problem.optionsByDay.flat().filter((option) => option.shift);

  problem.members.forEach((member, memberIndex) => {
    const cells = member.lockedCells.slice();
    for (const option of shiftOptions) {
      if (addedRows[member.id][option.dayIndex] !== option.shiftType.id) continue;
      cells[option.dayIndex] = option;
      removeOpenSlot(solution, solution.openSlots.indexOf(option));
    }
    replaceRow(solution, memberIndex, createRow(member, cells));
  });
  return solution;
}

function formatRows(solution) {
  const formatCells = (cells) => cells.map(({ shiftType }) => shiftType?.id ?? '-').join('');
  return Object.fromEntries(solution.rows.map((row) => [row.member.id, formatCells(row.cells)]));
}

const countShifts = (row, shiftTypeId) => [...row].filter((id) => id === shiftTypeId).length;

describe('a repack', () => {
  function applyRepack(roster, periodWeight = PERIOD_WEIGHT) {
    const solution = buildSolution(roster);
    tryRepackMove(solution, 0, 1, { periodWeight, drawNoise: () => 0 });
    return formatRows(solution);
  }

  test('exchanges two 12-hour nights for three 8-hour mornings in another week', () => {
    const rows = applyRepack({
      weeks: 2,
      addedRows: { A: 'NN-NN', B: '-------MMM-MMM' },
      members: { A: { weeklyHoursTarget: 20 }, B: { weeklyHoursTarget: 20 } },
      shiftTypes: [DAILY_MORNING, { ...DAILY_NIGHT, start: '18:00' }],
    });

    expect([countShifts(rows.A, 'N'), countShifts(rows.A, 'M')]).toEqual([2, 3]);
  });

  test('exchanges two days together when one alone would leave too little rest', () => {
    const rows = applyRepack({ addedRows: { A: 'NN-NN', B: 'MM-MM' } });

    expect(rows).toEqual({ A: 'MM-NN--', B: 'NN-MM--' });
  });

  test('leaves locked shifts with their member', () => {
    const rows = applyRepack({ addedRows: { A: '', B: '' }, lockedRows: { A: 'NNNN' } });

    expect(rows.A).toBe('NNNN---');
  });

  test.each([
    ['adds a night that reaches the overtime cap', 32, 1],
    ['adds no night above the overtime cap', 31.9, 0],
  ])('%s', (_, weeklyHoursTarget, expected) => {
    const roster = {
      addedRows: { A: '', B: '----NNN' },
      lockedRows: { A: 'MMMM' },
      members: { A: { weeklyHoursTarget } },
    };

    const rows = applyRepack(roster, 0);

    expect(countShifts(rows.A, 'N')).toBe(expected);
  });

  test('moves a shift away from a member who is above the overtime cap', () => {
    const rows = applyRepack({
      addedRows: { A: 'MMM', B: '' },
      members: { A: { weeklyHoursTarget: 16 } },
    });

    expect(countShifts(rows.A, 'M')).toBe(2);
  });

  test.each([
    ['adds a sixth consecutive day', '-MMMMM', '-MMMMMM'],
    ['adds no seventh consecutive day', 'MMMMMM', 'MMMMMM-'],
  ])('%s', (_, lockedRow, expected) => {
    const rows = applyRepack({
      addedRows: { A: '', B: '------M' },
      lockedRows: { A: lockedRow },
      members: { A: { weeklyHoursTarget: 56 } },
    });

    expect(rows.A).toBe(expected);
  });

  test.each([
    ['gives up no hours to even out nights at the full period weight', PERIOD_WEIGHT, 4],
    ['gives up hours to even out nights at a period weight of 0', 0, 3],
  ])('%s', (_, periodWeight, expected) => {
    const roster = { addedRows: { A: 'NNNN', B: '' }, members: { A: { weeklyHoursTarget: 32 } } };

    const rows = applyRepack(roster, periodWeight);

    expect(countShifts(rows.A, 'N')).toBe(expected);
  });
});

// Simulated annealing: chooses moves, and takes the solution through the phases of phases.js.
import {
  dropOvertime,
  fillOpenSlots,
  coverEmptyShifts,
  tryExchangeMove,
  tryFillMove,
  tryRepackMove,
} from './moves';
import { BALANCE_PHASE, COVER_PHASE, getRoundSettings, REFINEMENT_PHASE } from './phases';
import { createRandom } from './random';
import { FORBIDDEN_COST, WEIGHTS } from './score';
import { copySolution, createInitialSolution } from './solution';

// Shares of the budget. The cover phase ends once it has filled no slot for `COVER_STALL_SHARE`, and
// at `COVER_MAX_SHARE` at the latest.
const COVER_STALL_SHARE = 0.35;
const COVER_MAX_SHARE = 0.7;
// The balance phase's share of what the cover phase leaves.
const BALANCE_SHARE = 0.3;

// The cover phase gives up on an extra slot after this many rounds on average, and tries another.
const ROUNDS_PER_OVERTIME_ATTEMPT = 150;

// A pair move is an exchange or a repack.
const PAIR_MOVES_PER_ROUND = 16;

// An exchange that is not thorough assumes this saving from period hours and duties at most, plus
// twice the temperature.
const QUICK_TOTALS_SAVING = 400;

// Windows are drawn this far beyond the roster, so that its first and last days get their share.
const WINDOW_OVERHANG = 3;

/** Favours members whose row costs more than it once did, since some cost is unavoidable. */
function chooseMember({ solution, random, lowestRowCosts }, tournamentSize) {
  let chosenIndex = 0;
  let highestExcess = -1;
  for (let drawCount = 0; drawCount < tournamentSize; drawCount += 1) {
    const memberIndex = random.drawInteger(solution.rows.length);
    const { cost } = solution.rows[memberIndex];
    if (cost < lowestRowCosts[memberIndex]) lowestRowCosts[memberIndex] = cost;
    const excess = cost - lowestRowCosts[memberIndex];
    if (excess > highestExcess) {
      chosenIndex = memberIndex;
      highestExcess = excess;
    }
  }
  return chosenIndex;
}

function drawWindowStart({ problem, random }, windowDayCount) {
  const lastStartDay = Math.max(problem.optionsByDay.length - windowDayCount, 0);
  const drawnDay = random.drawInteger(lastStartDay + 1 + 2 * WINDOW_OVERHANG) - WINDOW_OVERHANG;
  return Math.min(Math.max(drawnDay, 0), lastStartDay);
}

function drawExchangeSettings(state, settings) {
  const { random } = state;
  const { temperature, windowDayCount, allowsOvertime } = settings;
  const startDay = drawWindowStart(state, windowDayCount);
  const isThorough = random.drawInteger(settings.thoroughInterval) === 0;
  return {
    startDay,
    endDay: startDay + windowDayCount,
    temperature,
    drawNoise: random.drawNoise,
    allowsOvertime,
    maxTotalsSaving: isThorough ? WEIGHTS.unfilledSlotCount : QUICK_TOTALS_SAVING + 2 * temperature,
  };
}

function tryPairMove(state, settings) {
  const { solution, random } = state;
  const memberCount = solution.rows.length;
  if (memberCount < 2) return;

  const firstIndex = chooseMember(state, settings.tournamentSize);
  const secondIndex = (firstIndex + 1 + random.drawInteger(memberCount - 1)) % memberCount;
  if (random.drawInteger(100) < settings.repackPercent) {
    const { temperature, periodWeight } = settings;
    const { drawNoise } = random;
    tryRepackMove(solution, firstIndex, secondIndex, { temperature, periodWeight, drawNoise });
  } else {
    tryExchangeMove(solution, firstIndex, secondIndex, drawExchangeSettings(state, settings));
  }
}

function finishMove(state) {
  const { solution } = state;
  state.moveCount += 1;
  if (solution.cost < state.best.cost && solution.rowsAboveCapCount === 0) {
    state.best = copySolution(solution);
  }
}

function runRound(state, settings) {
  const { problem, solution, random } = state;
  for (let pairMoveCount = 0; pairMoveCount < PAIR_MOVES_PER_ROUND; pairMoveCount += 1) {
    for (let count = 0; count < settings.fillCount && solution.openSlots.length > 0; count += 1) {
      tryFillMove(problem, solution, random, settings);
      finishMove(state);
    }
    tryPairMove(state, settings);
    finishMove(state);
  }
  state.progress = state.getProgress(state.moveCount);
}

function* improveCover(state) {
  const { problem, random } = state;
  const settings = getRoundSettings(COVER_PHASE, 0);
  let endProgress = COVER_STALL_SHARE;
  while (state.best.openSlots.length > 0 && state.progress < endProgress) {
    const previousOpenCount = state.best.openSlots.length;
    runRound(state, settings);
    if (state.best.openSlots.length < previousOpenCount) {
      endProgress = Math.min(state.progress + COVER_STALL_SHARE, COVER_MAX_SHARE);
    } else if (random.drawInteger(ROUNDS_PER_OVERTIME_ATTEMPT) === 0) {
      dropOvertime(problem, state.solution, random);
    }
    yield state.progress;
  }
}

function* annealUntil(state, phase, endProgress) {
  const startProgress = state.progress;
  state.solution = copySolution(state.best);
  while (state.progress < endProgress) {
    const phaseProgress = (state.progress - startProgress) / (endProgress - startProgress);
    runRound(state, getRoundSettings(phase, phaseProgress));
    yield state.progress;
  }
}

/**
 * Searches until `getProgress(moveCount)` reaches 1. It yields the progress after each round, about
 * once a millisecond, and returns the best solution. When the progress depends on `moveCount`
 * alone, equal seeds give equal results.
 *
 * @param {import('./problem').Problem} problem
 * @returns {Generator<number, import('./solution').Solution>}
 */
export function* searchSolution(problem, { seed, getProgress }) {
  const solution = createInitialSolution(problem);
  if (solution.openSlots.length === 0) return solution;

  const random = createRandom(seed);
  fillOpenSlots(problem, solution, random);
  const state = {
    problem,
    random,
    getProgress,
    solution,
    best: copySolution(solution),
    lowestRowCosts: problem.members.map(() => FORBIDDEN_COST),
    moveCount: 0,
    progress: 0,
  };

  yield* improveCover(state);
  yield* annealUntil(state, BALANCE_PHASE, state.progress + (1 - state.progress) * BALANCE_SHARE);
  yield* annealUntil(state, REFINEMENT_PHASE, 1);
  coverEmptyShifts(problem, state.best);
  fillOpenSlots(problem, state.best, random);
  return state.best;
}

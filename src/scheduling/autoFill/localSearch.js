// The second stage: small random changes, each kept unless it raises the roster's real cost.
import { sumBy } from '../../utils/collections';
import { findRow, setRow } from './plans';
import { mapInSteps } from './slices';

const MAX_BLOCK_DAYS = 7;
const MOVES_PER_STEP = 100;
const TOURNAMENT_SIZE = 4;
// The search has converged after this many moves a cell without an improvement.
const MAX_FAILED_MOVES_PER_CELL = 100;

function listOptions({ row }, startIndex, endIndex) {
  return row.edges.slice(startIndex, endIndex).map((edge) => edge.choice.option);
}

/** Gives each of `plans` its new row, unless that costs more. True if it costs less. */
function tryRows(plans, rows) {
  const previousRows = plans.map((plan) => plan.row);
  const setRows = (nextRows) =>
    plans.reduce((sum, plan, index) => sum + setRow(plan, nextRows[index]), 0);
  const costChange = setRows(rows);
  if (costChange > 0) setRows(previousRows);
  return costChange < 0;
}

function trySwapBlock(first, second, startIndex, endIndex) {
  const isEqual = (index) =>
    first.row.edges[index].choice.option === second.row.edges[index].choice.option;
  if (isEqual(startIndex) || isEqual(endIndex - 1)) return false;

  const firstRow = findRow(first, listOptions(second, startIndex, endIndex), startIndex);
  const secondRow =
    firstRow && findRow(second, listOptions(first, startIndex, endIndex), startIndex);
  return secondRow !== null && tryRows([first, second], [firstRow, secondRow]);
}

// Draws new options for the first and the last day of a block, which can add, drop or move a shift.
function tryChangeEnds(plan, startIndex, endIndex, { drawItem }) {
  const options = listOptions(plan, startIndex, endIndex);
  options[0] = drawItem(plan.optionsByDay[startIndex]);
  options[options.length - 1] = drawItem(plan.optionsByDay[endIndex - 1]);
  const row = findRow(plan, options, startIndex);
  return row !== null && tryRows([plan], [row]);
}

function tryMove(plan, plans, random) {
  const dayCount = plan.optionsByDay.length;
  const startIndex = random.drawInteger(dayCount);
  const endIndex = Math.min(startIndex + 1 + random.drawInteger(MAX_BLOCK_DAYS), dayCount);
  const otherPlan = random.drawItem(plans);
  return otherPlan === plan
    ? tryChangeEnds(plan, startIndex, endIndex, random)
    : trySwapBlock(plan, otherPlan, startIndex, endIndex);
}

// Changes one cell if that improves the cover, whatever it does to the other terms.
function tryFillGap(plan) {
  function tryOption(option, dayIndex) {
    if (option.requirements.every((cover) => cover.assignedCount >= cover.requiredCount))
      return false;
    const previousRow = plan.row;
    const row = findRow(plan, [option], dayIndex);
    if (row && setRow(plan, row) < row.cost - previousRow.cost) return true;
    setRow(plan, previousRow);
    return false;
  }
  return plan.optionsByDay.some((options, dayIndex) =>
    options.some((option) => tryOption(option, dayIndex)),
  );
}

// The costlier a row, the more there is to gain. A tournament favours such rows, and unlike a draw in
// proportion to cost, it does not spend every move on one that cannot improve.
function drawPlan(plans, { drawItem }) {
  return Array.from({ length: TOURNAMENT_SIZE }, () => drawItem(plans)).reduce((costliest, plan) =>
    plan.row.cost > costliest.row.cost ? plan : costliest,
  );
}

/** Runs until `getProgress()` reaches 1 or the search has converged. */
export function* runLocalSearch(plans, { random, getProgress }) {
  const cellCount = sumBy(plans, (plan) => plan.optionsByDay.length);
  let failedCount = 0;
  while (getProgress() < 1 && failedCount < MAX_FAILED_MOVES_PER_CELL * cellCount) {
    const plan = drawPlan(plans, random);
    for (let index = 0; index < MOVES_PER_STEP; index += 1) {
      failedCount = tryMove(plan, plans, random) ? 0 : failedCount + 1;
    }
    yield;
  }
}

/** Leaves no gap that one member could simply take, so that each remaining gap has a reason. */
export function* fillRemainingGaps(plans) {
  let results;
  do results = yield* mapInSteps(plans, tryFillGap);
  while (results.includes(true));
}

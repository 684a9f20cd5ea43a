// The second stage: small random changes, each kept unless it raises the roster's real cost.
import { sumBy } from '../../utils/collections';
import { findRow, setRow } from './plans';
import { mapInSteps } from './slices';

const MAX_BLOCK_DAYS = 7;
const MOVES_PER_STEP = 30;
// The search has converged after this many moves a cell without an improvement.
const MAX_FAILED_MOVES_PER_CELL = 50;

const listOptions = (plan) => plan.row.choices.map((choice) => choice.option);

/** Gives each of `plans` its new row, unless that costs more. True if it costs less. */
function tryRows(plans, rows) {
  const previousRows = plans.map((plan) => plan.row);
  const setRows = (nextRows) =>
    sumBy(
      plans.map((plan, index) => setRow(plan, nextRows[index])),
      Number,
    );
  const costChange = setRows(rows);
  if (costChange > 0) setRows(previousRows);
  return costChange < 0;
}

function trySwapBlock(plans, { drawInteger, drawItem }) {
  const [first, second] = [drawItem(plans), drawItem(plans)];
  const dayCount = first.optionsByDay.length;
  const start = drawInteger(dayCount);
  const end = Math.min(start + drawInteger(MAX_BLOCK_DAYS), dayCount - 1);
  const isEqual = (index) => first.row.choices[index].option === second.row.choices[index].option;
  if (isEqual(start) || isEqual(end)) return false;

  const findSwappedRow = (plan, { row }) =>
    findRow(
      plan,
      plan.row.choices.map(
        (choice, index) => (start <= index && index <= end ? row.choices[index] : choice).option,
      ),
    );
  const firstRow = findSwappedRow(first, second);
  const secondRow = firstRow && findSwappedRow(second, first);
  return secondRow !== null && tryRows([first, second], [firstRow, secondRow]);
}

// Clears one of a member's days and sets another. Either may turn out to change nothing.
function tryMoveShift(plans, { drawInteger, drawItem }) {
  const plan = drawItem(plans);
  const options = listOptions(plan);
  const [fromIndex, toIndex] = [drawInteger(options.length), drawInteger(options.length)];
  options[fromIndex] = plan.optionsByDay[fromIndex][0];
  options[toIndex] = drawItem(plan.optionsByDay[toIndex]);
  const row = findRow(plan, options);
  return row !== null && tryRows([plan], [row]);
}

// Changes one cell if that improves the cover, whatever it does to the other terms.
function tryFillGap(plan) {
  function tryOption(option, dayIndex) {
    if (option.requirements.every((cover) => cover.assignedCount >= cover.requiredCount))
      return false;
    const previousRow = plan.row;
    const options = listOptions(plan);
    options[dayIndex] = option;
    const row = findRow(plan, options);
    if (row && setRow(plan, row) < row.cost - previousRow.cost) return true;
    setRow(plan, previousRow);
    return false;
  }
  return plan.optionsByDay.some((options, dayIndex) =>
    options.some((option) => tryOption(option, dayIndex)),
  );
}

const MOVES = [trySwapBlock, trySwapBlock, tryMoveShift];

/** Runs until `getProgress()` reaches 1 or the search has converged. */
export function* runLocalSearch(plans, { random, getProgress }) {
  const cellCount = sumBy(plans, (plan) => plan.optionsByDay.length);
  let failedCount = 0;
  while (getProgress() < 1 && failedCount < MAX_FAILED_MOVES_PER_CELL * cellCount) {
    for (let index = 0; index < MOVES_PER_STEP; index += 1) {
      failedCount = random.drawItem(MOVES)(plans, random) ? 0 : failedCount + 1;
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

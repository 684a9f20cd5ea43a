// The first stage. Each cover requirement has a price, and members take turns to choose the row that
// suits them best at those prices. A price rises while its shift is short and falls while it is over.
import { sumBy } from '../../utils/collections';
import { clampValue } from '../../utils/numbers';
import { findBestRow } from './bestRow';
import { addCover, setRow } from './plans';

// However slow the phone, the stage makes this many sweeps and plans this many cells.
const MIN_SWEEP_COUNT = 10;
const MIN_PLANNED_CELL_COUNT = 3000;
const MAX_SWEEP_COUNT = 200;
// The sweeps in which the penalty first rises, and the progress until which it stays there.
const WARM_UP = { sweepCount: 20, end: 0.4 };

// The penalty adds to a reward for each person now missing. The real share is the part of a reward
// that is the real saving in cost. It grows late, since an early one fixes who covers each skill.
const PENALTY = { first: 70, last: 1500 };
const REAL_SHARE = { first: 0.0001, last: 1 };

// As multiples of the penalty.
const COVER_PRICE_STEP = 0.7;
const TOTAL_PRICE_STEP = 0.08;

function interpolateGeometrically({ first, last }, progress) {
  return first * (last / first) ** progress;
}

// Where a shift cannot be covered, its price must climb to the whole cost of a gap, which takes large
// steps. So a run with sweeps to spare warms up at a high penalty, and then refines at those prices.
function getPenalty(progress, sweepIndex) {
  const warmUpProgress = progress < WARM_UP.end ? Math.min(sweepIndex / WARM_UP.sweepCount, 1) : 0;
  return interpolateGeometrically(PENALTY, Math.max(progress, warmUpProgress));
}

function getSaving({ costs }, assignedCount) {
  return costs[assignedCount] - costs[assignedCount + 1];
}

function getReward(requirement, { penalty, realShare }) {
  const gapCount = requirement.requiredCount - requirement.assignedCount;
  const saving = getSaving(requirement, requirement.assignedCount);
  const offer = requirement.price + penalty * (gapCount - 0.5);
  const reward = gapCount > 0 ? Math.min(offer, saving) : Math.max(offer, saving);
  return reward + realShare * (saving - reward);
}

function replaceRow(plan, settings) {
  plan.row.edges.forEach((edge) => addCover(edge, -1));
  const addReward = (sum, requirement) => sum + getReward(requirement, settings);
  plan.choices.forEach((choice) => {
    choice.reward = choice.requirements.reduce(addReward, 0);
  });
  const getNetCost = ({ cost, edges }) => cost - sumBy(edges, ({ choice }) => choice.reward);
  const row = findBestRow(plan, TOTAL_PRICE_STEP * settings.penalty);
  if (row && getNetCost(row) <= getNetCost(plan.row)) plan.row = row;
  plan.row.edges.forEach((edge) => addCover(edge, 1));
}

function updatePrice(requirement, { penalty }) {
  const { price, requiredCount, assignedCount } = requirement;
  requirement.price = clampValue(
    price + COVER_PRICE_STEP * penalty * (requiredCount - assignedCount),
    getSaving(requirement, requiredCount) - penalty / 2,
    getSaving(requirement, 0) + penalty / 2,
  );
}

/** Sweeps until `getProgress()` reaches 1, and leaves each plan with its row of the best sweep. */
export function* runPriceSearch(plans, requirements, { random, getProgress }) {
  const cellCount = sumBy(plans, (plan) => plan.optionsByDay.length);
  const minSweepCount = clampValue(
    MIN_PLANNED_CELL_COUNT / cellCount,
    MIN_SWEEP_COUNT,
    MAX_SWEEP_COUNT,
  );
  let best = { cost: Infinity };
  let progress = 0;
  for (let sweepIndex = 0; progress < 1; sweepIndex += 1) {
    progress = clampValue(getProgress(), sweepIndex / MAX_SWEEP_COUNT, sweepIndex / minSweepCount);
    const settings = {
      penalty: getPenalty(progress, sweepIndex),
      realShare: interpolateGeometrically(REAL_SHARE, progress ** 4),
    };
    for (const plan of random.shuffleItems(plans)) {
      replaceRow(plan, settings);
      yield;
    }
    requirements.forEach((requirement) => updatePrice(requirement, settings));

    const cost =
      sumBy(plans, ({ row }) => row.cost) +
      sumBy(requirements, ({ costs, assignedCount }) => costs[assignedCount]);
    if (cost < best.cost) best = { cost, rows: plans.map(({ row }) => row) };
  }
  plans.forEach((plan, index) => setRow(plan, best.rows[index]));
}

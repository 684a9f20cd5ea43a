// Finds the days that two members should exchange to improve their totals: period hours and duties.
// Unlike bestExchange.js it ignores the other terms, which makes it a knapsack problem that dynamic
// programming solves for the whole roster: four 10-hour nights for five 8-hour days, for example.
import { exceedsConsecutiveDays } from './dayMasks';
import { FORBIDDEN_COST, getDutiesCost, getPeriodCost, WEIGHTS } from './score';

/**
 * Consecutive days that rest allows to be exchanged only together. Changes are the first member's;
 * the second's are opposite.
 *
 * @typedef {{ dayMask: number, minutesChange: number, dutiesChange: number }} Block
 */

/**
 * A set of blocks. `cost` is `noise`, both members' duties cost and any `LONG_RUN_COST`.
 *
 * @typedef {Block & { noise: number, hasLongRun: boolean, cost: number }} Subset
 */

// One repack changes a member's period hours by at most this, which limits the number of subsets.
const MAX_MINUTES_CHANGE = 720;

// A subset with too many consecutive days is kept at this cost, since a later block may split the run.
const LONG_RUN_COST = WEIGHTS.dutiesAboveFlagLimit;

/** @returns {Block[]} The blocks in which each member may take the other's cells. */
function listBlocks(first, second) {
  const firstCells = first.cells;
  const secondCells = second.cells;
  const firstCosts = first.member.optionCosts;
  const secondCosts = second.member.optionCosts;
  const blocks = [];
  let block = null;
  let fixedMask = 0;

  for (let dayIndex = 0; dayIndex < firstCells.length; dayIndex += 1) {
    const firstOption = firstCells[dayIndex];
    const secondOption = secondCells[dayIndex];
    if (firstOption === secondOption) continue;

    const startsBlock =
      block === null ||
      (firstCells[dayIndex - 1].successionCosts[secondOption.indexInDay] < FORBIDDEN_COST &&
        secondCells[dayIndex - 1].successionCosts[firstOption.indexInDay] < FORBIDDEN_COST);
    if (startsBlock) {
      block = { dayMask: 0, minutesChange: 0, dutiesChange: 0 };
      blocks.push(block);
    }
    block.dayMask |= 1 << dayIndex;
    block.minutesChange += secondOption.minutes - firstOption.minutes;
    block.dutiesChange += secondOption.packedDuties - firstOption.packedDuties;
    if (firstCosts[secondOption.index] + secondCosts[firstOption.index] >= FORBIDDEN_COST) {
      fixedMask |= 1 << dayIndex;
    }
  }
  return blocks.filter(({ dayMask }) => (dayMask & fixedMask) === 0);
}

/**
 * Returns the range of `minutesChange` that keeps both members within their overtime caps. Minutes
 * that are already above a cap may stay, or pass to the other member.
 */
function getMinutesChangeRange(first, second) {
  const firstLimit = first.member.hours.maxMinutes - first.minutes;
  const secondLimit = second.minutes - second.member.hours.maxMinutes;
  return {
    min: Math.max(Math.min(firstLimit, secondLimit, 0), -MAX_MINUTES_CHANGE),
    max: Math.min(Math.max(firstLimit, secondLimit, 0), MAX_MINUTES_CHANGE),
  };
}

/** Returns, for each block, the `minutesChange` range from which the later blocks can end in range. */
function listPartialRanges(blocks, { min, max }) {
  const ranges = [];
  for (let index = blocks.length - 1; index >= 0; index -= 1) {
    ranges.push({ min, max });
    const { minutesChange } = blocks[index];
    if (minutesChange > 0) min -= minutesChange;
    else max -= minutesChange;
  }
  return ranges.reverse();
}

function createsLongRun(first, second, dayMask) {
  const toggledDays = (first.workMask ^ second.workMask) & dayMask;
  return (
    exceedsConsecutiveDays(first.member, first.workMask ^ toggledDays) ||
    exceedsConsecutiveDays(second.member, second.workMask ^ toggledDays)
  );
}

/** Returns `subset` with `block` added, or `incumbent` if there is one and it costs no more. */
function extendSubset(first, second, subset, block, blockNoise, incumbent) {
  const dutiesChange = subset.dutiesChange + block.dutiesChange;
  const noise = subset.noise + blockNoise;
  let cost =
    noise +
    getDutiesCost(first.member, first.packedDuties + dutiesChange) +
    getDutiesCost(second.member, second.packedDuties - dutiesChange);
  if (incumbent !== null && incumbent.cost <= cost) return incumbent;

  const dayMask = subset.dayMask | block.dayMask;
  const hasLongRun = createsLongRun(first, second, dayMask);
  if (hasLongRun) cost += LONG_RUN_COST;
  if (incumbent !== null && incumbent.cost <= cost) return incumbent;

  const minutesChange = subset.minutesChange + block.minutesChange;
  return { dayMask, minutesChange, dutiesChange, noise, hasLongRun, cost };
}

/**
 * Merges `subsets` with their extensions by `block`, and keeps the cheaper one for each
 * `minutesChange` from `min` to `max`. Both `subsets` and the result are sorted by `minutesChange`.
 */
function mergeBlock(first, second, subsets, block, blockNoise, { min, max }) {
  const subsetCount = subsets.length;
  const merged = [];
  let keptIndex = 0;
  while (keptIndex < subsetCount && subsets[keptIndex].minutesChange < min) keptIndex += 1;

  for (let index = 0; index < subsetCount; index += 1) {
    const subset = subsets[index];
    const minutesChange = subset.minutesChange + block.minutesChange;
    if (minutesChange < min) continue;
    if (minutesChange > max) break;

    let incumbent = null;
    for (; keptIndex < subsetCount; keptIndex += 1) {
      const kept = subsets[keptIndex];
      if (kept.minutesChange > minutesChange) break;
      if (kept.minutesChange === minutesChange) incumbent = kept;
      else merged.push(kept);
    }
    merged.push(extendSubset(first, second, subset, block, blockNoise, incumbent));
  }
  for (; keptIndex < subsetCount && subsets[keptIndex].minutesChange <= max; keptIndex += 1) {
    merged.push(subsets[keptIndex]);
  }
  return merged;
}

/** @returns {Subset[]} One subset for each `minutesChange` that is reachable and allowed. */
function listSubsets(first, second, { temperature, drawNoise }) {
  const blocks = listBlocks(first, second);
  const ranges = listPartialRanges(blocks, getMinutesChangeRange(first, second));
  const cost = first.dutiesCost + second.dutiesCost;
  let subsets = [
    { dayMask: 0, minutesChange: 0, dutiesChange: 0, noise: 0, hasLongRun: false, cost },
  ];
  for (let index = 0; index < blocks.length; index += 1) {
    const blockNoise = drawNoise(temperature);
    subsets = mergeBlock(first, second, subsets, blocks[index], blockNoise, ranges[index]);
  }
  return subsets;
}

/**
 * Returns the mask of the days whose exchange lowers the totals cost of the rows `first` and
 * `second`, after noise is added to each block, or 0 if it finds none. The result is not always the
 * optimum, because the subset kept for a `minutesChange` is chosen before the later blocks are seen.
 */
export function findBestRepack(first, second, settings) {
  const getPairPeriodCost = (minutesChange) =>
    getPeriodCost(first.member.hours, first.minutes + minutesChange, settings.periodWeight) +
    getPeriodCost(second.member.hours, second.minutes - minutesChange, settings.periodWeight);

  let bestDayMask = 0;
  let bestCost = first.dutiesCost + second.dutiesCost + getPairPeriodCost(0);
  for (const subset of listSubsets(first, second, settings)) {
    if (subset.hasLongRun) continue;
    const cost = subset.cost + getPairPeriodCost(subset.minutesChange);
    if (cost < bestCost) {
      bestDayMask = subset.dayMask;
      bestCost = cost;
    }
  }
  return bestDayMask;
}

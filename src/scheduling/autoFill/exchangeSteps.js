// Prepares the search of bestExchange.js: what it costs two members to exchange each day, and to
// "cut" there, which is to exchange a day but not the one before it, or the reverse.
import { countIsolatedDays } from './dayMasks';
import { addBands } from './hoursLimits';
import { FORBIDDEN_COST, getWeekCost, WEIGHTS } from './score';

/**
 * A day on which the two rows differ. Changes are the first member's; the second's are opposite.
 *
 * @typedef {object} ExchangeStep
 * @property {ExchangeStep | null} previous
 * @property {number} dayMask
 * @property {number} exchangeCost Includes the noise. `FORBIDDEN_COST` if the day must stay.
 * @property {number} minutesChange
 * @property {number} dutiesChange
 * @property {number} cutCost The change in sequence costs from a cut before this day.
 * @property {number} doubleCutCost The same, when there is also a cut before the next step.
 * @property {number} weekIndex Set on the earliest step of each week, and otherwise `NO_WEEK`.
 * @property {number} keptBound The least that this and all earlier steps cost if the day stays.
 * @property {number} exchangedBound The same if the day is exchanged.
 */

export const NO_WEEK = -1;

// A cut can isolate only the days beside it, so its effect depends on two days on each side.
const CUT_RADIUS = 2;
const PATTERN_LENGTH = 2 * CUT_RADIUS;
const PATTERN_MASK = 0b1111;

/**
 * Tabulates the cost in isolated days of exchanging the two days before a cut, given that the days
 * of `exchangedMask` are exchanged too. The index is both members' four-day work patterns.
 */
function tabulateIsolationCosts(exchangedMask) {
  return Array.from({ length: 1 << (2 * PATTERN_LENGTH) }, (_, patterns) => {
    const [first, second] = [patterns >> PATTERN_LENGTH, patterns & PATTERN_MASK];
    const countAfterExchange = (mask) =>
      countIsolatedDays((first & ~mask) | (second & mask), PATTERN_LENGTH) +
      countIsolatedDays((second & ~mask) | (first & mask), PATTERN_LENGTH);
    const change = countAfterExchange(exchangedMask | 0b0011) - countAfterExchange(exchangedMask);
    return WEIGHTS.isolatedDayCount * change;
  });
}

const CUT_ISOLATION_COSTS = tabulateIsolationCosts(0b0000);
const DOUBLE_CUT_ISOLATION_COSTS = tabulateIsolationCosts(0b1000);

/** Repeats the first and the last day beyond the roster, so that neither looks isolated. */
function padWorkMask({ workMask, cells }) {
  const paddingAfter = (workMask >> (cells.length - 1)) << cells.length;
  return ((workMask | paddingAfter) << CUT_RADIUS) | (workMask & 1 ? 0b11 : 0);
}

/**
 * Estimates what an exchange can save in one week. Shifts are not divisible, so it assumes half of
 * what pooling the two members' minutes would save.
 */
function estimateWeekSaving(firstWeek, secondWeek) {
  const cost = firstWeek.cost + secondWeek.cost;
  if (cost === 0) return 0;
  const pooledBand = addBands(firstWeek.band, secondWeek.band);
  return (cost - getWeekCost(pooledBand, firstWeek.minutes + secondWeek.minutes)) >> 1;
}

/**
 * Returns the steps for the days from `startDay` up to but excluding `endDay`, linked from the last
 * to the first, and the packed duties that the first member could gain and lose.
 *
 * This is the solver's inner loop. It is one function because an interpreter inlines no calls.
 */
export function createExchangeSteps(first, second, { startDay, endDay, temperature, drawNoise }) {
  const firstCells = first.cells;
  const secondCells = second.cells;
  const firstCosts = first.member.optionCosts;
  const secondCosts = second.member.optionCosts;
  const firstPaddedMask = padWorkMask(first);
  const secondPaddedMask = padWorkMask(second);
  const scanEnd = Math.min(endDay + CUT_RADIUS, firstCells.length);
  let step = null;
  let isPreviousFixed = false;
  let currentWeekIndex = NO_WEEK;
  let keptBound = 0;
  let exchangedBound = 0;
  let gainableDuties = 0;
  let losableDuties = 0;

  for (let dayIndex = Math.max(startDay - CUT_RADIUS, 0); dayIndex < scanEnd; dayIndex += 1) {
    const firstOption = firstCells[dayIndex];
    const secondOption = secondCells[dayIndex];
    if (firstOption === secondOption) continue;

    const optionsCost = firstCosts[secondOption.index] + secondCosts[firstOption.index];
    const isFixed = optionsCost >= FORBIDDEN_COST || dayIndex < startDay || dayIndex >= endDay;
    if (isFixed && isPreviousFixed) {
      // One step stands for a whole run of fixed days, so its two cuts are not adjacent.
      step.doubleCutCost = step.cutCost;
      continue;
    }
    isPreviousFixed = isFixed;

    let cutCost = 0;
    let doubleCutCost = 0;
    if (step !== null) {
      const costsAfterFirst = firstCells[dayIndex - 1].successionCosts;
      const costsAfterSecond = secondCells[dayIndex - 1].successionCosts;
      const successionCost =
        costsAfterFirst === costsAfterSecond
          ? 0
          : costsAfterFirst[secondOption.indexInDay] -
            costsAfterFirst[firstOption.indexInDay] +
            (costsAfterSecond[firstOption.indexInDay] - costsAfterSecond[secondOption.indexInDay]);
      const patterns =
        (((firstPaddedMask >> dayIndex) & PATTERN_MASK) << PATTERN_LENGTH) |
        ((secondPaddedMask >> dayIndex) & PATTERN_MASK);
      cutCost = successionCost + CUT_ISOLATION_COSTS[patterns];
      doubleCutCost = successionCost + DOUBLE_CUT_ISOLATION_COSTS[patterns];

      const leastCutCost = cutCost < doubleCutCost ? cutCost : doubleCutCost;
      const keptAfterCut = exchangedBound + leastCutCost;
      const exchangedAfterCut = keptBound + leastCutCost;
      if (keptAfterCut < keptBound) keptBound = keptAfterCut;
      if (exchangedAfterCut < exchangedBound) exchangedBound = exchangedAfterCut;
    }

    let weekIndex = NO_WEEK;
    if (firstOption.weekIndex !== currentWeekIndex) {
      weekIndex = firstOption.weekIndex;
      currentWeekIndex = weekIndex;
      const saving = estimateWeekSaving(first.weeks[weekIndex], second.weeks[weekIndex]);
      keptBound -= saving;
      exchangedBound -= saving;
    }

    let exchangeCost = FORBIDDEN_COST;
    if (!isFixed) {
      exchangeCost =
        optionsCost -
        firstCosts[firstOption.index] -
        secondCosts[secondOption.index] +
        drawNoise(temperature);
      gainableDuties |= secondOption.packedDuties & ~firstOption.packedDuties;
      losableDuties |= firstOption.packedDuties & ~secondOption.packedDuties;
    }
    exchangedBound += exchangeCost;

    step = {
      previous: step,
      dayMask: 1 << dayIndex,
      exchangeCost,
      minutesChange: secondOption.minutes - firstOption.minutes,
      dutiesChange: secondOption.packedDuties - firstOption.packedDuties,
      cutCost,
      doubleCutCost,
      weekIndex,
      keptBound,
      exchangedBound,
    };
  }
  return { lastStep: step, gainableDuties, losableDuties };
}

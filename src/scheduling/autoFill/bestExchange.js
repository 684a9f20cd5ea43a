// Finds the set of days that two members should exchange, by branch and bound. One search covers
// every swap of a block of days, and every combination of blocks that restores hours and duties.
import { exceedsConsecutiveDays } from './dayMasks';
import { createExchangeSteps, NO_WEEK } from './exchangeSteps';
import { BITS_PER_DUTY } from './packedDuties';
import { getDutiesCost, getPeriodCost, getWeekCost } from './score';

const MAX_BRANCH_COUNT = 200;

function getWeekCostChange(firstWeek, secondWeek, minutesChange) {
  return (
    getWeekCost(firstWeek.band, firstWeek.minutes + minutesChange) +
    getWeekCost(secondWeek.band, secondWeek.minutes - minutesChange) -
    (firstWeek.cost + secondWeek.cost)
  );
}

function getPeriodCostChange(first, second, minutesChange) {
  return (
    getPeriodCost(first.member.hours, first.minutes + minutesChange) +
    getPeriodCost(second.member.hours, second.minutes - minutesChange) -
    (first.periodCost + second.periodCost)
  );
}

function getDutiesCostChange(first, second, dutiesChange) {
  return (
    getDutiesCost(first.member, first.packedDuties + dutiesChange) +
    getDutiesCost(second.member, second.packedDuties - dutiesChange) -
    (first.dutiesCost + second.dutiesCost)
  );
}

/** Adds up what `receiver` saves the pair by taking one of each of `packedDuties` from `giver`. */
function estimateDutiesSaving(receiver, giver, packedDuties) {
  let saving = 0;
  for (let duty = 1; duty <= packedDuties; duty <<= BITS_PER_DUTY) {
    const change = packedDuties & duty ? getDutiesCostChange(receiver, giver, duty) : 0;
    if (change < 0) saving -= change;
  }
  return saving;
}

function isWithinLimits(row, toggledDays, minutesChange, allowsOvertime) {
  return (
    (allowsOvertime || row.minutes + minutesChange <= row.member.hours.maxMinutes) &&
    !exceedsConsecutiveDays(row.member, row.workMask ^ toggledDays)
  );
}

/**
 * Returns the days whose exchange lowers the cost of the rows `first` and `second` the most, after
 * noise is added to each day. `dayMask` is 0 when no such days are found.
 *
 * Period hours and duties are priced only once a branch is complete. Until then the search assumes
 * that they save at most `settings.maxTotalsSaving`; a low value prunes sooner and misses more.
 *
 * @returns {{ dayMask: number, costChange: number }}
 */
export function findBestExchange(first, second, settings) {
  const { lastStep, gainableDuties, losableDuties } = createExchangeSteps(first, second, settings);
  if (lastStep === null) return { dayMask: 0, costChange: 0 };

  const totalsSaving = Math.min(
    settings.maxTotalsSaving,
    first.periodCost +
      second.periodCost +
      estimateDutiesSaving(first, second, gainableDuties) +
      estimateDutiesSaving(second, first, losableDuties),
  );
  const best = { dayMask: 0, costChange: 0 };
  let pruningCost = totalsSaving;
  let branchCount = 0;

  function recordExchange(dayMask, costChange, minutesChange) {
    const toggledDays = (first.workMask ^ second.workMask) & dayMask;
    if (
      isWithinLimits(first, toggledDays, minutesChange, settings.allowsOvertime) &&
      isWithinLimits(second, toggledDays, 0 - minutesChange, settings.allowsOvertime)
    ) {
      best.dayMask = dayMask;
      best.costChange = costChange;
      pruningCost = costChange + totalsSaving;
    }
  }

  // Walks back from `step` with no further cut, and branches wherever a cut could be better. The
  // last five parameters accumulate the changes from the later steps.
  function exploreBranch(
    step,
    isExchanging,
    followsCut,
    cost,
    weekMinutes,
    minutes,
    duties,
    dayMask,
  ) {
    branchCount += 1;
    if (branchCount > MAX_BRANCH_COUNT) return;

    for (;;) {
      if (isExchanging) {
        cost += step.exchangeCost;
        weekMinutes += step.minutesChange;
        duties += step.dutiesChange;
        dayMask |= step.dayMask;
      }
      if (weekMinutes !== 0 && step.weekIndex !== NO_WEEK) {
        const { weekIndex } = step;
        cost += getWeekCostChange(first.weeks[weekIndex], second.weeks[weekIndex], weekMinutes);
        minutes += weekMinutes;
        weekMinutes = 0;
      }

      const { previous } = step;
      if (previous === null) break;
      const costWithCut = cost + (followsCut ? step.doubleCutCost : step.cutCost);
      if (
        costWithCut + (isExchanging ? previous.keptBound : previous.exchangedBound) <
        pruningCost
      ) {
        exploreBranch(
          previous,
          !isExchanging,
          true,
          costWithCut,
          weekMinutes,
          minutes,
          duties,
          dayMask,
        );
      }
      if (cost + (isExchanging ? previous.exchangedBound : previous.keptBound) >= pruningCost)
        return;
      step = previous;
      followsCut = false;
    }

    if (minutes !== 0) cost += getPeriodCostChange(first, second, minutes);
    if (duties !== 0 && cost < pruningCost) cost += getDutiesCostChange(first, second, duties);
    if (cost < best.costChange) recordExchange(dayMask, cost, minutes);
  }

  if (lastStep.keptBound < pruningCost) exploreBranch(lastStep, false, false, 0, 0, 0, 0, 0);
  if (lastStep.exchangedBound < pruningCost) exploreBranch(lastStep, true, false, 0, 0, 0, 0, 0);
  return best;
}

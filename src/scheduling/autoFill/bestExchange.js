// Finds the set of days that two members should exchange, by branch and bound. One search covers
// every swap of a block of days, and every combination of blocks that restores hours and duties.
// exchangeSteps.js defines a step and a cut.
import { exceedsConsecutiveDays } from './dayMasks';
import { createExchangeSteps, NO_WEEK } from './exchangeSteps';
import { addBands } from './hoursLimits';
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

/** No exchange costs less than one member would with both members' minutes and tolerances. */
function getMaxPeriodSaving(first, second) {
  const cost = first.periodCost + second.periodCost;
  if (cost === 0) return 0;
  const firstHours = first.member.hours;
  const secondHours = second.member.hours;
  const pooledHours = {
    periodBand: addBands(firstHours.periodBand, secondHours.periodBand),
    widePeriodBand: addBands(firstHours.widePeriodBand, secondHours.widePeriodBand),
    maxMinutes: firstHours.maxMinutes + secondHours.maxMinutes,
  };
  return cost - getPeriodCost(pooledHours, first.minutes + second.minutes);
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
  for (let dutyBit = 1; dutyBit <= packedDuties; dutyBit <<= BITS_PER_DUTY) {
    const change = packedDuties & dutyBit ? getDutiesCostChange(receiver, giver, dutyBit) : 0;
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
    getMaxPeriodSaving(first, second) +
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
      // Unary minus would turn 0 into -0, which is not a small integer.
      isWithinLimits(second, toggledDays, 0 - minutesChange, settings.allowsOvertime)
    ) {
      best.dayMask = dayMask;
      best.costChange = costChange;
      pruningCost = costChange + totalsSaving;
    }
  }

  // Walks back from `step` with no further cut, and branches wherever a cut could be better.
  // `isExchanging` is whether the day of `step` is exchanged, and `followsCut` whether the walk
  // reached it through a cut. The last five parameters accumulate the changes from the later steps.
  function exploreBranch(
    step,
    isExchanging,
    followsCut,
    cost,
    weekMinutesChange,
    minutesChange,
    dutiesChange,
    dayMask,
  ) {
    branchCount += 1;
    if (branchCount > MAX_BRANCH_COUNT) return;

    for (;;) {
      if (isExchanging) {
        cost += step.exchangeCost;
        weekMinutesChange += step.minutesChange;
        dutiesChange += step.dutiesChange;
        dayMask |= step.dayMask;
      }
      if (weekMinutesChange !== 0 && step.weekIndex !== NO_WEEK) {
        const { weekIndex } = step;
        cost += getWeekCostChange(
          first.weeks[weekIndex],
          second.weeks[weekIndex],
          weekMinutesChange,
        );
        minutesChange += weekMinutesChange;
        weekMinutesChange = 0;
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
          weekMinutesChange,
          minutesChange,
          dutiesChange,
          dayMask,
        );
      }
      if (cost + (isExchanging ? previous.exchangedBound : previous.keptBound) >= pruningCost)
        return;
      step = previous;
      followsCut = false;
    }

    if (minutesChange !== 0) cost += getPeriodCostChange(first, second, minutesChange);
    if (dutiesChange !== 0 && cost < pruningCost)
      cost += getDutiesCostChange(first, second, dutiesChange);
    if (cost < best.costChange) recordExchange(dayMask, cost, minutesChange);
  }

  if (lastStep.keptBound < pruningCost) exploreBranch(lastStep, false, false, 0, 0, 0, 0, 0);
  if (lastStep.exchangedBound < pruningCost) exploreBranch(lastStep, true, false, 0, 0, 0, 0, 0);
  return best;
}

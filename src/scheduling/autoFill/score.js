// The objective: a weighted sum of integer terms, in which lower is better. `scoreSolution` counts
// every term afresh. The cost functions price one part of a row, for incremental scoring.
import { sumBy } from '../../utils/collections';
import { countDays, countIsolatedDays } from './dayMasks';
import { BITS_PER_DUTY, DUTY_COUNT_MASK, getDutyCount } from './packedDuties';

export const WEIGHTS = {
  unfilledSlotCount: 2_000_000,
  periodMinutesOutsideTolerance: 500,
  dutiesAboveFlagLimit: 20_000,
  dutySquaredDeviation: 400,
  isolatedDayCount: 300,
  shiftTypeChangeCount: 150,
  weeklyMinutesOutsideTolerance: 1,
  shiftsOutsidePreferred: 100,
};

/** The cost of breaking a hard constraint. It exceeds any valid row's and stays a small integer. */
export const FORBIDDEN_COST = 100_000_000;

// The search may pass through rows above the overtime cap, but never returns one.
const COST_PER_MINUTE_ABOVE_CAP = 5000;
const COST_PER_ROW_ABOVE_CAP = 150_000;

function getMinutesOutside({ min, max }, minutes) {
  if (minutes > max) return minutes - max;
  return minutes < min ? min - minutes : 0;
}

function getPeriodMinutesOutside({ periodBand, widePeriodBand }, minutes) {
  return getMinutesOutside(periodBand, minutes) + getMinutesOutside(widePeriodBand, minutes);
}

function getDutyTerms({ flagLimit, evenCount }, count) {
  return {
    dutiesAboveFlagLimit: Math.max(0, count - flagLimit),
    dutySquaredDeviation: (count - evenCount) * (count - evenCount),
  };
}

/** Returns the cost of holding `count` duties of the kind that `dutyTarget` describes. */
export function getDutyCountCost(dutyTarget, count) {
  const { dutiesAboveFlagLimit, dutySquaredDeviation } = getDutyTerms(dutyTarget, count);
  return (
    WEIGHTS.dutiesAboveFlagLimit * dutiesAboveFlagLimit +
    WEIGHTS.dutySquaredDeviation * dutySquaredDeviation
  );
}

/** Unrolled for the three `DUTIES`, because the search calls it in its inner loop. */
export function getDutiesCost({ dutyCosts }, packedDuties) {
  return (
    dutyCosts[0][packedDuties & DUTY_COUNT_MASK] +
    dutyCosts[1][(packedDuties >> BITS_PER_DUTY) & DUTY_COUNT_MASK] +
    dutyCosts[2][packedDuties >> (2 * BITS_PER_DUTY)]
  );
}

/** `weight` is the cost of a minute outside the tolerance. The search lowers it for a time. */
export function getPeriodCost(hours, minutes, weight = WEIGHTS.periodMinutesOutsideTolerance) {
  const { periodBand, maxMinutes } = hours;
  if (minutes >= periodBand.min && minutes <= periodBand.max) return 0;
  const cost = weight * getPeriodMinutesOutside(hours, minutes);
  return minutes > maxMinutes
    ? cost + COST_PER_ROW_ABOVE_CAP + COST_PER_MINUTE_ABOVE_CAP * (minutes - maxMinutes)
    : cost;
}

export function getWeekCost(band, minutes) {
  return WEIGHTS.weeklyMinutesOutsideTolerance * getMinutesOutside(band, minutes);
}

/** `option` and `nextOption` are on consecutive days. */
export function isShiftTypeChange({ shiftType }, nextOption) {
  return shiftType !== null && nextOption.shiftType !== null && shiftType !== nextOption.shiftType;
}

function listRowTerms({ member, cells, workMask, minutes, packedDuties, weeks }) {
  const countCells = (predicate) => cells.filter(predicate).length;
  return [
    {
      periodMinutesOutsideTolerance: getPeriodMinutesOutside(member.hours, minutes),
      weeklyMinutesOutsideTolerance: sumBy(weeks, (week) =>
        getMinutesOutside(week.band, week.minutes),
      ),
      isolatedDayCount: countIsolatedDays(workMask, cells.length),
      shiftTypeChangeCount: countCells(
        (option, dayIndex) => dayIndex > 0 && isShiftTypeChange(cells[dayIndex - 1], option),
      ),
      shiftsOutsidePreferred: countCells((option) => member.optionCosts[option.index] > 0),
    },
    ...member.dutyTargets.map((dutyTarget, dutyIndex) =>
      getDutyTerms(dutyTarget, getDutyCount(packedDuties, dutyIndex)),
    ),
  ];
}

/** @returns {{ terms: Record<keyof typeof WEIGHTS, number>, total: number }} */
export function scoreSolution(problem, { rows }) {
  const addedCount = sumBy(rows, (row) => countDays(row.workMask & ~row.member.lockedMask));
  const parts = [
    { unfilledSlotCount: problem.openSlotCount - addedCount },
    ...rows.flatMap(listRowTerms),
  ];
  const names = Object.keys(WEIGHTS);
  const terms = Object.fromEntries(
    names.map((name) => [name, sumBy(parts, (part) => part[name] ?? 0)]),
  );
  return { terms, total: sumBy(names, (name) => WEIGHTS[name] * terms[name]) };
}

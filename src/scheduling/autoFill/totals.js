// A total adds up an amount, such as minutes or nights, over some dates of one member's row.
import { groupBy, sumBy } from '../../utils/collections';
import { listShiftAmounts } from '../rules/windowRules';

/**
 * @typedef {object} TotalRange
 * @property {string[]} dates Consecutive dates of the roster.
 * @property {import('../rules/windowRules').WindowLimit['getAmount']} getAmount
 * @property {number} min
 * @property {number} max
 * @property {number} [unit] The distance that costs one weight. By default, the largest amount.
 *
 * @typedef {object} Total A `TotalRange` with day indexes in place of its dates, and these fields.
 * @property {number} index Among the member's totals.
 * @property {number} weight
 * @property {number} limit `max` if the weight is infinite, and otherwise Infinity.
 * @property {number} price What the search charges for each unit.
 * @property {number} stepFactor Scales the next change of `price`.
 * @property {number} direction The sign of the last one.
 */

/**
 * Restates a sliding window as one range for each position in which it meets the roster. Shifts in
 * other rosters lower a range's `max`, and a window that is already above it may stay as it is.
 *
 * @returns {TotalRange[]}
 */
export function listWindowTotals(context, schedule, { dayCount, maxTotal, getAmount }) {
  const { dates, firstDayNumber, lastDayNumber } = context;
  const amounts = listShiftAmounts(schedule.shifts, getAmount);
  const sumAmounts = (first, last) =>
    sumBy(amounts, ({ shift, amount }) =>
      first <= shift.dayNumber && shift.dayNumber <= last ? amount : 0,
    );

  // A shift on the last day can take over the amount of the next roster's first, as a Saturday does.
  const nextShift = schedule.shifts.find(({ dayNumber }) => dayNumber >= lastDayNumber);
  const getNetAmount = (shift, followsWorkDay) =>
    shift.dayNumber + 1 === nextShift.dayNumber
      ? getAmount(shift, followsWorkDay) + getAmount(nextShift, true) - getAmount(nextShift, false)
      : getAmount(shift, followsWorkDay);
  const hasTakeover =
    nextShift?.dayNumber === lastDayNumber + 1 &&
    getAmount(nextShift, true) !== getAmount(nextShift, false);

  return Array.from({ length: dates.length + dayCount - 1 }, (_, lastIndex) => {
    const last = firstDayNumber + lastIndex;
    const first = last - dayCount + 1;
    const rosterSum = sumAmounts(Math.max(first, firstDayNumber), Math.min(last, lastDayNumber));
    const room = maxTotal - sumAmounts(first, last);
    return {
      dates: dates.slice(Math.max(0, first - firstDayNumber), lastIndex + 1),
      getAmount: hasTakeover && last > lastDayNumber && room >= 0 ? getNetAmount : getAmount,
      min: 0,
      max: rosterSum + Math.max(0, room),
    };
  });
}

// Narrows each range to the days that can add to it, and drops those that no row can leave.
function trimRanges(ranges, context, optionsByDay) {
  const [{ getAmount }] = ranges;
  const largestAmounts = optionsByDay.map((options) =>
    Math.max(
      ...options.map(({ shift }) =>
        shift ? Math.max(getAmount(shift, false), getAmount(shift, true)) : 0,
      ),
    ),
  );
  return ranges.flatMap((range) => {
    const offset = context.dates.indexOf(range.dates[0]);
    const amounts = largestAmounts.slice(offset, offset + range.dates.length);
    const largestSum = sumBy(amounts, Number);
    if (largestSum === 0 || (range.min <= 0 && largestSum <= range.max)) return [];
    return {
      unit: Math.max(...amounts),
      ...range,
      firstIndex: offset + amounts.findIndex(Boolean),
      lastIndex: offset + amounts.findLastIndex(Boolean),
    };
  });
}

// A range is redundant if another has all its days and allows no more.
function dropRedundantRanges(ranges) {
  const implies = (first, second) =>
    first.firstIndex <= second.firstIndex &&
    first.lastIndex >= second.lastIndex &&
    first.max <= second.max &&
    first.weight === second.weight &&
    second.min === 0;
  return ranges.reduce(
    (kept, range) =>
      kept.some((other) => implies(other, range))
        ? kept
        : [...kept.filter((other) => !implies(range, other)), range],
    [],
  );
}

/**
 * @param {(TotalRange & { weight: number })[]} ranges
 * @returns {Total[]} Those of `ranges` that the choice among `optionsByDay` can affect.
 */
export function createTotals(ranges, context, optionsByDay) {
  return [...groupBy(ranges, (range) => range.getAmount).values()]
    .flatMap((group) => dropRedundantRanges(trimRanges(group, context, optionsByDay)))
    .map(({ firstIndex, lastIndex, getAmount, min, max, unit, weight }, index) => ({
      index,
      firstIndex,
      lastIndex,
      getAmount,
      min,
      max,
      unit,
      weight,
      limit: weight === Infinity ? max : Infinity,
      price: 0,
      stepFactor: 1,
      direction: 0,
    }));
}

export function getTotalCost({ min, max, unit, weight }, sum) {
  const distance = Math.max(min - sum, sum - max);
  return distance > 0 ? Math.round(weight * (distance / unit) ** 2) : 0;
}

// The values that a roster's cells can take, and which of them may follow one another.
import { findRestConflict } from '../rules/conflictRules';
import { listCover } from '../cover/cover';
import { groupBy } from '../../utils/collections';
import { DAYS_PER_WEEK } from '../../utils/time/dates';
import { packDuties } from './packedDuties';
import { FORBIDDEN_COST, isShiftTypeChange, WEIGHTS } from './score';

/**
 * One value of a cell: a shift on that day, or the day off. All members share the same objects.
 *
 * @typedef {object} Option
 * @property {number} index Among all options, which are in chronological order.
 * @property {number} indexInDay 0 is the day off.
 * @property {number} dayIndex
 * @property {number} weekIndex
 * @property {number} workMask The day's bit, or 0 for the day off.
 * @property {import('../shifts/shifts').Shift | null} shift
 * @property {import('../../services/api/schema').ShiftType | null} shiftType
 * @property {number} minutes
 * @property {number} packedDuties
 * @property {number} gapCount People still needed; 0 once the shift has started.
 * @property {number} firstRestedIndex Every shift from this index on leaves enough rest after it.
 * @property {number[]} successionCosts By the `indexInDay` of the next day's option.
 */

const DAY_OFF = { shift: null, gapCount: 0 };

export function hasShiftStarted(context, { date, shiftTypeId }, now) {
  return context.getShift(date, shiftTypeId).startsAt <= now;
}

function createOption({ shift, gapCount, dayIndex, indexInDay }, index) {
  return {
    index,
    indexInDay,
    dayIndex,
    weekIndex: Math.floor(dayIndex / DAYS_PER_WEEK),
    workMask: shift ? 1 << dayIndex : 0,
    shift,
    shiftType: shift ? shift.shiftType : null,
    minutes: shift ? shift.minutes : 0,
    packedDuties: shift ? packDuties(shift) : 0,
    gapCount,
    firstRestedIndex: 0,
    successionCosts: [],
  };
}

function lacksRest({ shift }, laterOption) {
  return Boolean(shift && laterOption.shift && findRestConflict(shift, laterOption.shift));
}

function getSuccessionCost(option, nextOption) {
  if (lacksRest(option, nextOption)) return FORBIDDEN_COST;
  return isShiftTypeChange(option, nextOption) ? WEIGHTS.shiftTypeChangeCount : 0;
}

/**
 * Returns each day's options: the day off, then every shift that is required or already assigned.
 *
 * @returns {Option[][]}
 */
export function createOptionsByDay(context, now) {
  const coverByDate = groupBy(
    listCover(context).filter((cover) => cover.requiredCount > 0 || cover.assignedCount > 0),
    (cover) => cover.date,
  );
  const resolveCover = (cover) => ({
    shift: context.getShift(cover.date, cover.shiftTypeId),
    gapCount: hasShiftStarted(context, cover, now) ? 0 : cover.gapCount,
  });
  const options = context.dates
    .flatMap((date, dayIndex) =>
      [DAY_OFF, ...(coverByDate.get(date) ?? []).map(resolveCover)].map((value, indexInDay) => ({
        ...value,
        dayIndex,
        indexInDay,
      })),
    )
    .map(createOption);
  const optionsByDay = [...groupBy(options, (option) => option.dayIndex).values()];

  for (const option of options) {
    // A very long shift can leave too little rest even before the day after next.
    const [nextOptions = [], laterOptions = []] = optionsByDay.slice(option.dayIndex + 1);
    const lastUnrested = [...nextOptions, ...laterOptions].findLast((laterOption) =>
      lacksRest(option, laterOption),
    );
    option.firstRestedIndex = (lastUnrested ?? option).index + 1;
    option.successionCosts = nextOptions.map((nextOption) => getSuccessionCost(option, nextOption));
  }
  return optionsByDay;
}

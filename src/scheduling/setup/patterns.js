import { minutesInHour } from 'date-fns/constants';

import { indexById, sumBy } from '../../utils/collections';
import { countDaysBetween, DAYS_PER_WEEK } from '../../utils/time/dates';
import { getShiftMinutes } from '../shifts/shifts';

/** Returns (`date` − `anchorDate` − `offsetDays`) mod the cycle length; never negative. */
export function getPatternIndex({ anchorDate, cycle }, date, offsetDays = 0) {
  const dayCount = countDaysBetween(anchorDate, date) - offsetDays;
  return ((dayCount % cycle.length) + cycle.length) % cycle.length;
}

/** Returns the pattern's shift type id, or null for a day off, on each of the consecutive `dates`. */
export function expandPattern(pattern, dates, offsetDays = 0) {
  const firstIndex = getPatternIndex(pattern, dates[0], offsetDays);
  return dates.map((_, dayIndex) => pattern.cycle[(firstIndex + dayIndex) % pattern.cycle.length]);
}

/** Returns `memberCount` offsets, in days, that are spread evenly over a cycle. */
export function listStaggeredOffsets(cycleLength, memberCount) {
  return Array.from({ length: memberCount }, (_, index) =>
    Math.floor((index * cycleLength) / memberCount),
  );
}

export function getAverageWeeklyHours(cycle, shiftTypes) {
  const shiftTypesById = indexById(shiftTypes);
  const cycleShiftTypes = cycle.map((id) => shiftTypesById.get(id)).filter(Boolean);
  const cycleMinutes = sumBy(cycleShiftTypes, getShiftMinutes);
  return (cycleMinutes * DAYS_PER_WEEK) / (cycle.length * minutesInHour);
}

import { groupBy } from '../../utils/collections';
import { getDayNumber, getWeekday, isWeekend, SUNDAY } from '../../utils/time/dates';
import { isEmployedOn } from '../hours/contracts';

export const FLAGGED_WEEKEND_COUNT = 4;

const WEEKEND_DAY_COUNT = 2;

/** Groups the Saturdays and Sundays of `dates` by weekend. One at an edge can have a single date. */
export function listWeekends(dates) {
  const getSaturday = (date) => getDayNumber(date) - Number(getWeekday(date) === SUNDAY);
  return [...groupBy(dates.filter(isWeekend), getSaturday).values()];
}

export function isWholeWeekend(weekendDates) {
  return weekendDates.length === WEEKEND_DAY_COUNT;
}

function getWeekendRecord(record, weekends, member) {
  const workedDates = new Set(record.shifts.map(({ date }) => date));
  const isWorked = (dates) => dates.some((date) => workedDates.has(date));
  const isPresent = (date) => date >= record.periods[0].dates[0] && isEmployedOn(member, date);
  const lastFreeIndex = weekends.findLastIndex(
    (dates) => isWholeWeekend(dates) && dates.every(isPresent) && !isWorked(dates),
  );
  const run = weekends.slice(lastFreeIndex + 1).filter(isWorked);
  return { membershipId: member.id, lastFreeIndex, run };
}

/**
 * Finds those of `sharers` who work each of the last four or more weekends of `scope`, while another
 * has one of those weekends free.
 *
 * @returns {Map<string, number>} The number of weekends in a row, by membership id.
 */
export function findWeekendRuns(scope, sharers) {
  const weekends = listWeekends(scope.dates);
  const records = sharers.map((member) =>
    getWeekendRecord(scope.recordsByMemberId.get(member.id), weekends, member),
  );
  const lastFreeIndex = Math.max(...records.map((record) => record.lastFreeIndex));
  return new Map(
    records
      .filter(({ run }) => run.length >= FLAGGED_WEEKEND_COUNT)
      .filter(({ run }) => weekends.indexOf(run[0]) <= lastFreeIndex)
      .map(({ membershipId, run }) => [membershipId, run.length]),
  );
}

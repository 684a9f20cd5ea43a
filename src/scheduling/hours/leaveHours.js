// The hours that leave stands for, and the dates on which they count.
import { sumBy } from '../../utils/collections';
import {
  countRangeDays,
  DAYS_PER_WEEK,
  getDayNumber,
  getWeekday,
  isDateInRange,
  listDates,
} from '../../utils/time/dates';
import { getEvenPartMinutes, getTermsOnDate, isEmployedOn } from './contracts';

export const LEAVE_TYPES = ['annual', 'sick', 'other'];

const WORKING_DAYS_PER_WEEK = 5;

/** Returns the fixed days of a leave period or, with no fixed days, the first five of every seven. */
export function listWorkingDates(member, range) {
  return listDates(range.startDate, countRangeDays(range)).filter((date, index) => {
    const { fixedDays } = getTermsOnDate(member, date);
    return fixedDays.length > 0
      ? fixedDays.includes(getWeekday(date))
      : index % DAYS_PER_WEEK < WORKING_DAYS_PER_WEEK;
  });
}

/** Each working date counts its share of the weekly target. The sum is rounded to two decimal places. */
export function getDefaultLeaveHours(member, dateRange) {
  const hours = sumBy(listWorkingDates(member, dateRange), (date) => {
    const { fixedDays, weeklyHoursTarget } = getTermsOnDate(member, date);
    return weeklyHoursTarget / (fixedDays.length || WORKING_DAYS_PER_WEEK);
  });
  return Math.round(100 * hours) / 100;
}

// An entry's hours are spread over the fixed days that apply at its start, or over all its days if it
// contains none.
function getEntryMinutes({ startDate, endDate, hours }, member, date) {
  const { fixedDays } = getTermsOnDate(member, startDate);
  const getOffset = (otherDate) => getDayNumber(otherDate) - getDayNumber(startDate);
  const firstOffsets = fixedDays.map(
    (weekday) => (weekday - getWeekday(startDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK,
  );
  const countFixedDaysBefore = (offset) =>
    sumBy(firstOffsets, (firstOffset) => Math.ceil((offset - firstOffset) / DAYS_PER_WEEK));
  const dayCount = getOffset(endDate) + 1;
  const fixedDayCount = countFixedDaysBefore(dayCount);
  if (fixedDayCount === 0) return getEvenPartMinutes(hours, getOffset(date), dayCount);
  if (!fixedDays.includes(getWeekday(date))) return 0;
  return getEvenPartMinutes(hours, countFixedDaysBefore(getOffset(date)), fixedDayCount);
}

/** Returns those of `dates` that approved entries of `leave` cover. */
export function listLeaveDates(leave, dates) {
  const entries = leave.filter(({ status }) => status === 'approved');
  if (entries.length === 0) return [];
  return dates.filter((date) => entries.some((entry) => isDateInRange(date, entry)));
}

/**
 * Returns the `{ entry, minutes }` of approved leave that counts on `date`, or null. Of overlapping
 * entries one counts: a sick one before any other, and then the one with the most minutes.
 *
 * @param {Pick<import('../roster/rosterContext').MemberSchedule, 'member' | 'leave'>} schedule
 */
export function findCountedLeave({ member, leave }, date) {
  if (!isEmployedOn(member, date)) return null;
  const isSick = ({ entry }) => Number(entry.type === 'sick');
  const [countedLeave = null] = leave
    .filter((entry) => entry.status === 'approved' && isDateInRange(date, entry))
    .map((entry) => ({ entry, minutes: getEntryMinutes(entry, member, date) }))
    .sort((first, second) => isSick(second) - isSick(first) || second.minutes - first.minutes);
  return countedLeave;
}

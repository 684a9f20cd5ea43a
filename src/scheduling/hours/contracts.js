// What a member's contract says about one date.
import { minutesInHour } from 'date-fns/constants';

import { sumBy } from '../../utils/collections';
import { DAYS_PER_WEEK, getDayNumber, getWeekday, isDateInRange } from '../../utils/time/dates';

const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Employment also ends on the day on which a member leaves the team or is removed. */
export function isEmployedOn(member, date) {
  return isDateInRange(date, member) && isDateInRange(date, { endDate: member.leftOn });
}

/** Returns the `weeklyHoursTarget`, `fixedDays` and `hourlyRate` in effect on `date`. */
export function getTermsOnDate({ terms }, date) {
  return terms.findLast(({ effectiveDate }) => effectiveDate === null || effectiveDate <= date);
}

/** True when the member is employed on the same terms from `startDate` to `endDate`. */
function hasConstantTerms(member, startDate, endDate) {
  return (
    isEmployedOn(member, startDate) &&
    isEmployedOn(member, endDate) &&
    getTermsOnDate(member, startDate) === getTermsOnDate(member, endDate)
  );
}

/**
 * Returns part `index` of `hours` divided into `partCount` near-equal whole numbers of minutes. The
 * parts add up exactly, and so do the totals of adjoining date ranges.
 */
export function getEvenPartMinutes(hours, index, partCount) {
  const minutes = Math.round(hours * minutesInHour);
  const getPartStart = (partIndex) => Math.floor((minutes * partIndex) / partCount);
  return getPartStart(index + 1) - getPartStart(index);
}

/** Spreads the weekly target over the fixed days, or over all seven. It is 0 outside employment. */
function getDailyTargetMinutes(member, date) {
  const { fixedDays, weeklyHoursTarget } = getTermsOnDate(member, date);
  const weekdays = fixedDays.length > 0 ? fixedDays : ALL_WEEKDAYS;
  const index = weekdays.indexOf(getWeekday(date));
  if (index < 0 || !isEmployedOn(member, date)) return 0;
  return getEvenPartMinutes(weeklyHoursTarget, index, weekdays.length);
}

/** Sums the daily targets of `dates`, which are in order. A whole week's add up to the weekly one. */
export function sumTargetMinutes(member, dates) {
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  const weekCount = dates.length / DAYS_PER_WEEK;
  const isWholeWeeks =
    Number.isInteger(weekCount) &&
    getDayNumber(lastDate) - getDayNumber(firstDate) === dates.length - 1;
  if (!isWholeWeeks || !hasConstantTerms(member, firstDate, lastDate)) {
    return sumBy(dates, (date) => getDailyTargetMinutes(member, date));
  }
  const { weeklyHoursTarget } = getTermsOnDate(member, firstDate);
  return Math.round(weeklyHoursTarget * minutesInHour) * weekCount;
}

import i18next from 'i18next';

import { countDaysBetween, parseDate } from '../scheduling/dates';
import { formatDateRange, formatWeekday, WEEKDAYS_FROM_MONDAY } from './formatDates';

export const WHOLE_DAY = { from: '00:00', to: '00:00' };

export function isWholeDay({ from, to }) {
  return from === WHOLE_DAY.from && to === WHOLE_DAY.to;
}

/** "Unavailable Monday, part of Thursday", or null when no range is of that kind. */
export function formatUnavailability(ranges) {
  const dayTexts = WEEKDAYS_FROM_MONDAY.flatMap((weekday) => {
    const dayRanges = ranges.filter(
      (range) => range.kind === 'unavailable' && range.weekday === weekday,
    );
    if (dayRanges.length === 0) return [];
    const day = formatWeekday(weekday);
    return dayRanges.some(isWholeDay) ? day : i18next.t('availability.partOfDay', { day });
  });
  if (dayTexts.length === 0) return null;
  return i18next.t('availability.unavailableDays', { days: dayTexts.join(', ') });
}

/** "29 March – 2 April", with the year when it is not that of `today`. */
export function formatLeaveDates({ startDate, endDate }, today) {
  const dates = formatDateRange(startDate, endDate);
  const [startYear, endYear, currentYear] = [startDate, endDate, today].map((date) =>
    parseDate(date).getFullYear(),
  );
  return startYear === endYear && endYear !== currentYear ? `${dates} ${endYear}` : dates;
}

/** "5 days", counting both ends. */
export function formatLeaveLength({ startDate, endDate }) {
  const count = countDaysBetween(startDate, endDate) + 1;
  return i18next.t('availability.leave.dayCount', { count });
}

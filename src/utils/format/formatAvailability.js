import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import i18next from 'i18next';

import { groupBy } from '../collections';
import { countRangeDays, parseDate } from '../time/dates';
import {
  formatDate,
  formatDateRange,
  formatShortDate,
  formatWeekday,
  WEEKDAYS_FROM_MONDAY,
} from './formatDates';
import { formatList } from './formatNames';

export const WHOLE_DAY = { from: '00:00', to: '00:00' };

export function isWholeDay({ from, to }) {
  return from === WHOLE_DAY.from && to === WHOLE_DAY.to;
}

/** "Unavailable Monday, part of Thursday, some Fridays", or null when no range is of that kind. */
export function formatUnavailability(ranges) {
  const dayTexts = WEEKDAYS_FROM_MONDAY.flatMap((weekday) => {
    const dayRanges = ranges.filter(
      (range) => range.kind === 'unavailable' && range.weekday === weekday,
    );
    if (dayRanges.length === 0) return [];
    const day = formatWeekday(weekday);
    const undatedRanges = dayRanges.filter(({ startDate, endDate }) => !startDate && !endDate);
    if (undatedRanges.length === 0) return i18next.t('availability.someDays', { day });
    return undatedRanges.some(isWholeDay) ? day : i18next.t('availability.partOfDay', { day });
  });
  if (dayTexts.length === 0) return null;
  return i18next.t('availability.unavailableDays', { days: dayTexts.join(', ') });
}

/** "8 – 14 March", "29 Mar – 2 Apr" or, outside the year of `today`, "12 – 13 Dec 2026". */
export function formatLeaveDates({ startDate, endDate }, today) {
  const [start, end] = [startDate, endDate].map(parseDate);
  const isCurrentYear = isSameYear(end, parseDate(today));
  const isOneMonth = isSameMonth(start, end);
  if (!isSameYear(start, end) || (isCurrentYear && isOneMonth)) {
    return formatDateRange(startDate, endDate);
  }
  const endText = format(end, isCurrentYear ? 'd MMM' : 'd MMM yyyy');
  if (startDate === endDate) return endText;
  return `${format(start, isOneMonth ? 'd' : 'd MMM')} – ${endText}`;
}

/** "Tue 30, Wed 31 March and Thu 1 April", for ascending `dates`. */
export function formatDateList(dates) {
  const isLastOfMonth = (date, nextDate) =>
    !nextDate || !isSameMonth(parseDate(date), parseDate(nextDate));
  return formatList(
    dates.map((date, index) =>
      isLastOfMonth(date, dates[index + 1]) ? formatDate(date) : formatShortDate(date),
    ),
  );
}

/** "5 days", counting both ends. */
export function formatLeaveLength(range) {
  const count = countRangeDays(range);
  return i18next.t('availability.leave.dayCount', { count });
}

/** Returns a line such as "Night: Tue 2 and Wed 3 March" for each type among `shifts`. */
export function formatShiftDates(shifts) {
  return [...groupBy(shifts, ({ shiftType }) => shiftType?.name)].map(([name, namedShifts]) =>
    i18next.t('availability.leave.affectedShifts', {
      name,
      dates: formatDateList(namedShifts.map(({ date }) => date)),
    }),
  );
}

/** "12 Apr – 21 Jul", "From 12 April", "Until 21 July", "Ended 21 July", or null for an undated range. */
export function formatRangeDates({ startDate, endDate }, today) {
  const formatLimit = (key, date) =>
    i18next.t(`availability.dateLimit.${key}`, {
      date: formatLeaveDates({ startDate: date, endDate: date }, today),
    });
  if (!endDate) return startDate ? formatLimit('from', startDate) : null;
  if (endDate < today) return formatLimit('ended', endDate);
  return startDate
    ? formatLeaveDates({ startDate, endDate }, today)
    : formatLimit('until', endDate);
}

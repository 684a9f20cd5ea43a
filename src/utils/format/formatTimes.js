import { addCalendarDays, getWeekday } from '../time/dates';
import { isOvernight } from '../time/clockTimes';
import { getLocalDateTime } from '../time/timeZones';
import { formatDate, formatShortWeekday } from './formatDates';

const MAXIMUM_CHIP_LENGTH = 6;

function isOnTheHour(time) {
  return time.endsWith(':00');
}

/** Splits `HH:mm` into "7" or "7:30", and "am" or "pm". */
function convertToTwelveHourClock(time) {
  const hour = Number(time.slice(0, 2));
  const minuteSuffix = isOnTheHour(time) ? '' : time.slice(2);
  return { digits: `${hour % 12 || 12}${minuteSuffix}`, period: hour < 12 ? 'am' : 'pm' };
}

/**
 * Returns the formatters of `HH:mm` times. Components get them from `useTimeFormat`.
 *
 * @param {'24h'|'12h'} clockFormat
 */
export function createTimeFormat(clockFormat) {
  const is24Hour = clockFormat === '24h';

  /** "07:30" or "7:30 am" */
  function formatTime(time) {
    if (is24Hour) return time;
    const { digits, period } = convertToTwelveHourClock(time);
    return `${digits} ${period}`;
  }

  /** "07:00 – 15:00" */
  function formatTimeRange(start, end) {
    return `${formatTime(start)} – ${formatTime(end)}`;
  }

  /** Like `formatTimeRange`, but names the day on which an overnight shift on `date` ends. */
  function formatShiftTimes({ start, end }, date) {
    if (!isOvernight({ start, end })) return formatTimeRange(start, end);
    const endWeekday = formatShortWeekday(getWeekday(addCalendarDays(date, 1)));
    return `${formatTime(start)} – ${endWeekday} ${formatTime(end)}`;
  }

  function formatCompactTime(time) {
    if (is24Hour) return isOnTheHour(time) ? time.slice(0, 2) : time;
    const { digits, period } = convertToTwelveHourClock(time);
    return digits + period[0];
  }

  /** "07–15" or "7a–3p". A longer range, such as one off the hour, gives the start alone. */
  function formatChipHours({ start, end }, maximumLength = MAXIMUM_CHIP_LENGTH) {
    const range = `${formatCompactTime(start)}–${formatCompactTime(end)}`;
    if (range.length <= maximumLength) return range;
    return is24Hour ? start : formatCompactTime(start);
  }

  /** "Mon 22 February, 16:05" */
  function formatInstant(instant, timeZone) {
    const { date, time } = getLocalDateTime(instant, timeZone);
    return `${formatDate(date)}, ${formatTime(time)}`;
  }

  return {
    is24Hour,
    formatTime,
    formatTimeRange,
    formatShiftTimes,
    formatChipHours,
    formatInstant,
  };
}

import { addCalendarDays, getWeekday } from '../time/dates';
import { isOvernight, listTimeRanges } from '../time/clockTimes';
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

  /** "07:00 – 15:00", or "11:00–15:00, 18:00–22:00" for a split shift. */
  function formatShiftRange(times) {
    if (!times.breakStart) return formatTimeRange(times.start, times.end);
    return listTimeRanges(times)
      .map(({ start, end }) => `${formatTime(start)}–${formatTime(end)}`)
      .join(', ');
  }

  /** Like `formatShiftRange`, but names the day on which an unsplit overnight shift on `date` ends. */
  function formatShiftTimes(times, date) {
    if (times.breakStart || !isOvernight(times)) return formatShiftRange(times);
    const { start, end } = times;
    const endWeekday = formatShortWeekday(getWeekday(addCalendarDays(date, 1)));
    return `${formatTime(start)} – ${endWeekday} ${formatTime(end)}`;
  }

  function formatCompactTime(time) {
    if (is24Hour) return isOnTheHour(time) ? time.slice(0, 2) : time;
    const { digits, period } = convertToTwelveHourClock(time);
    return digits + period[0];
  }

  /**
   * "07–15" or "7a–3p", a line for each part of the shift. Where a range is longer, such as one off
   * the hour, the start and the end take a line each.
   */
  function listChipLines(times, maximumLength = MAXIMUM_CHIP_LENGTH) {
    const ranges = listTimeRanges(times).map(
      ({ start, end }) => `${formatCompactTime(start)}–${formatCompactTime(end)}`,
    );
    if (ranges.every((range) => range.length <= maximumLength)) return ranges;
    return [times.start, times.end].map(is24Hour ? formatTime : formatCompactTime);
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
    formatShiftRange,
    formatShiftTimes,
    listChipLines,
    formatInstant,
  };
}

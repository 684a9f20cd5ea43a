// The form of a shift's times, which a shift type and a single shift share.
import { minutesInDay, minutesInHour } from 'date-fns/constants';

import {
  getClockTime,
  getMinuteOfDay,
  isOvernight,
  listTimeRanges,
} from '../../utils/time/clockTimes';
import { getSpanMinutes } from './shifts';

const QUARTER_HOUR_MINUTES = 15;

/** `breakMinutes` applies while the shift is not split, and `breakStart` to `breakEnd` while it is. */
export function toTimeValues(times) {
  const [firstPart, secondPart] = listTimeRanges(times);
  return {
    start: times.start,
    end: times.end,
    breakMinutes: secondPart ? 0 : times.breakMinutes,
    isSplit: Boolean(secondPart),
    ...(secondPart ? { breakStart: firstPart.end, breakEnd: secondPart.start } : suggestGap(times)),
  };
}

/** Returns the API's `{ start, end, breakMinutes, breakStart }` for the form's values. */
export function toTimes({ start, end, breakMinutes, isSplit, breakStart, breakEnd }) {
  return isSplit
    ? { start, end, breakMinutes: getSpanMinutes(breakStart, breakEnd), breakStart }
    : { start, end, breakMinutes, breakStart: null };
}

/** Returns about the middle third of a shift, leaving two parts of whole hours where it can. */
export function suggestGap({ start, end }) {
  const spanMinutes = getSpanMinutes(start, end);
  const step = spanMinutes >= 3 * minutesInHour ? minutesInHour : QUARTER_HOUR_MINUTES;
  const partMinutes = Math.round(spanMinutes / 3 / step) * step;
  return {
    breakStart: getClockTime(getMinuteOfDay(start) + partMinutes),
    breakEnd: getClockTime(getMinuteOfDay(start) + spanMinutes - partMinutes),
  };
}

/** Returns the start that is `minutes` later, or null if it would reach the end or the next date. */
export function getLaterStart({ start, end }, minutes) {
  const startMinute = getMinuteOfDay(start) + minutes;
  const isInRange = startMinute < minutesInDay && minutes < getSpanMinutes(start, end);
  return isInRange ? getClockTime(startMinute) : null;
}

/** True when `start` reads like a time during an overnight `usualShift`, but lies a day before that. */
export function startsOnPreviousNight(usualShift, { start, end }) {
  return isOvernight(usualShift) && start < usualShift.end && start < end;
}

/**
 * Returns the assignment's `details` for the form's values, or null if they equal `usualShift`. Start
 * and end are stored together, as are the break's two fields, so that a later change to the shift type
 * cannot pair one of them with a value that nobody chose for it.
 */
export function buildDetails(usualShift, values) {
  const { start, end, breakMinutes, breakStart } = toTimes(values);
  const hasOwnTimes = start !== usualShift.start || end !== usualShift.end;
  const hasOwnBreak =
    breakMinutes !== usualShift.breakMinutes || breakStart !== usualShift.breakStart;
  // The server stores the same form, which Undo compares with.
  const note = values.note.trim().normalize();
  const details = {
    ...(hasOwnTimes && { start, end }),
    ...(hasOwnBreak && { breakMinutes, breakStart }),
    ...(note && { note }),
  };
  return Object.keys(details).length > 0 ? details : null;
}

import { minutesInDay, minutesInHour } from 'date-fns/constants';

/** Converts `HH:mm` to minutes after midnight. */
export function getMinuteOfDay(time) {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

/** Converts minutes after a midnight to `HH:mm`, wrapping at 24 hours. */
export function getClockTime(minute) {
  return [Math.floor((minute % minutesInDay) / minutesInHour), minute % minutesInHour]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

/** A shift that ends at 00:00 touches nothing on the next day, so it is not overnight. */
export function isOvernight({ start, end }) {
  return end < start && end !== '00:00';
}

/** Returns the `{ start, end }` of each unbroken stretch: two if there is a `breakStart`. */
export function listTimeRanges({ start, end, breakStart, breakMinutes }) {
  if (!breakStart) return [{ start, end }];
  return [
    { start, end: breakStart },
    { start: getClockTime(getMinuteOfDay(breakStart) + breakMinutes), end },
  ];
}

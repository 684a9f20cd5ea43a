// The only module that converts between a team's wall clock and instants (Unix milliseconds).
//
// date-fns-tz supplies the UTC offset at an instant and nothing else. Its `fromZonedTime` moves a
// skipped time backward, and its other results pass through the device's zone, where they are an
// hour off inside a daylight-saving gap.
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { getNow } from './clock';
import { getSupportedTimeZone } from './supportedTimeZone';

// An offset lookup goes through Intl, which would otherwise dominate the time to check a roster.
const cachedOffsets = new Map();

function lookUpOffset(instant, timeZone) {
  return getTimezoneOffset(formatInTimeZone(instant, getSupportedTimeZone(timeZone), 'xxx'));
}

function getCachedOffset(instant, timeZone) {
  const key = `${timeZone} ${instant}`;
  if (!cachedOffsets.has(key)) cachedOffsets.set(key, lookUpOffset(instant, timeZone));
  return cachedOffsets.get(key);
}

/** Only a UTC day with a clock change needs a lookup for each `instant`. */
function getOffset(instant, timeZone) {
  const utcMidnight = Math.floor(instant / millisecondsInDay) * millisecondsInDay;
  const offset = getCachedOffset(utcMidnight, timeZone);
  const hasClockChange = offset !== getCachedOffset(utcMidnight + millisecondsInDay, timeZone);
  return hasClockChange ? lookUpOffset(instant, timeZone) : offset;
}

/**
 * Returns the instant at which the clock in `timeZone` reads `time` on `date`. A skipped time moves
 * forward by the gap, and a repeated time takes its first occurrence.
 */
export function resolveLocalTime(date, time, timeZone) {
  const utcMidnight = Date.parse(`${date}T00:00:00Z`);
  const offsetBefore = getCachedOffset(utcMidnight - millisecondsInDay, timeZone);
  const offsetAfter = getCachedOffset(utcMidnight + 2 * millisecondsInDay, timeZone);
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  if (offsetBefore === offsetAfter) return wallClock - offsetBefore;

  const isInEffect = (offset) => getCachedOffset(wallClock - offset, timeZone) === offset;
  return wallClock - ([offsetBefore, offsetAfter].find(isInEffect) ?? offsetBefore);
}

/** Returns `{ date, time }` in `timeZone` at `instant`: a Date, an ISO string or milliseconds. */
export function getLocalDateTime(instant, timeZone) {
  const timestamp = new Date(instant).getTime();
  const wallClock = new Date(timestamp + getOffset(timestamp, timeZone)).toISOString();
  return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

export function getToday(timeZone, now = getNow()) {
  return getLocalDateTime(now, timeZone).date;
}

/** Compares the offsets at `instant`, not names, because one zone can have several names. */
export function matchesDeviceClock(timeZone, instant) {
  const deviceOffset = -new Date(instant).getTimezoneOffset() * millisecondsInMinute;
  return getOffset(instant, timeZone) === deviceOffset;
}

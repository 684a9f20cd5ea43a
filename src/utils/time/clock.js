// The only module that reads the current time: the server's once a response has arrived, and the
// device's before that. Instants are Unix milliseconds.
import { millisecondsInSecond } from 'date-fns/constants';

/** A smaller difference can be the latency of a response, which is at most the request timeout. */
const TOLERANCE_MS = 30 * millisecondsInSecond;

const listeners = new Set();
let serverOffsetMs = 0;

export function getNow() {
  return convertFromDeviceTime(Date.now());
}

/** For a timestamp that a library took from the device's clock. */
export function convertFromDeviceTime(deviceInstant) {
  return deviceInstant + serverOffsetMs;
}

/** For an alarm, which fires by the device's clock. */
export function convertToDeviceTime(instant) {
  return instant - serverOffsetMs;
}

/** Adopts `serverNow`, the server's time in a response that has just arrived. */
export function synchronizeClock(serverNow) {
  if (Math.abs(serverNow - getNow()) < TOLERANCE_MS) return;
  serverOffsetMs = serverNow - Date.now();
  for (const listener of listeners) listener();
}

/** Calls `listener` when a synchronization moves the clock. Returns the function that unsubscribes. */
export function subscribeToClockChanges(listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

import { millisecondsInDay } from 'date-fns/constants';

import { convertToDeviceTime, getNow, subscribeToClockChanges, synchronizeClock } from './clock';
import { getToday } from './timeZones';

const DEVICE_NOW = Date.parse('2027-03-02T09:00:00Z');
const SERVER_NOW = DEVICE_NOW - millisecondsInDay;

beforeEach(() => {
  jest.useFakeTimers({ now: DEVICE_NOW });
  synchronizeClock(DEVICE_NOW);
});

test('runs on from the server’s time', () => {
  synchronizeClock(SERVER_NOW);

  jest.advanceTimersByTime(5000);

  expect(getNow()).toBe(SERVER_NOW + 5000);
});

test('today is the server’s date', () => {
  synchronizeClock(SERVER_NOW);

  expect(getToday('Europe/London')).toBe('2027-03-01');
});

test('ignores a difference that latency explains', () => {
  synchronizeClock(DEVICE_NOW - 10_000);

  expect(getNow()).toBe(DEVICE_NOW);
});

test('an alarm is set by the device’s clock', () => {
  synchronizeClock(SERVER_NOW);

  expect(convertToDeviceTime(SERVER_NOW + 5000)).toBe(DEVICE_NOW + 5000);
});

test('tells a subscriber only when the clock moves', () => {
  const listener = jest.fn();
  const unsubscribe = subscribeToClockChanges(listener);

  synchronizeClock(SERVER_NOW);
  synchronizeClock(SERVER_NOW + 1000);

  unsubscribe();
  expect(listener).toHaveBeenCalledTimes(1);
});

import { getSupportedTimeZone } from './supportedTimeZone';

afterEach(() => jest.restoreAllMocks());

test('keeps a name that the device knows', () => {
  expect(getSupportedTimeZone('Europe/London')).toBe('Europe/London');
});

test.each([
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
])('replaces %s on a device that knows only %s', (timeZone, expected) => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((_locale, options) => {
    if (options.timeZone !== expected) throw new RangeError('invalid time zone name');
  });

  expect(getSupportedTimeZone(timeZone)).toBe(expected);
});

import { listTimeZoneOptions } from './timeZoneOptions';

test.each([
  ['Europe/London', 'United Kingdom – London'],
  ['America/Argentina/Buenos_Aires', 'Argentina – Buenos Aires'],
  ['Asia/Calcutta', 'India – Calcutta'],
  ['UTC', 'UTC'],
])('lists the current zone %s once, as "%s"', (timeZone, label) => {
  const options = listTimeZoneOptions(timeZone);

  expect(options.filter(({ value }) => value === timeZone)).toEqual([{ value: timeZone, label }]);
});

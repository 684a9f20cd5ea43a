import { listTimeZoneOptions, searchTimeZoneOptions } from './timeZoneOptions';

test.each([
  ['Europe/London', 'United Kingdom – London'],
  ['America/Argentina/Buenos_Aires', 'Argentina – Buenos Aires'],
  ['Asia/Calcutta', 'India – Calcutta'],
  ['UTC', 'UTC'],
])('lists the current zone %s once, as "%s"', (timeZone, label) => {
  const options = listTimeZoneOptions(timeZone);

  expect(options.filter(({ value }) => value === timeZone)).toMatchObject([
    { value: timeZone, label },
  ]);
});

test.each([
  ['a city', ' AUCK', 'Pacific/Auckland'],
  ['a city without its accent', 'sao paulo', 'America/Sao_Paulo'],
  ['another large city of the zone', 'Mumbai', 'Asia/Kolkata'],
  ['a city and its country', 'Perth, Australia', 'Australia/Perth'],
  ['a common name of the country', 'england', 'Europe/London'],
  ['an IANA name', 'America/New_York', 'America/New_York'],
])('search finds one zone by %s', (_, query, expectedTimeZone) => {
  const results = searchTimeZoneOptions(listTimeZoneOptions('Europe/London'), query);

  expect(results.map(({ value }) => value)).toEqual([expectedTimeZone]);
});

test('an empty search lists every zone', () => {
  const options = listTimeZoneOptions('UTC');

  expect(searchTimeZoneOptions(options, '')).toHaveLength(options.length);
});

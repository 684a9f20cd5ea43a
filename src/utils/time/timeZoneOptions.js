import { rawTimeZones } from '@vvo/tzdb';

import { getSearchKey } from '../names/nameMatching';

const COUNTRY_ALIASES = { AE: 'UAE', GB: 'UK Britain England Scotland Wales', US: 'USA' };

/** "Buenos Aires", for `America/Argentina/Buenos_Aires`. */
export function formatTimeZone(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

/** `zone` is the entry of `rawTimeZones` that includes `timeZone`, if there is one. */
function createOption(timeZone, zone = {}) {
  const { countryName, countryCode, alternativeName, abbreviation, mainCities = [] } = zone;
  const city = formatTimeZone(timeZone);
  const label = countryName ? `${countryName} – ${city}` : city;
  const aliases = [timeZone, COUNTRY_ALIASES[countryCode], alternativeName, abbreviation];
  const searchKey = getSearchKey([label, ...mainCities, ...aliases].join(' '));
  return { value: timeZone, label, cities: mainCities, searchKey };
}

/**
 * Lists `{ value, label, cities }` for the world's time zones, by country. The list always includes
 * `currentTimeZone`, which may be an alias such as `Asia/Calcutta`.
 */
export function listTimeZoneOptions(currentTimeZone) {
  const options = rawTimeZones.map((zone) => createOption(zone.name, zone));
  if (!options.some(({ value }) => value === currentTimeZone)) {
    const equivalentZone = rawTimeZones.find(({ group }) => group.includes(currentTimeZone));
    options.push(createOption(currentTimeZone, equivalentZone));
  }
  const collator = new Intl.Collator('en');
  return options.sort((first, second) => collator.compare(first.label, second.label));
}

/** Returns the `options` in which each word of `query` starts a word, whatever its case and accents. */
export function searchTimeZoneOptions(options, query) {
  const prefixes = getSearchKey(query).split(' ');
  return options.filter(({ searchKey }) =>
    prefixes.every((prefix) => ` ${searchKey}`.includes(` ${prefix}`)),
  );
}

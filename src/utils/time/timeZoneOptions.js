import { rawTimeZones } from '@vvo/tzdb';

/** "Buenos Aires", for `America/Argentina/Buenos_Aires`. */
export function formatTimeZone(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

function createOption(timeZone, countryName) {
  const city = formatTimeZone(timeZone);
  return { value: timeZone, label: countryName ? `${countryName} – ${city}` : city };
}

/**
 * Lists `{ value, label }` for the world's time zones, by country. The list always includes
 * `currentTimeZone`, which may be an alias such as `Asia/Calcutta`.
 */
export function listTimeZoneOptions(currentTimeZone) {
  const options = rawTimeZones.map(({ name, countryName }) => createOption(name, countryName));
  if (!options.some(({ value }) => value === currentTimeZone)) {
    const equivalentZone = rawTimeZones.find(({ group }) => group.includes(currentTimeZone));
    options.push(createOption(currentTimeZone, equivalentZone?.countryName));
  }
  const collator = new Intl.Collator('en');
  return options.sort((first, second) => collator.compare(first.label, second.label));
}

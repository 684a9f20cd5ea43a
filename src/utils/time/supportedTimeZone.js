import { rawTimeZones } from '@vvo/tzdb';

const supportedNames = new Map();

function isSupported(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/**
 * Returns a name for `timeZone` that `Intl` accepts. Hermes takes its zones from the operating
 * system, which may know a renamed zone, such as `Europe/Kyiv`, only by its earlier name.
 */
export function getSupportedTimeZone(timeZone) {
  if (!supportedNames.has(timeZone)) {
    const aliases = rawTimeZones.find(({ group }) => group.includes(timeZone))?.group ?? [];
    supportedNames.set(timeZone, [timeZone, ...aliases].find(isSupported) ?? timeZone);
  }
  return supportedNames.get(timeZone);
}

// Edits one member's date availability.
import { groupBy } from '../../utils/collections';

/**
 * @typedef {object} DateSelection
 * @property {string[]} dates Ascending.
 * @property {import('../../services/api/schema').DateAvailabilityValue} value What a save gives them.
 */

/** @type {DateSelection} */
export const EMPTY_SELECTION = { dates: [], value: { kind: 'unavailable', shiftTypeIds: [] } };

export function findDateValue(entries, date) {
  const entry = entries.find((candidate) => candidate.date === date);
  return entry && { kind: entry.kind, shiftTypeIds: entry.shiftTypeIds };
}

/** A selection that starts on a date with an entry takes that entry's value. */
export function toggleSelectedDate({ dates, value }, date, entries) {
  if (dates.includes(date)) return { dates: dates.filter((other) => other !== date), value };
  if (dates.length === 0) return { dates: [date], value: findDateValue(entries, date) ?? value };
  return { dates: [...dates, date].sort(), value };
}

/** Returns the `dates` of an update that expects the values of `entries`. */
export function listDateChanges(entries, dates) {
  return dates.map((date) => ({ date, expectedValue: findDateValue(entries, date) }));
}

/** Returns one `{ kind, shiftTypeIds, dates }` for each distinct value of `entries`. */
export function groupDateEntries(entries) {
  const groups = groupBy(entries, ({ kind, shiftTypeIds }) =>
    [kind, ...shiftTypeIds].sort().join(),
  );
  return [...groups.values()].map((group) => ({
    kind: group[0].kind,
    shiftTypeIds: group[0].shiftTypeIds,
    dates: group.map(({ date }) => date),
  }));
}

// A form holds a member's `shiftLimits` as `maxCounts`, an object by shift type id, which merges by key.
import { listActiveShiftTypes } from '../shifts/shifts';

export function toMaxCounts(shiftLimits) {
  return Object.fromEntries(shiftLimits.map((limit) => [limit.shiftTypeId, limit.maxCount]));
}

/** Returns the limits on `shiftTypes`, in the server's order. */
export function toShiftLimits(maxCounts, shiftTypes) {
  return Object.keys(maxCounts)
    .filter((shiftTypeId) => shiftTypes.some(({ id }) => id === shiftTypeId))
    .sort()
    .map((shiftTypeId) => ({ shiftTypeId, maxCount: maxCounts[shiftTypeId] }));
}

/** A `maxCount` of null removes the limit. */
export function setMaxCount(maxCounts, shiftTypeId, maxCount) {
  const entries = Object.entries({ ...maxCounts, [shiftTypeId]: maxCount });
  return Object.fromEntries(entries.filter(([, count]) => count !== null));
}

/** Returns `maxCounts` that allow only `allowedIds`, each within any limit of `storedMaxCounts`. */
export function allowShiftTypes(shiftTypes, allowedIds, storedMaxCounts) {
  return shiftTypes.reduce(
    (maxCounts, { id }) =>
      setMaxCount(maxCounts, id, allowedIds.includes(id) ? storedMaxCounts[id] || null : 0),
    {},
  );
}

/** Returns the `shiftTypes` that a member's limits allow, or null if they allow all of them. */
export function listAllowedShiftTypes({ shiftLimits }, shiftTypes) {
  const maxCounts = toMaxCounts(shiftLimits);
  const activeShiftTypes = listActiveShiftTypes(shiftTypes);
  const allowedShiftTypes = activeShiftTypes.filter(({ id }) => maxCounts[id] !== 0);
  return allowedShiftTypes.length < activeShiftTypes.length ? allowedShiftTypes : null;
}

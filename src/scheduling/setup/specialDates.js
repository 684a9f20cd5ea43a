import { getWeekday } from '../../utils/time/dates';

/** Converts the `requiredCounts` of a special date. A shift type without a key needs its usual count. */
export function getCountsByShiftTypeId({ requiredCounts }) {
  return Object.fromEntries(requiredCounts.map(({ shiftTypeId, count }) => [shiftTypeId, count]));
}

/** The inverse of `getCountsByShiftTypeId`, for those of `shiftTypes`, in the server's order. */
export function listRequiredCounts(countsByShiftTypeId, shiftTypes) {
  return shiftTypes
    .map(({ id }) => id)
    .filter((id) => id in countsByShiftTypeId)
    .sort()
    .map((shiftTypeId) => ({ shiftTypeId, count: countsByShiftTypeId[shiftTypeId] }));
}

export function getUsualCount(shiftType, date) {
  return shiftType.requiredCounts[getWeekday(date)];
}

export function isClosed(countsByShiftTypeId, shiftTypes) {
  return shiftTypes.length > 0 && shiftTypes.every(({ id }) => countsByShiftTypeId[id] === 0);
}

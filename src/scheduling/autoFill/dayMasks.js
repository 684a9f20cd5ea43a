// A day mask is a set of a roster's days: bit `dayIndex` is set for each day in the set.

export const MAX_CONSECUTIVE_DAYS = 6;

/** Returns the index of the latest day in `mask`, which is not empty. */
export function getLastDayIndex(mask) {
  return 31 - Math.clz32(mask);
}

export function countDays(mask) {
  let count = 0;
  for (let remaining = mask; remaining !== 0; remaining &= remaining - 1) count += 1;
  return count;
}

/** Counts single working days and single days off. The first and the last day never count. */
export function countIsolatedDays(workMask, dayCount) {
  const differsFromNext = workMask ^ (workMask >> 1);
  const differsFromPrevious = differsFromNext << 1;
  const allButLastDay = (1 << (dayCount - 1)) - 1;
  return countDays(differsFromPrevious & differsFromNext & allButLastDay);
}

/** Returns the days that begin 7 working days in a row. It assumes `MAX_CONSECUTIVE_DAYS` is 6. */
function findLongRuns(workMask) {
  const runsOfTwo = workMask & (workMask >> 1);
  const runsOfFour = runsOfTwo & (runsOfTwo >> 2);
  return runsOfFour & (runsOfFour >> 3);
}

function addsLongRun(lockedMask, workMask) {
  const longRuns = findLongRuns(lockedMask | workMask);
  return longRuns !== 0 && longRuns !== findLongRuns(lockedMask);
}

/**
 * True when a day that `workMask` adds to the member's locked days lies in a run of more than
 * `MAX_CONSECUTIVE_DAYS`. A run may continue into an adjacent roster.
 *
 * @param {import('./memberTables').MemberTables} member
 */
export function exceedsConsecutiveDays(member, workMask) {
  const { lockedMask, startEdgeMask, endEdgeMask, lockedCells } = member;
  const firstDays = workMask & ((1 << MAX_CONSECUTIVE_DAYS) - 1);
  return (
    addsLongRun(lockedMask, workMask) ||
    addsLongRun(startEdgeMask, firstDays << MAX_CONSECUTIVE_DAYS) ||
    addsLongRun(endEdgeMask, workMask >> (lockedCells.length - MAX_CONSECUTIVE_DAYS))
  );
}

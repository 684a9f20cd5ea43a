// A run is one duty on consecutive days or, for weekend duty, on consecutive weekends.
import { addCalendarDays, DAYS_PER_WEEK, isWeekend } from '../../utils/time/dates';
import { isDuty } from './duties';
import { resolveSnapshotShifts } from './fairnessPeriods';

// In order of precedence. Two nights together are ordinary, so a daily run starts at three.
const RUN_RULES = [
  { duty: 'weekend', intervalDays: DAYS_PER_WEEK, minimumLength: 2 },
  { duty: 'night', intervalDays: 1, minimumLength: 3 },
  { duty: 'unpopular', intervalDays: 1, minimumLength: 3 },
];

function listKnownShifts(context, history, membershipId) {
  const publishedShifts = (history?.snapshots ?? []).flatMap((snapshot) =>
    resolveSnapshotShifts(
      context,
      snapshot,
      snapshot.assignments.filter((assignment) => assignment.membershipId === membershipId),
    ),
  );
  return [...publishedShifts, ...context.schedulesByMemberId.get(membershipId).shifts];
}

// Both days of a weekend are one occurrence, identified by the Saturday.
function getOccurrenceDate(date, duty) {
  if (duty !== 'weekend') return date;
  const previousDate = addCalendarDays(date, -1);
  return isWeekend(previousDate) ? previousDate : date;
}

function countConsecutiveDates(dates, originDate, stepDays) {
  let count = 0;
  while (dates.has(addCalendarDays(originDate, (count + 1) * stepDays))) count += 1;
  return count;
}

/**
 * Returns the run that `assignment` would be part of, or null. `length` counts the assignment and
 * the occurrences on both sides of it.
 *
 * @param {import('../../services/api/schema').RosterHistory | undefined} history
 * @returns {{ duty: import('./duties').Duty, length: number } | null}
 */
export function findDutyRun(context, history, { membershipId, date, shiftTypeId }) {
  const candidateShift = context.getShift(date, shiftTypeId);
  const knownShifts = listKnownShifts(context, history, membershipId);

  for (const { duty, intervalDays, minimumLength } of RUN_RULES) {
    if (!isDuty(candidateShift, duty)) continue;
    const dutyShifts = knownShifts.filter((shift) => isDuty(shift, duty));
    const dates = new Set(dutyShifts.map((shift) => getOccurrenceDate(shift.date, duty)));
    const originDate = getOccurrenceDate(date, duty);
    const length =
      countConsecutiveDates(dates, originDate, -intervalDays) +
      1 +
      countConsecutiveDates(dates, originDate, intervalDays);
    if (length >= minimumLength) return { duty, length };
  }
  return null;
}

// One function a rule. Each takes Shift objects and returns `{ code, severity, ...details }`, or
// null when the rule is met. The blocking codes equal the API's error codes.
import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

import { DAYS_PER_WEEK, isDateInRange } from '../../utils/time/dates';
import { getMinuteOfDay } from '../../utils/time/clockTimes';

export const SEVERITIES = { blocking: 'blocking', warning: 'warning' };

export const CONFLICT_CODES = {
  doubleBooking: 'double_booking',
  leave: 'leave_conflict',
  runsIntoLeave: 'runs_into_leave',
  unavailable: 'unavailable',
  insufficientRest: 'insufficient_rest',
  outsideFixedDays: 'outside_fixed_days',
};

const MINIMUM_REST_MINUTES = 11 * minutesInHour;

/** Returns the entry of `leave` with `status` that covers `date`, or null. */
export function findLeaveOnDate(leave, date, status = 'approved') {
  return leave.find((entry) => entry.status === status && isDateInRange(date, entry)) ?? null;
}

/** `existingShift` is what the cell holds now, or null. The same shift again is no conflict. */
export function findDoubleBookingConflict(shift, existingShift) {
  if (!existingShift || existingShift.shiftType.id === shift.shiftType.id) return null;
  return { code: CONFLICT_CODES.doubleBooking, severity: SEVERITIES.blocking, existingShift };
}

export function findLeaveConflict(shift, leave) {
  const leaveEntry = findLeaveOnDate(leave, shift.date);
  return leaveEntry && { code: CONFLICT_CODES.leave, severity: SEVERITIES.blocking, leaveEntry };
}

/** Warns about an overnight shift that ends on the first day of approved leave. */
export function findRunsIntoLeaveConflict(shift, leave) {
  if (shift.lastDate === shift.date || findLeaveOnDate(leave, shift.date)) return null;
  const leaveEntry = findLeaveOnDate(leave, shift.lastDate);
  return (
    leaveEntry && { code: CONFLICT_CODES.runsIntoLeave, severity: SEVERITIES.warning, leaveEntry }
  );
}

// Returns the bounds of a weekly range in minutes from the shift's start. It takes the occurrence
// that begins between the day before the shift and five days after.
function getRangeBounds(range, shift) {
  const dayOffset = ((range.weekday - shift.weekday + DAYS_PER_WEEK + 1) % DAYS_PER_WEEK) - 1;
  const midnight = dayOffset * minutesInDay - shift.startMinute;
  return {
    from: midnight + getMinuteOfDay(range.from),
    to: midnight + getMinuteOfDay(range.to) + (range.to <= range.from ? minutesInDay : 0),
  };
}

export function findUnavailabilityConflict(shift, availability) {
  const range = availability.find((candidate) => {
    if (candidate.kind !== 'unavailable') return false;
    const { from, to } = getRangeBounds(candidate, shift);
    return from < shift.minutes && to > 0;
  });
  return range ? { code: CONFLICT_CODES.unavailable, severity: SEVERITIES.warning, range } : null;
}

/** Rest is elapsed time, so a clock change counts. `restMinutes` is negative for an overlap. */
export function findRestConflict(previousShift, nextShift) {
  const restMinutes = (nextShift.startsAt - previousShift.endsAt) / millisecondsInMinute;
  if (restMinutes >= MINIMUM_REST_MINUTES) return null;
  return {
    code: CONFLICT_CODES.insufficientRest,
    severity: SEVERITIES.warning,
    restMinutes,
    previousShift,
    nextShift,
  };
}

/** Empty `fixedDays` means any day. Only the date on which the shift starts is tested. */
export function findFixedDaysConflict(shift, fixedDays) {
  if (fixedDays.length === 0 || fixedDays.includes(shift.weekday)) return null;
  return { code: CONFLICT_CODES.outsideFixedDays, severity: SEVERITIES.warning };
}

/** True when the shift lies wholly inside one preferred range. A hint, never a conflict. */
export function isPreferredShift(shift, availability) {
  return availability.some((range) => {
    if (range.kind !== 'preferred') return false;
    const { from, to } = getRangeBounds(range, shift);
    return from <= 0 && to >= shift.minutes;
  });
}

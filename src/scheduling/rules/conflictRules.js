// The rules that judge one shift, or one pair. Each returns `{ code, severity, ...details }`, or
// null when the rule is met. The blocking codes equal the API's error codes.
import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

import { getMinuteOfDay } from '../../utils/time/clockTimes';
import { addCalendarDays, DAYS_PER_WEEK, isDateInRange } from '../../utils/time/dates';
import { DEFAULT_RULES } from './workingRules';

export const SEVERITIES = { blocking: 'blocking', warning: 'warning' };

export const CONFLICT_CODES = {
  doubleBooking: 'double_booking',
  leave: 'leave_conflict',
  runsIntoLeave: 'runs_into_leave',
  outsideEmployment: 'outside_employment',
  missingSkill: 'missing_skill',
  excludedShiftType: 'excluded_shift_type',
  unavailable: 'unavailable',
  unavailableDate: 'unavailable_date',
  outsideFixedDays: 'outside_fixed_days',
  maxShiftHours: 'max_shift_hours',
  insufficientRest: 'insufficient_rest',
  insufficientRestAfterNights: 'insufficient_rest_after_nights',
  maxConsecutiveDays: 'max_consecutive_days',
  maxConsecutiveNights: 'max_consecutive_nights',
  minConsecutiveDays: 'min_consecutive_days',
  minConsecutiveDaysOff: 'min_consecutive_days_off',
  maxHoursInSevenDays: 'max_hours_in_seven_days',
  maxWeekendsInFour: 'max_weekends_in_four',
  shiftLimit: 'shift_limit',
};

export function createWarning(code, details) {
  return { code, severity: SEVERITIES.warning, ...details };
}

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
  return leaveEntry && createWarning(CONFLICT_CODES.runsIntoLeave, { leaveEntry });
}

export function findEmploymentConflict(shift, member) {
  if (isDateInRange(shift.date, member)) return null;
  const { startDate, endDate } = member;
  return createWarning(CONFLICT_CODES.outsideEmployment, { employment: { startDate, endDate } });
}

export function findMissingSkillConflict(shift, skillIds, skillsById) {
  const skill = skillsById.get(shift.shiftType.requiredSkillId);
  if (!skill || skillIds.includes(skill.id)) return null;
  return createWarning(CONFLICT_CODES.missingSkill, { skill });
}

/** A shift limit of 0 means never, so each such shift has its own warning. */
export function findExcludedShiftTypeConflict(shift, shiftLimits) {
  const isExcluded = shiftLimits.some(
    ({ shiftTypeId, maxCount }) => shiftTypeId === shift.shiftType.id && maxCount === 0,
  );
  return isExcluded ? createWarning(CONFLICT_CODES.excludedShiftType) : null;
}

// Returns the bounds of a weekly range in minutes from the midnight that begins the shift's date,
// or null if it does not apply then. It takes the occurrence that begins between the day before the
// shift and five days after.
function findRangeBounds(range, shift) {
  const dayOffset = ((range.weekday - shift.weekday + DAYS_PER_WEEK + 1) % DAYS_PER_WEEK) - 1;
  const isDated = range.startDate || range.endDate;
  if (isDated && !isDateInRange(addCalendarDays(shift.date, dayOffset), range)) return null;
  const midnight = dayOffset * minutesInDay;
  return {
    from: midnight + getMinuteOfDay(range.from),
    to: midnight + getMinuteOfDay(range.to) + (range.to <= range.from ? minutesInDay : 0),
  };
}

/** A range that lies between the parts of a split shift is no conflict. */
export function findUnavailabilityConflict(shift, availability) {
  const range = availability.find((candidate) => {
    const bounds = candidate.kind === 'unavailable' && findRangeBounds(candidate, shift);
    return (
      bounds &&
      shift.parts.some((part) => bounds.from < part.endMinute && bounds.to > part.startMinute)
    );
  });
  return range ? createWarning(CONFLICT_CODES.unavailable, { range }) : null;
}

/** True when the shift lies wholly inside one preferred range. A hint, never a conflict. */
export function isPreferredShift(shift, availability) {
  return availability.some((range) => {
    const bounds = range.kind === 'preferred' && findRangeBounds(range, shift);
    return bounds && bounds.from <= shift.startMinute && bounds.to >= shift.endMinute;
  });
}

/** True when a date availability entry concerns `shift`. Empty `shiftTypeIds` means any shift. */
export function matchesDateEntry(shift, { date, shiftTypeIds }) {
  return (
    date === shift.date && (shiftTypeIds.length === 0 || shiftTypeIds.includes(shift.shiftType.id))
  );
}

export function findUnavailableDateConflict(shift, dateAvailability) {
  const dateEntry = dateAvailability.find(
    (entry) => entry.kind === 'unavailable' && matchesDateEntry(shift, entry),
  );
  return dateEntry ? createWarning(CONFLICT_CODES.unavailableDate, { dateEntry }) : null;
}

/** Empty `fixedDays` means any day. Only the date on which the shift starts is tested. */
export function findFixedDaysConflict(shift, fixedDays) {
  if (fixedDays.length === 0 || fixedDays.includes(shift.weekday)) return null;
  return createWarning(CONFLICT_CODES.outsideFixedDays);
}

export function findShiftHoursConflict({ minutes }, limit) {
  if (limit === null || minutes <= limit * minutesInHour) return null;
  return createWarning(CONFLICT_CODES.maxShiftHours, { limit, minutes });
}

/** Rest is elapsed time, so a clock change counts. It is negative for an overlap. */
export function getRestMinutes(previousShift, nextShift) {
  return (nextShift.startsAt - previousShift.endsAt) / millisecondsInMinute;
}

/** `limit` is in hours. With a null `limit`, shifts that overlap still conflict. */
export function findRestConflict(previousShift, nextShift, limit = DEFAULT_RULES.minRestHours) {
  const restMinutes = getRestMinutes(previousShift, nextShift);
  if (restMinutes >= (limit ?? 0) * minutesInHour) return null;
  const details = { limit, restMinutes, previousShift, nextShift };
  return createWarning(CONFLICT_CODES.insufficientRest, details);
}

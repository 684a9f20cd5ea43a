// The sequence rules. Each judges one day, `shift` or null for a day off, after a `streak`. A result's
// `previousShiftCount` says how many of the shifts before that day are part of the conflict.
import { minutesInHour } from 'date-fns/constants';

import { isDuty } from '../fairness/duties';
import { CONFLICT_CODES, createWarning, findRestConflict, getRestMinutes } from './conflictRules';

const NIGHTS_BEFORE_LONG_REST = 2;

export function checkRest({ lastShift }, shift, rules) {
  const conflict = lastShift && shift && findRestConflict(lastShift, shift, rules.minRestHours);
  return conflict && { ...conflict, previousShiftCount: 1 };
}

export function checkRestAfterNights(streak, shift, { minRestHoursAfterNights: limit }) {
  if (limit === null || streak.nightCount < NIGHTS_BEFORE_LONG_REST) return null;
  if (!shift || isDuty(shift, 'night')) return null;
  const restMinutes = getRestMinutes(streak.lastShift, shift);
  if (restMinutes >= limit * minutesInHour) return null;
  return createWarning(CONFLICT_CODES.insufficientRestAfterNights, {
    limit,
    restMinutes,
    previousShift: streak.lastShift,
    nextShift: shift,
    previousShiftCount: NIGHTS_BEFORE_LONG_REST,
  });
}

export function checkMaxConsecutiveDays({ workDayCount }, shift, { maxConsecutiveDays: limit }) {
  if (limit === null || !shift || workDayCount < limit) return null;
  const details = { limit, count: workDayCount + 1, previousShiftCount: workDayCount };
  return createWarning(CONFLICT_CODES.maxConsecutiveDays, details);
}

export function checkMaxConsecutiveNights(streak, shift, { maxConsecutiveNights: limit }) {
  const nightCount = streak.offDayCount === 0 ? streak.nightCount : 0;
  if (limit === null || nightCount < limit || !shift || !isDuty(shift, 'night')) return null;
  const details = { limit, count: nightCount + 1, previousShiftCount: nightCount };
  return createWarning(CONFLICT_CODES.maxConsecutiveNights, details);
}

export function checkMinConsecutiveDays(streak, shift, { minConsecutiveDays: limit }) {
  const { workDayCount, isAtEdge } = streak;
  if (limit === null || shift || isAtEdge) return null;
  if (workDayCount === 0 || workDayCount >= limit) return null;
  const details = { limit, count: workDayCount, previousShiftCount: workDayCount };
  return createWarning(CONFLICT_CODES.minConsecutiveDays, details);
}

export function checkMinDaysOff({ offDayCount }, shift, { minConsecutiveDaysOff: limit }) {
  if (limit === null || !shift || offDayCount === 0 || offDayCount >= limit) return null;
  const details = { limit, count: offDayCount, previousShiftCount: 1 };
  return createWarning(CONFLICT_CODES.minConsecutiveDaysOff, details);
}

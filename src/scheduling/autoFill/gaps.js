// Explains each gap that Auto-fill leaves, by counting why each member could not take it.
import { CONFLICT_CODES } from '../rules/conflictRules';
import { findCandidateConflicts } from '../rules/conflicts';
import { exceedsConsecutiveDays } from './dayMasks';

// A member counts once, under the first reason that applies: their own limits before the roster's.
const REASONS_BY_CONFLICT_CODE = new Map([
  [CONFLICT_CODES.leave, 'onLeave'],
  [CONFLICT_CODES.runsIntoLeave, 'onLeave'],
  [CONFLICT_CODES.unavailable, 'unavailable'],
  [CONFLICT_CODES.outsideFixedDays, 'outsideFixedDays'],
  [CONFLICT_CODES.doubleBooking, 'otherShift'],
  [CONFLICT_CODES.insufficientRest, 'needsRest'],
]);

const REASONS = [...new Set(REASONS_BY_CONFLICT_CODE.values()), 'consecutiveDays', 'hoursLimit'];

function findReason(context, row, { date, shiftTypeId }) {
  const dayIndex = context.dates.indexOf(date);
  if (row.cells[dayIndex].shiftType?.id === shiftTypeId) return null;

  const conflicts = findCandidateConflicts(context, {
    membershipId: row.member.id,
    date,
    shiftTypeId,
  });
  for (const [code, reason] of REASONS_BY_CONFLICT_CODE) {
    if (conflicts.some((conflict) => conflict.code === code)) return reason;
  }
  // The search leaves no slot that someone has room for, so one of its own two limits applies.
  const workMask = row.workMask | (1 << dayIndex);
  return exceedsConsecutiveDays(row.member, workMask) ? 'consecutiveDays' : 'hoursLimit';
}

/**
 * @param {import('../roster/rosterContext').RosterContext} context Includes what `solution` adds.
 * @param {import('./solution').Solution} solution
 * @param {import('../cover/cover').Cover} gap A gap in a shift that has not started.
 * @returns {{ reason: string, count: number }[]}
 */
export function explainGap(context, solution, gap) {
  const memberReasons = solution.rows.map((row) => findReason(context, row, gap));
  return REASONS.map((reason) => ({
    reason,
    count: memberReasons.filter((memberReason) => memberReason === reason).length,
  })).filter(({ count }) => count > 0);
}

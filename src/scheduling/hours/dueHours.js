import { sumBy } from '../../utils/collections';
import { sumTargetMinutes } from './contracts';
import { findCountedLeave, listLeaveDates } from './leaveHours';

/**
 * Returns a member's target for the employed part of `dates`, their approved leave, and the minutes
 * that are left to work, which are never negative. `dates` are in order.
 *
 * @param {Pick<import('../roster/rosterContext').MemberSchedule, 'member' | 'leave'>} schedule
 * @returns {{ targetMinutes: number, leaveMinutes: number, dueMinutes: number }}
 */
export function getDueHours(schedule, dates) {
  const targetMinutes = sumTargetMinutes(schedule.member, dates);
  const leaveDates = listLeaveDates(schedule.leave, dates);
  const leaveMinutes = sumBy(leaveDates, (date) => findCountedLeave(schedule, date)?.minutes ?? 0);
  return { targetMinutes, leaveMinutes, dueMinutes: Math.max(0, targetMinutes - leaveMinutes) };
}

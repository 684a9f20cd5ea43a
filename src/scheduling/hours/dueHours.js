import { sumBy } from '../../utils/collections';
import { getDailyTargetMinutes } from './contracts';
import { findCountedLeave } from './leaveHours';

/**
 * Returns a member's target for the employed part of `dates`, their approved leave, and the minutes
 * that are left to work, which are never negative.
 *
 * @param {Pick<import('../roster/rosterContext').MemberSchedule, 'member' | 'leave'>} schedule
 * @returns {{ targetMinutes: number, leaveMinutes: number, dueMinutes: number }}
 */
export function getDueHours(schedule, dates) {
  const targetMinutes = sumBy(dates, (date) => getDailyTargetMinutes(schedule.member, date));
  const leaveDates = schedule.leave.length > 0 ? dates : [];
  const leaveMinutes = sumBy(leaveDates, (date) => findCountedLeave(schedule, date)?.minutes ?? 0);
  return { targetMinutes, leaveMinutes, dueMinutes: Math.max(0, targetMinutes - leaveMinutes) };
}

// One member's figures for a whole roster.
import { countDuties } from '../fairness/duties';
import { getHoursFlag } from '../fairness/fairnessRules';
import { listWeekends } from '../fairness/freeWeekends';
import { getDueHours } from '../hours/dueHours';
import { listAssignedShifts, sumAssignedMinutes } from '../roster/rosterContext';

/** A run that reaches into the roster counts whole, with its days in the adjacent rosters. */
function getLongestRunLength(shifts, { firstDayNumber, lastDayNumber }) {
  const runs = [];
  for (const { dayNumber } of shifts) {
    if (runs.at(-1)?.last === dayNumber - 1) runs.at(-1).last = dayNumber;
    else runs.push({ first: dayNumber, last: dayNumber });
  }
  const rosterRuns = runs.filter(
    ({ first, last }) => first <= lastDayNumber && last >= firstDayNumber,
  );
  return Math.max(0, ...rosterRuns.map(({ first, last }) => last - first + 1));
}

/** `hoursFlag` compares the assigned hours with the due hours, and is null without a target. */
export function summarizeMemberMonth(context, membershipId) {
  const schedule = context.schedulesByMemberId.get(membershipId);
  const shifts = listAssignedShifts(context, membershipId);
  const assignedMinutes = sumAssignedMinutes(context, membershipId);
  const { targetMinutes, leaveMinutes, dueMinutes } = getDueHours(schedule, context.dates);
  const isOverWithNoneDue = dueMinutes === 0 && assignedMinutes > 0;
  const hoursFlag = isOverWithNoneDue ? 'over' : getHoursFlag(assignedMinutes, dueMinutes);

  return {
    assignedMinutes,
    targetMinutes,
    leaveMinutes,
    dueMinutes,
    hoursFlag: targetMinutes > 0 ? hoursFlag : null,
    nightCount: countDuties(shifts).night,
    weekendCount: listWeekends(context.dates).length,
    workedWeekendCount: listWeekends(shifts.map(({ date }) => date)).length,
    longestRunLength: getLongestRunLength(schedule.shifts, context),
  };
}

// Applies the thresholds of fairnessRules.js to a roster, alone or with its published history.
import { sumBy } from '../../utils/collections';
import { findLeaveOnDate } from '../rules/conflictRules';
import { DAYS_PER_WEEK } from '../../utils/time/dates';
import { countDuties, DUTIES, mapDuties } from './duties';
import { getMemberRecord, listFairnessPeriods } from './fairnessPeriods';
import { getDutyFlagLimit, getHoursFlag, getTargetMinutes, HOURS_FLAGS } from './fairnessRules';
import { sumAssignedMinutes } from '../roster/rosterContext';
import { listGridMembers } from '../roster/weekGrid';

/**
 * One member's figures. Hours and leave always concern the roster alone.
 *
 * @typedef {object} FairnessRow
 * @property {import('../../services/api/schema').Member} member
 * @property {number} assignedMinutes
 * @property {number} targetMinutes 0 means no target.
 * @property {'none' | 'under' | 'over'} hoursFlag
 * @property {number} leaveDayCount
 * @property {number} weekCount The weeks that `duties` cover.
 * @property {Record<import('./duties').Duty, { count: number, mean: number, isFlagged: boolean }>}
 *   duties `mean` is the team's, over this member's weeks, rounded to one decimal place for display.
 * @property {boolean} isFlagged True when the hours or any duty is flagged.
 */

function countLeaveDays(context, membershipId, dates) {
  const { leave } = context.schedulesByMemberId.get(membershipId);
  return dates.filter((date) => findLeaveOnDate(leave, date)).length;
}

function isIncludedInMean(context, periods, member) {
  if (!member.active) return false;
  const record = getMemberRecord(periods, member.id);
  if (record.shifts.length > 0) return true;
  if (!member.worksShifts || member.contract === 'casual') return false;
  const dates = record.periods.flatMap((period) => period.dates);
  return countLeaveDays(context, member.id, dates) < dates.length;
}

// Adds to each period the number of members in the mean and their duty totals.
function addTeamTotals(context, periods) {
  const meanMembers = context.members.filter((member) =>
    isIncludedInMean(context, periods, member),
  );
  return periods.map((period) => {
    const shiftLists = meanMembers.map(({ id }) => period.shiftsByMemberId.get(id)).filter(Boolean);
    return { ...period, memberCount: shiftLists.length, totals: countDuties(shiftLists.flat()) };
  });
}

// The mean is the team's duties for each member-day, times the days in `periods`. With the same
// members throughout, that equals the total divided by the number of members.
function getTeamBaseline(periods, duty) {
  const memberDayCount = sumBy(periods, (period) => period.memberCount * period.dates.length);
  if (memberDayCount === 0) return { mean: 0, flagLimit: Infinity };
  const dayCount = sumBy(periods, (period) => period.dates.length);
  const scaledTotal = sumBy(periods, (period) => period.totals[duty]) * dayCount;
  return {
    mean: Number((scaledTotal / memberDayCount).toFixed(1)),
    flagLimit: getDutyFlagLimit(scaledTotal, memberDayCount),
  };
}

function createFairnessRow(context, periods, member) {
  const record = getMemberRecord(periods, member.id);
  const counts = countDuties(record.shifts);
  const duties = mapDuties((duty) => {
    const { mean, flagLimit } = getTeamBaseline(record.periods, duty);
    return { count: counts[duty], mean, isFlagged: member.active && counts[duty] > flagLimit };
  });
  const assignedMinutes = sumAssignedMinutes(context, member.id);
  const weeklyHoursTarget = member.active ? member.weeklyHoursTarget : 0;
  const targetMinutes = getTargetMinutes(weeklyHoursTarget, context.roster.weeks);
  const hoursFlag = getHoursFlag(assignedMinutes, targetMinutes);

  return {
    member,
    assignedMinutes,
    targetMinutes,
    hoursFlag,
    leaveDayCount: countLeaveDays(context, member.id, context.dates),
    weekCount: Math.round(record.dayCount / DAYS_PER_WEEK),
    duties,
    isFlagged: hoursFlag !== HOURS_FLAGS.none || DUTIES.some((duty) => duties[duty].isFlagged),
  };
}

/**
 * Returns a row for each active member, and an unflagged one for each removed member who still has
 * a shift in the roster. With `history`, duties also cover the published weeks before the roster.
 *
 * @param {import('../../services/api/schema').RosterHistory} [history]
 * @returns {{ rows: FairnessRow[], means: Record<string, number>, weekCount: number }}
 */
export function assessFairness(context, history) {
  const periods = addTeamTotals(context, listFairnessPeriods(context, history));
  return {
    rows: listGridMembers(context, context.dates).map((member) =>
      createFairnessRow(context, periods, member),
    ),
    means: mapDuties((duty) => getTeamBaseline(periods, duty).mean),
    weekCount: Math.round(sumBy(periods, (period) => period.dates.length) / DAYS_PER_WEEK),
  };
}

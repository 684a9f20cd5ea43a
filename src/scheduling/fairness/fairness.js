// Applies the thresholds of fairnessRules.js to a roster, alone or with its published history.
import { sumBy } from '../../utils/collections';
import { findLeaveOnDate } from '../rules/conflictRules';
import { DAYS_PER_WEEK } from '../../utils/time/dates';
import { getTermsOnDate } from '../hours/contracts';
import { getDueHours } from '../hours/dueHours';
import { countDuties, mapDuties } from './duties';
import { getFairShares } from './fairShares';
import { getShareFlagLimit, isRealFlag, listFlags } from './flags';
import { findWeekendRuns } from './freeWeekends';
import { getMemberRecord, listFairnessPeriods } from './fairnessPeriods';
import { getDutyFlagLimit, getHoursFlag, getTargetMinutes } from './fairnessRules';
import { sumAssignedMinutes } from '../roster/rosterContext';
import { listGridMembers } from '../roster/weekGrid';

/**
 * One member's figures. Hours and leave always concern the roster alone.
 *
 * @typedef {object} FairnessRow
 * @property {import('../../services/api/schema').Member} member
 * @property {number} assignedMinutes
 * @property {number} targetMinutes 0 means no target.
 * @property {'none' | 'under' | 'over'} hoursFlag Against the target.
 * @property {number} dueMinutes
 * @property {number} leaveMinutes
 * @property {number} leaveDayCount
 * @property {boolean} includesHistory
 * @property {number} weekCount The weeks that `duties` cover.
 * @property {Record<import('./duties').Duty, import('./fairShares').DutyShare & DutyFigures>} duties
 * @property {number} weekendRunLength Weekends in a row with a shift, if that is flagged, or else 0.
 * @property {import('./flags').Flag[]} flags
 * @property {boolean} isFlagged True when any of `flags` is real.
 *
 * @typedef {object} DutyFigures
 * @property {number} mean The team's, over this member's weeks, rounded to one decimal place.
 * @property {boolean} isFlagged Against the mean or, with history, against the fair share.
 * @property {number} acceptedCount The highest count that raises no real flag.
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

function getHoursFigures(context, member) {
  const assignedMinutes = sumAssignedMinutes(context, member.id);
  const { weeklyHoursTarget } = getTermsOnDate(member, context.dates[0]);
  const targetMinutes = getTargetMinutes(
    member.active ? weeklyHoursTarget : 0,
    context.roster.weeks,
  );
  const schedule = context.schedulesByMemberId.get(member.id);
  return {
    ...getDueHours(schedule, context.dates),
    assignedMinutes,
    targetMinutes,
    hoursFlag: getHoursFlag(assignedMinutes, targetMinutes),
    leaveDayCount: countLeaveDays(context, member.id, context.dates),
  };
}

function createFairnessRow(
  context,
  member,
  { periods, sharesByMemberId, weekendRuns, includesHistory },
) {
  const record = getMemberRecord(periods, member.id);
  const duties = mapDuties((duty) => {
    const dutyShare = sharesByMemberId.get(member.id)[duty];
    const shareLimit = getShareFlagLimit(dutyShare.share);
    const { mean, flagLimit: meanLimit } = getTeamBaseline(record.periods, duty);
    const flagLimit = includesHistory ? shareLimit : meanLimit;
    return {
      ...dutyShare,
      mean,
      isFlagged: member.active && dutyShare.count > flagLimit,
      acceptedCount: Math.max(flagLimit, shareLimit),
    };
  });
  const row = {
    member,
    ...getHoursFigures(context, member),
    includesHistory,
    weekCount: Math.round(record.dayCount / DAYS_PER_WEEK),
    duties,
    weekendRunLength: weekendRuns.get(member.id) ?? 0,
  };
  const flags = listFlags(row, record.shifts);
  return { ...row, flags, isFlagged: flags.some(isRealFlag) };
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
  const sharesByMemberId = getFairShares(context, history);
  const weekendRuns = findWeekendRuns(
    periods,
    context.members.filter(({ id }) => sharesByMemberId.get(id).weekend.exclusion === null),
  );
  const teamFigures = { periods, sharesByMemberId, weekendRuns, includesHistory: Boolean(history) };
  return {
    rows: listGridMembers(context, context.dates).map((member) =>
      createFairnessRow(context, member, teamFigures),
    ),
    means: mapDuties((duty) => getTeamBaseline(periods, duty).mean),
    weekCount: Math.round(sumBy(periods, (period) => period.dates.length) / DAYS_PER_WEEK),
  };
}

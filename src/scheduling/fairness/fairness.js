// Applies the thresholds of fairnessRules.js to a roster, alone or with its published history.
import { sumBy } from '../../utils/collections';
import { DAYS_PER_WEEK } from '../../utils/time/dates';
import { getTermsOnDate } from '../hours/contracts';
import { getDueHours } from '../hours/dueHours';
import { listLeaveDates } from '../hours/leaveHours';
import { countDuties, mapDuties } from './duties';
import { countAvailableDays, getFairShares } from './fairShares';
import { getShareFlagLimit, isRealFlag, listFlags } from './flags';
import { findWeekendRuns } from './freeWeekends';
import { createFairnessScope } from './fairnessPeriods';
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

function isIncludedInMean(context, member, { shifts, dates }) {
  if (!member.active) return false;
  if (shifts.length > 0) return true;
  if (!member.worksShifts || member.contract === 'casual') return false;
  return countAvailableDays(context.schedulesByMemberId.get(member.id), dates) > 0;
}

// Adds to `period` the number of `meanMembers` who were present and their duty totals.
function addTeamTotals(period, meanMembers) {
  const shiftLists = meanMembers.map(({ id }) => period.shiftsByMemberId.get(id)).filter(Boolean);
  const totals = countDuties([].concat(...shiftLists));
  return { ...period, memberCount: shiftLists.length, totals };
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

/** Returns `getBaselines(periods)`, which gives each duty's baseline over some periods of `scope`. */
function createBaselineLookup(context, scope) {
  const meanMembers = context.members.filter((member) =>
    isIncludedInMean(context, member, scope.recordsByMemberId.get(member.id)),
  );
  const totalsByPeriod = new Map(
    scope.periods.map((period) => [period, addTeamTotals(period, meanMembers)]),
  );
  function computeBaselines(periods) {
    const periodsWithTotals = periods.map((period) => totalsByPeriod.get(period));
    return mapDuties((duty) => getTeamBaseline(periodsWithTotals, duty));
  }
  const scopeBaselines = computeBaselines(scope.periods);
  return (periods) => (periods === scope.periods ? scopeBaselines : computeBaselines(periods));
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
    leaveDayCount: listLeaveDates(schedule.leave, context.dates).length,
  };
}

function createFairnessRow(
  context,
  member,
  { scope, getBaselines, sharesByMemberId, weekendRuns, includesHistory },
) {
  const record = scope.recordsByMemberId.get(member.id);
  const baselines = getBaselines(record.periods);
  const duties = mapDuties((duty) => {
    const dutyShare = sharesByMemberId.get(member.id)[duty];
    const shareLimit = getShareFlagLimit(dutyShare.share);
    const { mean, flagLimit: meanLimit } = baselines[duty];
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
    weekCount: Math.round(record.dates.length / DAYS_PER_WEEK),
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
  const scope = createFairnessScope(context, history);
  const getBaselines = createBaselineLookup(context, scope);
  const sharesByMemberId = getFairShares(context, history, scope);
  const weekendRuns = findWeekendRuns(
    scope,
    context.members.filter(({ id }) => sharesByMemberId.get(id).weekend.exclusion === null),
  );
  const teamFigures = {
    scope,
    getBaselines,
    sharesByMemberId,
    weekendRuns,
    includesHistory: Boolean(history),
  };
  return {
    rows: listGridMembers(context, context.dates).map((member) =>
      createFairnessRow(context, member, teamFigures),
    ),
    means: mapDuties((duty) => getBaselines(scope.periods)[duty].mean),
    weekCount: Math.round(scope.dates.length / DAYS_PER_WEEK),
  };
}

// Turns a roster into the tables that the search reads. No rule of the grid is repeated here:
// options.js and memberTables.js call them.
import { sumBy } from '../../utils/collections';
import { addCalendarDays, listDates } from '../../utils/time/dates';
import { DUTIES } from '../fairness/duties';
import { getDutyFlagLimit } from '../fairness/fairnessRules';
import { listAssignedShifts } from '../roster/rosterContext';
import { getToday } from '../../utils/time/timeZones';
import { MAX_CONSECUTIVE_DAYS } from './dayMasks';
import { getEvenShareMinutes, hasHoursTarget } from './hoursLimits';
import { createMemberTables } from './memberTables';
import { createOptionsByDay } from './options';
import { getDutyCount } from './packedDuties';
import { FORBIDDEN_COST } from './score';

/**
 * @typedef {object} Problem
 * @property {import('./options').Option[][]} optionsByDay
 * @property {import('./memberTables').MemberTables[]} members Those who may be given shifts.
 * @property {number[][]} candidatesByOption The indexes of the members who may take each option.
 * @property {number} openSlotCount
 */

/** A manager with no hours target does not work shifts, unless someone assigns them by hand. */
export function isAutoFillMember(member) {
  return member.active && (member.role !== 'manager' || hasHoursTarget(member));
}

/** Returns the `MAX_CONSECUTIVE_DAYS` dates on each side of the midnight before `date`. */
function listEdgeDates(date) {
  return listDates(addCalendarDays(date, -MAX_CONSECUTIVE_DAYS), 2 * MAX_CONSECUTIVE_DAYS);
}

/** Returns, for each duty at full cover, Review's flag limit and the mean including history. */
function listTeamDuties(context, options, historyCounts) {
  const members = context.members.filter(
    (member) =>
      isAutoFillMember(member) ||
      (member.active && listAssignedShifts(context, member.id).length > 0),
  );
  const optionsByShift = new Map(options.map((option) => [option.shift, option]));
  const assignedOptions = members
    .flatMap((member) => listAssignedShifts(context, member.id))
    .map((shift) => optionsByShift.get(shift));

  return DUTIES.map((duty, dutyIndex) => {
    const countDuty = (option) => getDutyCount(option.packedDuties, dutyIndex);
    const rosterTotal =
      sumBy(assignedOptions, countDuty) +
      sumBy(options, (option) => option.gapCount * countDuty(option));
    const historyTotal = sumBy(members, (member) => historyCounts.get(member.id)[duty]);
    return {
      duty,
      flagLimit: getDutyFlagLimit(rosterTotal, members.length),
      cumulativeMean: Math.round((historyTotal + rosterTotal) / members.length),
    };
  });
}

function getGreatestCommonDivisor(first, second) {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/** Returns the greatest common divisor of the shifts' minutes, or 1 if there is no shift. */
function getMinutesDivisor(options) {
  return (
    options.reduce((divisor, { minutes }) => getGreatestCommonDivisor(divisor, minutes), 0) || 1
  );
}

function listCandidates(option, members) {
  return [...members.keys()].filter((memberIndex) => {
    const { optionCosts, lockedCells } = members[memberIndex];
    return optionCosts[option.index] < FORBIDDEN_COST && lockedCells[option.dayIndex] !== option;
  });
}

/**
 * `historyCounts` is the result of `countHistoryDuties`. Shifts that start by `now`, in Unix
 * milliseconds, are left as they are.
 *
 * @param {import('../roster/rosterContext').RosterContext} context
 * @returns {Problem}
 */
export function createProblem(context, { historyCounts, now }) {
  const optionsByDay = createOptionsByDay(context, now);
  const options = optionsByDay.flat();
  const teamMembers = context.members.filter(isAutoFillMember);
  const teamDuties = listTeamDuties(context, options, historyCounts);
  const evenShareMinutes = getEvenShareMinutes(context.shiftTypes, teamMembers);
  const minutesDivisor = getMinutesDivisor(options);
  const today = getToday(context.timeZone, now);
  const edgeDates = {
    start: listEdgeDates(context.dates[0]),
    end: listEdgeDates(addCalendarDays(context.dates.at(-1), 1)),
  };

  const members = teamMembers.map((member) => {
    const dutyTargets = teamDuties.map(({ duty, flagLimit, cumulativeMean }) => ({
      flagLimit,
      evenCount: cumulativeMean - historyCounts.get(member.id)[duty],
    }));
    return createMemberTables(context, member, {
      optionsByDay,
      edgeDates,
      evenShareMinutes,
      minutesDivisor,
      today,
      dutyTargets,
    });
  });

  return {
    optionsByDay,
    members,
    candidatesByOption: options.map((option) => listCandidates(option, members)),
    openSlotCount: sumBy(options, (option) => option.gapCount),
  };
}

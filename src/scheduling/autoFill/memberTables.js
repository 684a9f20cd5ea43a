// Everything that the search needs to know about one member, computed once from the grid's rules.
import { isPreferredShift } from '../rules/conflictRules';
import { findCandidateConflicts } from '../rules/conflicts';
import { createHoursLimits } from './hoursLimits';
import { FORBIDDEN_COST, getDutyCountCost, WEIGHTS } from './score';

/**
 * @typedef {object} MemberTables
 * @property {string} id
 * @property {import('./options').Option[]} lockedCells The row before Auto-fill adds to it.
 * @property {number} lockedMask The days that already hold a shift.
 * @property {number} startEdgeMask The same for the 6 days on each side of the roster's start.
 * @property {number} endEdgeMask The same for the 6 days on each side of the roster's end.
 * @property {number[]} optionCosts By option index: 0, the preference cost or `FORBIDDEN_COST`.
 * @property {import('./hoursLimits').HoursLimits} hours
 * @property {{ flagLimit: number, evenCount: number }[]} dutyTargets By duty. `evenCount` more
 *   would bring the member's history level with the team's mean.
 * @property {number[][]} dutyCosts By duty, then by count.
 */

function listOptionCosts(context, { member, availability }, options, lockedCells) {
  const hasPreferences = availability.some((range) => range.kind === 'preferred');

  function isAllowed(option) {
    const lockedCell = lockedCells[option.dayIndex];
    if (option === lockedCell) return true;
    if (lockedCell.shift || option.gapCount === 0) return false;
    const { date, shiftType } = option.shift;
    const assignment = { membershipId: member.id, date, shiftTypeId: shiftType.id };
    return findCandidateConflicts(context, assignment).length === 0;
  }

  return options.map((option) => {
    if (!isAllowed(option)) return FORBIDDEN_COST;
    const isOutsidePreferred =
      hasPreferences && option.shift && !isPreferredShift(option.shift, availability);
    return isOutsidePreferred ? WEIGHTS.shiftsOutsidePreferred : 0;
  });
}

/** @returns {MemberTables} */
export function createMemberTables(
  context,
  member,
  { optionsByDay, edgeDates, evenShareMinutes, minutesDivisor, today, dutyTargets },
) {
  const schedule = context.schedulesByMemberId.get(member.id);
  const shiftsByDate = new Map(schedule.shifts.map((shift) => [shift.date, shift]));
  const createWorkMask = (dates) =>
    dates.reduce((mask, date, index) => (shiftsByDate.has(date) ? mask | (1 << index) : mask), 0);
  const lockedCells = context.dates.map((date, dayIndex) => {
    const shift = shiftsByDate.get(date) ?? null;
    return optionsByDay[dayIndex].find((option) => option.shift === shift);
  });
  const possibleCounts = [...Array(context.dates.length + 1).keys()];

  return {
    id: member.id,
    lockedCells,
    lockedMask: createWorkMask(context.dates),
    startEdgeMask: createWorkMask(edgeDates.start),
    endEdgeMask: createWorkMask(edgeDates.end),
    optionCosts: listOptionCosts(context, schedule, optionsByDay.flat(), lockedCells),
    hours: createHoursLimits(context, member, { evenShareMinutes, minutesDivisor, today }),
    dutyTargets,
    dutyCosts: dutyTargets.map((dutyTarget) =>
      possibleCounts.map((count) => getDutyCountCost(dutyTarget, count)),
    ),
  };
}

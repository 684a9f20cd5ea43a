// The state of the search. A row never changes once created, so copying a solution is cheap.
import { sumBy } from '../../utils/collections';
import { DAYS_PER_WEEK } from '../../utils/time/dates';
import { countIsolatedDays } from './dayMasks';
import {
  FORBIDDEN_COST,
  getDutiesCost,
  getPeriodCost,
  getWeekCost,
  isShiftTypeChange,
  WEIGHTS,
} from './score';

/**
 * One member's cells, with the totals from which a move computes its change in cost.
 *
 * @typedef {object} Row
 * @property {import('./memberTables').MemberTables} member
 * @property {import('./options').Option[]} cells By day index.
 * @property {number} workMask
 * @property {number} minutes
 * @property {number} packedDuties
 * @property {{ band: import('./hoursLimits').Band, minutes: number, cost: number }[]} weeks
 * @property {boolean} isAboveCap
 * @property {number} periodCost
 * @property {number} dutiesCost
 * @property {number} cost At least `FORBIDDEN_COST` if an added shift breaks a rule of the grid.
 *
 * @typedef {object} Solution
 * @property {Row[]} rows By member index.
 * @property {import('./options').Option[]} openSlots The unfilled slots that someone could take.
 * @property {number} rowsAboveCapCount
 * @property {number} cost
 */

/** @returns {Row} */
export function createRow(member, cells) {
  const { optionCosts, lockedMask, hours } = member;
  const weeks = [];
  let cost = 0;
  let workMask = 0;
  let minutes = 0;
  let packedDuties = 0;
  let firstRestedIndex = 0;

  for (let dayIndex = 0; dayIndex < cells.length;) {
    let weekMinutes = 0;
    for (const weekEnd = dayIndex + DAYS_PER_WEEK; dayIndex < weekEnd; dayIndex += 1) {
      const option = cells[dayIndex];
      if (option.shift === null) continue;
      if (option.index < firstRestedIndex && !(option.workMask & lockedMask))
        cost += FORBIDDEN_COST;
      if (dayIndex > 0 && isShiftTypeChange(cells[dayIndex - 1], option)) {
        cost += WEIGHTS.shiftTypeChangeCount;
      }
      cost += optionCosts[option.index];
      workMask |= option.workMask;
      weekMinutes += option.minutes;
      packedDuties += option.packedDuties;
      firstRestedIndex = option.firstRestedIndex;
    }
    const band = hours.weekBands[weeks.length];
    const weekCost = getWeekCost(band, weekMinutes);
    weeks.push({ band, minutes: weekMinutes, cost: weekCost });
    minutes += weekMinutes;
    cost += weekCost;
  }

  const periodCost = getPeriodCost(hours, minutes);
  const dutiesCost = getDutiesCost(member, packedDuties);
  cost +=
    periodCost + dutiesCost + WEIGHTS.isolatedDayCount * countIsolatedDays(workMask, cells.length);
  const isAboveCap = minutes > hours.maxMinutes;
  return {
    member,
    cells,
    workMask,
    minutes,
    packedDuties,
    weeks,
    isAboveCap,
    periodCost,
    dutiesCost,
    cost,
  };
}

/** @returns {Solution} The roster as it is, with nothing added. */
export function createInitialSolution(problem) {
  const rows = problem.members.map((member) => createRow(member, member.lockedCells));
  const openSlots = problem.optionsByDay.flat().flatMap((option) => {
    const candidateCount = problem.candidatesByOption[option.index].length;
    return Array(Math.min(option.gapCount, candidateCount)).fill(option);
  });
  const cost = WEIGHTS.unfilledSlotCount * problem.openSlotCount + sumBy(rows, (row) => row.cost);
  return { rows, openSlots, rowsAboveCapCount: 0, cost };
}

export function copySolution({ rows, openSlots, rowsAboveCapCount, cost }) {
  return { rows: rows.slice(), openSlots: openSlots.slice(), rowsAboveCapCount, cost };
}

export function replaceRow(solution, memberIndex, row) {
  const previousRow = solution.rows[memberIndex];
  solution.rows[memberIndex] = row;
  solution.cost += row.cost - previousRow.cost;
  if (row.isAboveCap) solution.rowsAboveCapCount += 1;
  if (previousRow.isAboveCap) solution.rowsAboveCapCount -= 1;
}

export function addOpenSlot(solution, slot) {
  solution.openSlots.push(slot);
  solution.cost += WEIGHTS.unfilledSlotCount;
}

export function removeOpenSlot(solution, slotIndex) {
  solution.openSlots.splice(slotIndex, 1);
  solution.cost -= WEIGHTS.unfilledSlotCount;
}

/** Returns the assignments that `solution` adds to the roster. */
export function listAddedAssignments(solution) {
  return solution.rows.flatMap(({ member, cells }) =>
    cells
      .filter((option) => option.workMask & ~member.lockedMask)
      .map(({ shift }) => ({
        membershipId: member.id,
        date: shift.date,
        shiftTypeId: shift.shiftType.id,
      })),
  );
}

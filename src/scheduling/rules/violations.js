// Applies each kind of rule to a member's shifts.
import { sliceSortedRange } from '../../utils/collections';
import { listStreakSteps } from './streaks';
import { listShiftAmounts } from './windowRules';

/**
 * A broken rule, before it is put on a cell.
 *
 * @typedef {object} Violation
 * @property {object} conflict The rule's result.
 * @property {import('../shifts/shifts').Shift[]} shifts The shifts that break it, in date order.
 */

// Each further day of a run repeats the rule's result, so it replaces the one before.
function listStreakViolations(checkStreak, steps, { shifts, rules }) {
  const violationsByFirstIndex = new Map();
  for (const { streak, shift, shiftIndex } of steps) {
    const conflict = checkStreak(streak, shift, rules);
    if (!conflict) continue;
    const firstIndex = shiftIndex - conflict.previousShiftCount;
    const runShifts = shifts.slice(firstIndex, shift ? shiftIndex + 1 : shiftIndex);
    violationsByFirstIndex.set(firstIndex, { conflict, shifts: runShifts });
  }
  return [...violationsByFirstIndex.values()];
}

// Returns each window that ends on a counted shift and is above the limit.
function listWindowViolations({ dayCount, maxTotal, getAmount, conflict }, shifts) {
  const entries = listShiftAmounts(shifts, getAmount);
  const violations = [];
  let firstIndex = 0;
  let total = 0;
  entries.forEach(({ shift, amount }, index) => {
    total += amount;
    while (entries[firstIndex].shift.dayNumber <= shift.dayNumber - dayCount) {
      total -= entries[firstIndex].amount;
      firstIndex += 1;
    }
    if (total <= maxTotal) return;
    const windowShifts = entries.slice(firstIndex, index + 1).map((entry) => entry.shift);
    violations.push({ conflict: { ...conflict, total }, shifts: windowShifts });
  });
  return violations;
}

// Windows that share a shift are one run, which is reported by its highest total.
function mergeOverlappingWindows(violations) {
  const merged = [];
  violations.forEach((violation, index) => {
    const overlapsPrevious = violations[index - 1]?.shifts.includes(violation.shifts[0]);
    if (!overlapsPrevious) merged.push(violation);
    else if (violation.conflict.total > merged.at(-1).conflict.total)
      merged.splice(-1, 1, violation);
  });
  return merged;
}

// A pair of shifts that breaks several rest rules is reported by the first in the list.
function isFirstForPair({ conflict: { nextShift } }, index, violations) {
  return (
    !nextShift || violations.findIndex((other) => other.conflict.nextShift === nextShift) === index
  );
}

/**
 * Returns the violations of `rules` in which any of `subjectShifts` takes part, each with its `rule`.
 * The subjects are among `schedule.shifts`, in date order.
 *
 * @returns {(Violation & { rule: import('./ruleList').Rule })[]}
 */
export function listViolations(context, schedule, rules, subjectShifts) {
  if (subjectShifts.length === 0) return [];
  const steps = listStreakSteps(context, schedule.shifts, schedule.rules);
  const hasSubject = ({ shifts }) => shifts.some((shift) => subjectShifts.includes(shift));

  function applyWindowLimit(limit) {
    const nearbyShifts = sliceSortedRange(
      schedule.shifts,
      'dayNumber',
      subjectShifts[0].dayNumber - limit.dayCount,
      subjectShifts.at(-1).dayNumber + limit.dayCount,
    );
    return mergeOverlappingWindows(listWindowViolations(limit, nearbyShifts).filter(hasSubject));
  }

  function applyRule({ checkShift, checkStreak, listWindowLimits }) {
    if (checkStreak) return listStreakViolations(checkStreak, steps, schedule).filter(hasSubject);
    if (listWindowLimits) return listWindowLimits(schedule).flatMap(applyWindowLimit);
    return subjectShifts
      .filter((shift) => checkShift(shift, schedule, context))
      .map((shift) => ({ conflict: checkShift(shift, schedule, context), shifts: [shift] }));
  }

  return rules
    .flatMap((rule) => applyRule(rule).map((violation) => ({ ...violation, rule })))
    .filter(isFirstForPair);
}

// The moves of the search. Each changes `solution` in place, or leaves it as it was.
import { findBestExchange } from './bestExchange';
import { findBestRepack } from './bestRepack';
import { exceedsConsecutiveDays, getLastDayIndex } from './dayMasks';
import { FORBIDDEN_COST, getDutiesCost, getPeriodCost } from './score';
import { addOpenSlot, createRow, removeOpenSlot, replaceRow } from './solution';

// The most that one replaced shift is assumed to save in the terms other than hours and duties.
const MAX_SEQUENCE_SAVING = 1000;

/** Returns the days of the shifts in `cells` that share a day with `slot` or leave too little rest. */
function findConflictingDays(cells, slot) {
  const { dayIndex } = slot;
  let dayMask = cells[dayIndex].workMask;
  if (dayIndex > 0 && slot.index < cells[dayIndex - 1].firstRestedIndex) {
    dayMask |= cells[dayIndex - 1].workMask;
  }
  if (dayIndex + 1 < cells.length && cells[dayIndex + 1].index < slot.firstRestedIndex) {
    dayMask |= cells[dayIndex + 1].workMask;
  }
  return dayMask;
}

/** Returns a random shift that the search has added to `row`, or null if there is none. */
function drawAddedShift({ member, cells, workMask }, random) {
  const addedMask = workMask & ~member.lockedMask;
  if (addedMask === 0) return null;
  for (;;) {
    const option = cells[random.drawInteger(cells.length)];
    if (option.workMask & addedMask) return option;
  }
}

/** Checks the overtime cap and the limit on consecutive days, but not rest. */
function canReplace({ member, minutes, workMask }, ejected, slot, allowsOvertime) {
  return (
    (allowsOvertime || minutes - ejected.minutes + slot.minutes <= member.hours.maxMinutes) &&
    !exceedsConsecutiveDays(member, (workMask & ~ejected.workMask) | slot.workMask)
  );
}

/** Returns the one shift that `row` gives up to take `slot`, or null if that is not enough. */
function chooseEjectedShift(row, slot, random, allowsOvertime) {
  const conflictingDays = findConflictingDays(row.cells, slot);
  const hasSeveralConflicts = (conflictingDays & (conflictingDays - 1)) !== 0;
  if (hasSeveralConflicts) return null;
  const ejected = conflictingDays
    ? row.cells[getLastDayIndex(conflictingDays)]
    : drawAddedShift(row, random);
  return ejected !== null && canReplace(row, ejected, slot, allowsOvertime) ? ejected : null;
}

/** A row's totals are its period hours and its duty counts. */
function getTotalsCostChange(row, ejected, slot) {
  return (
    getPeriodCost(row.member.hours, row.minutes - ejected.minutes + slot.minutes) +
    getDutiesCost(row.member, row.packedDuties - ejected.packedDuties + slot.packedDuties) -
    (row.periodCost + row.dutiesCost)
  );
}

function getDayOff(problem, { dayIndex }) {
  return problem.optionsByDay[dayIndex][0];
}

function replaceShift(problem, row, ejected, slot) {
  const cells = row.cells.slice();
  cells[ejected.dayIndex] = getDayOff(problem, ejected);
  cells[slot.dayIndex] = slot;
  return createRow(row.member, cells);
}

/** Adds an open slot to a member's row if that breaks no constraint. Returns whether it did. */
function tryAddSlot(problem, solution, slotIndex, memberIndex, allowsOvertime) {
  const slot = solution.openSlots[slotIndex];
  const row = solution.rows[memberIndex];
  const currentCell = row.cells[slot.dayIndex];
  if (!canReplace(row, currentCell, slot, allowsOvertime)) return false;
  if (findConflictingDays(row.cells, slot) !== 0) return false;
  const filledRow = replaceShift(problem, row, currentCell, slot);
  if (filledRow.cost >= FORBIDDEN_COST) return false;
  replaceRow(solution, memberIndex, filledRow);
  removeOpenSlot(solution, slotIndex);
  return true;
}

/** Gives each open slot, in random order, to any candidate for whom it breaks no constraint. */
export function fillOpenSlots(problem, solution, random) {
  random.shuffleItems(solution.openSlots);
  for (let slotIndex = solution.openSlots.length - 1; slotIndex >= 0; slotIndex -= 1) {
    const candidates = problem.candidatesByOption[solution.openSlots[slotIndex].index];
    const offset = random.drawInteger(candidates.length);
    for (let count = 0; count < candidates.length; count += 1) {
      const memberIndex = candidates[(offset + count) % candidates.length];
      if (tryAddSlot(problem, solution, slotIndex, memberIndex, false)) break;
    }
  }
}

/**
 * Gives a random open slot to a random member. If adding it breaks a constraint, it may replace
 * one of their shifts, which is ejected and becomes an open slot.
 *
 * With `allowsOvertime`, a slot may be added above the cap while nobody else is above theirs.
 */
export function tryFillMove(problem, solution, random, { temperature, allowsOvertime }) {
  const slotIndex = random.drawInteger(solution.openSlots.length);
  const slot = solution.openSlots[slotIndex];
  const candidates = problem.candidatesByOption[slot.index];
  const memberIndex = candidates[random.drawInteger(candidates.length)];
  const row = solution.rows[memberIndex];
  if (row.cells[slot.dayIndex] === slot) return;
  const mayExceedCap = allowsOvertime && solution.rowsAboveCapCount === 0;
  if (tryAddSlot(problem, solution, slotIndex, memberIndex, mayExceedCap)) return;

  const ejected = chooseEjectedShift(row, slot, random, allowsOvertime);
  if (ejected === null) return;
  // Drawing the threshold first rejects most moves before the row is built.
  const threshold = random.drawNoise(temperature);
  if (getTotalsCostChange(row, ejected, slot) - MAX_SEQUENCE_SAVING > threshold) return;
  const changedRow = replaceShift(problem, row, ejected, slot);
  if (changedRow.cost - row.cost > threshold) return;
  replaceRow(solution, memberIndex, changedRow);
  solution.openSlots[slotIndex] = ejected;
}

/**
 * Moves someone to each shift that has nobody, from a shift on the same day that has several people,
 * wherever that does not raise the cost. The score prices an empty shift like any other gap.
 */
export function coverEmptyShifts(problem, solution) {
  const { rows, openSlots } = solution;
  const countPeople = (option) =>
    rows.filter(({ cells }) => cells[option.dayIndex] === option).length;

  openSlots.forEach((slot, slotIndex) => {
    if (countPeople(slot) > 0) return;
    for (const memberIndex of problem.candidatesByOption[slot.index]) {
      const row = rows[memberIndex];
      const ejected = row.cells[slot.dayIndex];
      if (ejected.shift === null || !canReplace(row, ejected, slot, false)) continue;
      const changedRow = replaceShift(problem, row, ejected, slot);
      if (changedRow.cost > row.cost || countPeople(ejected) < 2) continue;
      replaceRow(solution, memberIndex, changedRow);
      openSlots[slotIndex] = ejected;
      return;
    }
  });
}

/** Turns random added shifts back into open slots, until no row is above its cap. */
export function dropOvertime(problem, solution, random) {
  while (solution.rowsAboveCapCount > 0) {
    const memberIndex = solution.rows.findIndex((row) => row.isAboveCap);
    const row = solution.rows[memberIndex];
    const dropped = drawAddedShift(row, random);
    replaceRow(
      solution,
      memberIndex,
      replaceShift(problem, row, dropped, getDayOff(problem, dropped)),
    );
    addOpenSlot(solution, dropped);
  }
}

/** Returns the rows `first` and `second` with the cells of `dayMask` exchanged. */
export function exchangeDays(first, second, dayMask) {
  const firstCells = first.cells.slice();
  const secondCells = second.cells.slice();
  for (let dayIndex = 0; dayMask >> dayIndex !== 0; dayIndex += 1) {
    if ((dayMask >> dayIndex) & 1) {
      firstCells[dayIndex] = second.cells[dayIndex];
      secondCells[dayIndex] = first.cells[dayIndex];
    }
  }
  return {
    first: createRow(first.member, firstCells),
    second: createRow(second.member, secondCells),
  };
}

function applyExchange(solution, firstIndex, secondIndex, dayMask) {
  if (dayMask === 0) return;
  const { rows } = solution;
  const { first, second } = exchangeDays(rows[firstIndex], rows[secondIndex], dayMask);
  // The searches check rest only between consecutive days.
  if (first.cost >= FORBIDDEN_COST || second.cost >= FORBIDDEN_COST) return;
  replaceRow(solution, firstIndex, first);
  replaceRow(solution, secondIndex, second);
}

/** Applies the best exchange between two members. `settings` are those of `findBestExchange`. */
export function tryExchangeMove(solution, firstIndex, secondIndex, settings) {
  const { rows } = solution;
  const { dayMask } = findBestExchange(rows[firstIndex], rows[secondIndex], settings);
  applyExchange(solution, firstIndex, secondIndex, dayMask);
}

/** Applies the best repack of two members. `settings` are those of `findBestRepack`. */
export function tryRepackMove(solution, firstIndex, secondIndex, settings) {
  const { rows } = solution;
  const dayMask = findBestRepack(rows[firstIndex], rows[secondIndex], settings);
  applyExchange(solution, firstIndex, secondIndex, dayMask);
}

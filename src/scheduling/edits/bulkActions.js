// Each function returns a ChangePlan: the changes that the server accepts, and those left out.
import { createChange, dropBlockedChanges, indexByCell, SKIP_REASONS } from './assignmentChanges';
import { indexById } from '../../utils/collections';
import { findFixedDaysConflict } from '../rules/conflictRules';
import { addCalendarDays, DAYS_PER_WEEK } from '../../utils/time/dates';
import { expandPattern } from '../setup/patterns';
import { getDayNote } from '../roster/dayNotes';

function findFillSkipReason(context, { membershipId, date, shiftTypeId }) {
  const shift = context.getShift(date, shiftTypeId);
  const { fixedDays } = context.membersById.get(membershipId);
  return findFixedDaysConflict(shift, fixedDays) ? SKIP_REASONS.outsideFixedDays : null;
}

// Fills empty cells only, and skips approved leave and fixed non-working days.
function planFill(context, assignments) {
  const { changes, skipped } = dropBlockedChanges(
    context,
    assignments
      .filter(({ shiftTypeId }) => context.shiftTypesById.has(shiftTypeId))
      .map((assignment) => createChange(null, assignment)),
  );
  const plan = { changes: [], skipped };
  for (const change of changes) {
    const reason = findFillSkipReason(context, change);
    if (reason) plan.skipped.push({ ...change, reason });
    else plan.changes.push(change);
  }
  return plan;
}

/** Fills the whole roster from each active member's pattern. A skipped day does not pause it. */
export function planApplyPatterns(context, patterns) {
  const patternsById = indexById(patterns);
  const assignments = context.members
    .filter((member) => member.active && patternsById.has(member.patternId))
    .flatMap(({ id, patternId, patternOffsetDays }) =>
      expandPattern(patternsById.get(patternId), context.dates, patternOffsetDays)
        .map((shiftTypeId, index) => ({
          membershipId: id,
          date: context.dates[index],
          shiftTypeId,
        }))
        .filter(({ shiftTypeId }) => shiftTypeId !== null),
    );
  return planFill(context, assignments);
}

/** Fills `weekDates` from the seven days before them, which may belong to the previous roster. */
export function planCopyPreviousWeek(context, weekDates) {
  const targetDates = new Map(
    weekDates.map((date) => [addCalendarDays(date, -DAYS_PER_WEEK), date]),
  );
  const assignments = [...context.boundaryAssignments, ...context.assignments]
    .filter(({ date }) => targetDates.has(date))
    .map((assignment) => ({ ...assignment, date: targetDates.get(assignment.date) }));
  return planFill(context, assignments);
}

/** Empties the cells on `dates`: one member's if `membershipId` is given, otherwise everyone's. */
export function planClear(context, { dates, membershipId }) {
  const changes = context.assignments
    .filter((assignment) => dates.includes(assignment.date))
    .filter((assignment) => !membershipId || assignment.membershipId === membershipId)
    .map((assignment) => createChange(assignment, null));
  return { changes, skipped: [] };
}

/** Returns every cell and note to its value in `snapshot`. The plan also has `noteChanges`. */
export function planDiscardChanges(context, snapshot) {
  const currentByCell = indexByCell(context.assignments);
  const publishedByCell = indexByCell(snapshot.assignments);
  const cellKeys = new Set([...currentByCell.keys(), ...publishedByCell.keys()]);
  const changes = [...cellKeys].map((key) =>
    createChange(currentByCell.get(key), publishedByCell.get(key)),
  );
  const noteChanges = context.dates
    .map((date) => ({
      date,
      expectedText: getDayNote(context.roster, date),
      text: getDayNote(snapshot, date),
    }))
    .filter(({ expectedText, text }) => expectedText !== text);
  return {
    ...dropBlockedChanges(context, changes, { allowArchivedShiftTypes: true }),
    noteChanges,
  };
}

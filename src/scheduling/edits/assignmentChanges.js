// A change is a compare-and-set on one cell. It has each value field of an assignment twice, as in
// `shiftTypeId` and `expectedShiftTypeId`. A null shift type is an empty cell.
import { groupBy, indexById } from '../../utils/collections';
import { isEqual } from '../../utils/recordChanges';
import { CONFLICT_CODES, findLeaveOnDate } from '../rules/conflictRules';

/** @typedef {import('../../services/api/schema').AssignmentChange} AssignmentChange */

/**
 * What a bulk action sends, and the changes that it leaves out.
 *
 * @typedef {object} ChangePlan
 * @property {AssignmentChange[]} changes
 * @property {(AssignmentChange & { reason: string })[]} skipped
 */

const SKIP_REASONS = {
  leave: CONFLICT_CODES.leave,
  outsideFixedDays: CONFLICT_CODES.outsideFixedDays,
  outsideEmployment: CONFLICT_CODES.outsideEmployment,
  inactiveMember: 'inactive_member',
  staleAssignment: 'stale_assignment',
  archivedShiftType: 'archived_shift_type',
};

const EXPECTED_PREFIX = 'expected';

export function getCellKey({ membershipId, date }) {
  return `${membershipId} ${date}`;
}

export function indexByCell(assignments) {
  return new Map(assignments.map((assignment) => [getCellKey(assignment), assignment]));
}

/** Takes an assignment or a change. */
function listValueFields({ membershipId, date, ...fields }) {
  return Object.keys(fields).filter((field) => !field.startsWith(EXPECTED_PREFIX));
}

function getExpectedField(field) {
  return EXPECTED_PREFIX + field[0].toUpperCase() + field.slice(1);
}

/** Returns the change between two assignments of one cell. Either is absent for an empty cell. */
export function createChange(before, after) {
  const { membershipId, date } = after ?? before;
  const change = { membershipId, date };
  for (const field of listValueFields({ ...before, ...after })) {
    change[getExpectedField(field)] = before?.[field] ?? null;
    change[field] = after?.[field] ?? null;
  }
  return change;
}

function getNewAssignment(change) {
  const entries = Object.entries(change).filter(([field]) => !field.startsWith(EXPECTED_PREFIX));
  return Object.fromEntries(entries);
}

/** The result lacks each field for which `change` has no expected value. */
function getExpectedAssignment(change) {
  const entries = listValueFields(change)
    .filter((field) => getExpectedField(field) in change)
    .map((field) => [field, change[getExpectedField(field)]]);
  return { membershipId: change.membershipId, date: change.date, ...Object.fromEntries(entries) };
}

/** `assignment` is undefined for an empty cell. */
function hasValuesOf(assignment, otherAssignment) {
  return listValueFields(otherAssignment).every((field) =>
    isEqual(assignment?.[field] ?? null, otherAssignment[field]),
  );
}

/** Returns `assignments` after `changes`, without comparing the expected values. */
export function applyChanges(assignments, changes) {
  const assignmentsByCell = indexByCell(assignments);
  for (const change of changes) {
    if (change.shiftTypeId === null) assignmentsByCell.delete(getCellKey(change));
    else assignmentsByCell.set(getCellKey(change), getNewAssignment(change));
  }
  return [...assignmentsByCell.values()];
}

/** Returns the changes that undo `changes`. */
export function invertChanges(changes) {
  return changes.map((change) =>
    createChange(getNewAssignment(change), getExpectedAssignment(change)),
  );
}

/**
 * Leaves out the changes for which the server would refuse the whole edit. A change that its cell
 * already satisfies is dropped without being reported.
 *
 * @returns {ChangePlan}
 */
export function dropBlockedChanges(
  { assignments, members, shiftTypes, leave },
  changes,
  { allowArchivedShiftTypes = false } = {},
) {
  const assignmentsByCell = indexByCell(assignments);
  const membersById = indexById(members);
  const shiftTypesById = indexById(shiftTypes);
  const leaveByMember = groupBy(leave, (entry) => entry.membershipId);

  function findSkipReason(change, assignment) {
    const { membershipId, date, shiftTypeId } = change;
    if (!hasValuesOf(assignment, getExpectedAssignment(change)))
      return SKIP_REASONS.staleAssignment;
    if (shiftTypeId === null) return null;
    // Correcting the details of a shift assigns nothing.
    const isAssigning = shiftTypeId !== assignment?.shiftTypeId;
    if (isAssigning && !membersById.get(membershipId)?.active) return SKIP_REASONS.inactiveMember;
    if (findLeaveOnDate(leaveByMember.get(membershipId) ?? [], date)) return SKIP_REASONS.leave;
    const isArchived = isAssigning && shiftTypesById.get(shiftTypeId)?.archived;
    return isArchived && !allowArchivedShiftTypes ? SKIP_REASONS.archivedShiftType : null;
  }

  const plan = { changes: [], skipped: [] };
  for (const change of changes) {
    const assignment = assignmentsByCell.get(getCellKey(change));
    if (hasValuesOf(assignment, getNewAssignment(change))) continue;
    const reason = findSkipReason(change, assignment);
    if (reason) plan.skipped.push({ ...change, reason });
    else plan.changes.push(change);
  }
  return plan;
}

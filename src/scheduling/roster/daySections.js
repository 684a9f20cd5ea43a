// What the day view shows: the people on each shift of one date.
import { groupBy } from '../../utils/collections';
import { findLeaveOnDate } from '../rules/conflictRules';
import { isShiftInProgress } from '../shifts/shifts';
import { getAssignedShift } from './rosterContext';
import { groupMembersBySkill } from './skillGroups';
import { buildCoverRows, listGridMembers } from './weekGrid';

/**
 * @typedef {object} DayEntry
 * @property {import('../../services/api/schema').Member} member
 * @property {object | null} skill The member's first skill.
 * @property {import('../shifts/shifts').Shift} shift
 * @property {boolean} isOnLeave
 * @property {boolean} isOnNow False during the gap of a split shift, and on leave.
 *
 * @typedef {object} DaySection
 * @property {import('../shifts/shifts').Shift} shift With the usual times of its type.
 * @property {import('../cover/cover').Cover | null} cover
 * @property {DayEntry[]} entries By skill, then by name.
 */

function groupEntriesByShiftType(context, date, now) {
  const assignedMembers = listGridMembers(context, [date]).filter(({ id }) =>
    getAssignedShift(context, id, date),
  );
  function createEntry(member, skill) {
    const shift = getAssignedShift(context, member.id, date);
    const { leave } = context.schedulesByMemberId.get(member.id);
    const isOnLeave = findLeaveOnDate(leave, date) !== null;
    const isOnNow = !isOnLeave && shift.parts.some((part) => isShiftInProgress(part, now));
    return { member, skill, shift, isOnLeave, isOnNow };
  }
  const entries = groupMembersBySkill(context, assignedMembers).flatMap(({ skill, members }) =>
    members.map((member) => createEntry(member, skill)),
  );
  return groupBy(entries, ({ shift }) => shift.shiftType.id);
}

/** @returns {DaySection[]} One for each shift type that needs or has people on `date`. */
export function listDaySections(context, date, now) {
  const entriesByShiftType = groupEntriesByShiftType(context, date, now);
  return buildCoverRows(context, [date]).map(({ shiftType, cells: [cover] }) => ({
    shift: context.getShift(date, shiftType.id),
    cover,
    entries: entriesByShiftType.get(shiftType.id) ?? [],
  }));
}

/** @returns {DaySection[]} Only the people who started on `date` and are still working at `now`. */
export function listUnfinishedSections(context, date, now) {
  return [...groupEntriesByShiftType(context, date, now)]
    .map(([shiftTypeId, entries]) => ({
      shift: context.getShift(date, shiftTypeId),
      cover: null,
      entries: entries.filter(({ isOnNow }) => isOnNow),
    }))
    .filter(({ entries }) => entries.length > 0);
}

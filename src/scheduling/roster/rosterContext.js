import { groupBy, indexById, sumBy } from '../../utils/collections';
import { listRosterDates } from './rosterPeriods';
import { createShift } from '../shifts/shifts';

/**
 * Everything that the rules know about one member.
 *
 * @typedef {object} MemberSchedule
 * @property {import('../../services/api/schema').Member} member
 * @property {import('../shifts/shifts').Shift[]} shifts In date order, adjacent rosters included.
 * @property {import('../../services/api/schema').Availability[]} availability
 * @property {import('../../services/api/schema').Leave[]} leave Entries of every status.
 */

/** @typedef {ReturnType<typeof createRosterContext>} RosterContext */

const getMembershipId = (item) => item.membershipId;

// Members share Shift objects, so the cost of resolving instants does not grow with the team.
function createShiftLookup(shiftTypes, timeZone) {
  const caches = new Map(
    shiftTypes.map((shiftType) => [shiftType.id, { shiftType, shiftsByDate: new Map() }]),
  );
  return function getShift(date, shiftTypeId) {
    const { shiftType, shiftsByDate } = caches.get(shiftTypeId);
    if (!shiftsByDate.has(date)) shiftsByDate.set(date, createShift(date, shiftType, timeZone));
    return shiftsByDate.get(date);
  };
}

/**
 * Indexes a roster and its team's data once, for every rule to read. `members` and `shiftTypes`
 * include removed and archived ones. `boundaryAssignments` lie outside the roster and count for
 * rest only.
 */
export function createRosterContext({
  roster,
  timeZone,
  members,
  shiftTypes,
  assignments,
  boundaryAssignments = [],
  availability = [],
  leave = [],
}) {
  const membersById = indexById(members);
  const shiftTypesById = indexById(shiftTypes);
  const getShift = createShiftLookup(shiftTypes, timeZone);

  // The lists are fetched separately, so an assignment can arrive before what it refers to.
  const isResolvable = ({ membershipId, shiftTypeId }) =>
    membersById.has(membershipId) && shiftTypesById.has(shiftTypeId);
  const rosterAssignments = assignments.filter(isResolvable);
  const assignmentsByMember = groupBy(
    rosterAssignments.concat(boundaryAssignments.filter(isResolvable)),
    getMembershipId,
  );
  const availabilityByMember = groupBy(availability, getMembershipId);
  const leaveByMember = groupBy(leave, getMembershipId);

  const createSchedule = (member) => ({
    member,
    shifts: (assignmentsByMember.get(member.id) ?? [])
      .map(({ date, shiftTypeId }) => getShift(date, shiftTypeId))
      .sort((first, second) => first.startsAt - second.startsAt),
    availability: availabilityByMember.get(member.id) ?? [],
    leave: leaveByMember.get(member.id) ?? [],
  });

  return {
    roster,
    timeZone,
    members,
    shiftTypes,
    assignments: rosterAssignments,
    boundaryAssignments,
    availability,
    leave,
    dates: listRosterDates(roster),
    membersById,
    shiftTypesById,
    /** @type {Map<string, MemberSchedule>} */
    schedulesByMemberId: new Map(members.map((member) => [member.id, createSchedule(member)])),
    getShift,
  };
}

/**
 * Returns the `timeZone` and `shiftTypes` of an ended roster. As on the server, later Setup edits
 * do not apply to hours already worked.
 */
export function getPublishedSetup(shiftTypes, snapshot) {
  const publishedTypesById = indexById(snapshot.shiftTypes);
  return {
    timeZone: snapshot.timeZone,
    shiftTypes: shiftTypes.map((shiftType) => ({
      ...(publishedTypesById.get(shiftType.id) ?? shiftType),
      archived: shiftType.archived,
    })),
  };
}

/** Returns the shift in a cell, or null when the cell is empty. */
export function getAssignedShift(context, membershipId, date) {
  const { shifts } = context.schedulesByMemberId.get(membershipId);
  return shifts.find((shift) => shift.date === date) ?? null;
}

/** Returns a member's shifts on `dates`, which are consecutive and default to the whole roster. */
export function listAssignedShifts(context, membershipId, dates = context.dates) {
  const { shifts } = context.schedulesByMemberId.get(membershipId);
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  return shifts.filter(({ date }) => firstDate <= date && date <= lastDate);
}

export function sumAssignedMinutes(context, membershipId, dates = context.dates) {
  return sumBy(listAssignedShifts(context, membershipId, dates), (shift) => shift.minutes);
}

/** Returns the change that sets a cell to `shiftTypeId`, expecting what the cell holds now. */
export function createCellChange(context, { membershipId, date }, shiftTypeId) {
  const expectedShiftTypeId = getAssignedShift(context, membershipId, date)?.shiftType.id ?? null;
  return { membershipId, date, expectedShiftTypeId, shiftTypeId };
}

export function hasAssignments(context, dates) {
  return context.assignments.some((assignment) => dates.includes(assignment.date));
}

/** Returns the members assigned to `shift`, in the order of `context.members`. */
export function listShiftMembers(context, shift) {
  return context.members.filter((member) =>
    context.schedulesByMemberId.get(member.id).shifts.includes(shift),
  );
}

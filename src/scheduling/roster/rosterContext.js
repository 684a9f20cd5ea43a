import { groupBy, indexById, sliceSortedRange, sumBy } from '../../utils/collections';
import { DEFAULT_RULES } from '../rules/workingRules';
import { applyChanges, createChange } from '../edits/assignmentChanges';
import { createShift } from '../shifts/shifts';
import { listRosterDates } from './rosterPeriods';
import { addCalendarDays, DAYS_PER_WEEK, getDayNumber } from '../../utils/time/dates';

/**
 * Everything that the rules know about one member.
 *
 * @typedef {object} MemberSchedule
 * @property {import('../../services/api/schema').Member} member
 * @property {import('../rules/workingRules').WorkingRules} rules The team's, with the member's own.
 * @property {import('../shifts/shifts').Shift[]} shifts In date order, adjacent rosters included.
 * @property {import('../../services/api/schema').Availability[]} availability Weekly ranges.
 * @property {import('../../services/api/schema').DateAvailability[]} dateAvailability
 * @property {import('../../services/api/schema').Leave[]} leave Entries of every status.
 */

/** @typedef {ReturnType<typeof createRosterContext>} RosterContext */

const getMembershipId = (item) => item.membershipId;

// Assignments without details share Shift objects, so resolving them costs the same for any team.
function createShiftLookup({ frozenShifts = [] }, shiftTypesById, rosterTimeZone, isPublicHoliday) {
  const frozenShiftsByKey = new Map(
    frozenShifts.map(({ date, shiftTypeId, ...values }) => [`${date} ${shiftTypeId}`, values]),
  );
  const caches = new Map([...shiftTypesById.keys()].map((id) => [id, new Map()]));
  function resolveShift(date, shiftTypeId, details) {
    const shiftType = shiftTypesById.get(shiftTypeId);
    const frozen = frozenShiftsByKey.get(`${date} ${shiftTypeId}`);
    const shift = frozen
      ? createShift(date, { ...shiftType, ...frozen }, frozen.timeZone, details)
      : createShift(date, shiftType, rosterTimeZone, details);
    return { ...shift, isPublicHoliday: isPublicHoliday(date) };
  }
  return function getShift(date, shiftTypeId, details) {
    if (details) return resolveShift(date, shiftTypeId, details);
    const shiftsByDate = caches.get(shiftTypeId);
    if (!shiftsByDate.has(date)) shiftsByDate.set(date, resolveShift(date, shiftTypeId));
    return shiftsByDate.get(date);
  };
}

// Beyond a planned edge, an empty cell is a day off. Beyond any other, it is not yet decided.
function getPlannedEdges(dates, boundaryAssignments) {
  const hasShiftBetween = (startDate, endDate) =>
    boundaryAssignments.some(({ date }) => startDate <= date && date <= endDate);
  return {
    isPlannedBefore: hasShiftBetween(addCalendarDays(dates[0], -DAYS_PER_WEEK), dates[0]),
    isPlannedAfter: hasShiftBetween(dates.at(-1), addCalendarDays(dates.at(-1), DAYS_PER_WEEK)),
  };
}

// The lists are fetched separately, so an assignment can arrive before what it refers to.
function listResolvableAssignments({ membersById, shiftTypesById }, assignments) {
  return assignments.filter(
    ({ membershipId, shiftTypeId }) =>
      membersById.has(membershipId) && shiftTypesById.has(shiftTypeId),
  );
}

/** Returns `shifts` together with those of `assignments`, in date order. */
function addShifts(shifts, assignments = [], getShift) {
  return shifts
    .concat(
      assignments.map(({ date, shiftTypeId, details }) => getShift(date, shiftTypeId, details)),
    )
    .sort((first, second) => first.dayNumber - second.dayNumber);
}

/** The part of a context that no edit changes: everything but the roster's own assignments. */
export function createBaseContext(sources) {
  const {
    roster,
    timeZone,
    rules = DEFAULT_RULES,
    members,
    shiftTypes,
    skills = [],
    specialDates = [],
    boundaryAssignments = [],
    availability = [],
    dateAvailability = [],
    leave = [],
  } = sources;
  const dates = listRosterDates(roster);
  const membersById = indexById(members);
  const shiftTypesById = indexById(shiftTypes);
  const specialDatesByDate = new Map(specialDates.map((entry) => [entry.date, entry]));
  const isPublicHoliday = (date) => specialDatesByDate.get(date)?.isPublicHoliday ?? false;
  const getShift = createShiftLookup(roster, shiftTypesById, timeZone, isPublicHoliday);

  const boundaryAssignmentsByMember = groupBy(
    listResolvableAssignments({ membersById, shiftTypesById }, boundaryAssignments),
    getMembershipId,
  );
  const availabilityByMember = groupBy(availability, getMembershipId);
  const dateAvailabilityByMember = groupBy(dateAvailability, getMembershipId);
  const leaveByMember = groupBy(leave, getMembershipId);

  const createSchedule = (member) => ({
    member,
    rules: { ...rules, ...member.rules },
    shifts: addShifts([], boundaryAssignmentsByMember.get(member.id), getShift),
    availability: availabilityByMember.get(member.id) ?? [],
    dateAvailability: dateAvailabilityByMember.get(member.id) ?? [],
    leave: leaveByMember.get(member.id) ?? [],
  });

  return {
    roster,
    timeZone,
    rules,
    members,
    shiftTypes,
    skills,
    specialDates,
    boundaryAssignments,
    availability,
    dateAvailability,
    leave,
    dates,
    firstDayNumber: getDayNumber(dates[0]),
    lastDayNumber: getDayNumber(dates.at(-1)),
    ...getPlannedEdges(dates, boundaryAssignments),
    membersById,
    shiftTypesById,
    skillsById: indexById(skills),
    specialDatesByDate,
    /** @type {Map<string, MemberSchedule>} */
    schedulesByMemberId: new Map(members.map((member) => [member.id, createSchedule(member)])),
    getShift,
    isPublicHoliday,
  };
}

/** Completes a result of `createBaseContext`. Contexts with one `base` share their Shift objects. */
export function completeRosterContext(base, roster, allAssignments) {
  const assignments = listResolvableAssignments(base, allAssignments);
  const schedulesByMemberId = new Map(base.schedulesByMemberId);
  for (const [membershipId, memberAssignments] of groupBy(assignments, getMembershipId)) {
    const schedule = schedulesByMemberId.get(membershipId);
    const shifts = addShifts(schedule.shifts, memberAssignments, base.getShift);
    schedulesByMemberId.set(membershipId, { ...schedule, shifts });
  }
  return { ...base, base, roster, assignments, schedulesByMemberId };
}

/**
 * Indexes a roster and its team's data once, for every rule to read. `members` and `shiftTypes`
 * include removed and archived ones. `boundaryAssignments` lie outside the roster and count for the
 * rules only. A context is itself valid `sources`, so `{ ...context, assignments }` tries a change.
 */
export function createRosterContext(sources) {
  return completeRosterContext(createBaseContext(sources), sources.roster, sources.assignments);
}

/** Returns the context that `changes` would give, without comparing their expected values. */
export function applyChangesToContext(context, changes) {
  return createRosterContext({
    ...context,
    assignments: applyChanges(context.assignments, changes),
  });
}

/** Returns the shift in a cell, or null when the cell is empty. */
export function getAssignedShift(context, membershipId, date) {
  const { shifts } = context.schedulesByMemberId.get(membershipId);
  return sliceSortedRange(shifts, 'date', date, date)[0] ?? null;
}

/** Returns a member's shifts on `dates`, which are consecutive and default to the whole roster. */
export function listAssignedShifts(context, membershipId, dates = context.dates) {
  const { shifts } = context.schedulesByMemberId.get(membershipId);
  return sliceSortedRange(shifts, 'date', dates[0], dates.at(-1));
}

export function sumAssignedMinutes(context, membershipId, dates = context.dates) {
  return sumBy(listAssignedShifts(context, membershipId, dates), (shift) => shift.minutes);
}

/** Returns the assignment in a cell of the roster, or undefined when the cell is empty. */
export function getCellAssignment(context, { membershipId, date }) {
  return context.assignments.find(
    (cell) => cell.membershipId === membershipId && cell.date === date,
  );
}

/** Returns the change that sets a cell to `shiftTypeId` and `details`, expecting what it holds now. */
export function createCellChange(context, cell, shiftTypeId, details) {
  const { membershipId, date } = cell;
  const assignment = { membershipId, date, shiftTypeId, ...(details && { details }) };
  return createChange(getCellAssignment(context, cell), assignment);
}

export function hasAssignments(context, dates) {
  return context.assignments.some((assignment) => dates.includes(assignment.date));
}

/** Returns the members who have the type of `shift` on its date, in the order of `context.members`. */
export function listShiftMembers(context, { date, shiftType }) {
  return context.members.filter(
    ({ id }) => getAssignedShift(context, id, date)?.shiftType.id === shiftType.id,
  );
}

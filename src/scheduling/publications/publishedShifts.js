// Reads publications, which is all that staff and the offline cache have.
import { getDayNote } from '../roster/dayNotes';
import { createRosterContext, listAssignedShifts, listShiftMembers } from '../roster/rosterContext';
import { createWorkSettings } from '../roster/workSettings';
import { findLeaveOnDate } from '../rules/conflictRules';

/**
 * @typedef {import('../shifts/shifts').Shift & {
 *   publication: import('../../services/api/schema').Publication,
 *   colleagues: import('../../services/api/schema').SnapshotMember[],
 *   note: string,
 * }} PublishedShift
 */

/** A snapshot holds no contracts or availability, so its context has none. */
export function createSnapshotContext({ snapshot }, leave = []) {
  return createRosterContext({
    roster: snapshot,
    timeZone: snapshot.timeZone,
    members: snapshot.members.map((member) => ({
      ...createWorkSettings(),
      ...member,
      active: true,
    })),
    shiftTypes: snapshot.shiftTypes,
    assignments: snapshot.assignments,
    skills: snapshot.skills,
    specialDates: snapshot.specialDates,
    leave,
  });
}

/** The roster as `membershipId` sees it: their approved leave takes the place of their shifts. */
export function createReaderContext({ snapshot, ownLeave }, membershipId) {
  const assignments = snapshot.assignments.filter(
    (assignment) =>
      assignment.membershipId !== membershipId || !findLeaveOnDate(ownLeave, assignment.date),
  );
  return createSnapshotContext({ snapshot: { ...snapshot, assignments } }, ownLeave);
}

/**
 * Returns all of a member's shifts in `publications`, earliest first.
 *
 * @returns {PublishedShift[]}
 */
export function listPublishedShifts(publications, membershipId) {
  return publications
    .flatMap((publication) => {
      const context = createSnapshotContext(publication);
      if (!context.membersById.has(membershipId)) return [];
      return listAssignedShifts(context, membershipId).map((shift) => ({
        ...shift,
        publication,
        colleagues: listShiftMembers(context, shift).filter(({ id }) => id !== membershipId),
        note: getDayNote(publication.snapshot, shift.date),
      }));
    })
    .sort((first, second) => first.startsAt - second.startsAt);
}

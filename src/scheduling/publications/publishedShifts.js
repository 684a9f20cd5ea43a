// Reads publications, which is all that staff and the offline cache have.
import { groupBy, sumBy } from '../../utils/collections';
import { getDayNote } from '../roster/dayNotes';
import { createRosterContext } from '../roster/rosterContext';
import { createWorkSettings } from '../roster/workSettings';
import { findLeaveOnDate } from '../rules/conflictRules';

/**
 * @typedef {import('../shifts/shifts').Shift & {
 *   publication: import('../../services/api/schema').Publication,
 *   colleagues: { id: string, displayName: string, shift: import('../shifts/shifts').Shift }[],
 *   dayNote: string,
 * }} PublishedShift `colleagues` work at the same time, the longest overlap first.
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

/** Returns the milliseconds for which both shifts are worked. The gap of a split shift does not count. */
export function getOverlapDuration(first, second) {
  return sumBy(first.parts, ({ startsAt, endsAt }) =>
    sumBy(second.parts, (part) =>
      Math.max(0, Math.min(endsAt, part.endsAt) - Math.max(startsAt, part.startsAt)),
    ),
  );
}

function listColleagues(entry, entriesByDayNumber) {
  const colleagues = [-1, 0, 1]
    .flatMap((offset) => entriesByDayNumber.get(entry.shift.dayNumber + offset) ?? [])
    .filter(
      ({ member, shift }) =>
        member.id !== entry.member.id && getOverlapDuration(entry.shift, shift) > 0,
    )
    .map(({ member: { id, displayName }, shift }) => ({
      id,
      displayName,
      shift,
      overlapDuration: getOverlapDuration(entry.shift, shift),
    }))
    .sort((first, second) => second.overlapDuration - first.overlapDuration);
  // Two nights of one colleague can overlap the two ends of a day.
  return [...groupBy(colleagues, ({ id }) => id).values()].map(([colleague]) => colleague);
}

/**
 * Returns all of a member's shifts in `publications`, earliest first.
 *
 * @returns {PublishedShift[]}
 */
export function listPublishedShifts(publications, membershipId) {
  const entries = publications.flatMap((publication) =>
    [...createSnapshotContext(publication).schedulesByMemberId.values()].flatMap(
      ({ member, shifts }) => shifts.map((shift) => ({ member, shift, publication })),
    ),
  );
  const entriesByDayNumber = groupBy(entries, ({ shift }) => shift.dayNumber);
  return entries
    .filter(({ member }) => member.id === membershipId)
    .map((entry) => ({
      ...entry.shift,
      publication: entry.publication,
      colleagues: listColleagues(entry, entriesByDayNumber),
      dayNote: getDayNote(entry.publication.snapshot, entry.shift.date),
    }))
    .sort((first, second) => first.startsAt - second.startsAt);
}

// Finds the published shifts that a member could ask for. The server checks each request again.
import { findLeaveOnDate, findRestConflict } from '../rules/conflictRules';
import { findCoverGaps } from '../cover/cover';
import { createSnapshotContext } from '../publications/publishedShifts';
import { getAssignedShift, listAssignedShifts } from '../roster/rosterContext';
import { hasAgreedTo, isRequestPending, listTransfers } from './shiftRequests';

/**
 * Returns a function that says why the member cannot take a shift on a date, or null if they can.
 *
 * @returns {(date: string) => 'shift'|'leave'|'request'|null}
 */
export function createBusyReasonLookup({ membershipId, publications, leave, requests }) {
  const isOwn = (record) => record.membershipId === membershipId;
  const assignments = publications.flatMap(({ snapshot }) => snapshot.assignments.filter(isOwn));
  const ownLeave = leave.filter(isOwn);
  const agreedTransfers = requests
    .filter((request) => isRequestPending(request) && hasAgreedTo(request, membershipId))
    .flatMap(listTransfers);

  return function findBusyReason(date) {
    if (assignments.some((assignment) => assignment.date === date)) return 'shift';
    if (findLeaveOnDate(ownLeave, date)) return 'leave';
    return agreedTransfers.some((transfer) => transfer.date === date) ? 'request' : null;
  };
}

/** Returns the conflict with the least rest between `shift` and an `ownShift`, or null. */
export function findOwnRestConflict(ownShifts, shift) {
  const conflicts = ownShifts.flatMap((ownShift) => {
    const conflict =
      ownShift.startsAt <= shift.startsAt
        ? findRestConflict(ownShift, shift)
        : findRestConflict(shift, ownShift);
    return conflict ? [{ ...conflict, ownShift }] : [];
  });
  return conflicts.sort((first, second) => first.restMinutes - second.restMinutes)[0] ?? null;
}

/**
 * Returns a Shift, with its `publication`, for each gap in the cover that has not started.
 * `currentShiftTypes` decide the gaps, because a change to the people needed takes no publish.
 */
export function listOpenShifts(publications, currentShiftTypes, now) {
  return publications.flatMap((publication) => {
    const shiftTypes = publication.snapshot.shiftTypes.flatMap((shiftType) => {
      const current = currentShiftTypes.find(
        ({ id, archived }) => id === shiftType.id && !archived,
      );
      return current ? [{ ...shiftType, requiredCounts: current.requiredCounts }] : [];
    });
    const context = createSnapshotContext({ snapshot: { ...publication.snapshot, shiftTypes } });
    return findCoverGaps(context)
      .map(({ date, shiftTypeId }) => ({ ...context.getShift(date, shiftTypeId), publication }))
      .filter(({ startsAt }) => startsAt > now);
  });
}

/**
 * Returns the `{ colleague, shift }` pairs for which `ownShift` can be swapped, earliest first. They
 * are in the same roster, have not started, and leave neither person with two shifts on one day.
 */
export function listSwapOptions({ ownShift, colleagues, findBusyReason, now }) {
  const context = createSnapshotContext(ownShift.publication);
  const freeDates = new Set(context.dates.filter((date) => !findBusyReason(date)));

  function listSwappableShifts({ id }) {
    const sameDayShift = getAssignedShift(context, id, ownShift.date);
    if (!sameDayShift) {
      return listAssignedShifts(context, id).filter(({ date }) => freeDates.has(date));
    }
    return sameDayShift.shiftType.id === ownShift.shiftType.id ? [] : [sameDayShift];
  }

  return colleagues
    .filter(({ id, hasAccount }) => hasAccount && context.membersById.has(id))
    .flatMap((colleague) => listSwappableShifts(colleague).map((shift) => ({ colleague, shift })))
    .filter(({ shift }) => shift.startsAt > now)
    .sort((first, second) => first.shift.startsAt - second.shift.startsAt);
}

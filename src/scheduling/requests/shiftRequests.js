// Reads shift requests from one member's point of view. The server runs their state machine.
import { groupBy } from '../../utils/collections';

/**
 * One shift that a request hands over. An open shift has no `owner`, and an offer that nobody has
 * taken has no `recipient`.
 *
 * @typedef {object} Transfer
 * @property {string} date
 * @property {import('../../services/api/schema').ShiftSummary} shift
 * @property {import('../../services/api/schema').SnapshotMember} [owner]
 * @property {import('../../services/api/schema').SnapshotMember} [recipient]
 */

const PENDING_STATUSES = ['open', 'accepted', 'approved'];

export function isRequestPending({ status }) {
  return PENDING_STATUSES.includes(status);
}

export function isAwaitingApproval({ status }) {
  return status === 'accepted';
}

/** @returns {Transfer[]} */
export function listTransfers({ kind, requester, colleague, date, shift, swapDate, swapShift }) {
  if (kind === 'claim') return [{ date, shift, recipient: requester }];
  const transfer = { date, shift, owner: requester, recipient: colleague };
  if (kind === 'offer') return [transfer];
  return [transfer, { date: swapDate, shift: swapShift, owner: colleague, recipient: requester }];
}

/** `member` may be undefined. */
export function isShiftHeldBy(assignments, { date, shift }, member) {
  return assignments.some(
    (assignment) =>
      assignment.membershipId === member?.id &&
      assignment.date === date &&
      assignment.shiftTypeId === shift.shiftTypeId,
  );
}

/** Returns the party that holds a transfer's shift now: the owner for as long as it is pending. */
export function findShiftHolder(request, transfer, publishedAssignments) {
  if (isRequestPending(request)) return transfer.owner;
  return [transfer.owner, transfer.recipient].find((member) =>
    isShiftHeldBy(publishedAssignments, transfer, member),
  );
}

/** Returns the pending requests that would take away the member's shift on `date`. */
export function listRequestsForShift(requests, membershipId, date) {
  return requests
    .filter(isRequestPending)
    .filter((request) =>
      listTransfers(request).some(
        (transfer) => transfer.date === date && transfer.owner?.id === membershipId,
      ),
    );
}

/** True when the member made the request or has accepted it. */
export function hasAgreedTo({ requester, colleague, status }, membershipId) {
  return requester.id === membershipId || (colleague?.id === membershipId && status !== 'open');
}

/**
 * Says what a request is to the member of `team`, which decides its section and its actions.
 *
 * @returns {'toApprove'|'toPublish'|'toAnswer'|'own'|'offered'|'betweenColleagues'|'closed'}
 */
export function getRequestCategory(request, { membershipId, role }) {
  if (!isRequestPending(request)) return 'closed';
  if (role === 'manager' && isAwaitingApproval(request)) return 'toApprove';
  if (role === 'manager' && request.status === 'approved') return 'toPublish';
  if (hasAgreedTo(request, membershipId)) return 'own';
  if (request.kind === 'offer') return 'offered';
  return request.colleague.id === membershipId ? 'toAnswer' : 'betweenColleagues';
}

/** Maps each category to its requests: pending ones by shift date, closed ones by last change. */
export function groupRequestsByCategory(requests, team) {
  const groups = groupBy(requests, (request) => getRequestCategory(request, team));
  for (const [category, group] of groups) {
    group.sort((first, second) =>
      category === 'closed'
        ? Date.parse(second.updatedAt) - Date.parse(first.updatedAt)
        : first.date.localeCompare(second.date),
    );
  }
  return groups;
}

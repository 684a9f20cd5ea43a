// Reads shift requests from one member's point of view. The server runs their state machine.

/**
 * One shift that a request hands over. An open shift has no `owner`, and an offer that nobody has
 * taken has no `recipient`. `holder` has the shift now, or had it when the request closed.
 *
 * @typedef {object} Transfer
 * @property {string} date
 * @property {import('../../services/api/schema').ShiftSummary} shift
 * @property {import('../../services/api/schema').SnapshotMember} [owner]
 * @property {import('../../services/api/schema').SnapshotMember} [recipient]
 * @property {import('../../services/api/schema').SnapshotMember} [holder]
 */

const PENDING_STATUSES = ['open', 'accepted'];

export function isRequestPending({ status }) {
  return PENDING_STATUSES.includes(status);
}

export function isAwaitingApproval({ status }) {
  return status === 'accepted';
}

/** @returns {Transfer[]} */
export function listTransfers(request) {
  const { kind, requester, colleague, date, shift, holder } = request;
  if (kind === 'claim') return [{ date, shift, holder, recipient: requester }];
  const transfer = { date, shift, holder, owner: requester, recipient: colleague };
  if (kind === 'offer') return [transfer];
  const { swapDate, swapShift, swapHolder } = request;
  return [
    transfer,
    {
      date: swapDate,
      shift: swapShift,
      holder: swapHolder,
      owner: colleague,
      recipient: requester,
    },
  ];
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
 * @returns {'toApprove'|'toAnswer'|'own'|'offered'|'betweenColleagues'|'closed'}
 */
export function getRequestCategory(request, { membershipId, role }) {
  if (!isRequestPending(request)) return 'closed';
  if (role === 'manager' && isAwaitingApproval(request)) return 'toApprove';
  if (hasAgreedTo(request, membershipId)) return 'own';
  if (request.kind === 'offer') return 'offered';
  return request.colleague.id === membershipId ? 'toAnswer' : 'betweenColleagues';
}

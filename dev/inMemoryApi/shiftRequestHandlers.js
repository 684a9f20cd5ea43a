import { isDateInRange } from '../../src/utils/time/dates';
import { buildShiftRequest, buildShiftSummary } from '../testing/builders';
import { buildListHandler, buildUpdateHandler, findRecord, insertRecord } from './records';

const buildTransitionHandler = (fields) =>
  buildUpdateHandler('shiftRequests', 'shiftRequestId', fields);

function createShiftRequest(data, { parameters, body: { shiftTypeId, colleagueId, ...fields } }) {
  const { membershipId } = findRecord(data.teams, parameters.teamId);
  const { rosterId, snapshot } = data.publications.find((publication) =>
    isDateInRange(fields.date, publication.snapshot),
  );
  const swapAssignment = snapshot.assignments.find(
    (cell) => cell.membershipId === colleagueId && cell.date === fields.swapDate,
  );
  const findShift = (id) => buildShiftSummary(findRecord(snapshot.shiftTypes, id));
  const shiftRequest = buildShiftRequest({
    ...parameters,
    ...fields,
    rosterId,
    status: fields.kind === 'claim' ? 'accepted' : 'open',
    requester: findRecord(snapshot.members, membershipId),
    colleague: colleagueId && findRecord(snapshot.members, colleagueId),
    shift: findShift(shiftTypeId),
    swapShift: swapAssignment && findShift(swapAssignment.shiftTypeId),
  });
  return insertRecord(data.shiftRequests, shiftRequest);
}

export const shiftRequestHandlers = {
  listShiftRequests: (data, request) => ({
    ...buildListHandler('shiftRequests')(data, request),
    ...buildListHandler('shiftTypes')(data, request),
  }),
  listLapsingShiftRequests: (data) => ({ shiftRequests: data.lapsingShiftRequests ?? [] }),
  createShiftRequest,
  acceptShiftRequest(data, request) {
    const { membershipId } = findRecord(data.teams, request.parameters.teamId);
    const colleague = { id: membershipId, displayName: data.user.displayName };
    return buildTransitionHandler({ status: 'accepted', colleague })(data, request);
  },
  reopenShiftRequest: buildTransitionHandler({ status: 'open', colleague: undefined }),
  approveShiftRequests: (data, { body }) => ({
    shiftRequests: body.approvals.map(({ id }) =>
      Object.assign(findRecord(data.shiftRequests, id), { status: 'completed' }),
    ),
  }),
  declineShiftRequest: buildTransitionHandler({ status: 'declined' }),
  withdrawShiftRequest: buildTransitionHandler({ status: 'withdrawn' }),
};

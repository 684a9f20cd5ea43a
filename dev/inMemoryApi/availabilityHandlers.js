import { buildAvailability, buildLeave } from '../testing/builders';
import {
  buildBatchCreateHandler,
  buildCreateHandler,
  buildDeleteHandler,
  buildListHandler,
  buildUpdateHandler,
  findRecord,
  upsertRecord,
} from './records';

function listLeave({ leave }, { parameters }) {
  const { membershipId, startDate = '0000-01-01', endDate = '9999-12-31' } = parameters;
  const isInPeriod = (entry) => entry.endDate >= startDate && entry.startDate <= endDate;
  return {
    leave: leave
      .filter((entry) => !membershipId || entry.membershipId === membershipId)
      .filter((entry) => entry.status === 'requested' || isInPeriod(entry)),
  };
}

function createLeave(data, { parameters, body }) {
  const { role } = findRecord(data.teams, parameters.teamId);
  return upsertRecord(
    data.leave,
    buildLeave({ status: role === 'manager' ? 'approved' : 'requested', ...body }),
  );
}

export const availabilityHandlers = {
  listAvailability: buildListHandler('availability'),
  createAvailability: buildCreateHandler('availability', buildAvailability),
  createAvailabilityRanges: buildBatchCreateHandler('availability', buildAvailability),
  updateAvailability: buildUpdateHandler('availability', 'availabilityId'),
  deleteAvailability: buildDeleteHandler('availability', 'availabilityId'),

  listLeave,
  createLeave,
  updateLeave: buildUpdateHandler('leave', 'leaveId'),
  deleteLeave: buildDeleteHandler('leave', 'leaveId'),
};

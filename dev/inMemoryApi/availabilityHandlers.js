import { isDateInRange } from '../../src/utils/time/dates';
import { buildAvailability, buildLeave } from '../testing/builders';
import {
  buildBatchCreateHandler,
  buildCreateHandler,
  buildDeleteHandler,
  buildListHandler,
  buildUpdateHandler,
  checkExpected,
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
    buildLeave({
      status: role === 'manager' ? 'approved' : 'requested',
      hasCustomHours: 'hours' in body,
      ...body,
    }),
  );
}

function listDateAvailability({ dateAvailability }, { parameters }) {
  const { membershipId, ...dateRange } = parameters;
  return {
    dateAvailability: dateAvailability
      .filter((entry) => !membershipId || entry.membershipId === membershipId)
      .filter(({ date }) => isDateInRange(date, dateRange))
      .sort((first, second) => first.date.localeCompare(second.date)),
  };
}

function updateDateAvailability(data, { body: { membershipId, value, dates } }) {
  const replacedEntries = dates.map(({ date, expectedValue }) => {
    const entry = data.dateAvailability.find(
      (other) => other.membershipId === membershipId && other.date === date,
    );
    const storedValue = entry && { kind: entry.kind, shiftTypeIds: entry.shiftTypeIds };
    checkExpected({ value: storedValue }, { value, expected: { value: expectedValue } });
    return entry;
  });
  data.dateAvailability = data.dateAvailability
    .filter((entry) => !replacedEntries.includes(entry))
    .concat(value ? dates.map(({ date }) => ({ membershipId, date, ...value })) : []);
}

export const availabilityHandlers = {
  listAvailability: buildListHandler('availability'),
  createAvailability: buildCreateHandler('availability', buildAvailability),
  createAvailabilityRanges: buildBatchCreateHandler('availability', buildAvailability),
  updateAvailability: buildUpdateHandler('availability', 'availabilityId'),
  deleteAvailability: buildDeleteHandler('availability', 'availabilityId'),

  listDateAvailability,
  updateDateAvailability,

  listLeave,
  createLeave,
  updateLeave: buildUpdateHandler('leave', 'leaveId'),
  deleteLeave: buildDeleteHandler('leave', 'leaveId'),
};

import { buildPattern, buildShiftType } from '../testing/builders';
import {
  buildBatchCreateHandler,
  buildCreateHandler,
  buildDeleteHandler,
  buildListHandler,
  buildUpdateHandler,
  checkExpected,
  findRecord,
} from './records';

function getValuesById(items, idField, valueField) {
  return Object.fromEntries(items.map((item) => [item[idField], item[valueField]]));
}

function updateRequiredCounts({ shiftTypes }, { body: { changes, expected } }) {
  const activeShiftTypes = shiftTypes.filter(({ archived }) => !archived);
  checkExpected(getValuesById(activeShiftTypes, 'id', 'requiredCounts'), {
    ...getValuesById(changes, 'shiftTypeId', 'requiredCounts'),
    expected,
  });
  for (const { shiftTypeId, requiredCounts } of changes) {
    findRecord(activeShiftTypes, shiftTypeId).requiredCounts = requiredCounts;
  }
}

function updateMemberPatterns({ members }, { body: { changes, expected } }) {
  checkExpected(getValuesById(members, 'id', 'patternId'), {
    ...getValuesById(changes, 'membershipId', 'patternId'),
    expected,
  });
  for (const { membershipId, patternId } of changes) {
    Object.assign(findRecord(members, membershipId), { patternId, patternOffsetDays: 0 });
  }
}

export const setupHandlers = {
  listShiftTypes: buildListHandler('shiftTypes'),
  createShiftType: buildCreateHandler('shiftTypes', buildShiftType),
  createShiftTypes: buildBatchCreateHandler('shiftTypes', buildShiftType),
  updateShiftType: buildUpdateHandler('shiftTypes', 'shiftTypeId'),
  updateRequiredCounts,
  deleteShiftType: buildUpdateHandler('shiftTypes', 'shiftTypeId', { archived: true }),

  listPatterns: buildListHandler('patterns'),
  createPattern: buildCreateHandler('patterns', buildPattern),
  updatePattern: buildUpdateHandler('patterns', 'patternId'),
  updateMemberPatterns,
  deletePattern: buildDeleteHandler('patterns', 'patternId'),
};

import { getNeedsById } from '../../src/scheduling/setup/coverForm';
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
  const updates = changes.map(({ shiftTypeId, ...needs }) => ({ id: shiftTypeId, ...needs }));
  checkExpected(getNeedsById(activeShiftTypes), { ...getNeedsById(updates), expected });
  for (const update of updates) Object.assign(findRecord(activeShiftTypes, update.id), update);
}

function updateMemberPatterns({ members }, { body: { changes, expected } }) {
  checkExpected(getValuesById(members, 'id', 'patternId'), {
    ...getValuesById(changes, 'membershipId', 'patternId'),
    expected,
  });
  for (const { membershipId, patternId, offsetDays = 0 } of changes) {
    Object.assign(findRecord(members, membershipId), { patternId, patternOffsetDays: offsetDays });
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

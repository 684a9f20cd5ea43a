import * as fc from 'fast-check';

import {
  buildContext,
  buildLeave,
  buildMember,
  MONDAY,
  parseRows,
} from '../../../dev/testing/schedulingBuilders';
import {
  applyChanges,
  dropBlockedChanges,
  getCellKey,
  indexByCell,
  invertChanges,
} from './assignmentChanges';
import {
  planApplyPatterns,
  planClear,
  planCopyPreviousWeek,
  planDiscardChanges,
} from './bulkActions';
import { findRosterConflicts, isBlocking } from '../rules/conflicts';
import { addCalendarDays } from '../../utils/time/dates';
import { createRosterContext } from '../roster/rosterContext';

const RUN_OPTIONS = { seed: 20270301, numRuns: 150 };
const MEMBER_IDS = ['A', 'B', 'C'];

function generateAssignments(startDate, dayCount) {
  const unit = fc.constantFrom('M', 'E', 'N', '-', '-');
  const row = fc.string({ unit, minLength: dayCount, maxLength: dayCount });
  return fc.record({ A: row, B: row, C: row }).map((rows) => parseRows(rows, startDate));
}

function generateMember(id) {
  return fc
    .record({
      active: fc.constantFrom(true, true, false),
      fixedDays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
      patternOffsetDays: fc.nat(8),
    })
    .map((fields) => buildMember({ id, patternId: 'P', ...fields }));
}

const leaveArbitrary = fc
  .record({
    membershipId: fc.constantFrom(...MEMBER_IDS),
    status: fc.constantFrom('approved', 'approved', 'requested', 'declined'),
    firstDayIndex: fc.integer({ min: -3, max: 14 }),
    extraDayCount: fc.nat(5),
  })
  .map(({ firstDayIndex, extraDayCount, ...fields }) =>
    buildLeave({
      startDate: addCalendarDays(MONDAY, firstDayIndex),
      endDate: addCalendarDays(MONDAY, firstDayIndex + extraDayCount),
      ...fields,
    }),
  );

const scenarioArbitrary = fc.record({
  context: fc
    .record({
      weeks: fc.constant(2),
      members: fc.tuple(...MEMBER_IDS.map(generateMember)),
      assignments: generateAssignments(MONDAY, 14),
      boundaryAssignments: generateAssignments(addCalendarDays(MONDAY, -7), 7),
      leave: fc.array(leaveArbitrary, { maxLength: 4 }),
    })
    .map(buildContext),
  cycle: fc.array(fc.constantFrom('M', 'E', 'N', null), { minLength: 1, maxLength: 9 }),
  publishedAssignments: generateAssignments(MONDAY, 14),
});

const BULK_ACTIONS = {
  'Apply patterns': ({ context, cycle }) =>
    planApplyPatterns(context, [{ id: 'P', anchorDate: MONDAY, cycle }]),
  'Copy from the previous roster': ({ context }) =>
    planCopyPreviousWeek(context, context.dates.slice(0, 7)),
  'Copy within the roster': ({ context }) => planCopyPreviousWeek(context, context.dates.slice(7)),
  'Clear week': ({ context }) => planClear(context, { dates: context.dates.slice(7) }),
  'Discard changes': ({ context, publishedAssignments }) =>
    planDiscardChanges(context, { assignments: publishedAssignments, dayNotes: [] }),
};

function expectUndoToRestore(assignments, changes) {
  const restored = applyChanges(applyChanges(assignments, changes), invertChanges(changes));
  expect(indexByCell(restored)).toEqual(indexByCell(assignments));
}

test('any edit followed by its undo restores the roster', () => {
  const assignmentsArbitrary = generateAssignments(MONDAY, 7);
  const property = fc.property(
    assignmentsArbitrary,
    assignmentsArbitrary,
    (assignments, target) => {
      const snapshot = { assignments: target, dayNotes: [] };
      const { changes } = planDiscardChanges(buildContext({ assignments }), snapshot);

      expectUndoToRestore(assignments, changes);
    },
  );

  fc.assert(property, RUN_OPTIONS);
});

describe.each(Object.entries(BULK_ACTIONS))('%s', (_, planAction) => {
  function assertForEveryScenario(checkChanges) {
    const property = fc.property(scenarioArbitrary, (scenario) => {
      checkChanges(scenario.context, planAction(scenario).changes);
    });
    fc.assert(property, RUN_OPTIONS);
  }

  test('is reversed by its undo', () => {
    assertForEveryScenario((context, changes) => expectUndoToRestore(context.assignments, changes));
  });

  test('creates no blocking conflict', () => {
    assertForEveryScenario((context, changes) => {
      const assignments = applyChanges(context.assignments, changes);
      const changedCells = indexByCell(changes);

      const newConflicts = findRosterConflicts(createRosterContext({ ...context, assignments }))
        .filter(isBlocking)
        .filter((conflict) => changedCells.has(getCellKey(conflict)));

      expect(newConflicts).toEqual([]);
    });
  });

  test('names each cell once and holds nothing that the server refuses', () => {
    assertForEveryScenario((context, changes) => {
      expect(indexByCell(changes).size).toBe(changes.length);
      expect(dropBlockedChanges(context, changes)).toEqual({ changes, skipped: [] });
    });
  });
});

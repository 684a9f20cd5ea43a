import {
  buildContext,
  buildLeave,
  buildMember,
  MONDAY,
} from '../../../dev/testing/schedulingBuilders';
import { planRemainingEdits, planUndo } from './rosterEdits';

const SICK_LEAVE = { id: 'sick', membershipId: 'A', startDate: MONDAY, endDate: MONDAY };

function buildEditorContext({ version = 0, ...options } = {}) {
  const members = ['A', 'B', 'C'].map((id) => buildMember({ id }));
  const context = buildContext({ members, ...options });
  const roster = { ...context.roster, version, assignments: context.assignments, dayNotes: [] };
  return { ...context, roster };
}

function buildChange(membershipId, expectedShiftTypeId, shiftTypeId) {
  return { membershipId, date: MONDAY, expectedShiftTypeId, shiftTypeId };
}

function buildEdit(changes, fields) {
  return { changes, noteChanges: [], ...fields };
}

const MOVE = buildEdit([buildChange('A', 'N', null), buildChange('C', null, 'N')]);

describe('planRemainingEdits', () => {
  test('keeps the cells of a fill that are still empty', () => {
    const fill = buildEdit([buildChange('A', null, 'M'), buildChange('B', null, 'M')]);

    const edits = planRemainingEdits(buildEditorContext({ rows: { A: 'N' } }), [fill]);

    expect(edits).toEqual([buildEdit([buildChange('B', null, 'M')])]);
  });

  test('keeps an edit that builds on an earlier one', () => {
    const failedEdits = [buildEdit([buildChange('A', null, 'N')]), MOVE];

    expect(planRemainingEdits(buildEditorContext(), failedEdits)).toEqual(failedEdits);
  });

  test('keeps nothing of a move whose shift has gone to someone else', () => {
    expect(planRemainingEdits(buildEditorContext({ rows: { B: 'N' } }), [MOVE])).toEqual([]);
  });

  test('keeps nothing of an edit that expects an earlier version', () => {
    const undo = buildEdit([buildChange('A', null, 'M')], { expectedVersion: 1 });

    expect(planRemainingEdits(buildEditorContext({ version: 2 }), [undo])).toEqual([]);
  });

  test('keeps the move of a sick call whose leave someone else has recorded', () => {
    const context = buildEditorContext({ rows: { A: 'N' }, leave: [buildLeave({ type: 'sick' })] });

    expect(planRemainingEdits(context, [{ ...MOVE, addedLeave: SICK_LEAVE }])).toEqual([MOVE]);
  });
});

test('planUndo does not remove sick leave that someone else has deleted', () => {
  const context = buildEditorContext({ rows: { C: 'N' } });

  const { edit, skippedCount } = planUndo(context, { ...MOVE, addedLeave: SICK_LEAVE });

  expect([edit.removedLeave, edit.changes.length, skippedCount]).toEqual([undefined, 2, 0]);
});

test('half of an exchange is not applied', () => {
  const exchange = buildEdit([buildChange('A', 'M', 'N'), buildChange('B', 'N', 'M')]);

  expect(planRemainingEdits(buildEditorContext({ rows: { A: 'M', B: 'E' } }), [exchange])).toEqual(
    [],
  );
});

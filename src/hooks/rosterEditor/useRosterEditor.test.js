import { act } from '@testing-library/react-native';

import {
  buildLeave,
  buildPublishedRoster,
  buildRoster,
  MONDAY,
  parseRows,
  ROSTER_ID,
} from '../../../dev/testing/builders';
import {
  advanceTime,
  foregroundApp,
  renderDataHook,
  settleApp,
} from '../../../dev/testing/createTestServices';
import { formatRow } from '../../../dev/testing/schedulingBuilders';
import { spyOnToasts } from '../../../dev/testing/spyOnToasts';
import { useRosterEditStore } from '../../stores/rosterEditStore';
import { listDates } from '../../utils/time/dates';
import { useLeave } from '../availability/leave';
import { useRoster } from '../roster/rosters';
import { useShiftTypes } from '../setup/shiftTypes';
import { useMembers } from '../staff/members';
import { useRosterEditor } from './useRosterEditor';
import { useUndo } from './useUndo';

const DATES = listDates(MONDAY, 7);
const DOUBLE_BOOKING = { status: 409, code: 'double_booking' };
const SICK_LEAVE = { id: 'sick', membershipId: 'B', startDate: MONDAY, endDate: MONDAY };

function buildChange(dayIndex, shiftTypeId, expectedShiftTypeId = null) {
  return {
    membershipId: 'B',
    date: DATES[dayIndex],
    expectedShiftTypeId,
    expectedDetails: null,
    shiftTypeId,
  };
}

/** `shownRows` records each distinct state of Ben's row, so a flicker appears as an extra entry. */
async function renderEditor({ row = '', roster = buildRoster({ rows: { B: row } }) } = {}) {
  const toasts = spyOnToasts();
  const shownRows = [];
  const view = await renderDataHook(
    () => {
      const { data } = useRoster(ROSTER_ID);
      const context = {
        roster: data,
        members: useMembers().data,
        shiftTypes: useShiftTypes().data,
        leave: useLeave().data,
      };
      const shownRow = data && formatRow(data.assignments, DATES, 'B');
      if (data && shownRow !== shownRows.at(-1)) shownRows.push(shownRow);
      return {
        ...context,
        otherSaveError: useRosterEditor('other').saveError,
        ...useRosterEditor(ROSTER_ID),
        ...useUndo(context),
      };
    },
    { rosters: [roster] },
  );

  return {
    ...view,
    ...toasts,
    shownRows,
    getStoredRow: () => formatRow(view.server.data.rosters[0].assignments, DATES, 'B'),
    async submitEdit(changes, options) {
      act(() => {
        view.result.current.submitEdit(changes, options);
      });
      await settleApp();
    },
    async undoStep() {
      act(() => view.result.current.undoEdit());
      await settleApp();
    },
  };
}

describe('saving', () => {
  test('shows an edit as a draft before the response', async () => {
    const { result, server, submitEdit, shownRows } = await renderEditor({
      roster: buildPublishedRoster(),
    });
    server.holdNextResponse('updateAssignments');

    await submitEdit([buildChange(0, 'M')]);

    expect(shownRows.at(-1)).toBe('M------');
    expect(result.current).toMatchObject({ isSaving: true, roster: { status: 'draft' } });
  });

  test('takes the revision from the response without a refetch', async () => {
    const { result, server, submitEdit } = await renderEditor();

    await submitEdit([buildChange(0, 'M')]);

    expect(result.current).toMatchObject({ isSaving: false, roster: { revision: 1 } });
    expect(server.getRequests('getRoster')).toHaveLength(1);
  });

  test('sends an edit only after the previous one is confirmed', async () => {
    const { server, submitEdit } = await renderEditor();
    server.holdNextResponse('updateAssignments');

    await submitEdit([buildChange(0, 'M')]);
    await submitEdit([buildChange(0, 'E', 'M')]);

    expect(server.getRequests('updateAssignments')).toHaveLength(1);
  });

  test('stores and shows seven quick edits without flicker when a refetch lands between them', async () => {
    const { server, submitEdit, shownRows, getStoredRow, listToasts } = await renderEditor();
    const releaseResponse = server.holdNextResponse('updateAssignments');
    for (const dayIndex of DATES.keys()) await submitEdit([buildChange(dayIndex, 'M')]);

    await foregroundApp();
    releaseResponse();
    await settleApp();

    expect(getStoredRow()).toBe('MMMMMMM');
    expect(shownRows).toEqual(
      [0, 1, 2, 3, 4, 5, 6, 7].map((count) => 'M'.repeat(count).padEnd(7, '-')),
    );
    expect(listToasts()).toEqual([]);
  });

  test('keeps a confirmed edit when an older refetch arrives after it', async () => {
    const { server, submitEdit, shownRows } = await renderEditor();
    const releaseRefetch = server.holdNextResponse('getRoster');
    await foregroundApp();
    await submitEdit([buildChange(0, 'M')]);

    releaseRefetch();
    await settleApp();

    expect(shownRows).toEqual(['-------', 'M------']);
  });

  test('untouched data keeps its identity through an edit and a refetch', async () => {
    const { result, submitEdit } = await renderEditor({ row: 'ME' });
    const before = result.current.roster;

    await submitEdit([buildChange(0, null, 'M')]);
    await foregroundApp();

    expect(result.current.roster.assignments[0]).toBe(before.assignments[1]);
    expect(result.current.roster.boundaryAssignments).toBe(before.boundaryAssignments);
  });

  test('refetches when the revision shows that someone else edited', async () => {
    const { server, submitEdit, shownRows } = await renderEditor();
    Object.assign(server.data.rosters[0], { revision: 1, assignments: parseRows({ B: '--N' }) });

    await submitEdit([buildChange(0, 'M')]);

    expect(shownRows.at(-1)).toBe('M-N----');
  });

  test('refetches when someone else has already made the same edit', async () => {
    const { server, submitEdit, shownRows } = await renderEditor();
    Object.assign(server.data.rosters[0], { revision: 1, assignments: parseRows({ B: 'M-N' }) });

    await submitEdit([buildChange(2, 'N')]);

    expect(shownRows.at(-1)).toBe('M-N----');
  });

  test('sends cells, notes and sick leave in one request', async () => {
    const { server, submitEdit } = await renderEditor({ row: 'M' });
    const changes = [buildChange(0, null, 'M')];
    const noteChanges = [{ date: MONDAY, expectedText: '', text: 'Audit' }];

    await submitEdit(changes, { noteChanges, addedLeave: SICK_LEAVE });

    expect(server.getRequests('updateAssignments').map(({ body }) => body)).toEqual([
      { changes, noteChanges, addedLeave: SICK_LEAVE },
    ]);
  });

  test('sign-out discards the edits that were not sent', async () => {
    const { server, services, submitEdit } = await renderEditor();
    const releaseResponse = server.holdNextResponse('updateAssignments');
    await submitEdit([buildChange(0, 'M')]);
    await submitEdit([buildChange(1, 'M')]);

    await act(services.session.end);
    releaseResponse();
    await settleApp();

    expect(server.getRequests('updateAssignments')).toHaveLength(1);
  });
});

describe('a refused edit', () => {
  test("shows the other manager's shift and the double-booking message", async () => {
    const { server, submitEdit, shownRows, listToasts } = await renderEditor();
    Object.assign(server.data.rosters[0], { revision: 1, assignments: parseRows({ B: 'M' }) });
    server.failNext('updateAssignments', DOUBLE_BOOKING);

    await submitEdit([buildChange(0, 'E')]);

    expect(shownRows.at(-1)).toBe('M------');
    expect(listToasts()).toEqual([{ message: expect.stringContaining('Double booking') }]);
  });

  test('rolls back only its own edit, without waiting for the refetch', async () => {
    const { server, submitEdit, shownRows } = await renderEditor();
    const releaseError = server.holdNextResponse('updateAssignments', DOUBLE_BOOKING);
    server.holdNextResponse('getRoster');
    await submitEdit([buildChange(0, 'M')]);
    await submitEdit([buildChange(1, 'E')]);

    releaseError();
    await settleApp();

    expect(shownRows).toEqual(['-------', 'M------', 'ME-----', '-E-----']);
  });

  test('reports its code to onError', async () => {
    const { server, submitEdit } = await renderEditor();
    const onError = jest.fn();
    server.failNext('updateAssignments', DOUBLE_BOOKING);

    await submitEdit([buildChange(0, 'M')], { onError });

    expect(onError.mock.calls[0][0].code).toBe('double_booking');
  });

  test('is not kept once onError has handled it', async () => {
    const { server, submitEdit } = await renderEditor();
    server.failNext('updateAssignments', DOUBLE_BOOKING);

    await submitEdit([buildChange(0, 'M')], { onError: () => true });

    expect(useRosterEditStore.getState().failedEdits).toEqual([]);
  });

  test('leaves no step to undo', async () => {
    const { result, server, submitEdit } = await renderEditor();
    server.failNext('updateAssignments', DOUBLE_BOOKING);

    await submitEdit([buildChange(0, 'M')]);

    expect(result.current.canUndo).toBe(false);
  });
});

describe('a network failure', () => {
  async function renderEditorWithUnsentEdits() {
    const editor = await renderEditor();
    editor.server.setReachable(false);
    await editor.submitEdit([buildChange(0, 'M')]);
    await editor.submitEdit([buildChange(1, 'E')]);
    editor.server.setReachable(true);
    return editor;
  }

  test('keeps the edits shown and pending', async () => {
    const { result, shownRows } = await renderEditorWithUnsentEdits();

    expect(shownRows.at(-1)).toBe('ME-----');
    expect(result.current.isSaving).toBe(true);
  });

  test('is no error of another roster', async () => {
    const { result } = await renderEditorWithUnsentEdits();

    expect(result.current).toMatchObject({
      saveError: { code: 'network_error' },
      otherSaveError: null,
    });
  });

  test('Retry sends every edit', async () => {
    const { pressToastAction, getStoredRow } = await renderEditorWithUnsentEdits();

    await pressToastAction();

    expect(getStoredRow()).toBe('ME-----');
  });

  test('the edits are sent when the server is reachable again', async () => {
    const { getStoredRow } = await renderEditorWithUnsentEdits();

    await advanceTime(3000);
    await settleApp();

    expect(getStoredRow()).toBe('ME-----');
  });

  test('Retry repeats the idempotency key', async () => {
    const { server, submitEdit, pressToastAction } = await renderEditor();
    server.loseNextResponse('updateAssignments');
    await submitEdit([buildChange(0, 'M')]);

    await pressToastAction();

    const keys = server
      .getRequests('updateAssignments')
      .map(({ idempotencyKey }) => idempotencyKey);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('Retry after a lost response records sick leave once', async () => {
    const { server, submitEdit, pressToastAction } = await renderEditor({ row: 'M' });
    server.loseNextResponse('updateAssignments');
    await submitEdit([buildChange(0, null, 'M')], { addedLeave: SICK_LEAVE });

    await pressToastAction();

    expect(server.data.leave).toMatchObject([{ ...SICK_LEAVE, type: 'sick', status: 'approved' }]);
  });
});

describe('Undo', () => {
  test('takes back a bulk change as one step', async () => {
    const { result, submitEdit, undoStep, getStoredRow } = await renderEditor({ row: 'N' });
    await submitEdit([buildChange(0, 'M', 'N'), buildChange(1, 'M'), buildChange(2, 'M')]);

    await undoStep();

    expect(getStoredRow()).toBe('N------');
    expect(result.current.canUndo).toBe(false);
  });

  test('takes back the latest step first', async () => {
    const { submitEdit, undoStep, getStoredRow } = await renderEditor();
    await submitEdit([buildChange(0, 'M')]);
    await submitEdit([buildChange(1, 'E')]);

    await undoStep();

    expect(getStoredRow()).toBe('M------');
  });

  test('leaves out a cell that leave now blocks, and says so', async () => {
    const { server, submitEdit, undoStep, getStoredRow, listToasts } = await renderEditor({
      row: 'MM',
    });
    await submitEdit([buildChange(0, null, 'M'), buildChange(1, null, 'M')]);
    server.data.leave.push(buildLeave({ startDate: MONDAY }));
    await foregroundApp();

    await undoStep();

    expect(getStoredRow()).toBe('-M-----');
    expect(listToasts()).toEqual([{ message: expect.stringContaining('left out 1 change') }]);
  });

  test('takes back sick leave and restores the shift that it replaced', async () => {
    const { result, server, submitEdit, undoStep, getStoredRow } = await renderEditor({
      row: 'M',
    });
    await submitEdit([buildChange(0, null, 'M')], { addedLeave: SICK_LEAVE });

    await undoStep();

    expect(getStoredRow()).toBe('M------');
    expect([server.data.leave, result.current.leave]).toEqual([[], []]);
  });

  test('keeps sick leave that has been extended since', async () => {
    const { server, submitEdit, undoStep } = await renderEditor({ row: 'M' });
    await submitEdit([buildChange(0, null, 'M')], { addedLeave: SICK_LEAVE });
    server.data.leave[0].endDate = DATES.at(-1);
    await foregroundApp();

    await undoStep();

    expect(server.data.leave).toMatchObject([{ endDate: DATES.at(-1) }]);
  });

  test('restores a day note', async () => {
    const dayNotes = [{ date: MONDAY, text: 'Audit' }];
    const { server, submitEdit, undoStep } = await renderEditor({
      roster: buildRoster({ dayNotes }),
    });
    await submitEdit([], { noteChanges: [{ date: MONDAY, expectedText: 'Audit', text: '' }] });

    await undoStep();

    const requests = server.getRequests('updateAssignments');
    expect(requests.map(({ body }) => body.noteChanges[0].text)).toEqual(['', 'Audit']);
  });

  test('ends at a publish', async () => {
    const { result, server, submitEdit } = await renderEditor({ row: 'M' });
    await submitEdit([buildChange(0, null, 'M')], { addedLeave: SICK_LEAVE });

    server.data.rosters[0].version = 1;
    await foregroundApp();

    expect(result.current.canUndo).toBe(false);
  });

  test('expects the version on screen, so that the server refuses it after an unseen publish', async () => {
    const { server, submitEdit, undoStep } = await renderEditor({ roster: buildPublishedRoster() });
    await submitEdit([buildChange(0, 'M')]);

    await undoStep();

    expect(server.getRequests('updateAssignments')[1].body.expectedVersion).toBe(1);
  });
});

import { restartServices } from '../../../dev/testing/createTestServices';
import managerStorage from '../../../dev/testing/release1/managerStorage.json';
import { createUpgradedServices } from '../../../dev/testing/upgradedApp';
import { buildRoster } from '../../../dev/testing/builders';
import { useRosterEditStore } from '../../stores/rosterEditStore';
import { migrateVersion0, VERSION_0_KEY } from './migrateStoredEdits';

const { pendingEdits: RELEASE_EDITS } = JSON.parse(managerStorage[VERSION_0_KEY]).state;

async function sendUpgradedEdits() {
  const phone = await createUpgradedServices('manager');
  phone.server.data.rosters = [buildRoster({ id: RELEASE_EDITS[0].rosterId })];
  phone.server.setReachable(true);
  phone.server.failNext('updateAssignments', { status: 409, code: 'already_applied' });
  await phone.services.rosterEditQueue.sendPendingEdits();
  return phone;
}

test('the edit that the release had sent repeats its idempotency key', async () => {
  const { server } = await sendUpgradedEdits();

  const [request] = server.getRequests('updateAssignments');
  expect(request.idempotencyKey).toBe(`${RELEASE_EDITS[0].id}:batch`);
  expect(useRosterEditStore.getState().failedEdits).toEqual([]);
});

test('each edit of the release is sent whole and in order', async () => {
  const { server } = await sendUpgradedEdits();

  const bodies = server.getRequests('updateAssignments').map(({ body }) => body);
  const getContent = (edit) => [
    edit.changes.map((change) => ({ expectedDetails: null, ...change })),
    edit.noteChanges,
    edit.addedLeave?.id,
    edit.removedLeave?.id,
  ];
  expect(bodies.map(getContent)).toEqual(RELEASE_EDITS.map(getContent));
});

test('migrated edits outlast another restart', async () => {
  const phone = await createUpgradedServices('manager');
  const expected = useRosterEditStore.getState().pendingEdits;

  await (await restartServices(phone)).session.restore();

  expect(useRosterEditStore.getState().pendingEdits).toEqual(expected);
});

test('sent edits are not migrated again', async () => {
  const phone = await sendUpgradedEdits();

  await (await restartServices(phone)).session.restore();

  expect(useRosterEditStore.getState().pendingEdits).toEqual([]);
});

test('a sick call that may be half sent keeps the key of each of its requests', () => {
  const sickCall = RELEASE_EDITS.find(({ addedLeave }) => addedLeave);

  const records = migrateVersion0({ state: { pendingEdits: [sickCall] } });

  expect(records).toMatchObject([
    { id: `${sickCall.id}:batch`, edit: { changes: sickCall.changes, addedLeave: undefined } },
    {
      id: `${sickCall.id}:leave`,
      edit: { changes: [], addedLeave: { id: sickCall.addedLeave.id } },
    },
  ]);
});

test('a note that may have been sent keeps the key of its request', () => {
  const noteEdit = RELEASE_EDITS.at(-1);

  const [record] = migrateVersion0({ state: { pendingEdits: [noteEdit] } });

  expect(record.id).toBe(`${noteEdit.id}:2027-01-12`);
});

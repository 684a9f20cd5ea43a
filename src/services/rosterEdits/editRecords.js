// Keeps the pending and failed edits in `useRosterEditStore` and on the phone. Each record is an
// item of its own, because Android cannot read an item above 2 MB and an edit can be half of that.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { useRosterEditStore } from '../../stores/rosterEditStore';
import { migrateVersion0, VERSION_0_KEY } from './migrateStoredEdits';

const KEY_PREFIX = 'evenrota.rosterEdit.';

const { getState, setState } = useRosterEditStore;

/** Reads the stored records into the store. An unreadable item stays until the user dismisses it. */
export async function restoreRosterEdits() {
  const keys = await listItemKeys().catch(() => []);
  const items = await Promise.all(keys.map(readItem));
  const listRecords = (isIncluded) =>
    items.filter(isIncluded).flatMap((item) => item.records ?? []);
  const migratedRecords = listRecords(({ key }) => key === VERSION_0_KEY);
  const storedRecords = listRecords(({ key }) => key !== VERSION_0_KEY);
  const storedIds = new Set(storedRecords.map(({ id }) => id));
  const newRecords = migratedRecords.filter(({ id }) => !storedIds.has(id));
  const records = [...newRecords, ...storedRecords].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
  setState({
    pendingEdits: records.filter(({ error }) => !error),
    failedEdits: records.filter(({ error }) => error),
    unreadableKeys: items.filter((item) => !item.records).map(({ key }) => key),
  });

  await Promise.all(newRecords.map(writeRecord));
  if (migratedRecords.length > 0 && getState().unstoredIds.length === 0)
    await removeItem(VERSION_0_KEY);
}

export async function eraseRosterEdits() {
  setState(useRosterEditStore.getInitialState());
  await Promise.all((await listItemKeys()).map(removeItem));
}

export function deleteUnreadableItems() {
  getState().unreadableKeys.forEach(removeItem);
  setState({ unreadableKeys: [] });
}

export function addPendingEdit(fields) {
  const { pendingEdits, failedEdits } = getState();
  const lastRecord = pendingEdits.at(-1) ?? failedEdits.at(-1);
  const record = { ...fields, sequenceNumber: (lastRecord?.sequenceNumber ?? 0) + 1 };
  setState({ pendingEdits: [...pendingEdits, record] });
  writeRecord(record);
}

/** @param {import('../api/ApiError').ApiError} error */
export function markEditFailed(record, { code, cells }) {
  const failedRecord = { ...record, error: { code, cells } };
  setState(({ pendingEdits, failedEdits }) => ({
    pendingEdits: pendingEdits.filter(({ id }) => id !== record.id),
    failedEdits: [...failedEdits, failedRecord],
  }));
  writeRecord(failedRecord);
}

export function deleteEditRecord(record) {
  const isOther = ({ id }) => id !== record.id;
  setState(({ pendingEdits, failedEdits }) => ({
    pendingEdits: pendingEdits.filter(isOther),
    failedEdits: failedEdits.filter(isOther),
  }));
  removeItem(KEY_PREFIX + record.id);
}

/** An edit that stays behind is harmless: its idempotency key stops a second write. */
function removeItem(key) {
  return AsyncStorage.removeItem(key).catch(() => {});
}

async function writeRecord(record) {
  try {
    await AsyncStorage.setItem(KEY_PREFIX + record.id, JSON.stringify(record));
  } catch {
    setState(({ unstoredIds }) => ({ unstoredIds: [...unstoredIds, record.id] }));
  }
}

/** `records` is null for an item that cannot be read. */
async function readItem(key) {
  try {
    const value = JSON.parse(await AsyncStorage.getItem(key));
    return { key, records: key === VERSION_0_KEY ? migrateVersion0(value) : [value] };
  } catch {
    return { key, records: null };
  }
}

async function listItemKeys() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key === VERSION_0_KEY || key.startsWith(KEY_PREFIX));
}

import { hashKey } from '@tanstack/react-query';

/** Compares JSON values. The order of an object's keys does not matter. */
export function isEqual(first, second) {
  return hashKey([first]) === hashKey([second]);
}

function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function pickFields(record, names) {
  return Object.fromEntries(names.map((name) => [name, record[name]]));
}

/**
 * Returns the body of a PATCH: the `fields` that differ from `record`, and their values in `record`
 * as `expected`. Returns null when no field differs.
 */
export function buildUpdate(record, fields) {
  const names = Object.keys(fields).filter((name) => !isEqual(fields[name], record[name]));
  if (names.length === 0) return null;
  return { ...pickFields(fields, names), expected: pickFields(record, names) };
}

/**
 * A three-way merge of two edits of `base`. Objects merge key by key, and a list is one value.
 * Where both edits changed a value differently, the `local` one is kept and a conflict is listed.
 *
 * @returns {{merged: any, conflicts: {path: string, remoteValue: any}[]}}
 */
export function mergeChanges({ base, local, remote }, keys = []) {
  if (isEqual(local, base)) return { merged: remote, conflicts: [] };
  if (isEqual(remote, base) || isEqual(remote, local)) return { merged: local, conflicts: [] };
  if (![base, local, remote].every(isObject)) {
    return { merged: local, conflicts: [{ path: keys.join('.'), remoteValue: remote }] };
  }

  const merged = {};
  const conflicts = [];
  for (const key of Object.keys({ ...local, ...remote })) {
    const versions = { base: base[key], local: local[key], remote: remote[key] };
    const result = mergeChanges(versions, [...keys, key]);
    if (result.merged !== undefined) merged[key] = result.merged;
    conflicts.push(...result.conflicts);
  }
  return { merged, conflicts };
}

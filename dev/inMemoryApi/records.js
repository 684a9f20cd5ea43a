// A handler is `(data, { parameters, body }) => responseBody`.

import { buildUpdate } from '../../src/utils/recordChanges';

/** Thrown by a handler to answer with `status` and an error body. */
export class HandlerError extends Error {
  constructor(status, body) {
    super(body.message);
    this.response = { status, body: { error: JSON.parse(JSON.stringify(body)) } };
  }
}

export function findRecord(records, id) {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) {
    throw new HandlerError(404, { code: 'not_found', message: `no record has the id ${id}` });
  }
  return record;
}

/** A repeated id returns the existing record, as on the server. */
export function insertRecord(records, record) {
  if (!records.some(({ id }) => id === record.id)) records.push(record);
  return findRecord(records, record.id);
}

/** A repeated id overwrites the existing record, as the server does for a form's record. */
export function upsertRecord(records, record) {
  return Object.assign(insertRecord(records, record), record);
}

/** Throws `stale_record` if `current` matches neither `expected` nor the changes. */
export function checkExpected(current, { expected = {}, ...changes }) {
  if (buildUpdate(current, changes) && buildUpdate(current, expected)) {
    const message = `the stored values differ from ${JSON.stringify(expected)}`;
    throw new HandlerError(409, { code: 'stale_record', message, current });
  }
}

export function updateRecord(record, { expected, ...changes }) {
  checkExpected(record, { expected, ...changes });
  return Object.assign(record, changes);
}

export function deleteRecord(records, id) {
  records.splice(records.indexOf(findRecord(records, id)), 1);
}

/** Leave and availability have no `teamId`, so every team lists them. */
function filterByTeam(records, teamId) {
  return records.filter((record) => (record.teamId ?? teamId) === teamId);
}

export const getTimestamp = () => new Date().toISOString();

export const buildListHandler =
  (name) =>
  (data, { parameters }) => ({ [name]: filterByTeam(data[name], parameters.teamId) });

export const buildCreateHandler =
  (name, buildRecord) =>
  (data, { parameters, body }) =>
    upsertRecord(data[name], buildRecord({ ...parameters, ...body }));

export const buildBatchCreateHandler =
  (name, buildRecord) =>
  (data, { parameters, body }) => ({
    [name]: body[name].map((item) =>
      upsertRecord(data[name], buildRecord({ ...parameters, ...item })),
    ),
  });

export const buildUpdateHandler =
  (name, idParameter, fields) =>
  (data, { parameters, body }) =>
    updateRecord(findRecord(data[name], parameters[idParameter]), fields ?? body);

export const buildDeleteHandler =
  (name, idParameter) =>
  (data, { parameters }) =>
    deleteRecord(data[name], parameters[idParameter]);

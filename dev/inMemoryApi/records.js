// A handler is `(data, { parameters, body }) => responseBody`.

export class RecordNotFoundError extends Error {}

export function findRecord(records, id) {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new RecordNotFoundError(`no record has the id ${id}`);
  return record;
}

/** A repeated id returns the existing record, as on the server. */
export function insertRecord(records, record) {
  if (!records.some(({ id }) => id === record.id)) records.push(record);
  return findRecord(records, record.id);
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
    insertRecord(data[name], buildRecord({ ...parameters, ...body }));

export const buildUpdateHandler =
  (name, idParameter, fields) =>
  (data, { parameters, body }) =>
    Object.assign(findRecord(data[name], parameters[idParameter]), fields ?? body);

export const buildDeleteHandler =
  (name, idParameter) =>
  (data, { parameters }) =>
    deleteRecord(data[name], parameters[idParameter]);

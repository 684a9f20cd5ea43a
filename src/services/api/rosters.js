import { createIdempotentConfig, fetchIfModified, ignoreNotFound, readBody } from './client';

/**
 * @import { EditResult, Roster, RosterChanges, RosterCreation } from './schema'
 * @import { RosterDetail, RosterEdit, RosterHistory } from './schema'
 */

/** In the app, absent `expectedDetails` mean that the shift has none. The server would not compare them. */
function addExpectedDetails(edit) {
  return { ...edit, changes: edit.changes.map((change) => ({ expectedDetails: null, ...change })) };
}

export const createRostersApi = (client) => ({
  /** @type {(teamId: string, startDate?: string) => Promise<Roster[]>} */
  listRosters: async (teamId, startDate) =>
    (await readBody(client.get(`/teams/${teamId}/rosters`, { params: { startDate } }))).rosters,

  /** @type {(teamId: string, body: RosterCreation) => Promise<Roster>} */
  createRoster: (teamId, body) => readBody(client.post(`/teams/${teamId}/rosters`, body)),

  /** @type {(teamId: string, id: string) => Promise<void>} */
  deleteRoster: (teamId, id) => ignoreNotFound(client.delete(`/teams/${teamId}/rosters/${id}`)),

  /** @type {(id: string) => Promise<RosterDetail>} */
  getRoster: (id) => readBody(client.get(`/rosters/${id}`)),

  /** @type {(id: string, body: RosterEdit, idempotencyKey: string) => Promise<EditResult>} */
  updateAssignments: (id, body, idempotencyKey) =>
    readBody(
      client.patch(
        `/rosters/${id}/assignments`,
        addExpectedDetails(body),
        createIdempotentConfig(idempotencyKey),
      ),
    ),

  /** @type {(id: string) => Promise<RosterChanges>} */
  getRosterChanges: (id) => readBody(client.get(`/rosters/${id}/changes`)),

  /**
   * @typedef {RosterHistory & {etag?: string}} TaggedRosterHistory
   * @type {(id: string, cached?: TaggedRosterHistory) => Promise<TaggedRosterHistory>}
   */
  getRosterHistory: (id, cached) => fetchIfModified(client, `/rosters/${id}/history`, cached),
});

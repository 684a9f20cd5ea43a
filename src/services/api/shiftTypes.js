import { ignoreNotFound, readBody } from './client';

/**
 * @import { RequiredCountsUpdate, ShiftType, ShiftTypeCreation } from './schema'
 * @import { ShiftTypeCreationBatch, ShiftTypeUpdate } from './schema'
 */

export const createShiftTypesApi = (client) => ({
  /** @type {(teamId: string) => Promise<ShiftType[]>} */
  listShiftTypes: async (teamId) =>
    (await readBody(client.get(`/teams/${teamId}/shift-types`))).shiftTypes,

  /** @type {(teamId: string, body: ShiftTypeCreation) => Promise<ShiftType>} */
  createShiftType: (teamId, body) => readBody(client.post(`/teams/${teamId}/shift-types`, body)),

  /** @type {(teamId: string, body: ShiftTypeCreationBatch) => Promise<ShiftType[]>} */
  createShiftTypes: async (teamId, body) =>
    (await readBody(client.post(`/teams/${teamId}/shift-types/batch`, body))).shiftTypes,

  /** @type {(teamId: string, body: RequiredCountsUpdate) => Promise<void>} */
  updateRequiredCounts: (teamId, body) =>
    readBody(client.patch(`/teams/${teamId}/required-counts`, body)),

  /** @type {(teamId: string, id: string, body: ShiftTypeUpdate) => Promise<ShiftType>} */
  updateShiftType: (teamId, id, body) =>
    readBody(client.patch(`/teams/${teamId}/shift-types/${id}`, body)),

  /** @type {(teamId: string, id: string) => Promise<void>} */
  deleteShiftType: (teamId, id) =>
    ignoreNotFound(client.delete(`/teams/${teamId}/shift-types/${id}`)),
});

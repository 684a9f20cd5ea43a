import { readBody } from './client';

/** @import { ShiftRequest, ShiftRequestCreation } from './schema' */

export const createShiftRequestsApi = (client) => ({
  /** @type {(teamId: string) => Promise<ShiftRequest[]>} */
  listShiftRequests: async (teamId) =>
    (await readBody(client.get(`/teams/${teamId}/shift-requests`))).shiftRequests,

  /** @type {(teamId: string, body: ShiftRequestCreation) => Promise<ShiftRequest>} */
  createShiftRequest: (teamId, body) =>
    readBody(client.post(`/teams/${teamId}/shift-requests`, body)),

  /** @type {(teamId: string, id: string) => Promise<ShiftRequest>} */
  acceptShiftRequest: (teamId, id) =>
    readBody(client.post(`/teams/${teamId}/shift-requests/${id}/accept`)),

  /** @type {(teamId: string, id: string) => Promise<ShiftRequest>} */
  approveShiftRequest: (teamId, id) =>
    readBody(client.post(`/teams/${teamId}/shift-requests/${id}/approve`)),

  /** @type {(teamId: string, id: string) => Promise<ShiftRequest>} */
  declineShiftRequest: (teamId, id) =>
    readBody(client.post(`/teams/${teamId}/shift-requests/${id}/decline`)),

  /** @type {(teamId: string, id: string) => Promise<ShiftRequest>} */
  withdrawShiftRequest: (teamId, id) =>
    readBody(client.post(`/teams/${teamId}/shift-requests/${id}/withdraw`)),
});

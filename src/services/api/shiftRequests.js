import { readBody } from './client';

/** @import { ShiftRequest, ShiftRequestApprovalBatch, ShiftRequestCreation, ShiftRequestOverview } from './schema' */

export const createShiftRequestsApi = (client) => ({
  /** @type {(teamId: string) => Promise<ShiftRequestOverview>} */
  listShiftRequests: (teamId) => readBody(client.get(`/teams/${teamId}/shift-requests`)),

  /** @type {(rosterId: string) => Promise<ShiftRequest[]>} */
  listLapsingShiftRequests: async (rosterId) =>
    (await readBody(client.get(`/rosters/${rosterId}/lapsing-shift-requests`))).shiftRequests,

  /** @type {(teamId: string, body: ShiftRequestCreation) => Promise<ShiftRequest>} */
  createShiftRequest: (teamId, body) =>
    readBody(client.post(`/teams/${teamId}/shift-requests`, body)),

  /** @type {(teamId: string, id: string) => Promise<ShiftRequest>} */
  acceptShiftRequest: (teamId, id) =>
    readBody(client.post(`/teams/${teamId}/shift-requests/${id}/accept`)),

  /** @type {(teamId: string, id: string) => Promise<ShiftRequest>} */
  reopenShiftRequest: (teamId, id) =>
    readBody(client.post(`/teams/${teamId}/shift-requests/${id}/reopen`)),

  /** @type {(teamId: string, body: ShiftRequestApprovalBatch) => Promise<ShiftRequest[]>} */
  approveShiftRequests: async (teamId, body) =>
    (await readBody(client.post(`/teams/${teamId}/shift-requests/approve`, body))).shiftRequests,

  /** @type {(teamId: string, id: string, expectedColleagueId?: string) => Promise<ShiftRequest>} */
  declineShiftRequest: (teamId, id, expectedColleagueId) =>
    readBody(
      client.post(`/teams/${teamId}/shift-requests/${id}/decline`, undefined, {
        params: { expectedColleagueId },
      }),
    ),

  /** @type {(teamId: string, id: string) => Promise<ShiftRequest>} */
  withdrawShiftRequest: (teamId, id) =>
    readBody(client.post(`/teams/${teamId}/shift-requests/${id}/withdraw`)),
});

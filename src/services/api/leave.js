import { ignoreNotFound, readBody } from './client';

/** @import { Leave, LeaveCreation, LeaveUpdate } from './schema' */

export const createLeaveApi = (client) => ({
  /** @type {(teamId: string) => Promise<Leave[]>} */
  listLeave: async (teamId) => (await readBody(client.get(`/teams/${teamId}/leave`))).leave,

  /** @type {(teamId: string, body: LeaveCreation) => Promise<Leave>} */
  createLeave: (teamId, body) => readBody(client.post(`/teams/${teamId}/leave`, body)),

  /** @type {(teamId: string, id: string, body: LeaveUpdate) => Promise<Leave>} */
  updateLeave: (teamId, id, body) => readBody(client.patch(`/teams/${teamId}/leave/${id}`, body)),

  /** @type {(teamId: string, id: string) => Promise<void>} */
  deleteLeave: (teamId, id) => ignoreNotFound(client.delete(`/teams/${teamId}/leave/${id}`)),
});

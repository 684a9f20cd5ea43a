import { createIdempotentConfig, ignoreNotFound, readBody } from './client';

/** @import { Leave, LeaveCreation, LeaveUpdate } from './schema' */

/** @typedef {{membershipId?: string, startDate?: string, endDate?: string}} LeaveFilter */

export const createLeaveApi = (client) => ({
  /** @type {(teamId: string, filter?: LeaveFilter) => Promise<Leave[]>} */
  listLeave: async (teamId, filter) =>
    (await readBody(client.get(`/teams/${teamId}/leave`, { params: filter }))).leave,

  /** @type {(teamId: string, body: LeaveCreation, idempotencyKey?: string) => Promise<Leave>} */
  createLeave: (teamId, body, idempotencyKey) =>
    readBody(client.post(`/teams/${teamId}/leave`, body, createIdempotentConfig(idempotencyKey))),

  /** @type {(teamId: string, id: string, body: LeaveUpdate) => Promise<Leave>} */
  updateLeave: (teamId, id, body) => readBody(client.patch(`/teams/${teamId}/leave/${id}`, body)),

  /** @type {(teamId: string, id: string) => Promise<void>} */
  deleteLeave: (teamId, id) => ignoreNotFound(client.delete(`/teams/${teamId}/leave/${id}`)),
});

import { ignoreNotFound, readBody } from './client';

/** @import { MemberPatternsUpdate, Pattern, PatternCreation, PatternUpdate } from './schema' */

export const createPatternsApi = (client) => ({
  /** @type {(teamId: string) => Promise<Pattern[]>} */
  listPatterns: async (teamId) =>
    (await readBody(client.get(`/teams/${teamId}/patterns`))).patterns,

  /** @type {(teamId: string, body: PatternCreation) => Promise<Pattern>} */
  createPattern: (teamId, body) => readBody(client.post(`/teams/${teamId}/patterns`, body)),

  /** @type {(teamId: string, id: string, body: PatternUpdate) => Promise<Pattern>} */
  updatePattern: (teamId, id, body) =>
    readBody(client.patch(`/teams/${teamId}/patterns/${id}`, body)),

  /** @type {(teamId: string, body: MemberPatternsUpdate) => Promise<void>} */
  updateMemberPatterns: (teamId, body) =>
    readBody(client.patch(`/teams/${teamId}/member-patterns`, body)),

  /** @type {(teamId: string, id: string) => Promise<void>} */
  deletePattern: (teamId, id) => ignoreNotFound(client.delete(`/teams/${teamId}/patterns/${id}`)),
});

import { ignoreNotFound, readBody } from './client';

/**
 * @import { Assignment, Colleague, Member } from './schema'
 * @import { MemberCreationBatch, MemberLink, MemberUpdate } from './schema'
 */

export const createMembersApi = (client) => ({
  /** @type {(teamId: string) => Promise<Colleague[]>} */
  listColleagues: async (teamId) =>
    (await readBody(client.get(`/teams/${teamId}/colleagues`))).colleagues,

  /** @type {(teamId: string) => Promise<Member[]>} */
  listMembers: async (teamId) => (await readBody(client.get(`/teams/${teamId}/members`))).members,

  /** @type {(teamId: string, body: MemberCreationBatch) => Promise<Member[]>} */
  createMembers: async (teamId, body) =>
    (await readBody(client.post(`/teams/${teamId}/members`, body))).members,

  /** @type {(teamId: string, id: string, body: MemberUpdate) => Promise<Member>} */
  updateMember: (teamId, id, body) =>
    readBody(client.patch(`/teams/${teamId}/members/${id}`, body)),

  /** @type {(teamId: string, id: string) => Promise<void>} */
  removeMember: (teamId, id) => readBody(client.delete(`/teams/${teamId}/members/${id}`)),

  /** @type {(teamId: string, id: string) => Promise<void>} */
  deleteMember: (teamId, id) =>
    ignoreNotFound(client.delete(`/teams/${teamId}/members/${id}/entry`)),

  /** @type {(teamId: string, id: string) => Promise<Member>} */
  restoreMember: (teamId, id) => readBody(client.post(`/teams/${teamId}/members/${id}/restore`)),

  /** @type {(teamId: string, id: string, body: MemberLink) => Promise<Member>} */
  linkMember: (teamId, id, body) =>
    readBody(client.post(`/teams/${teamId}/members/${id}/link`, body)),

  /** @type {(teamId: string, id: string) => Promise<Member>} */
  unlinkMember: (teamId, id) => readBody(client.delete(`/teams/${teamId}/members/${id}/link`)),

  /** @type {(teamId: string, id: string, startDate: string, endDate: string) => Promise<Assignment[]>} */
  listMemberAssignments: async (teamId, id, startDate, endDate) =>
    (
      await readBody(
        client.get(`/teams/${teamId}/members/${id}/assignments`, {
          params: { startDate, endDate },
        }),
      )
    ).assignments,
});

import { ignoreNotFound, readBody } from './client';

/** @import { JoinRequest, Receipt, Team, TeamCreation, TeamDetail, TeamUpdate } from './schema' */

export const createTeamsApi = (client) => ({
  /** @type {() => Promise<Team[]>} */
  listTeams: async () => (await readBody(client.get('/teams'))).teams,

  /** @type {(body: TeamCreation) => Promise<TeamDetail>} */
  createTeam: (body) => readBody(client.post('/teams', body)),

  /** @type {(body: JoinRequest) => Promise<Team>} */
  joinTeam: (body) => readBody(client.post('/teams/join', body)),

  /** @type {(teamId: string) => Promise<TeamDetail>} */
  getTeam: (teamId) => readBody(client.get(`/teams/${teamId}`)),

  /** @type {(teamId: string, body: TeamUpdate) => Promise<TeamDetail>} */
  updateTeam: (teamId, body) => readBody(client.patch(`/teams/${teamId}`, body)),

  /** @type {(teamId: string) => Promise<void>} */
  deleteTeam: (teamId) => ignoreNotFound(client.delete(`/teams/${teamId}`)),

  /** @type {(teamId: string) => Promise<void>} */
  leaveTeam: (teamId) => ignoreNotFound(client.delete(`/teams/${teamId}/membership`)),

  /** @type {(teamId: string) => Promise<TeamDetail>} */
  regenerateInviteCode: (teamId) => readBody(client.post(`/teams/${teamId}/invite-code`)),

  /** @type {(teamId: string, body: Receipt) => Promise<TeamDetail>} */
  submitReceipt: (teamId, body) => readBody(client.post(`/teams/${teamId}/receipts`, body)),

  /** @type {(body: Receipt) => Promise<void>} */
  submitRenewal: (body) => readBody(client.post('/subscription-renewals', body)),
});

import { ignoreNotFound, readBody } from './client';

/** @import { Skill, SkillCreation, SkillCreationBatch, SkillOrder, SkillUpdate } from './schema' */

export const createSkillsApi = (client) => ({
  /** @type {(teamId: string) => Promise<Skill[]>} */
  listSkills: async (teamId) => (await readBody(client.get(`/teams/${teamId}/skills`))).skills,

  /** @type {(teamId: string, body: SkillCreation) => Promise<Skill>} */
  createSkill: (teamId, body) => readBody(client.post(`/teams/${teamId}/skills`, body)),

  /** @type {(teamId: string, body: SkillCreationBatch) => Promise<Skill[]>} */
  createSkills: async (teamId, body) =>
    (await readBody(client.post(`/teams/${teamId}/skills/batch`, body))).skills,

  /** @type {(teamId: string, id: string, body: SkillUpdate) => Promise<Skill>} */
  updateSkill: (teamId, id, body) => readBody(client.patch(`/teams/${teamId}/skills/${id}`, body)),

  /** @type {(teamId: string, body: SkillOrder) => Promise<void>} */
  updateSkillOrder: (teamId, body) => readBody(client.put(`/teams/${teamId}/skill-order`, body)),

  /** @type {(teamId: string, id: string) => Promise<void>} */
  deleteSkill: (teamId, id) => ignoreNotFound(client.delete(`/teams/${teamId}/skills/${id}`)),
});

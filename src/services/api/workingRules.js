import { readBody } from './client';

/** @import { WorkingRules, WorkingRulesUpdate } from './schema' */

export const createWorkingRulesApi = (client) => ({
  /** @type {(teamId: string, body: WorkingRulesUpdate) => Promise<WorkingRules>} */
  updateWorkingRules: (teamId, body) => readBody(client.patch(`/teams/${teamId}/rules`, body)),
});

import { useApiMutation } from '../api/useApiMutation';
import { useTeamQuery } from '../api/queries';

// Published rosters are read with the present skills, and a change can lapse a claim.
const SKILL_RESOURCES = ['skills', 'members', 'latestPublications', 'shiftRequests'];

/** The skills, in the team's order. */
export function useSkills() {
  return useTeamQuery('skills', (api, teamId) => api.listSkills(teamId));
}

/** `mutate({ name, membershipIds })` */
export function useCreateSkill() {
  return useApiMutation({
    request: ({ api, teamId, getClientId }, body) =>
      api.createSkill(teamId, { id: getClientId('skill'), ...body }),
    invalidates: SKILL_RESOURCES,
  });
}

/** `mutate([name, ...])`. The result has a skill for each name: the existing one, or else a new one. */
export function useCreateSkills() {
  return useApiMutation({
    request: ({ api, teamId }, names) => api.createSkills(teamId, { names }),
    invalidates: ['skills'],
  });
}

/** `mutate({ id, name, addedMembershipIds, removedMembershipIds, expected })` */
export function useUpdateSkill() {
  return useApiMutation({
    request: ({ api, teamId }, { id, ...body }) => api.updateSkill(teamId, id, body),
    invalidates: SKILL_RESOURCES,
  });
}

/** `mutate({ skillIds, expected })` */
export function useUpdateSkillOrder() {
  return useApiMutation({
    request: ({ api, teamId }, body) => api.updateSkillOrder(teamId, body),
    invalidates: ['skills', 'latestPublications'],
  });
}

/** `mutate(id)` */
export function useDeleteSkill() {
  return useApiMutation({
    request: ({ api, teamId }, id) => api.deleteSkill(teamId, id),
    invalidates: [...SKILL_RESOURCES, 'shiftTypes'],
  });
}

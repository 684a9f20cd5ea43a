import { useApiMutation } from '../api/useApiMutation';

/** `mutate({ ...changedRules, expected })`. The rules are read as `rules` of the team. */
export function useUpdateWorkingRules() {
  return useApiMutation({
    request: ({ api, teamId }, { expected, ...rules }) =>
      api.updateWorkingRules(teamId, { rules, expected }),
    invalidates: ['teams', 'team'],
  });
}

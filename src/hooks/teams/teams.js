import { getQueryKey } from '../../services/queryClient';
import { useServices } from '../../services/ServicesContext';
import { getTeamsQuery } from '../../services/sharedQueries';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery, useTeamQuery } from '../api/queries';
import { ROSTER_RESOURCES } from '../roster/rosters';

/** The user's teams. Available offline. */
export function useTeams() {
  const { api } = useServices();
  return useApiQuery(getTeamsQuery(api));
}

/** The selected team with, for a manager, its invite code, quota, currency and budget. Not available offline. */
export function useTeam() {
  return useTeamQuery('team', (api, teamId) => api.getTeam(teamId));
}

/** `mutate({ name, timeZone })` */
export function useCreateTeam() {
  const { queryClient } = useServices();
  return useApiMutation({
    request: ({ api, getClientId }, body) => api.createTeam({ id: getClientId('team'), ...body }),
    applyResult: (team) => addCachedTeam(queryClient, team),
    invalidates: ['teams'],
  });
}

/** `mutate({ code })` */
export function useJoinTeam() {
  const { queryClient } = useServices();
  return useApiMutation({
    request: ({ api }, body) => api.joinTeam(body),
    applyResult: (team) => addCachedTeam(queryClient, team),
    invalidates: ['teams'],
  });
}

/** `mutate({ id, ...changedFields, expected })` */
export function useUpdateTeam() {
  return useApiMutation({
    request: ({ api }, { id, ...body }) => api.updateTeam(id, body),
    // A new currency can change the unit of the members' rates.
    invalidates: ['teams', 'team', 'members', ...ROSTER_RESOURCES],
  });
}

export function useDeleteTeam() {
  const { queryClient } = useServices();
  return useApiMutation({
    request: ({ api, teamId }) => api.deleteTeam(teamId),
    applyResult: (_, { teamId }) => removeCachedTeam(queryClient, teamId),
    invalidates: ['teams', 'notifications'],
  });
}

export function useLeaveTeam() {
  const { queryClient } = useServices();
  return useApiMutation({
    request: ({ api, teamId }) => api.leaveTeam(teamId),
    applyResult: (_, { teamId }) => removeCachedTeam(queryClient, teamId),
    invalidates: ['teams', 'notifications'],
  });
}

export function useRegenerateInviteCode() {
  return useApiMutation({
    request: ({ api, teamId }) => api.regenerateInviteCode(teamId),
    invalidates: ['team'],
  });
}

/** The list is stored on the device, so it must not receive the fields for managers only. */
function addCachedTeam(queryClient, { inviteCode, quota, currency, weeklyBudget, ...team }) {
  queryClient.setQueryData(getQueryKey('teams'), (teams = []) =>
    teams.some(({ id }) => id === team.id) ? teams : [...teams, team],
  );
}

function removeCachedTeam(queryClient, teamId) {
  queryClient.setQueryData(getQueryKey('teams'), (teams) =>
    teams.filter(({ id }) => id !== teamId),
  );
}

import { getQueryKey, invalidateResources } from '../../services/queryClient';
import { useServices } from '../../services/ServicesContext';
import { useSelectedTeamId } from '../../stores/selectedTeamStore';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery, useTeamQuery } from '../api/queries';
import { PUBLISH_RESOURCES } from '../review/publications';

const EMPTY_SETUP = { shiftTypes: [], skillIds: [], excludedShiftTypeIds: [], excludedDates: [] };

const selectRequests = (overview) => overview.shiftRequests;
const selectShiftTypes = (overview) => overview.shiftTypes;
const selectSetup = ({ shiftRequests, ...setup }) => ({ ...EMPTY_SETUP, ...setup });

function useOverview(select) {
  const { api } = useServices();
  const teamId = useSelectedTeamId();
  return useApiQuery({
    queryKey: getQueryKey('shiftRequests', { teamId }),
    queryFn: () => api.listShiftRequests(teamId),
    select,
    enabled: Boolean(teamId),
  });
}

/** Pending and recently closed requests. */
export function useShiftRequests() {
  return useOverview(selectRequests);
}

/** The shift types as Setup has them now, for any member. */
export function useCurrentShiftTypes() {
  return useOverview(selectShiftTypes);
}

/** The current shift types, the user's skills, and what they cannot work. Empty while loading. */
export function useRequestSetup() {
  return useOverview(selectSetup).data ?? EMPTY_SETUP;
}

/** The requests that publishing a roster's working copy would lapse. For managers. */
export function useLapsingShiftRequests(rosterId) {
  return useTeamQuery('rosterChanges', (api) => api.listLapsingShiftRequests(rosterId), {
    rosterId,
    subject: 'shiftRequests',
  });
}

/** `mutate({ kind, date, shiftTypeId, colleagueId?, swapDate? })` */
export function useCreateShiftRequest() {
  return useApiMutation({
    request: ({ api, teamId, getClientId }, body) =>
      api.createShiftRequest(teamId, { id: getClientId(), ...body }),
    invalidates: ['shiftRequests', 'latestPublications'],
  });
}

/** `mutate(id)` */
export function useAcceptShiftRequest() {
  return useApiMutation({
    request: ({ api, teamId }, id) => api.acceptShiftRequest(teamId, id),
    invalidates: ['shiftRequests'],
  });
}

/** `mutate(id)` */
export function useReopenShiftRequest() {
  return useApiMutation({
    request: ({ api, teamId }, id) => api.reopenShiftRequest(teamId, id),
    invalidates: ['shiftRequests'],
  });
}

/** `mutate(requests)`, with the requests as the manager saw them. */
export function useApproveShiftRequests() {
  const { queryClient } = useServices();
  return useApiMutation({
    request: ({ api, teamId }, requests) =>
      api.approveShiftRequests(teamId, {
        approvals: requests.map(({ id, colleague }) => ({
          id,
          expectedColleagueId: colleague?.id,
        })),
      }),
    // Requests load first: a new roster would change the notes, and so the height, of unanswered cards.
    applyResult: () => invalidateResources(queryClient, ['shiftRequests']),
    invalidates: PUBLISH_RESOURCES,
  });
}

/** `mutate(request)`, with the request as the user saw it. */
export function useDeclineShiftRequest() {
  return useApiMutation({
    request: ({ api, teamId }, { id, colleague }) =>
      api.declineShiftRequest(teamId, id, colleague?.id),
    invalidates: ['shiftRequests'],
  });
}

/** `mutate(id)` */
export function useWithdrawShiftRequest() {
  return useApiMutation({
    request: ({ api, teamId }, id) => api.withdrawShiftRequest(teamId, id),
    invalidates: ['shiftRequests'],
  });
}

import { useApiMutation } from '../api/useApiMutation';
import { useTeamQuery } from '../api/queries';
import { ROSTER_RESOURCES } from '../roster/rosters';

/** Pending and recently closed requests, newest first. */
export function useShiftRequests() {
  return useTeamQuery('shiftRequests', (api, teamId) => api.listShiftRequests(teamId));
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
export function useApproveShiftRequest() {
  return useApiMutation({
    request: ({ api, teamId }, id) => api.approveShiftRequest(teamId, id),
    invalidates: ['shiftRequests', ...ROSTER_RESOURCES],
  });
}

/** `mutate(id)` */
export function useDeclineShiftRequest() {
  return useApiMutation({
    request: ({ api, teamId }, id) => api.declineShiftRequest(teamId, id),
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

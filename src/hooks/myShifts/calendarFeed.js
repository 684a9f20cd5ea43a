import { useApiMutation } from '../api/useApiMutation';

/** `onSuccess` receives `{ url }`. The address is a secret, so it is never cached. */
export function useCreateCalendarFeed() {
  return useApiMutation({ request: ({ api, teamId }) => api.createCalendarFeed(teamId) });
}

export function useRevokeCalendarFeed() {
  return useApiMutation({ request: ({ api, teamId }) => api.revokeCalendarFeed(teamId) });
}

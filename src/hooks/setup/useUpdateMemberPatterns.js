import { useApiMutation } from '../api/useApiMutation';

/**
 * `mutate({ [membershipId]: patternId })`, where null takes the pattern away. The API writes one
 * member a request. Each is idempotent, so after a failure part-way Retry sends them all again.
 */
export function useUpdateMemberPatterns() {
  return useApiMutation({
    async request({ api, teamId }, patternIdsByMemberId) {
      for (const [id, patternId] of Object.entries(patternIdsByMemberId)) {
        await api.updateMember(teamId, id, { patternId, patternOffsetDays: 0 });
      }
    },
    invalidates: ['members'],
  });
}

// The API writes one shift type a request. Each request is idempotent, so after a failure part-way
// Retry sends the whole list again.
import { useApiMutation } from '../api/useApiMutation';

/** `mutate([fields, ...])` */
export function useCreateShiftTypes() {
  return useApiMutation({
    async request({ api, teamId, getClientId }, creations) {
      for (const body of creations) {
        await api.createShiftType(teamId, { id: getClientId(body.name), ...body });
      }
    },
    invalidates: ['shiftTypes'],
  });
}

/** `mutate({ [shiftTypeId]: requiredCounts })` */
export function useUpdateRequiredCounts() {
  return useApiMutation({
    async request({ api, teamId }, countsByShiftTypeId) {
      for (const [id, requiredCounts] of Object.entries(countsByShiftTypeId)) {
        await api.updateShiftType(teamId, id, { requiredCounts });
      }
    },
    invalidates: ['shiftTypes'],
  });
}

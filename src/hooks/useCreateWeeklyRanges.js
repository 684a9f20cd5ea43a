import { useRef } from 'react';

import { useApiMutation } from './useApiMutation';

/**
 * `mutate({ weekdays, ...fields })` creates the same availability range on each weekday. A weekday
 * keeps its id until all are saved, so saving an edited form after a failure duplicates nothing.
 */
export function useCreateWeeklyRanges() {
  const idsByWeekday = useRef({});

  async function request({ api, teamId, getClientId }, { weekdays, ...fields }) {
    for (const weekday of weekdays) {
      const id = (idsByWeekday.current[weekday] ??= getClientId(weekday));
      await api.createAvailability(teamId, { id, weekday, ...fields });
    }
    idsByWeekday.current = {};
  }

  return useApiMutation({ request, invalidates: ['availability'] });
}

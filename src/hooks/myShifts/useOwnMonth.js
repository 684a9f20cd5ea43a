import { useQueries } from '@tanstack/react-query';
import { useCallback } from 'react';

import { buildOwnCalendar, findEarlierRange } from '../../scheduling/publications/ownCalendar';
import { getQueryKey } from '../../services/queryClient';
import { useServices } from '../../services/ServicesContext';
import { listMonthDates } from '../../utils/time/months';

function getEarlierShiftsQuery(api, { id: teamId, membershipId }, range) {
  const filter = { ...range, membershipId };
  return {
    queryKey: getQueryKey('earlierShifts', { teamId, ...filter }),
    async queryFn() {
      const [{ shiftGroups }, leave] = await Promise.all([
        api.listPublishedShifts(teamId, filter),
        api.listLeave(teamId, filter),
      ]);
      return { shiftGroups, leave };
    },
  };
}

/**
 * The result of `buildOwnCalendar` for a `YYYY-MM` month. Rosters that have ended are not stored on the
 * phone, so it omits their days while there are `incompleteQueries`.
 */
export function useOwnMonth(teams, month) {
  const { api } = useServices();
  return useQueries({
    queries: teams.flatMap(({ team, publications }) => {
      const range = findEarlierRange(publications, listMonthDates(month));
      return range ? getEarlierShiftsQuery(api, team, range) : [];
    }),
    combine: useCallback(
      (queries) => ({
        ...buildOwnCalendar(
          teams,
          queries.flatMap(({ data }) => data ?? []),
          listMonthDates(month),
        ),
        incompleteQueries: queries.filter(({ data }) => !data),
      }),
      [teams, month],
    ),
  });
}

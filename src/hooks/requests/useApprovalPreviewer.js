import { useMemo } from 'react';

import { createApprovalPreviewer } from '../../scheduling/requests/requestApproval';
import { useLatestPublications } from '../review/publications';
import { useRosterHistory } from '../roster/rosters';
import { useRosterContext } from '../roster/useRosterContext';
import { useTeam } from '../teams/teams';

/** Loads what a manager needs to approve requests of a roster. `previewApproval` is null until then. */
export function useApprovalPreviewer(rosterId) {
  const { context, queries } = useRosterContext(rosterId);
  // As in Review, a history that fails to load is left out.
  const { data: history, isFetched: isHistorySettled } = useRosterHistory(rosterId);
  const { data: publications } = useLatestPublications();
  const teamQuery = useTeam();
  const quota = teamQuery.data?.quota;
  const snapshot = publications?.find((publication) => publication.rosterId === rosterId)?.snapshot;
  const isLoaded = Boolean(context && snapshot && quota && isHistorySettled);
  const previewApproval = useMemo(
    () => (isLoaded ? createApprovalPreviewer(context, snapshot.assignments, history) : null),
    [isLoaded, context, snapshot, history],
  );
  return { context, quota, previewApproval, queries: [...queries, teamQuery] };
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryRefreshControl, Screen } from '../../components/common';
import { PublishBar } from '../../components/review/PublishBar';
import { ReviewList } from '../../components/review/ReviewList';
import { ReviewSkeleton } from '../../components/review/ReviewSkeleton';
import { useLapsingShiftRequests } from '../../hooks/requests/shiftRequests';
import { useRosterContext } from '../../hooks/roster/useRosterContext';
import { useRosterChanges, useRosterHistory } from '../../hooks/roster/rosters';
import { useTeam } from '../../hooks/teams/teams';
import { countGaps } from '../../scheduling/cover/cover';
import { reviewRoster } from '../../scheduling/fairness/review';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';

export function ReviewScreen({ navigation, route }) {
  const { rosterId } = route.params;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { context, queries: contextQueries } = useRosterContext(rosterId);
  const historyQuery = useRosterHistory(rosterId);
  const changesQuery = useRosterChanges(rosterId);
  const lapsingRequestsQuery = useLapsingShiftRequests(rosterId);
  const teamQuery = useTeam();
  const requiredQueries = [...contextQueries, changesQuery, lapsingRequestsQuery, teamQuery];
  const queries = [...requiredQueries, historyQuery];
  const { data: history, isFetched: isHistorySettled } = historyQuery;
  const quota = teamQuery.data?.quota;
  const review = useMemo(
    () => context && isHistorySettled && reviewRoster(context, history),
    [context, history, isHistorySettled],
  );

  function handleOpenCell(cell) {
    navigation.popTo('Main', { screen: 'RosterTab', params: { rosterId, ...cell } });
  }

  function handlePublished({ id: publicationId, version, pushFailed }) {
    haptics.playSuccess();
    if (!pushFailed) showToast({ type: 'success', message: t('review.publish.done', { version }) });
    navigation.replace('Acknowledgments', { publicationId, pushFailed });
  }

  function handleOpenAcknowledgments() {
    navigation.replace('Acknowledgments', { publicationId: context.roster.publicationId });
  }

  return (
    <Screen
      title={t('review.title')}
      // Publishing does not depend on the history, so its failure does not block the screen.
      queries={isHistorySettled ? requiredQueries : queries}
      skeleton={<ReviewSkeleton />}
      scrollable={false}
      footer={
        review &&
        quota && (
          <PublishBar
            roster={context.roster}
            quota={quota}
            shiftCount={context.assignments.length}
            blockingCount={review.blockingConflicts.length}
            gapCount={countGaps(review.gaps)}
            onPublished={handlePublished}
            onOpenAcknowledgments={handleOpenAcknowledgments}
          />
        )
      }
    >
      {() => (
        <ReviewList
          context={context}
          review={review}
          changes={changesQuery.data}
          lapsingRequests={lapsingRequestsQuery.data}
          historyQuery={historyQuery}
          refreshControl={<QueryRefreshControl queries={queries} />}
          onOpenCell={handleOpenCell}
          onOpenMember={(membershipId) => navigation.navigate('StaffDetail', { membershipId })}
        />
      )}
    </Screen>
  );
}

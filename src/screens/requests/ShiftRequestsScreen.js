import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { CollapsibleList, EmptyState, Screen, SectionHeader } from '../../components/common';
import { OpenShiftList } from '../../components/requests/OpenShiftList';
import { RequestCard } from '../../components/requests/RequestCard';
import { useLatestPublications } from '../../hooks/review/publications';
import { useClaimableShifts } from '../../hooks/requests/requestOptions';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useShiftRequests } from '../../hooks/requests/shiftRequests';
import { groupRequestsByCategory } from '../../scheduling/requests/shiftRequests';

/** In display order: what the user must act on comes first. */
const PENDING_CATEGORIES = [
  'toAnswer',
  'toApprove',
  'toPublish',
  'own',
  'offered',
  'betweenColleagues',
];

export function ShiftRequestsScreen() {
  const { t } = useTranslation();
  const team = useSelectedTeam();
  const requestsQuery = useShiftRequests();
  const publicationsQuery = useLatestPublications();
  const claimableShifts = useClaimableShifts();
  const requestsByCategory = groupRequestsByCategory(requestsQuery.data ?? [], team);

  function renderSection(category) {
    const requests = requestsByCategory.get(category);
    if (!requests) return null;
    return (
      <Fragment key={category}>
        <SectionHeader
          title={t(`requests.sections.${category}`)}
          detail={String(requests.length)}
        />
        <CollapsibleList
          items={requests}
          getKey={({ id }) => id}
          renderItem={(request) => (
            <RequestCard request={request} publications={publicationsQuery.data} />
          )}
        />
      </Fragment>
    );
  }

  return (
    <Screen title={t('requests.title')} queries={[requestsQuery, publicationsQuery]}>
      {requestsByCategory.size === 0 && claimableShifts.length === 0 && (
        <EmptyState
          icon="swap-horizontal"
          title={t('requests.empty.title')}
          message={t(`requests.empty.${team.role}`)}
        />
      )}
      {PENDING_CATEGORIES.map(renderSection)}
      <OpenShiftList shifts={claimableShifts} />
      {renderSection('closed')}
    </Screen>
  );
}

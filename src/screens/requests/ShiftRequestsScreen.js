import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components/common';
import { ApprovalList } from '../../components/requests/ApprovalList';
import { OpenShiftList } from '../../components/requests/OpenShiftList';
import { RequestList } from '../../components/requests/RequestList';
import { useClaimableShifts } from '../../hooks/requests/requestOptions';
import { useShiftRequests } from '../../hooks/requests/shiftRequests';
import { useRequestEntries } from '../../hooks/requests/useRequestEntries';
import { useLatestPublications } from '../../hooks/review/publications';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';

export function ShiftRequestsScreen() {
  const { t } = useTranslation();
  const { role } = useSelectedTeam();
  const requestsQuery = useShiftRequests();
  const publicationsQuery = useLatestPublications();
  const claimableShifts = useClaimableShifts();
  const entriesByCategory = useRequestEntries(requestsQuery.data);

  return (
    <Screen title={t('requests.title')} queries={[requestsQuery, publicationsQuery]}>
      {entriesByCategory.size === 0 && claimableShifts.length === 0 && (
        <EmptyState
          icon="swap-horizontal"
          title={t('requests.empty.title')}
          message={t(`requests.empty.${role}`)}
        />
      )}
      <RequestList entries={entriesByCategory.get('toAnswer')} />
      <ApprovalList entries={entriesByCategory.get('toApprove')} />
      <RequestList entries={entriesByCategory.get('offered')} />
      {/* A claim adds a card to the user's own requests, which must not move the Claim buttons. */}
      <OpenShiftList shifts={claimableShifts} />
      <RequestList entries={entriesByCategory.get('own')} />
      <RequestList entries={entriesByCategory.get('betweenColleagues')} />
      <RequestList entries={entriesByCategory.get('closed')} />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components/common';
import { InboxSection } from '../../components/inbox/InboxSection';
import { JoinerCard } from '../../components/inbox/JoinerCard';
import { LeaveRequestCard } from '../../components/leave/LeaveRequestCard';
import { ApprovalList } from '../../components/requests/ApprovalList';
import { OpenShiftList } from '../../components/requests/OpenShiftList';
import { RequestList } from '../../components/requests/RequestList';
import { useCurrentLeave } from '../../hooks/availability/leave';
import { useClaimableShifts } from '../../hooks/requests/requestOptions';
import { useShiftRequests } from '../../hooks/requests/shiftRequests';
import { useRequestEntries } from '../../hooks/requests/useRequestEntries';
import { useLatestPublications } from '../../hooks/review/publications';
import { useMembers } from '../../hooks/staff/members';
import { useLinkSuggestions } from '../../hooks/staff/useLinkSuggestions';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useRetainedItems } from '../../hooks/ui/useRetainedItems';
import { listLeaveRequests } from '../../scheduling/availability/leaveFacts';

/** The shift requests of either role. `otherSections` follow those that need the user's answer. */
function RequestsFrame({ title, emptyState, otherQueries = [], otherSections }) {
  const requestsQuery = useShiftRequests();
  const publicationsQuery = useLatestPublications();
  const claimableShifts = useClaimableShifts();
  const entriesByCategory = useRequestEntries(requestsQuery.data);
  const isEmpty = entriesByCategory.size === 0 && claimableShifts.length === 0 && !otherSections;

  return (
    <Screen title={title} queries={[requestsQuery, publicationsQuery, ...otherQueries]}>
      {isEmpty && emptyState}
      <RequestList entries={entriesByCategory.get('toAnswer')} />
      <ApprovalList entries={entriesByCategory.get('toApprove')} />
      {otherSections}
      <RequestList entries={entriesByCategory.get('offered')} />
      {/* A claim adds a card to the user's own requests, which must not move the Claim buttons. */}
      <OpenShiftList shifts={claimableShifts} />
      <RequestList entries={entriesByCategory.get('own')} />
      <RequestList entries={entriesByCategory.get('betweenColleagues')} />
      <RequestList entries={entriesByCategory.get('closed')} />
    </Screen>
  );
}

/** The leave requests of `firstMembershipId` come first, so that a long list does not fold them away. */
function ManagerRequests({ firstMembershipId }) {
  const { t } = useTranslation();
  const leaveQuery = useCurrentLeave();
  const membersQuery = useMembers();
  const members = membersQuery.data ?? [];
  const { suggestions, isDismissed, dismissSuggestion } = useLinkSuggestions(membersQuery.data);
  const joiners = useRetainedItems(suggestions);
  const getRank = ({ membershipId }) => (membershipId === firstMembershipId ? 0 : 1);
  const pendingLeave = listLeaveRequests(leaveQuery.data ?? [], members).sort(
    (first, second) => getRank(first) - getRank(second),
  );
  // A link deletes the joiner's membership, to which an answered request can still refer.
  const leaveRequests = useRetainedItems(pendingLeave).filter(({ membershipId }) =>
    members.some(({ id }) => id === membershipId),
  );

  const otherSections = leaveRequests.length + joiners.length > 0 && (
    <>
      {/* Joiners come first: until one is linked, their leave card cannot see their shifts. */}
      <InboxSection
        title={t('inbox.joiners')}
        items={joiners}
        renderItem={(suggestion) => (
          <JoinerCard
            suggestion={suggestion}
            isDismissed={isDismissed(suggestion)}
            onDismiss={() => dismissSuggestion(suggestion.id)}
          />
        )}
      />
      <InboxSection
        title={t('availability.sections.leave')}
        items={leaveRequests}
        renderItem={(entry) => <LeaveRequestCard entry={entry} />}
      />
    </>
  );

  return (
    <RequestsFrame
      title={t('inbox.title')}
      emptyState={
        <EmptyState
          icon="inbox-outline"
          title={t('inbox.emptyTitle')}
          message={t('inbox.emptyMessage')}
        />
      }
      otherQueries={[leaveQuery, membersQuery]}
      otherSections={otherSections}
    />
  );
}

/** A manager's inbox of shift requests, leave requests and joiners. Staff have only shift requests. */
export function RequestsScreen({ route }) {
  const { t } = useTranslation();
  if (useSelectedTeam().role === 'manager') {
    return <ManagerRequests firstMembershipId={route.params?.membershipId} />;
  }
  return (
    <RequestsFrame
      title={t('requests.title')}
      emptyState={
        <EmptyState
          icon="swap-horizontal"
          title={t('requests.empty.title')}
          message={t('requests.empty.message')}
        />
      }
    />
  );
}

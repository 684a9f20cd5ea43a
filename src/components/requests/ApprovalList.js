import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApprovalPreviewer } from '../../hooks/requests/useApprovalPreviewer';
import { groupEntriesIntoCards } from '../../scheduling/requests/requestEntries';
import { groupBy } from '../../utils/collections';
import { formatDateRange } from '../../utils/format/formatDates';
import { Button, CollapsibleList, SectionHeader } from '../common';
import { ApprovalActions } from './ApprovalActions';
import { ApprovalSheet } from './ApprovalSheet';
import { CompetingClaimsCard } from './CompetingClaimsCard';
import { RequestCard } from './RequestCard';

function RosterApprovals({ rosterId, entries, showsDates }) {
  const { t } = useTranslation();
  const previewer = useApprovalPreviewer(rosterId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const roster = previewer.context?.roster;
  const pendingCount = entries.filter(({ outcome }) => !outcome).length;
  const titleParts = [
    t('requests.sections.toApprove'),
    showsDates && roster && formatDateRange(roster.startDate, roster.endDate),
  ];

  function renderCard(cardEntries) {
    if (cardEntries.length > 1) {
      return <CompetingClaimsCard entries={cardEntries} previewer={previewer} />;
    }
    const [{ request, outcome }] = cardEntries;
    return (
      <RequestCard request={request} outcome={outcome}>
        <ApprovalActions request={request} previewer={previewer} />
      </RequestCard>
    );
  }

  return (
    <>
      <SectionHeader
        title={titleParts.filter(Boolean).join(' · ')}
        detail={pendingCount === 1 && String(pendingCount)}
        action={
          pendingCount > 1 && (
            <Button
              mode="text"
              compact
              requiresConnection
              disabled={!previewer.previewApproval}
              onPress={() => setIsSheetOpen(true)}
            >
              {t('requests.batch.title')}
            </Button>
          )
        }
      />
      <CollapsibleList
        items={groupEntriesIntoCards(entries)}
        getKey={([{ id }]) => id}
        renderItem={renderCard}
      />
      {isSheetOpen && previewer.previewApproval && (
        <ApprovalSheet
          entries={entries}
          previewer={previewer}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** A manager's `entries` to approve. Each roster has its own section, as it has its own versions. */
export function ApprovalList({ entries = [] }) {
  const entriesByRosterId = groupBy(entries, ({ request }) => request.rosterId);
  return [...entriesByRosterId].map(([rosterId, rosterEntries]) => (
    <RosterApprovals
      key={rosterId}
      rosterId={rosterId}
      entries={rosterEntries}
      showsDates={entriesByRosterId.size > 1}
    />
  ));
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountButton } from '../../components/account/AccountButton';
import { IconButton, QueryRefreshControl, Screen } from '../../components/common';
import { NoPublishedRoster } from '../../components/myShifts/NoPublishedRoster';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { PublishedRosterView } from '../../components/roster/PublishedRosterView';
import { RosterSkeleton } from '../../components/roster/RosterSkeleton';
import { ShareRosterSheet } from '../../components/share/ShareRosterSheet';
import { useLatestPublications } from '../../hooks/review/publications';
import { useRosterWeek } from '../../hooks/roster/useRosterWeek';
import { useShiftText } from '../../hooks/myShifts/useShiftText';

function PublishedRoster({ publicationsQuery }) {
  const { t } = useTranslation();
  const { describeFetchTime } = useShiftText();
  const [isSharing, setIsSharing] = useState(false);
  const { data: publications, dataUpdatedAt } = publicationsQuery;
  const week = useRosterWeek(publications.map(({ snapshot }) => snapshot));
  const publication = publications.find(({ snapshot }) => snapshot === week.roster);
  const fetchTime = describeFetchTime(dataUpdatedAt, week.roster.timeZone);

  return (
    <Screen
      leading={<AccountButton />}
      actions={
        <>
          <IconButton
            icon="share-variant"
            label={t('share.title')}
            onPress={() => setIsSharing(true)}
          />
          <NotificationBell />
        </>
      }
      scrollable={false}
      offlineMessage={t('myShifts.rosterOffline', { fetchTime })}
    >
      <PublishedRosterView
        week={week}
        publication={publication}
        refreshControl={<QueryRefreshControl queries={[publicationsQuery]} />}
      />
      {isSharing && (
        <ShareRosterSheet publication={publication} onDismiss={() => setIsSharing(false)} />
      )}
    </Screen>
  );
}

/** The staff's Roster tab: the latest version of each current roster. */
export function PublishedRosterScreen() {
  const publicationsQuery = useLatestPublications();
  if (publicationsQuery.data?.length > 0) {
    return <PublishedRoster publicationsQuery={publicationsQuery} />;
  }

  return (
    <Screen
      leading={<AccountButton />}
      actions={<NotificationBell />}
      queries={[publicationsQuery]}
      skeleton={<RosterSkeleton />}
    >
      <NoPublishedRoster />
    </Screen>
  );
}

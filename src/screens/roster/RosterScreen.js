import { QueryState, Screen } from '../../components/common';
import { RosterSkeleton } from '../../components/roster/RosterSkeleton';
import { FirstRoster } from '../../components/rosterEditor/FirstRoster';
import { OfflineRoster } from '../../components/rosterEditor/OfflineRoster';
import { RosterEditor } from '../../components/rosterEditor/RosterEditor';
import { UnsavedEditsNotice } from '../../components/rosterEditor/unsavedEdits/UnsavedEditsNotice';
import { useIsOffline } from '../../hooks/api/useIsOffline';
import { useLatestPublications } from '../../hooks/review/publications';
import { useRosterList } from '../../hooks/roster/rosters';

/** The manager's Roster tab. */
export function RosterScreen({ route }) {
  const isOffline = useIsOffline();
  const rosterList = useRosterList();
  const rostersQuery = rosterList.query;
  const { data: publications = [] } = useLatestPublications();
  const rosters = rostersQuery.data;

  if (rosters?.length > 0) {
    return (
      <RosterEditor rosterList={rosterList} publications={publications} target={route.params} />
    );
  }
  if (rosters) return <FirstRoster />;
  if (isOffline && publications.length > 0) return <OfflineRoster publications={publications} />;
  return (
    <Screen surface>
      <UnsavedEditsNotice />
      <QueryState queries={[rostersQuery]} skeleton={<RosterSkeleton />} />
    </Screen>
  );
}

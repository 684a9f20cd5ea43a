import { QueryState, Screen } from '../../components/common';
import { RosterSkeleton } from '../../components/roster/RosterSkeleton';
import { FirstRoster } from '../../components/rosterEditor/FirstRoster';
import { OfflineRoster } from '../../components/rosterEditor/OfflineRoster';
import { RosterEditor } from '../../components/rosterEditor/RosterEditor';
import { UnsavedEditsNotice } from '../../components/rosterEditor/unsavedEdits/UnsavedEditsNotice';
import { useIsOffline } from '../../hooks/api/useIsOffline';
import { useLatestPublications } from '../../hooks/review/publications';
import { useRosters } from '../../hooks/roster/rosters';

/** The manager's Roster tab. */
export function RosterScreen({ route }) {
  const isOffline = useIsOffline();
  const rostersQuery = useRosters();
  const { data: publications = [] } = useLatestPublications();
  const rosters = rostersQuery.data;

  if (rosters?.length > 0) {
    return <RosterEditor rosters={rosters} publications={publications} target={route.params} />;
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

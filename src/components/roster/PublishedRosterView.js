import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '../../constants/theme';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { createReaderContext } from '../../scheduling/publications/publishedShifts';
import { DayView } from './day/DayView';
import { PeriodSwitcher } from './PeriodSwitcher';
import { RosterGrid } from './RosterGrid';
import { ViewSwitch } from './ViewSwitch';

const NO_LEAVE = [];

/** A read-only roster by week or by day. `week` is `useRosterWeek` over publications' snapshots. */
export function PublishedRosterView({ week, ownLeave = NO_LEAVE, refreshControl }) {
  const ownMembershipId = useSelectedTeam().membershipId;
  const [view, setView] = useState('week');
  const snapshot = week.roster;
  const context = useMemo(
    () => createReaderContext({ snapshot, ownLeave }, ownMembershipId),
    [snapshot, ownLeave, ownMembershipId],
  );
  const sharedProps = { context, ownMembershipId, refreshControl };

  function handleDayPress(date) {
    week.selectDate(date);
    setView('day');
  }

  return (
    <>
      <View style={styles.controls}>
        <ViewSwitch view={view} onViewChange={setView} style={styles.viewSwitch} />
        <PeriodSwitcher week={week} />
      </View>
      {view === 'week' && <Divider bold />}
      {view === 'week' ? (
        <RosterGrid {...sharedProps} dates={week.dates} isPublished onDayPress={handleDayPress} />
      ) : (
        <DayView {...sharedProps} week={week} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  viewSwitch: { marginHorizontal: SPACING.lg },
});

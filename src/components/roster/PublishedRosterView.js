import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '../../constants/theme';
import { useLatestPublications } from '../../hooks/review/publications';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { createReaderContext } from '../../scheduling/publications/publishedShifts';
import { getRosterEndDate } from '../../scheduling/roster/rosterPeriods';
import { resolveRosterView } from '../../scheduling/roster/rosterViews';
import { addCalendarDays } from '../../utils/time/dates';
import { DayView } from './day/DayView';
import { MonthGrid } from './month/MonthGrid';
import { PeriodSwitcher } from './PeriodSwitcher';
import { RosterGrid } from './RosterGrid';
import { SwipeArea } from './SwipeArea';
import { ViewSwitch } from './ViewSwitch';

function useReaderContext(publication) {
  const { membershipId } = useSelectedTeam();
  return useMemo(
    () => publication && createReaderContext(publication, membershipId),
    [publication, membershipId],
  );
}

/** On a roster's first date, the night before belongs to another publication. */
function PublishedDayView(props) {
  const { data: publications = [] } = useLatestPublications();
  const previousDate = addCalendarDays(props.week.selectedDate, -1);
  const previousContext = useReaderContext(
    publications.find(({ snapshot }) => getRosterEndDate(snapshot) === previousDate),
  );
  return <DayView {...props} previousContext={previousContext} />;
}

/** A read-only `publication` by day, week or month. `week.roster` is its snapshot. */
export function PublishedRosterView({ publication, week, refreshControl }) {
  const ownMembershipId = useSelectedTeam().membershipId;
  const [requestedView, setView] = useState('week');
  const weekCount = week.roster.weeks;
  const view = resolveRosterView(requestedView, weekCount);
  const context = useReaderContext(publication);
  const sharedProps = { context, ownMembershipId, refreshControl };

  function handleDayPress(date) {
    week.selectDate(date);
    setView('day');
  }

  function handleWeekPress(dates) {
    week.selectPeriod(dates);
    setView('week');
  }

  return (
    <>
      <PeriodSwitcher week={week} view={view} />
      <ViewSwitch
        view={view}
        weekCount={weekCount}
        onViewChange={setView}
        style={styles.viewSwitch}
      />
      {view !== 'day' && <Divider bold />}
      <SwipeArea {...week.getStepHandlers(view)}>
        {view === 'day' && <PublishedDayView {...sharedProps} week={week} />}
        {view === 'week' && (
          <RosterGrid {...sharedProps} dates={week.dates} isPublished onDayPress={handleDayPress} />
        )}
        {view === 'month' && (
          <MonthGrid {...sharedProps} isPublished onWeekPress={handleWeekPress} />
        )}
      </SwipeArea>
    </>
  );
}

const styles = StyleSheet.create({
  viewSwitch: { marginHorizontal: SPACING.md },
});

import { useNavigation } from '@react-navigation/native';

import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { hasAssignments } from '../../scheduling/roster/rosterContext';
import { DayView } from '../roster/day/DayView';
import { MonthGrid } from '../roster/month/MonthGrid';
import { RosterGrid } from '../roster/RosterGrid';
import { EmptyMonthHint, EmptyWeekHint } from './EmptyWeekHint';

/** The working copy by day, week or month, whichever `mode` asks for. */
export function RosterBody({
  context,
  week,
  mode,
  refreshControl,
  onModeChange,
  onCellPress,
  onOpenOverlay,
}) {
  const navigation = useNavigation();
  const ownMembershipId = useSelectedTeam().membershipId;
  const handleGapPress = ({ date, shiftTypeId }) =>
    onOpenOverlay({ kind: 'findCover', slot: { date, shiftTypeId } });
  const sharedProps = { context, refreshControl, onCellPress };

  if (mode === 'day') {
    return (
      <DayView
        {...sharedProps}
        week={week}
        ownMembershipId={ownMembershipId}
        onGapPress={handleGapPress}
      />
    );
  }

  const handleMemberPress = ({ id: membershipId }) =>
    navigation.navigate('MemberMonth', { rosterId: context.roster.id, membershipId });
  const openMemberMenu = (member) => onOpenOverlay({ kind: 'member', member });

  function handleWeekPress(dates) {
    week.selectPeriod(dates);
    onModeChange('week');
  }

  if (mode === 'month') {
    return (
      <MonthGrid
        context={context}
        footer={context.assignments.length === 0 ? <EmptyMonthHint /> : null}
        refreshControl={refreshControl}
        onWeekPress={handleWeekPress}
        onMemberPress={handleMemberPress}
      />
    );
  }

  function handleDayPress(date) {
    week.selectDate(date);
    onModeChange('day');
  }

  function handleGapsPress(gaps) {
    if (gaps.length === 1) handleGapPress(gaps[0]);
    else onOpenOverlay({ kind: 'gaps', gaps });
  }

  return (
    <RosterGrid
      {...sharedProps}
      dates={week.dates}
      footer={
        hasAssignments(context, week.dates) ? null : (
          <EmptyWeekHint context={context} dates={week.dates} />
        )
      }
      onDayPress={mode === 'week' ? handleDayPress : undefined}
      onMemberPress={mode === 'week' ? handleMemberPress : openMemberMenu}
      onMemberLongPress={openMemberMenu}
      onGapsPress={handleGapsPress}
    />
  );
}

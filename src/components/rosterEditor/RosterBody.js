import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { hasAssignments } from '../../scheduling/roster/rosterContext';
import { DayView } from '../roster/day/DayView';
import { RosterGrid } from '../roster/RosterGrid';
import { ViewSwitch } from '../roster/ViewSwitch';
import { EmptyWeekHint } from './EmptyWeekHint';

/** The working copy as a week grid or a day view, whichever `mode` asks for. */
export function RosterBody({
  context,
  week,
  mode,
  refreshControl,
  onModeChange,
  onCellPress,
  onOpenOverlay,
}) {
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
        header={<ViewSwitch view={mode} onViewChange={onModeChange} />}
        onGapPress={handleGapPress}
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
      onMemberPress={(member) => onOpenOverlay({ kind: 'member', member })}
      onGapsPress={handleGapsPress}
    />
  );
}

import { useSelectedTeam } from '../../hooks/useSelectedTeam';
import { DayView } from '../roster/DayView';
import { RosterGrid } from '../roster/RosterGrid';
import { ViewSwitch } from '../roster/ViewSwitch';
import { DayActions } from './DayActions';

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
  const onGapPress = ({ date, shiftTypeId }) =>
    onOpenOverlay({ kind: 'findCover', slot: { date, shiftTypeId } });
  const sharedProps = { context, refreshControl, onCellPress, onGapPress };

  if (mode === 'day') {
    const date = week.selectedDate;
    const handleClear = () => onOpenOverlay({ kind: 'clear', scope: 'day', dates: [date] });
    return (
      <DayView
        {...sharedProps}
        week={week}
        ownMembershipId={ownMembershipId}
        header={<ViewSwitch view={mode} onViewChange={onModeChange} />}
        actions={<DayActions context={context} date={date} onClear={handleClear} />}
      />
    );
  }

  function handleDayPress(date) {
    week.selectDate(date);
    onModeChange('day');
  }

  return (
    <RosterGrid
      {...sharedProps}
      dates={week.dates}
      onDayPress={mode === 'week' ? handleDayPress : undefined}
      onMemberPress={(member) => onOpenOverlay({ kind: 'member', member })}
    />
  );
}

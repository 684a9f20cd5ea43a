import { useTranslation } from 'react-i18next';

import { useShiftRequests } from '../../hooks/requests/shiftRequests';
import { listRequestsForShift } from '../../scheduling/requests/shiftRequests';
import { formatDateRange } from '../../utils/format/formatDates';
import { formatMinutesAsHours } from '../../utils/format/formatHours';
import { ListCard, Pill, SectionHeader, ShiftIcon } from '../common';
import { ShiftRow } from './ShiftRow';

/** One of `buildPersonalSchedule`'s weeks: its shifts under its hours. */
export function WeekSection({ week, showsTeam, onShiftPress }) {
  const { t } = useTranslation();
  const { data: requests = [] } = useShiftRequests();
  const { dates, weeksFromToday, shifts, minutes } = week;

  function getTitle() {
    if (weeksFromToday === 0) return t('myShifts.laterThisWeek');
    if (weeksFromToday === 1) return t('myShifts.nextWeek');
    return formatDateRange(dates[0], dates.at(-1));
  }

  function renderPill({ change, date, isOnLeave, team }) {
    if (isOnLeave) return <Pill tone="warning" label={t('myShifts.onLeave')} />;
    if (change) return <Pill tone="primary" label={t('myShifts.changed')} />;
    const [request] = listRequestsForShift(requests, team.membershipId, date);
    return request && <Pill tone="warning" label={t(`myShifts.requested.${request.kind}`)} />;
  }

  function getStateProps(shift) {
    if (shift.isRemoved) {
      return {
        leading: <ShiftIcon icon="calendar-remove-outline" />,
        trailing: <Pill tone="error" label={t('myShifts.removed')} />,
      };
    }
    const pill = renderPill(shift);
    return { trailing: pill, showsChevron: !pill, onPress: () => onShiftPress(shift) };
  }

  return (
    <>
      <SectionHeader title={getTitle()} detail={formatMinutesAsHours(minutes)} />
      <ListCard>
        {shifts.map((shift) => (
          <ShiftRow
            key={`${shift.team.id} ${shift.date}`}
            date={shift.date}
            shiftType={shift.shiftType}
            timeZone={shift.timeZone}
            details={shift.details}
            caption={showsTeam && shift.team.name}
            dayNote={shift.dayNote}
            {...getStateProps(shift)}
          />
        ))}
      </ListCard>
    </>
  );
}

import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { CONFLICT_CODES } from '../../scheduling/rules/conflictRules';
import { getWeekday } from '../../utils/time/dates';
import { formatDateRange, formatWeekday } from '../../utils/format/formatDates';
import { formatDuration } from '../../utils/format/formatHours';
import { useTimeFormat } from '../time/useTimeFormat';

function formatWeekdayOf(date) {
  return formatWeekday(getWeekday(date));
}

/** `describeConflict(conflict)` returns its `{ title, detail }` in the manager's words. */
export function useConflictText() {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useTimeFormat();

  function describeRestLength(restMinutes) {
    if (restMinutes < 0) return t('roster.conflicts.overlap');
    if (restMinutes === 0) return t('roster.conflicts.noRest');
    return restMinutes % minutesInHour === 0
      ? t('roster.conflicts.restHours', { count: restMinutes / minutesInHour })
      : t('roster.conflicts.restDuration', { duration: formatDuration(restMinutes) });
  }

  function describeAdjacentShift({ date, previousShift, nextShift }) {
    if (nextShift.date === date) {
      const { name, end } = previousShift.shiftType;
      const weekday = formatWeekdayOf(previousShift.lastDate);
      return t('roster.conflicts.previousShift', { name, time: formatTime(end), weekday });
    }
    const { name, start } = nextShift.shiftType;
    const weekday = formatWeekdayOf(nextShift.date);
    return t('roster.conflicts.nextShift', { name, time: formatTime(start), weekday });
  }

  function describeRange({ weekday, from, to }) {
    const isAllDay = from === '00:00' && to === '00:00';
    return t(
      isAllDay ? 'roster.conflicts.unavailableAllDay' : 'roster.conflicts.unavailableRange',
      {
        weekday: formatWeekday(weekday),
        times: formatTimeRange(from, to),
      },
    );
  }

  function describeLeave({ startDate, endDate }) {
    return t('roster.conflicts.leaveDates', { dates: formatDateRange(startDate, endDate) });
  }

  const describersByCode = {
    [CONFLICT_CODES.doubleBooking]: ({ existingShift }) => ({
      title: t('roster.conflicts.doubleBooking'),
      detail: t('roster.conflicts.doubleBookingDetail', { name: existingShift.shiftType.name }),
    }),
    [CONFLICT_CODES.leave]: ({ leaveEntry }) => ({
      title: t(`roster.conflicts.onLeave.${leaveEntry.type}`),
      detail: describeLeave(leaveEntry),
    }),
    [CONFLICT_CODES.runsIntoLeave]: ({ leaveEntry }) => ({
      title: t('roster.conflicts.runsIntoLeave'),
      detail: describeLeave(leaveEntry),
    }),
    [CONFLICT_CODES.unavailable]: ({ range }) => ({
      title: t('roster.conflicts.unavailable'),
      detail: describeRange(range),
    }),
    [CONFLICT_CODES.insufficientRest]: (conflict) => ({
      title: describeRestLength(conflict.restMinutes),
      detail: describeAdjacentShift(conflict),
    }),
    [CONFLICT_CODES.outsideFixedDays]: ({ date }) => ({
      title: t('roster.conflicts.outsideFixedDays'),
      detail: t('roster.conflicts.outsideFixedDaysDetail', { weekday: formatWeekdayOf(date) }),
    }),
  };

  return { describeConflict: (conflict) => describersByCode[conflict.code](conflict) };
}

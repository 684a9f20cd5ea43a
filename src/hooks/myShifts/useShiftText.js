import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { convertFromDeviceTime } from '../../utils/time/clock';
import { countDaysBetween } from '../../utils/time/dates';
import { getLocalDateTime, getToday } from '../../utils/time/timeZones';
import { formatDate } from '../../utils/format/formatDates';
import { formatDuration } from '../../utils/format/formatHours';
import { formatShiftChange } from '../../utils/format/formatShiftChange';
import { useNow } from '../time/useNow';
import { useTimeFormat } from '../time/useTimeFormat';

const DAY_NAMES_BY_OFFSET = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Describes the user's own shifts relative to the current minute. */
export function useShiftText() {
  const { t } = useTranslation();
  const { formatTime, formatShiftRange, formatShiftTimes } = useTimeFormat();
  const now = useNow();

  const countDaysUntil = (date, timeZone) => countDaysBetween(getToday(timeZone, now), date);
  const countMinutesUntil = (instant) => Math.ceil((instant - now) / millisecondsInMinute);

  function getDayOptions(date, timeZone) {
    return { date: formatDate(date), context: DAY_NAMES_BY_OFFSET[countDaysUntil(date, timeZone)] };
  }

  /** "Today, 14:00 – 22:00" */
  function describeTimes(shift) {
    const { date, lastDate, timeZone } = shift;
    if (lastDate !== date && countDaysUntil(lastDate, timeZone) === 0) {
      return t('myShifts.endsToday', { times: formatShiftRange(shift) });
    }
    // A split's two parts do not fit beside the date on a narrow screen.
    const lineBreak = shift.breakStart ? '\n' : '';
    return t('myShifts.times', {
      ...getDayOptions(date, timeZone),
      times: lineBreak + formatShiftTimes(shift, date),
    });
  }

  /** "Next shift · in 4 h 19 min", "Starts in 3 days", "On now · 2 h left", "Finished" or "On leave" */
  function describeStatus({ date, startsAt, endsAt, isOnLeave, timeZone }, isNext) {
    if (isOnLeave) return t('myShifts.onLeave');
    if (endsAt <= now) return t('myShifts.status.finished');
    if (startsAt <= now) {
      return t('myShifts.status.onNow', { duration: formatDuration(countMinutesUntil(endsAt)) });
    }
    const minuteCount = countMinutesUntil(startsAt);
    const duration =
      minuteCount < minutesInDay
        ? formatDuration(minuteCount)
        : t('myShifts.status.days', { count: countDaysUntil(date, timeZone) });
    return t(isNext ? 'myShifts.status.next' : 'myShifts.status.upcoming', { duration });
  }

  const describeChange = (change) => formatShiftChange(change, formatShiftRange);

  /** "today, 07:12", for a query's `dataUpdatedAt`. */
  function describeFetchTime(dataUpdatedAt, timeZone) {
    const { date, time } = getLocalDateTime(convertFromDeviceTime(dataUpdatedAt), timeZone);
    return t('myShifts.instant', { ...getDayOptions(date, timeZone), time: formatTime(time) });
  }

  return { describeTimes, describeStatus, describeChange, describeFetchTime };
}

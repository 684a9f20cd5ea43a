import { minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { t } from 'i18next';

import { toDateString } from '../time/dates';
import { formatDate } from './formatDates';

/** "Just now", "5 min ago", "3 h ago", "Yesterday" or "Mon 22 February", by the phone's calendar. */
export function formatAge(timestamp, now) {
  const instant = new Date(timestamp);
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) return t('notifications.age.now');
  if (minutes < minutesInHour) return t('notifications.age.minutes', { minutes });

  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount === 0)
    return t('notifications.age.hours', { hours: Math.floor(minutes / minutesInHour) });
  return dayCount === 1 ? t('notifications.age.yesterday') : formatDate(toDateString(instant));
}

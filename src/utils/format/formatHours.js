import { minutesInHour } from 'date-fns/constants';
import i18next from 'i18next';

/** "40" or "12.25": at most two decimal places. */
export function formatNumber(value) {
  return String(Number(value.toFixed(2)));
}

/** "37.5 h" */
export function formatHours(hours) {
  return i18next.t('common.hours', { hours: formatNumber(hours) });
}

/** "12.25 h", for 735 minutes. */
export function formatMinutesAsHours(minutes) {
  return formatHours(minutes / minutesInHour);
}

/** "4 h 19 min", "4 h" or "19 min", for a whole number of minutes. */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  const minutesText = i18next.t('common.minutes', { minutes });
  if (hours === 0) return minutesText;
  return minutes === 0 ? formatHours(hours) : `${formatHours(hours)} ${minutesText}`;
}

import { millisecondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';

import { listOwnShifts } from '../../scheduling/publications/personalSchedule';
import { formatDate } from '../../utils/format/formatDates';
import { formatDuration } from '../../utils/format/formatHours';
import { createTimeFormat } from '../../utils/format/formatTimes';
import { getShiftLink } from './notificationRoutes';

// iOS keeps at most 64 scheduled notifications. Later shifts get theirs in a later scheduling.
const REMINDER_LIMIT = 64;

/** Returns the local notifications for the user's next shifts in all teams, earliest first. */
export function buildShiftReminders(teamPublications, { reminderLeadMinutes, clockFormat }, now) {
  if (reminderLeadMinutes === null) return [];
  const leadMs = reminderLeadMinutes * millisecondsInMinute;
  const duration = formatDuration(reminderLeadMinutes);
  const { formatShiftTimes } = createTimeFormat(clockFormat);

  return listOwnShifts(teamPublications)
    .filter(({ startsAt }) => startsAt - leadMs > now)
    .slice(0, REMINDER_LIMIT)
    .map(({ team, date, shiftType, startsAt }) => ({
      id: `${team.id}/${date}`,
      date: new Date(startsAt - leadMs),
      title: t('notifications.reminder.title', { shiftName: shiftType.name, duration }),
      body: t('notifications.reminder.body', {
        teamName: team.name,
        date: formatDate(date),
        times: formatShiftTimes(shiftType, date),
      }),
      data: getShiftLink(team.id, date),
    }));
}

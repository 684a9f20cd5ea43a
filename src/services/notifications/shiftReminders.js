import { millisecondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';

import { listOwnShifts } from '../../scheduling/publications/personalSchedule';
import { formatDate, formatShortWeekday } from '../../utils/format/formatDates';
import { createTimeFormat } from '../../utils/format/formatTimes';
import { convertToDeviceTime } from '../../utils/time/clock';
import { getWeekday } from '../../utils/time/dates';
import { getShiftLink } from './notificationRoutes';

// iOS keeps at most 64 scheduled notifications. Later shifts get theirs in a later scheduling.
const REMINDER_LIMIT = 64;

/**
 * Returns the local notifications for the user's next shifts in all teams, earliest first. A
 * reminder is listed until its shift starts, because the system can deliver it late.
 */
export function buildShiftReminders(teamPublications, { reminderLeadMinutes, clockFormat }, now) {
  if (reminderLeadMinutes === null) return [];
  const leadMs = reminderLeadMinutes * millisecondsInMinute;
  const { formatShiftTimes, formatTime } = createTimeFormat(clockFormat);

  return listOwnShifts(teamPublications)
    .filter(({ isOnLeave, startsAt }) => !isOnLeave && startsAt > now)
    .slice(0, REMINDER_LIMIT)
    .map(({ team, date, shiftType, startsAt }) => ({
      id: `${team.id}/${date}`,
      date: new Date(convertToDeviceTime(startsAt - leadMs)),
      title: t('notifications.reminder.title', {
        shiftName: shiftType.name,
        weekday: formatShortWeekday(getWeekday(date)),
        time: formatTime(shiftType.start),
      }),
      body: t('notifications.reminder.body', {
        teamName: team.name,
        date: formatDate(date),
        times: formatShiftTimes(shiftType, date),
      }),
      data: getShiftLink(team.id, date),
    }));
}

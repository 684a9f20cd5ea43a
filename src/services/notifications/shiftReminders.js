import { millisecondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';

import { listOwnShifts } from '../../scheduling/publications/personalSchedule';
import { formatDate, formatShortWeekday } from '../../utils/format/formatDates';
import { describeBreak } from '../../utils/format/formatShifts';
import { createTimeFormat } from '../../utils/format/formatTimes';
import { convertToDeviceTime } from '../../utils/time/clock';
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

  function buildReminder(shift) {
    const { team, date } = shift;
    const summary = t('notifications.reminder.body', {
      teamName: team.name,
      date: formatDate(date),
      times: [formatShiftTimes(shift, date), describeBreak(shift)].filter(Boolean).join(', '),
    });
    return {
      id: `${team.id}/${date}`,
      date: new Date(convertToDeviceTime(shift.startsAt - leadMs)),
      title: t('notifications.reminder.title', {
        shiftName: shift.shiftType.name,
        weekday: formatShortWeekday(shift.weekday),
        time: formatTime(shift.start),
      }),
      body: [summary, shift.note].filter(Boolean).join('\n'),
      data: getShiftLink(team.id, date),
    };
  }

  return listOwnShifts(teamPublications)
    .filter(({ isOnLeave, startsAt }) => !isOnLeave && startsAt > now)
    .slice(0, REMINDER_LIMIT)
    .map(buildReminder);
}

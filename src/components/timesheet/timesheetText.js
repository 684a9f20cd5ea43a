import { minutesInHour } from 'date-fns/constants';
import { t } from 'i18next';

import { formatList } from '../../utils/format/formatNames';

/** "No rate for Ben and Dev", or "No rate for 5 people" for more than `maximumNameCount`. */
export function describeMissingRates(members, maximumNameCount = 2) {
  return members.length > maximumNameCount
    ? t('team.pay.missingRateCount', { memberCount: members.length })
    : t('team.pay.missingRates', {
        names: formatList(members.map((member) => member.displayName)),
      });
}

/** "1,841.5 h" */
export function formatTotalHours(minutes) {
  const hours = (minutes / minutesInHour).toLocaleString('en', { maximumFractionDigits: 2 });
  return t('common.hours', { hours });
}

/** ["33 h annual leave", "22 h sick"], for a timesheet or one of its rows. */
export function listLeaveTexts({ leaveMinutesByType }) {
  return Object.entries(leaveMinutesByType)
    .filter(([, minutes]) => minutes > 0)
    .map(([type, minutes]) => t(`timesheet.leave.${type}`, { hours: formatTotalHours(minutes) }));
}

/** "11 h over contract" */
export function describeBalance({ balanceMinutes }) {
  if (balanceMinutes === 0) return t('timesheet.balance.even');
  const hours = formatTotalHours(Math.abs(balanceMinutes));
  return t(balanceMinutes > 0 ? 'timesheet.balance.over' : 'timesheet.balance.under', { hours });
}

/** "Clock change +1 h" */
export function describeClockChange(minutes) {
  const hours = formatTotalHours(Math.abs(minutes));
  return t(minutes > 0 ? 'timesheet.clocksBack' : 'timesheet.clocksForward', { hours });
}

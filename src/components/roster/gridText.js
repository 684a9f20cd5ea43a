// The wording that the week and the month share.
import { minutesInHour } from 'date-fns/constants';
import { t } from 'i18next';

import { formatMinutesAsHours, formatNumber } from '../../utils/format/formatHours';

/** With more digits than this, "37.25 / 36.75 h" fits the name column only without its spaces. */
const MAXIMUM_SPACED_LENGTH = 6;

/** Paid hours against due hours, as `text` for the screen and as `label` for a screen reader. */
export function describeRowHours({ member, assignedMinutes, dueMinutes }) {
  if (!member.active || dueMinutes === null) {
    const text = member.active
      ? formatMinutesAsHours(assignedMinutes)
      : t('rosterViews.row.removed', { context: member.status });
    return { text, label: text };
  }
  const hours = formatNumber(assignedMinutes / minutesInHour);
  const dueHours = formatNumber(dueMinutes / minutesInHour);
  const isLong = hours.length + dueHours.length > MAXIMUM_SPACED_LENGTH;
  const formatHours = (context) => t('rosterViews.row.hoursOfDue', { hours, dueHours, context });
  return { text: formatHours(isLong ? 'compact' : undefined), label: formatHours('spoken') };
}

/** "Evening" or "on sick leave". It is null for an ordinary day off. */
export function describeCellContent({ shift, leaveType, isEmployed }) {
  if (shift) return shift.shiftType.name;
  if (!isEmployed) return t('rosterViews.cell.notEmployed');
  return leaveType && t(`rosterViews.cell.leave.${leaveType}`);
}

/** Such as ["proposed", "rest warning"]. */
export function listCellStates({ isProposed, hasLeaveRequest, conflicts }) {
  const conflictCodes = new Set(conflicts.map(({ code }) => code));
  return [
    isProposed && t('rosterViews.cell.proposed'),
    hasLeaveRequest && t('rosterViews.cell.leaveRequested'),
    ...[...conflictCodes].map((code) => t(`conflicts.${code}.label`)),
  ].filter(Boolean);
}

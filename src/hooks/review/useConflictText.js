import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { CONFLICT_CODES } from '../../scheduling/rules/conflictRules';
import { isWholeDay } from '../../utils/format/formatAvailability';
import {
  formatDate,
  formatDateRange,
  formatShortDate,
  formatWeekday,
} from '../../utils/format/formatDates';
import { formatDuration, formatMinutesAsHours } from '../../utils/format/formatHours';
import { getWeekday } from '../../utils/time/dates';
import { useTimeFormat } from '../time/useTimeFormat';

/** Returns the section of conflicts.json that words `conflict`. */
function getSection({ code, restMinutes }) {
  if (code !== CONFLICT_CODES.insufficientRest || restMinutes > 0) return code;
  return restMinutes === 0 ? 'no_rest' : 'overlap';
}

/** Returns the values that the wording of any rule may use. A rule's bare result has no cell. */
function getCommonValues({ date, shifts, limit, count, total }) {
  if (!shifts) return { limit };
  return {
    date: formatDate(date),
    weekday: formatWeekday(getWeekday(date)),
    shift: shifts.at(-1).shiftType.name,
    dates: formatDateRange(shifts[0].date, shifts.at(-1).date),
    limit,
    count: count ?? total,
  };
}

function getLeaveDates({ leaveEntry }) {
  return formatDateRange(leaveEntry.startDate, leaveEntry.endDate);
}

/**
 * Both functions return `{ title, detail }` in the manager's words. `describeConflict(conflict)` is
 * for a screen that shows the member and the date, and `describeIssue(conflict, name)` names them.
 */
export function useConflictText() {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useTimeFormat();

  function describeAdjacentShift({ date, previousShift, nextShift }) {
    return nextShift.date === date
      ? t('conflicts.rest.previousShift', {
          name: previousShift.shiftType.name,
          time: formatTime(previousShift.end),
          weekday: formatWeekday(getWeekday(previousShift.lastDate)),
        })
      : t('conflicts.rest.nextShift', {
          name: nextShift.shiftType.name,
          time: formatTime(nextShift.start),
          weekday: formatWeekday(nextShift.weekday),
        });
  }

  function getRestValues(conflict) {
    const { previousShift, nextShift } = conflict;
    const restMinutes = Math.max(0, conflict.restMinutes);
    return {
      rest:
        restMinutes % minutesInHour === 0
          ? t('conflicts.rest.hours', { count: restMinutes / minutesInHour })
          : formatDuration(restMinutes),
      adjacentShift: describeAdjacentShift(conflict),
      pair: t('conflicts.rest.pair', {
        firstDate: formatShortDate(previousShift.date),
        firstShift: previousShift.shiftType.name,
        secondDate: formatShortDate(nextShift.date),
        secondShift: nextShift.shiftType.name,
      }),
    };
  }

  const valueGettersByCode = {
    [CONFLICT_CODES.doubleBooking]: ({ existingShift }) => ({
      existingShift: existingShift.shiftType.name,
    }),
    [CONFLICT_CODES.leave]: (conflict) => ({
      leave: t(`conflicts.onLeave.${conflict.leaveEntry.type}`),
      leaveDates: getLeaveDates(conflict),
    }),
    [CONFLICT_CODES.runsIntoLeave]: (conflict) => ({ leaveDates: getLeaveDates(conflict) }),
    [CONFLICT_CODES.outsideEmployment]: ({ date, employment: { startDate, endDate } }) => ({
      employment:
        startDate && date < startDate
          ? t('conflicts.employment.starts', { date: formatDate(startDate) })
          : t('conflicts.employment.ends', { date: formatDate(endDate) }),
    }),
    [CONFLICT_CODES.missingSkill]: ({ skill }) => ({ skill: skill.name }),
    [CONFLICT_CODES.unavailable]: ({ range }) => ({
      range: t(isWholeDay(range) ? 'conflicts.range.allDay' : 'conflicts.range.times', {
        weekday: formatWeekday(range.weekday),
        times: formatTimeRange(range.from, range.to),
      }),
    }),
    [CONFLICT_CODES.maxShiftHours]: ({ minutes }) => ({ hours: formatMinutesAsHours(minutes) }),
    [CONFLICT_CODES.insufficientRest]: getRestValues,
    [CONFLICT_CODES.insufficientRestAfterNights]: getRestValues,
    [CONFLICT_CODES.maxHoursInSevenDays]: ({ total }) => ({ hours: formatMinutesAsHours(total) }),
  };

  function getValues(conflict) {
    return { ...getCommonValues(conflict), ...valueGettersByCode[conflict.code]?.(conflict) };
  }

  function describeConflict(conflict) {
    const section = getSection(conflict);
    const values = getValues(conflict);
    return {
      title: t(`conflicts.${section}.title`, values),
      detail: t(`conflicts.${section}.detail`, values),
    };
  }

  function describeIssue(conflict, name) {
    const section = getSection(conflict);
    const values = { ...getValues(conflict), name };
    return {
      title: t(`conflicts.${section}.issue`, values),
      detail: t([`conflicts.${section}.issueDetail`, 'conflicts.shiftOnDate'], values),
    };
  }

  return { describeConflict, describeIssue };
}

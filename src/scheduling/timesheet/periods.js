// The weeks and months through which the timesheet steps.
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import { parseDate, toDateString } from '../../utils/time/dates';

export const MAXIMUM_DAY_COUNT = 366;

const UNITS = {
  week: { addUnits: addWeeks, getStart: startOfISOWeek, getEnd: endOfISOWeek },
  month: { addUnits: addMonths, getStart: startOfMonth, getEnd: endOfMonth },
};

/** Returns the `{ startDate, endDate }` of the week or month that is `offset` after the one with `date`. */
export function getPeriodRange(unit, date, offset = 0) {
  const { addUnits, getStart, getEnd } = UNITS[unit];
  const day = addUnits(parseDate(date), offset);
  return { startDate: toDateString(getStart(day)), endDate: toDateString(getEnd(day)) };
}

// A month is a `YYYY-MM` string.
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { listDates, parseDate } from './dates';

/** Returns `monthCount` consecutive months, from the one that contains `date`. */
export function listMonths(date, monthCount) {
  return Array.from({ length: monthCount }, (_, index) =>
    format(addMonths(parseDate(date), index), 'yyyy-MM'),
  );
}

export function listMonthDates(month) {
  const firstDate = `${month}-01`;
  return listDates(firstDate, getDaysInMonth(parseDate(firstDate)));
}

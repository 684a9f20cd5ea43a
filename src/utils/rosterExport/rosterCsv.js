import { minutesInHour } from 'date-fns/constants';
import { t } from 'i18next';
import Papa from 'papaparse';

import { listAssignedShifts } from '../../scheduling/rosterContext';
import { formatWeekday } from '../formatDates';

const COLUMNS = ['name', 'date', 'weekday', 'shift', 'start', 'end', 'hours'];

/** Enough that the sum of a month's shifts of 7 h 20 min is still right to the minute. */
const HOURS_DECIMAL_PLACES = 4;

/**
 * One row a shift, by person and then by date. Dates and times are in ISO form, which spreadsheets
 * read in every locale.
 *
 * @param {import('./exportSource').ExportSource} source
 */
export function buildRosterCsv({ context, dates, members }) {
  const fields = COLUMNS.map((column) => t(`share.columns.${column}`));
  const data = members.flatMap((member) =>
    listAssignedShifts(context, member.id, dates).map(({ date, weekday, shiftType, minutes }) => [
      member.displayName,
      date,
      formatWeekday(weekday),
      shiftType.name,
      shiftType.start,
      shiftType.end,
      Number((minutes / minutesInHour).toFixed(HOURS_DECIMAL_PLACES)),
    ]),
  );
  // Without the byte order mark, Excel decodes the file in the system's legacy encoding.
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: true });
}

import { minutesInHour } from 'date-fns/constants';
import { t } from 'i18next';
import Papa from 'papaparse';

import { countDuties } from '../../scheduling/fairness/duties';
import { listAssignedShifts, sumAssignedMinutes } from '../../scheduling/roster/rosterContext';
import { formatWeekday } from '../../utils/format/formatDates';

const SHIFT_COLUMNS = ['name', 'date', 'weekday', 'shift', 'start', 'end', 'hours'];
const TOTAL_COLUMNS = ['name', 'hours', 'shifts', 'nights', 'weekends'];

/** Enough that the sum of a month's shifts of 7 h 20 min is still right to the minute. */
const HOURS_DECIMAL_PLACES = 4;

function convertToHours(minutes) {
  return Number((minutes / minutesInHour).toFixed(HOURS_DECIMAL_PLACES));
}

function formatCsv(columns, data) {
  const fields = columns.map((column) => t(`share.columns.${column}`));
  // Without the byte order mark, Excel decodes the file in the system's legacy encoding.
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: true });
}

/**
 * One row a shift, by person and then by date. Dates and times are in ISO form, which spreadsheets
 * read in every locale.
 *
 * @param {import('./exportSource').ExportSource} source
 */
export function buildRosterCsv({ context, dates, members }) {
  const data = members.flatMap((member) =>
    listAssignedShifts(context, member.id, dates).map(({ date, weekday, shiftType, minutes }) => [
      member.displayName,
      date,
      formatWeekday(weekday),
      shiftType.name,
      shiftType.start,
      shiftType.end,
      convertToHours(minutes),
    ]),
  );
  return formatCsv(SHIFT_COLUMNS, data);
}

/**
 * One row a person, including those with no shift.
 *
 * @param {import('./exportSource').ExportSource} source
 */
export function buildTotalsCsv({ context, dates, members }) {
  const data = members.map(({ id, displayName }) => {
    const shifts = listAssignedShifts(context, id, dates);
    const { night, weekend } = countDuties(shifts);
    const hours = convertToHours(sumAssignedMinutes(context, id, dates));
    return [displayName, hours, shifts.length, night, weekend];
  });
  return formatCsv(TOTAL_COLUMNS, data);
}

// Dates and times are in ISO form, which spreadsheets read in every locale.
import { minutesInHour } from 'date-fns/constants';
import { t } from 'i18next';
import Papa from 'papaparse';

import { getClockChangeMinutes, hasBalance } from '../../scheduling/timesheet/timesheet';
import { formatWeekday } from '../../utils/format/formatDates';
import { formatPlainAmount } from '../../utils/format/formatMoney';

/** @typedef {import('../../scheduling/timesheet/timesheet').Timesheet & {currency: string}} Timesheet */

/** Enough that the sum of a month's shifts of 7 h 20 min is still right to the minute. */
const HOURS_DECIMAL_PLACES = 4;

// The library's own pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function convertToHours(minutes) {
  return Number((minutes / minutesInHour).toFixed(HOURS_DECIMAL_PLACES));
}

function formatCost(cost, isRateMissing, currency) {
  return isRateMissing ? t('timesheet.noRate') : formatPlainAmount(cost, currency);
}

/** `columns` maps the name of each column to a function that reads its value from one of `records`. */
function formatCsv(records, columns, currency) {
  const fields = Object.keys(columns).map((name) => t(`timesheet.columns.${name}`, { currency }));
  const data = records.map((record) => Object.values(columns).map((getValue) => getValue(record)));
  // Without the byte order mark, Excel decodes the file in the system's legacy encoding.
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}

/**
 * One row a shift, by person and then by date.
 *
 * @param {Timesheet} timesheet
 */
export function buildShiftCsv({ rows, hasRates, currency }) {
  const records = rows.flatMap(({ member, paidShifts }) =>
    paidShifts.map((paidShift) => ({ member, ...paidShift })),
  );
  const columns = {
    name: ({ member }) => member.displayName,
    date: ({ shift }) => shift.date,
    weekday: ({ shift }) => formatWeekday(shift.weekday),
    shift: ({ shift }) => shift.shiftType.name,
    start: ({ shift }) => shift.start,
    end: ({ shift }) => shift.end,
    paidHours: ({ shift }) => convertToHours(shift.elapsedMinutes),
    breakMinutes: ({ shift }) => shift.breakMinutes,
    breakStart: ({ shift }) => shift.breakStart,
    clockChange: ({ shift }) => convertToHours(getClockChangeMinutes(shift)) || null,
    publicHoliday: ({ shift }) => (shift.isPublicHoliday ? t('timesheet.yes') : null),
    note: ({ shift }) => shift.note,
    ...(hasRates && {
      hourlyRate: ({ hourlyRate }) => formatPlainAmount(hourlyRate, currency),
      cost: ({ cost }) => formatCost(cost, cost === null, currency),
    }),
  };
  return formatCsv(records, columns, currency);
}

/**
 * One row a person.
 *
 * @param {Timesheet} timesheet
 */
export function buildPersonCsv(timesheet) {
  const { rows, hasRates, currency } = timesheet;
  const columns = {
    name: (row) => row.member.displayName,
    paidHours: (row) => convertToHours(row.paidMinutes),
    shifts: (row) => row.paidShifts.length,
    nightHours: (row) => convertToHours(row.nightMinutes),
    weekendHours: (row) => convertToHours(row.weekendMinutes),
    holidayHours: (row) => convertToHours(row.holidayMinutes),
    annualHours: (row) => convertToHours(row.leaveMinutesByType.annual),
    sickHours: (row) => convertToHours(row.leaveMinutesByType.sick),
    otherHours: (row) => convertToHours(row.leaveMinutesByType.other),
    contractHours: (row) => (row.targetMinutes > 0 ? convertToHours(row.targetMinutes) : null),
    balanceHours: (row) => (hasBalance(timesheet, row) ? convertToHours(row.balanceMinutes) : null),
    ...(hasRates && { cost: (row) => formatCost(row.cost, row.isRateMissing, currency) }),
  };
  return formatCsv(rows, columns, currency);
}

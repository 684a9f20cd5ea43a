import { t } from 'i18next';

import { LIGHT_SHIFT_COLORS } from '../../constants/shiftColors';
import { isWeekend } from '../../utils/time/dates';
import { getDayNote } from '../../scheduling/roster/dayNotes';
import {
  getAssignedShift,
  listAssignedShifts,
  sumAssignedMinutes,
} from '../../scheduling/roster/rosterContext';
import { formatShortDate } from '../../utils/format/formatDates';
import { formatMinutesAsHours } from '../../utils/format/formatHours';
import { escapeHtml, paginateItems, renderDocument } from './printDocument';
import { splitIntoWeeks } from '../../scheduling/roster/monthGrid';

const MAXIMUM_ROWS_PER_PAGE = 23;
const MAXIMUM_LARGE_ROWS_PER_PAGE = 13;

/** About how much of a day note fits in the height of one member's row. */
const NOTE_CHARACTERS_PER_ROW = 36;

/** A longer shift name is set in small type, and wraps like a note, after about `CELL_LINE_LENGTH`. */
const SHORT_SHIFT_NAME_LENGTH = 10;
const CELL_LINE_LENGTH = 16;

// All text is black and every cell names its shift, so the fills are not needed to read it.
const STYLE_SHEET = `
  table.large { font-size: 15px; }
  tr { height: 26px; page-break-inside: avoid; }
  .large tbody tr { height: 44px; }
  th, td { padding: 0 6px; }
  thead th { font-size: 1.15em; }
  thead th:first-child { width: 22%; }
  thead th:last-child { width: 6.5%; }
  th:first-child { text-align: left; overflow-wrap: anywhere; }
  td b, td small { display: block; margin: 0 -5px; overflow-wrap: anywhere; }
  td b.long, td small { font-size: 10px; }
  .large td small { font-size: 11px; line-height: 15px; }
  tfoot { border-top: 2px solid #000; }
  tfoot td { padding: 3px 4px; font-size: 10px; overflow-wrap: anywhere; }
  .large tfoot td { font-size: 12px; }
`;

function countLines(texts, lineLength) {
  return Math.ceil(Math.max(0, ...texts.map((text) => text.length)) / lineLength);
}

/** A row has two lines, and grows for a name that wraps, a split shift or a note. */
function getRelativeRowHeight(shifts) {
  const lineCounts = shifts.map(
    ({ shiftType, parts, note }) =>
      countLines([shiftType.name], CELL_LINE_LENGTH) +
      parts.length +
      countLines([note], CELL_LINE_LENGTH),
  );
  return Math.max(2, ...lineCounts) / 2;
}

// WebKit does not repeat a table's header after a page break, so each page is a table of its own.
function paginateWeek({ context, members }, dates) {
  const notes = dates.map((date) => getDayNote(context.roster, date));
  const noteRowCount = countLines(notes, NOTE_CHARACTERS_PER_ROW);
  const pages = paginateItems(members, MAXIMUM_ROWS_PER_PAGE - noteRowCount, ({ id }) =>
    getRelativeRowHeight(listAssignedShifts(context, id, dates)),
  );
  const hasLargeRows = pages.every(
    ({ size }) => size + noteRowCount <= MAXIMUM_LARGE_ROWS_PER_PAGE,
  );
  return pages.map(({ items }) => ({ dates, notes, members: items, hasLargeRows }));
}

function renderHeaderRow(dates) {
  const dayCells = dates.map(
    (date) => `<th class="${isWeekend(date) ? 'weekend' : ''}">${formatShortDate(date)}</th>`,
  );
  return `<tr>
    <th>${t('share.columns.name')}</th>${dayCells.join('')}<th>${t('share.columns.hours')}</th>
  </tr>`;
}

function renderShiftCell(shift, timeFormat) {
  if (!shift) return '<td>–</td>';
  const { name, colour } = shift.shiftType;
  const lines = shift.parts.map(({ start, end }) => timeFormat.formatTimeRange(start, end));
  if (shift.note) lines.push(`<i dir="auto">${escapeHtml(shift.note)}</i>`);
  const nameClass = name.length > SHORT_SHIFT_NAME_LENGTH ? 'long' : '';
  return `<td style="background: ${LIGHT_SHIFT_COLORS[colour].fill}">
    <b class="${nameClass}" dir="auto">${escapeHtml(name)}</b>
    ${lines.map((line) => `<small>${line}</small>`).join('')}
  </td>`;
}

function renderMemberRow({ context, timeFormat }, { id, displayName }, dates) {
  const shiftCells = dates.map((date) =>
    renderShiftCell(getAssignedShift(context, id, date), timeFormat),
  );
  const hours = formatMinutesAsHours(sumAssignedMinutes(context, id, dates));
  return `<tr>
    <th dir="auto">${escapeHtml(displayName)}</th>${shiftCells.join('')}<td>${hours}</td>
  </tr>`;
}

function renderNotes(notes) {
  if (!notes.some(Boolean)) return '';
  const noteCells = notes.map((note) => `<td dir="auto">${escapeHtml(note)}</td>`);
  return `<tfoot><tr><th>${t('share.pdf.notes')}</th>${noteCells.join('')}<td></td></tr></tfoot>`;
}

function renderTable(source, { dates, notes, members, hasLargeRows }) {
  return `<table class="${hasLargeRows ? 'large' : ''}">
    <thead>${renderHeaderRow(dates)}</thead>
    <tbody>${members.map((member) => renderMemberRow(source, member, dates)).join('')}</tbody>
    ${renderNotes(notes)}
  </table>`;
}

/**
 * Each week starts a page, and every page carries its dates and day notes.
 *
 * @param {import('./exportSource').ExportSource} source
 */
export function buildRosterHtml(source) {
  const pages = splitIntoWeeks(source.dates)
    .flatMap((dates) => paginateWeek(source, dates))
    .map((page) => ({ dates: page.dates, html: renderTable(source, page) }));
  return renderDocument(source, STYLE_SHEET, pages);
}

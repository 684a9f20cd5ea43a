import { t } from 'i18next';

import { lightTheme } from '../../constants/theme';
import { DAYS_PER_WEEK, isWeekend } from '../../utils/time/dates';
import { getDayNote } from '../../scheduling/roster/dayNotes';
import { getAssignedShift, sumAssignedMinutes } from '../../scheduling/roster/rosterContext';
import { formatShortDate } from '../../utils/format/formatDates';
import { formatMinutesAsHours } from '../../utils/format/formatHours';
import { formatHeading, formatPublishedAt } from './exportSource';

const MAXIMUM_ROWS_PER_PAGE = 23;
const MAXIMUM_LARGE_ROWS_PER_PAGE = 13;

/** About how much of a day note fits in the height of one member's row. */
const NOTE_CHARACTERS_PER_ROW = 36;

/** A longer shift name is set in small type, and wraps after about `SHIFT_NAME_LINE_LENGTH`. */
const SHORT_SHIFT_NAME_LENGTH = 10;
const SHIFT_NAME_LINE_LENGTH = 16;

// All text is black and every cell names its shift, so the fills are not needed to read it. iOS
// ignores the margin of `@page`, so each page is padded instead.
const STYLE_SHEET = `
  @page { size: A4 landscape; margin: 0; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: #000; font-family: -apple-system, Roboto, Arial, sans-serif; }
  section { padding: 28px 32px 0; }
  section + section { page-break-before: always; }
  header { display: flex; align-items: center; gap: 24px; margin-bottom: 8px; }
  h1 { flex: 1; margin: 0; font-size: 20px; line-height: 22px; overflow-wrap: anywhere; }
  header p { margin: 0; font-size: 11px; line-height: 15px; text-align: right; }
  header b { font-size: 14px; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 11px; }
  table.large { font-size: 15px; }
  tr { height: 26px; page-break-inside: avoid; }
  .large tbody tr { height: 44px; }
  th, td { padding: 0 6px; border: 1px solid #555; line-height: 1.1; text-align: center; }
  thead th { border-bottom: 2px solid #000; font-size: 1.15em; }
  thead th:first-child { width: 22%; }
  thead th:last-child { width: 6.5%; }
  th:first-child { text-align: left; overflow-wrap: anywhere; }
  th.weekend { background: #ddd; }
  td b, td small { display: block; margin: 0 -5px; overflow-wrap: anywhere; }
  td b.long, td small { font-size: 10px; }
  .large td small { font-size: 11px; line-height: 15px; }
  tfoot { border-top: 2px solid #000; }
  tfoot td { padding: 3px 4px; font-size: 10px; overflow-wrap: anywhere; }
  .large tfoot td { font-size: 12px; }
`;

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

function countLines(texts, lineLength) {
  return Math.ceil(Math.max(0, ...texts.map((text) => text.length)) / lineLength);
}

/** A row has two lines, for a shift's name and its times, and grows when the name wraps. */
function getRelativeRowHeight(shiftTypes) {
  const names = shiftTypes.map(({ name }) => name);
  return Math.max(1, (countLines(names, SHIFT_NAME_LINE_LENGTH) + 1) / 2);
}

// WebKit does not repeat a table's header after a page break, so each page is a table of its own.
function paginateWeek({ context, members }, dates) {
  const notes = dates.map((date) => getDayNote(context.roster, date));
  const noteRowCount = countLines(notes, NOTE_CHARACTERS_PER_ROW);
  const pageCapacity = Math.floor(
    (MAXIMUM_ROWS_PER_PAGE - noteRowCount) / getRelativeRowHeight(context.shiftTypes),
  );
  const pageCount = Math.ceil(members.length / pageCapacity);
  const membersPerPage = Math.ceil(members.length / pageCount);
  return splitIntoChunks(members, membersPerPage).map((pageMembers) => ({
    dates,
    notes,
    members: pageMembers,
    hasLargeRows: membersPerPage + noteRowCount <= MAXIMUM_LARGE_ROWS_PER_PAGE,
  }));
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
  const { name, start, end, colour } = shift.shiftType;
  const nameClass = name.length > SHORT_SHIFT_NAME_LENGTH ? 'long' : '';
  return `<td style="background: ${lightTheme.shiftColors[colour].fill}">
    <b class="${nameClass}" dir="auto">${escapeHtml(name)}</b>
    <small>${timeFormat.formatTimeRange(start, end)}</small>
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

function renderPage(source, { dates, notes, members, hasLargeRows }, pageLabel) {
  const version = t('share.version', { version: source.publication.version });
  return `<section>
    <header>
      <h1>${escapeHtml(formatHeading(source.teamName, dates))}</h1>
      <p><b>${version}</b><br>${formatPublishedAt(source)} · ${pageLabel}</p>
    </header>
    <table class="${hasLargeRows ? 'large' : ''}">
      <thead>${renderHeaderRow(dates)}</thead>
      <tbody>${members.map((member) => renderMemberRow(source, member, dates)).join('')}</tbody>
      ${renderNotes(notes)}
    </table>
  </section>`;
}

/**
 * A document to print on A4 landscape. Each week starts a page, and every page carries the
 * version, the dates and the day notes.
 *
 * @param {import('./exportSource').ExportSource} source
 */
export function buildRosterHtml(source) {
  const weeks = splitIntoChunks(source.dates, DAYS_PER_WEEK);
  const pages = weeks.flatMap((dates) => paginateWeek(source, dates));
  const sections = pages.map((page, index) =>
    renderPage(source, page, t('share.pdf.page', { number: index + 1, total: pages.length })),
  );
  return `<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8">
    <title>${escapeHtml(formatHeading(source.teamName, source.dates))}</title>
    <style>${STYLE_SHEET}</style>
  </head>
  <body>${sections.join('')}</body>
</html>`;
}

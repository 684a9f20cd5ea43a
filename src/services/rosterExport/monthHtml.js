import { t } from 'i18next';

import { LIGHT_SHIFT_COLORS } from '../../constants/shiftColors';
import { isDuty } from '../../scheduling/fairness/duties';
import {
  getAssignedShift,
  listAssignedShifts,
  sumAssignedMinutes,
} from '../../scheduling/roster/rosterContext';
import { groupMembersBySkill } from '../../scheduling/roster/skillGroups';
import { sortShiftTypes } from '../../scheduling/shifts/shifts';
import { sumBy } from '../../utils/collections';
import { formatNarrowWeekday, formatShortDate } from '../../utils/format/formatDates';
import { formatMinutesAsHours } from '../../utils/format/formatHours';
import { getWeekday, isWeekend, parseDate } from '../../utils/time/dates';
import { escapeHtml, paginateItems, renderDocument } from './printDocument';

const ROWS_PER_PAGE = 30;
const MINIMUM_ROW_HEIGHT = 17;
const MAXIMUM_ROW_HEIGHT = 32;

/** The lines of small text that fit below a full page. Each unused row makes room for another. */
const FOOTER_LINE_COUNT = 7;
const FOOTER_LINE_LENGTH = 190;
const FOOTER_LINE_HEIGHT = 13;

// Each cell has its shift's label and nights are white on black, so colour is not needed to read it.
const STYLE_SHEET = `
  th, td { padding: 0; overflow: hidden; white-space: nowrap; }
  thead th { height: 28px; }
  thead small { display: block; font-size: 9px; font-weight: normal; }
  thead th:first-child { width: 17%; }
  thead th:last-child { width: 5%; }
  th:first-child { padding: 0 4px; text-align: left; text-overflow: ellipsis; }
  th i { float: right; max-width: 40%; overflow: hidden; font-size: 9px; font-weight: normal; line-height: 13px; }
  tr > :nth-child(7n + 1) { border-right: 2px solid #000; }
  tr.group { border-top: 2px solid #000; }
  td.night { color: #fff; background: #222; }
  footer p { margin: 5px 0 0; font-size: 10px; line-height: ${FOOTER_LINE_HEIGHT}px; overflow-wrap: anywhere; }
  footer b { white-space: nowrap; }
  footer span { margin-right: 12px; }
`;

/** Returns what the legend does not say about `shift`: its own times and its note. */
function describeException(shift, { formatShiftRange }, { shiftTypesById }) {
  const times = formatShiftRange(shift);
  const hasOwnTimes = times !== formatShiftRange(shiftTypesById.get(shift.shiftType.id));
  return [hasOwnTimes && times, shift.note].filter(Boolean).join(', ');
}

function renderShiftCell({ context, timeFormat }, shift) {
  if (!shift) return '<td></td>';
  const { label, colour } = shift.shiftType;
  const appearance = isDuty(shift, 'night')
    ? 'class="night"'
    : `style="background: ${LIGHT_SHIFT_COLORS[colour].fill}"`;
  const marker = describeException(shift, timeFormat, context) ? '*' : '';
  return `<td ${appearance}><b>${escapeHtml(label)}${marker}</b></td>`;
}

function renderRow(source, { member, skill, startsGroup }, height) {
  const { context, dates } = source;
  const cells = dates.map((date) =>
    renderShiftCell(source, getAssignedShift(context, member.id, date)),
  );
  const skillName = startsGroup && skill ? `<i>${escapeHtml(skill.name)}</i>` : '';
  return `<tr class="${startsGroup ? 'group' : ''}" style="height: ${height}px">
    <th>${skillName}<bdi>${escapeHtml(member.displayName)}</bdi></th>${cells.join('')}
    <td>${formatMinutesAsHours(sumAssignedMinutes(context, member.id))}</td>
  </tr>`;
}

function renderTable(source, rows, rowHeight) {
  const dayCells = source.dates.map(
    (date) => `<th class="${isWeekend(date) ? 'weekend' : ''}">
      <small>${formatNarrowWeekday(getWeekday(date))}</small>${parseDate(date).getDate()}
    </th>`,
  );
  return `<table>
    <thead><tr>
      <th>${t('share.columns.name')}</th>${dayCells.join('')}<th>${t('share.columns.hours')}</th>
    </tr></thead>
    <tbody>${rows.map((row) => renderRow(source, row, rowHeight)).join('')}</tbody>
  </table>`;
}

/** A footer is a list of paragraphs, each a list of `[term, text]`. */
function countFooterLines(paragraphs) {
  return sumBy(paragraphs, (entries) =>
    Math.ceil(entries.flat().join('  ').length / FOOTER_LINE_LENGTH),
  );
}

function buildFooter({ context, timeFormat }, rows) {
  const usedIds = new Set(context.assignments.map(({ shiftTypeId }) => shiftTypeId));
  const legend = sortShiftTypes(context.shiftTypes)
    .filter(({ id }) => usedIds.has(id))
    .map((type) => [type.label, `${type.name} ${timeFormat.formatShiftRange(type)}`]);
  const dayNotes = context.roster.dayNotes.map(({ date, text }) => [formatShortDate(date), text]);
  const exceptions = rows
    .flatMap(({ member }) =>
      listAssignedShifts(context, member.id).map((shift) => [
        `* ${member.displayName}, ${formatShortDate(shift.date)}`,
        describeException(shift, timeFormat, context),
      ]),
    )
    .filter(([, text]) => text !== '');

  const lineCount = FOOTER_LINE_COUNT + ROWS_PER_PAGE - rows.length;
  const referral = [['*', t('share.pdf.seeWeekly')]];
  return (
    [
      [legend, dayNotes, exceptions],
      [legend, dayNotes, referral],
    ].find((candidate) => countFooterLines(candidate) <= lineCount) ?? [legend, referral]
  );
}

function renderFooter(paragraphs) {
  const renderEntry = ([term, text]) =>
    `<span><b>${escapeHtml(term)}</b> <bdi>${escapeHtml(text)}</bdi></span> `;
  return `<footer>${paragraphs.map((entries) => `<p>${entries.map(renderEntry).join('')}</p>`).join('')}</footer>`;
}

/** The rows grow into the room that the footer leaves. */
function renderPage(source, rows) {
  const paragraphs = buildFooter(source, rows);
  const spareHeight = (FOOTER_LINE_COUNT - countFooterLines(paragraphs)) * FOOTER_LINE_HEIGHT;
  const rowHeight = Math.floor((ROWS_PER_PAGE * MINIMUM_ROW_HEIGHT + spareHeight) / rows.length);
  return (
    renderTable(source, rows, Math.min(rowHeight, MAXIMUM_ROW_HEIGHT)) + renderFooter(paragraphs)
  );
}

/**
 * A whole roster on one page for each 30 people, by skill.
 *
 * @param {import('./exportSource').ExportSource} source
 */
export function buildMonthHtml(source) {
  const rows = groupMembersBySkill(source.context, source.members).flatMap(({ skill, members }) =>
    members.map((member, index) => ({ member, skill, startsGroup: index === 0 })),
  );
  const pages = paginateItems(rows, ROWS_PER_PAGE).map(({ items }) => ({
    dates: source.dates,
    html: renderPage(source, items),
  }));
  return renderDocument(source, STYLE_SHEET, pages);
}

// Splits text, as typed or as pasted from a spreadsheet or a chat, into rows and columns.
import Papa from 'papaparse';

import { isNameHeading } from './headings';

/** In order of preference. The comma is last, because names and decimals contain commas. */
const DELIMITERS = ['\t', ';', '|', ','];
const LINE_BREAK_PATTERN = /\r\n|[\r\v\u2028\u2029]/g;
// Excludes the zero-width joiners, which Persian and Indic names need.
const INVISIBLE_PATTERN = /(?![\u200c\u200d])\p{Default_Ignorable_Code_Point}/gu;
const LABEL_PATTERN = /^[^:]*:/;
const LIST_SEPARATOR_PATTERN = /[，、،]|(?:^| )(?:and|&) /;
const NAME_SUFFIX_PATTERN = /^(?:[JS]n?r\.?|III?|R[GM]?N|MD|PhD)$/;

/** A line break stays, because it separates the items of a list in one cell. */
function cleanCell(cell) {
  return cell
    .replace(/[\s\p{Cc}]+/gu, (space) => (space.includes('\n') ? '\n' : ' '))
    .trim()
    .normalize('NFC');
}

export function hasSeveralCells(cells) {
  return cells.filter(Boolean).length > 1;
}

/** False for a blank row, a horizontal rule, and a label such as "Night team:". */
function isContentRow(cells) {
  const text = cells.join('');
  return /[\p{L}\p{N}]/u.test(text) && (hasSeveralCells(cells) || !text.endsWith(':'));
}

function parseRows(text, delimiter) {
  const { data, errors } = Papa.parse(text, { delimiter });
  // A quote that is not CSV syntax, as in `"Zo" Šimek`, would join all later rows into one cell.
  const rows = errors.length === 0 ? data : Papa.parse(text, { delimiter, fastMode: true }).data;
  return rows.map((cells) => cells.map(cleanCell)).filter(isContentRow);
}

/** Uses the delimiter that splits the most rows. Papa Parse's detection fails on a title row. */
function parseWithBestDelimiter(text) {
  const tables = DELIMITERS.map((delimiter) => parseRows(text, delimiter));
  const splitRowCounts = tables.map((rows) => rows.filter(hasSeveralCells).length);
  return tables[splitRowCounts.indexOf(Math.max(...splitRowCounts))];
}

/** "Nights: Ben, Sam Lee, Jr. and Dev" has the items "Ben", "Sam Lee, Jr." and "Dev". */
function listRowItems([firstCell, ...otherCells]) {
  const items = [];
  for (const cell of [firstCell.replace(LABEL_PATTERN, ''), ...otherCells]) {
    for (const part of cell.split(LIST_SEPARATOR_PATTERN).map(cleanCell).filter(Boolean)) {
      const isSuffix = items.length > 0 && NAME_SUFFIX_PATTERN.test(part);
      items.push(isSuffix ? `${items.pop()}, ${part}` : part);
    }
  }
  return items;
}

function removeBlankColumns(rows) {
  const widestRow = rows.reduce((row, other) => (other.length > row.length ? other : row));
  const columnIndexes = [...widestRow.keys()].filter((index) => rows.some((cells) => cells[index]));
  return rows.map((cells) => columnIndexes.map((index) => cells[index] ?? ''));
}

/**
 * Returns rows of equal length, without blank rows or columns. A single row without headings is a
 * list, so each of its items becomes a row.
 *
 * @returns {string[][]}
 */
export function parsePastedTable(pastedText) {
  const text = pastedText.replace(INVISIBLE_PATTERN, '').replace(LINE_BREAK_PATTERN, '\n');
  const rows = parseWithBestDelimiter(text);
  if (rows.length === 1 && !rows[0].some(isNameHeading)) {
    // A typed list can mix delimiters.
    const cells = parseRows(text.replace(/[\t;|]/g, ','), ',').flat();
    return listRowItems(cells).map((item) => [item]);
  }
  if (!rows.some(hasSeveralCells)) return rows.map((cells) => cells.filter(Boolean));
  return removeBlankColumns(rows);
}

// Reads a list of names, as typed or as pasted from a spreadsheet or a chat.
import Papa from 'papaparse';

import { LIMITS } from '../../constants/limits';
import { countCharacters } from '../formRules';
import { getNameKey } from './nameMatching';

const TABLE_DELIMITERS = ['\t', ',', ';', '|'];
const LINE_BREAK_PATTERN = /\r\n|[\r\v\u2028\u2029]/g;
// Excludes the zero-width joiners, which Persian and Indic names need.
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const LEADING_BULLET_PATTERN = /^[^\p{L}\p{N}"'“‘„«(=]+/u;
const NUMBERING_PATTERN = /^\(?\d{1,3}(?:[\s.):–—-]+|$)/;
const TRAILING_SEPARATOR_PATTERN = /[\s,;*_]+$/;
const QUOTED_PATTERN = /^(?:"((?:[^"]|"")*)"|['‘](.*)['’]|[“„«]([^“”»]*)[”“»])$/;
const LABEL_PATTERN = /:$|^total$|^(?:staff|employees?|team)(?: list| members?)?$/i;
const LEADING_LABEL_PATTERN = /^[^:,;]*:/;
// A comma before letters such as "RN" or "Jr." is part of the name.
const NAME_SEPARATOR_PATTERN =
  /[,，、،](?! ?(?:[A-Z]{2,4}|[JS]r\.?)(?:[,;]|$))(?: and )?|;| and | & /;
const LAST_NAME_HEADER_PATTERN = /^(?:last|family|sur)/i;
const NAME_HEADER_PATTERN =
  /^(?:(?:first|middle|last|given|family|full|staff|employee|sur|fore) ?)?names?$/;

function removeQuotes(text) {
  const [, ...groups] = text.match(QUOTED_PATTERN) ?? [];
  const quotedText = groups.find((group) => group !== undefined);
  return quotedText?.replaceAll('""', '"').trim() ?? text;
}

function removeListMarkers(text) {
  return text
    .replace(LEADING_BULLET_PATTERN, '')
    .replace(NUMBERING_PATTERN, '')
    .replace(TRAILING_SEPARATOR_PATTERN, '');
}

function cleanCell(cell) {
  const text = cell.replace(INVISIBLE_PATTERN, '').replace(/[\s\p{Cc}]+/gu, ' ');
  // A marker can be outside the quotes or inside them.
  return removeListMarkers(removeQuotes(removeListMarkers(text))).normalize('NFC');
}

function isNameCell(cell) {
  return /\p{L}/u.test(cell) && !cell.includes('@');
}

function isWholeName(cell) {
  return cell.includes(' ');
}

function isNameHeader(cell) {
  return NAME_HEADER_PATTERN.test(getNameKey(cell));
}

// Returns null unless `text` has a header of several columns, of which one holds names.
function readTable(text, delimiter) {
  const rows = Papa.parse(text, { delimiter }).data.map((cells) => cells.map(cleanCell));
  const headerIndex = rows.findIndex(
    (cells) => cells.filter(Boolean).length > 1 && cells.some(isNameHeader),
  );
  if (headerIndex < 0) return null;

  const header = rows[headerIndex];
  const isLastName = (index) => Number(LAST_NAME_HEADER_PATTERN.test(header[index]));
  const nameIndexes = [...header.keys()]
    .filter((index) => isNameHeader(header[index]))
    .sort((index, otherIndex) => isLastName(index) - isLastName(otherIndex) || index - otherIndex);
  return {
    preambleRows: rows.slice(0, headerIndex),
    nameRows: rows.slice(headerIndex + 1).map((cells) => nameIndexes.map((index) => cells[index])),
  };
}

// A second column is the last name, unless the first one already holds whole names.
function selectNameCells(rows) {
  const textRows = rows.map((cells) => (cells.length > 1 ? cells.filter(isNameCell) : cells));
  const firstCells = textRows.filter((cells) => cells.length > 1).map(([cell]) => cell);
  const wholeNameCount = firstCells.filter(isWholeName).length;
  const columnCount = wholeNameCount > Math.max(1, firstCells.length / 2) ? 1 : 2;
  return textRows.map((cells) => cells.slice(0, columnCount));
}

function readLines(text) {
  const rows = text.split('\n').map((line) => line.split('\t').map(cleanCell));
  const headerIndex = rows.findIndex((cells) => cells.some(isNameHeader));
  return {
    preambleRows: rows.slice(0, Math.max(headerIndex, 0)),
    nameRows: selectNameCells(rows.slice(headerIndex + 1)),
  };
}

function joinCells(rows) {
  return rows
    .map((cells) => cells.filter(Boolean))
    .filter((cells) => !cells.every(isNameHeader))
    .map((cells) => cells.join(' '))
    .filter((line) => !LABEL_PATTERN.test(line));
}

// Two parts are two people only when both are whole names, because "Carter, Ben" is one person.
function splitInlineList(line) {
  const names = line
    .replace(LEADING_LABEL_PATTERN, '')
    .split(NAME_SEPARATOR_PATTERN)
    .map(cleanCell);
  const isList = names.length > 2 || (names.length === 2 && names.every(isWholeName));
  return isList && names.every(isNameCell) ? names : [line];
}

/**
 * Returns the `names` in `text`, without list markers, quotes, headers or other columns.
 * `preambleLines` are the lines above a header row, which are usually a spreadsheet's title.
 */
export function parseNameList(text) {
  const normalizedText = text.replace(LINE_BREAK_PATTERN, '\n');
  const { preambleRows, nameRows } =
    TABLE_DELIMITERS.filter((delimiter) => text.includes(delimiter))
      .map((delimiter) => readTable(normalizedText, delimiter))
      .find(Boolean) ?? readLines(normalizedText);
  const lines = joinCells(nameRows);
  return {
    names: lines.length === 1 ? splitInlineList(lines[0]) : lines,
    preambleLines: joinCells(preambleRows),
  };
}

/**
 * Returns `{ name, problem }` for each name in `text`. `problem` is null for a name that can be
 * added to `members`, or else 'aboveHeader', 'tooLong', 'inTeam', 'removed' or 'repeated'.
 */
export function previewNameList(text, members) {
  const { names, preambleLines } = parseNameList(text);
  const getMemberKey = ({ displayName }) => getNameKey(displayName);
  const memberKeys = new Set(members.map(getMemberKey));
  const activeKeys = new Set(members.filter(({ active }) => active).map(getMemberKey));
  const listedKeys = new Set();

  function findProblem(name, key) {
    if (countCharacters(name) > LIMITS.nameLength) return 'tooLong';
    if (activeKeys.has(key)) return 'inTeam';
    if (memberKeys.has(key)) return 'removed';
    return listedKeys.has(key) ? 'repeated' : null;
  }

  const entries = names.map((name) => {
    const key = getNameKey(name);
    const problem = findProblem(name, key);
    listedKeys.add(key);
    return { name, problem };
  });
  return [...preambleLines.map((name) => ({ name, problem: 'aboveHeader' })), ...entries];
}

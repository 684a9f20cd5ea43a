// Reads a list of names, one a line, as typed or as pasted from a spreadsheet or a chat.
import { LIMITS } from '../constants/limits';
import { countCharacters } from './formRules';
import { getNameKey } from './nameMatching';

const LINE_BREAK_PATTERN = /[\r\n\v\u2028\u2029]/;
const CELL_SEPARATOR_PATTERN = /[\t|]/;
// Excludes the zero-width joiners, which Persian and Indic names need.
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const LEADING_BULLET_PATTERN = /^[^\p{L}\p{N}"'“‘„«(=]+/u;
const NUMBERING_PATTERN = /^\(?\d{1,3}(?:[\s.):–—-]+|$)/;
const TRAILING_SEPARATOR_PATTERN = /[\s,;*_]+$/;
const QUOTED_PATTERN = /^(?:"((?:[^"]|"")*)"|['‘](.*)['’]|[“„«]([^“”»]*)[”“»])$/;
const TITLE_PATTERN = /:$|^(?:staff|employees?|team)(?: list| members?)?$/i;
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

function isNameHeader(cell) {
  return NAME_HEADER_PATTERN.test(getNameKey(cell));
}

function readByHeader([header, ...rows]) {
  return rows.map((cells) => cells.filter((_, index) => isNameHeader(header[index] ?? '')));
}

// A second column is the last name, unless the first one already holds whole names.
function readByContent(rows) {
  const textRows = rows.map((cells) => (cells.length > 1 ? cells.filter(isNameCell) : cells));
  const firstCells = textRows.filter((cells) => cells.length > 1).map(([cell]) => cell);
  const wholeNameCount = firstCells.filter((cell) => cell.includes(' ')).length;
  const columnCount = wholeNameCount > Math.max(1, firstCells.length / 2) ? 1 : 2;
  return textRows.map((cells) => cells.slice(0, columnCount));
}

/** Returns the names in `text`, without list markers, quotes, headers or other columns. */
export function parseNameList(text) {
  const rows = text
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.split(CELL_SEPARATOR_PATTERN).map(cleanCell))
    .filter((cells) => !TITLE_PATTERN.test(cells.join('')));
  const headerIndex = rows.findIndex(
    (cells) => cells.filter(Boolean).length > 1 && cells.some(isNameHeader),
  );
  const nameRows = headerIndex >= 0 ? readByHeader(rows.slice(headerIndex)) : readByContent(rows);
  return nameRows
    .map((cells) => cells.filter(Boolean))
    .filter((cells) => !cells.every(isNameHeader))
    .map((cells) => cells.join(' '));
}

/**
 * Returns `{ name, problem }` for each of `names`. `problem` is null for a name that can be added
 * to `members`, or else 'tooLong', 'inTeam', 'removed' or 'repeated'.
 */
export function validateNames(names, members) {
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

  return names.map((name) => {
    const key = getNameKey(name);
    const problem = findProblem(name, key);
    listedKeys.add(key);
    return { name, problem };
  });
}

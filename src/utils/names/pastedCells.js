// Reads the value of one cell of a pasted table.
import { minutesInHour } from 'date-fns/constants';

import { parseDecimal } from '../formRules';
import { getSearchKey } from './nameMatching';

// An e-mail address or a phone number, with the brackets or dash that set it apart.
const CONTACT_PATTERN = /[\s:–—-]*[<(]?(?:[^\s<(@]+@\S+|\+?\d[\d ().-]{5,}\d\)?)/g;
const LEADING_BULLET_PATTERN = /^[^\p{L}\p{N}"'“‘„«(=]+/u;
const NUMBERING_PATTERN = /^\(?\d{1,3}[\s.):–—-]+/;
const TRAILING_SEPARATOR_PATTERN = /[\s,;|*_]+$/;
const QUOTED_PATTERN = /^(?:"((?:[^"]|"")*)"|['‘](.*)['’]|[“„«]([^“”»]*)[”“»])$/;
const NUMERIC_PATTERN = /^[\p{N}\p{P}\p{Sc} ]*$/u;
const HOURS_AND_MINUTES_PATTERN = /^(\d+) ?[:h] ?([0-5]\d)(?::00| ?m(?:ins?)?)?$/i;
const HOURS_UNIT_PATTERN = /(\d) ?(?:h|hrs?|hours?)\.?$/i;
const BLANK_PATTERN = /^(?:[-–—]|n\/a)?$/i;
const CONTRACT_PATTERNS = {
  full_time: /^(?:perm(?:anent)?)?(?:full(?:time)?|ft)(?:perm(?:anent)?)?$/,
  part_time: /^(?:perm(?:anent)?)?(?:part(?:time)?|pt)(?:perm(?:anent)?)?$/,
  casual:
    /^(?:casual|bank|agency|relief|adhoc|as(?:needed|required)|(?:zero|0)(?:hours?|hrs))(?:staff|contract)?$/,
};

export function isBlankCell(cell) {
  return BLANK_PATTERN.test(cell);
}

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

/** Returns `cell` without contact details, list markers or quotes, or '' for a number or a date. */
export function parseNameCell(cell) {
  // A marker can be outside the quotes or inside them.
  const name = removeListMarkers(
    removeQuotes(removeListMarkers(cell.replaceAll('\n', ' ').replace(CONTACT_PATTERN, ''))),
  );
  return NUMERIC_PATTERN.test(name) ? '' : name;
}

/** Reads "37.5", "37,5 h" or "37:30". A blank cell is null, and anything else is NaN. */
export function parseHoursCell(cell) {
  const text = cell.normalize('NFKC');
  if (isBlankCell(text)) return null;
  const [, hours, minutes] = text.match(HOURS_AND_MINUTES_PATTERN) ?? [];
  if (hours) return Number(hours) + minutes / minutesInHour;
  return parseDecimal(text.replace(HOURS_UNIT_PATTERN, '$1'));
}

/** Reads "Full-time", "P/T" or "Bank". Anything else is null. */
export function parseContractCell(cell) {
  const text = getSearchKey(cell).replaceAll(' ', '');
  return Object.keys(CONTRACT_PATTERNS).find((key) => CONTRACT_PATTERNS[key].test(text)) ?? null;
}

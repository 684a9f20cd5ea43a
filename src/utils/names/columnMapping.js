// Says what each column of a pasted table holds, and on which row its people start.
import { HEADING_PATTERNS, isHeading, isNameHeading, matchesHeading } from './headings';
import { parseHoursCell } from './pastedCells';
import { hasSeveralCells } from './pastedTable';

/**
 * @typedef {object} ColumnMapping
 * @property {string[]} roles One of `COLUMN_ROLES` for each column. Only 'skill' and 'ignore' can repeat.
 * @property {number} firstRowIndex
 */

export const COLUMN_ROLES = [...Object.keys(HEADING_PATTERNS), 'ignore'];

/** A word such as "Staff" can also be a value, so it is a heading only at the top, and only once. */
function findHeadingRowIndex(rows) {
  // Rows of one cell above a table are its title.
  const topRowIndex = Math.max(rows.findIndex(hasSeveralCells), 0);
  const tableRows = rows.slice(topRowIndex);
  const nameRowOffset = tableRows.findIndex((cells) => cells.some(isNameHeading));
  if (nameRowOffset >= 0) return topRowIndex + nameRowOffset;

  const [topRow = [], ...otherRows] = tableRows;
  const hasHeading = topRow.some(
    (cell, index) => isHeading(cell) && otherRows.every((cells) => cells[index] !== cell),
  );
  return hasHeading ? topRowIndex : -1;
}

function findColumnByHeading(headings, patterns) {
  return patterns
    .map((pattern) => headings.findIndex((heading) => matchesHeading(heading, pattern)))
    .find((columnIndex) => columnIndex >= 0);
}

/** True unless most of the column's cells are blank, or are numbers, codes or addresses. */
function isTextColumn(rows, columnIndex) {
  const textRows = rows.filter((cells) => /^[^@]*\p{L}[^\d@]*$/u.test(cells[columnIndex]));
  return textRows.length > rows.length / 2;
}

/**
 * Preselects each role from its heading, and every column of skills. Without a heading for names, it takes the first column of
 * text, and no other.
 *
 * @returns {ColumnMapping}
 */
export function suggestMapping(rows) {
  const headingRowIndex = findHeadingRowIndex(rows);
  const firstRowIndex = headingRowIndex + 1;
  const roles = (rows[0] ?? []).map(() => 'ignore');
  const headings = rows[headingRowIndex] ?? [];

  for (const [role, patterns] of Object.entries(HEADING_PATTERNS)) {
    const columnIndex = findColumnByHeading(headings, patterns);
    if (columnIndex !== undefined) roles[columnIndex] = role;
  }
  headings.forEach((heading, index) => {
    // A merged heading, or a list whose commas are not quoted, continues under blank headings.
    const isContinuation = heading === '' && roles[index - 1] === 'skill';
    const isSkill = HEADING_PATTERNS.skill.some((pattern) => matchesHeading(heading, pattern));
    if (isSkill || isContinuation) roles[index] = 'skill';
  });
  // "Contract" also heads a column of contracted hours.
  const contractIndex = roles.indexOf('contract');
  const hasHoursAsContract = rows.some((cells) => parseHoursCell(cells[contractIndex] ?? '') > 0);
  if (hasHoursAsContract && !roles.includes('hours')) roles[contractIndex] = 'hours';
  if (!roles.includes('name')) {
    const columnIndex = roles.findIndex(
      (role, index) => role === 'ignore' && isTextColumn(rows.slice(firstRowIndex), index),
    );
    roles[Math.max(columnIndex, 0)] = 'name';
  }
  return { roles, firstRowIndex };
}

/** Gives `role` to one column, and takes it from the column that had it, unless it can repeat. */
export function assignColumnRole(mapping, columnIndex, role) {
  const roles = mapping.roles.map((otherRole) =>
    otherRole === role && role !== 'skill' ? 'ignore' : otherRole,
  );
  roles[columnIndex] = role;
  return { ...mapping, roles };
}

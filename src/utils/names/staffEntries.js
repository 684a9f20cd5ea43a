// Turns the rows of a pasted table into the people whom Add staff previews.
import { LIMITS } from '../../constants/limits';
import { countCharacters } from '../formRules';
import { isNameHeading } from './headings';
import { getExactNameKey } from './nameMatching';
import { parseHoursCell, parseNameCell } from './pastedCells';

/**
 * @typedef {object} StaffEntry
 * @property {string} displayName For 'noName', the row's text.
 * @property {number|null} weeklyHoursTarget Null when the row has no hours.
 * @property {string|null} problem Null if the person can be added. One of `BLOCKING_PROBLEMS` must
 *   be corrected. 'noName', 'inTeam', 'removed' and 'repeated' skip the row.
 */

export const BLOCKING_PROBLEMS = ['tooLong', 'invalidHours'];

const TOTAL_PATTERN = /^(?:grand |sub-?)?totals?\b/i;

function readRow(cells, roles) {
  const getCell = (role) => cells[roles.indexOf(role)] ?? '';
  const nameParts = [getCell('name'), getCell('surname')].map(parseNameCell).filter(Boolean);
  const isLabel = nameParts.some((part) => isNameHeading(part) || TOTAL_PATTERN.test(part));
  return {
    displayName: isLabel ? '' : nameParts.join(' '),
    weeklyHoursTarget: parseHoursCell(getCell('hours')),
  };
}

function findValueProblem({ displayName, weeklyHoursTarget }) {
  if (countCharacters(displayName) > LIMITS.nameLength) return 'tooLong';
  const hasInvalidHours =
    Number.isNaN(weeklyHoursTarget) || weeklyHoursTarget > LIMITS.weeklyHoursTarget;
  return hasInvalidHours ? 'invalidHours' : null;
}

/**
 * @param {import('./columnMapping').ColumnMapping} mapping
 * @returns {StaffEntry[]} One for each row from `mapping.firstRowIndex`.
 */
export function listStaffEntries(rows, { roles, firstRowIndex }, members) {
  const getMemberKey = ({ displayName }) => getExactNameKey(displayName);
  const memberKeys = new Set(members.map(getMemberKey));
  const activeKeys = new Set(members.filter(({ active }) => active).map(getMemberKey));
  const listedKeys = new Set();

  function findDuplicateProblem(key) {
    if (activeKeys.has(key)) return 'inTeam';
    if (memberKeys.has(key)) return 'removed';
    return listedKeys.has(key) ? 'repeated' : null;
  }

  return rows.slice(firstRowIndex).map((cells) => {
    const person = readRow(cells, roles);
    if (!person.displayName) {
      return { ...person, displayName: cells.filter(Boolean).join(' '), problem: 'noName' };
    }
    const key = getMemberKey(person);
    const problem = findDuplicateProblem(key) ?? findValueProblem(person);
    listedKeys.add(key);
    return { ...person, problem };
  });
}

// Turns the rows of a pasted table into the people whom Add staff previews.
import { LIMITS } from '../../constants/limits';
import { countCharacters } from '../formRules';
import { parseMoney } from '../money';
import { isValidPhoneNumber, normalizePhoneNumber } from '../phoneNumbers';
import { isJobHeading, isNameHeading } from './headings';
import { getExactNameKey } from './nameMatching';
import { isBlankCell, parseContractCell, parseHoursCell, parseNameCell } from './pastedCells';
import { createSkillReader, listSkillItems } from './pastedSkills';

/**
 * @typedef {object} StaffEntry
 * @property {string} [id] The manager's membership id, in their own row.
 * @property {string} displayName For 'noName', the row's text.
 * @property {number|null} weeklyHoursTarget Null when the row has no hours.
 * @property {string|null} contract Null when the row has neither a contract nor hours.
 * @property {string[]} skillNames
 * @property {number|null} hourlyRate In the currency's minor unit.
 * @property {string|null} phone
 * @property {string|null} problem Null if the person can be added. One of `BLOCKING_PROBLEMS` must
 *   be corrected. 'noName', 'inTeam', 'removed' and 'repeated' skip the row.
 */

export const BLOCKING_PROBLEMS = [
  'tooLong',
  'invalidHours',
  'skillTooLong',
  'invalidRate',
  'invalidPhone',
];

/** Fewer hours a week are part-time, as in the OECD's statistics. */
export const FULL_TIME_HOURS = 30;

const TOTAL_PATTERN = /^(?:grand |sub-?)?totals?\b/i;
const PER_HOUR_PATTERN = /(?:\/|per|an|p\/?)\s*h(?:ou)?r?$/i;

function inferContract(weeklyHours) {
  if (weeklyHours === null) return null;
  if (weeklyHours === 0) return 'casual';
  return weeklyHours < FULL_TIME_HOURS ? 'part_time' : 'full_time';
}

function readRow(cells, roles, { skillNames, contract }, parseRate) {
  const getCell = (role) => cells[roles.indexOf(role)] ?? '';
  const nameParts = [getCell('name'), getCell('surname')].map(parseNameCell).filter(Boolean);
  const isLabel = nameParts.some((part) => isNameHeading(part) || TOTAL_PATTERN.test(part));
  const weeklyHoursTarget =
    parseContractCell(getCell('hours')) === 'casual' ? 0 : parseHoursCell(getCell('hours'));
  return {
    displayName: isLabel ? '' : nameParts.join(' '),
    weeklyHoursTarget,
    contract:
      parseContractCell(getCell('contract')) ?? contract ?? inferContract(weeklyHoursTarget),
    skillNames,
    hourlyRate: isBlankCell(getCell('rate')) ? null : parseRate(getCell('rate')),
    phone: isBlankCell(getCell('phone')) ? null : normalizePhoneNumber(getCell('phone')),
  };
}

function findValueProblem({ displayName, weeklyHoursTarget, skillNames, hourlyRate, phone }) {
  const isTooLong = (name) => countCharacters(name) > LIMITS.nameLength;
  if (isTooLong(displayName)) return 'tooLong';
  if (skillNames.some(isTooLong)) return 'skillTooLong';
  if (Number.isNaN(hourlyRate) || hourlyRate > LIMITS.hourlyRate) return 'invalidRate';
  if (phone !== null && !isValidPhoneNumber(phone)) return 'invalidPhone';
  const hasInvalidHours =
    Number.isNaN(weeklyHoursTarget) || weeklyHoursTarget > LIMITS.weeklyHoursTarget;
  return hasInvalidHours ? 'invalidHours' : null;
}

function hasDetails({ weeklyHoursTarget, hourlyRate, phone }) {
  return Boolean(weeklyHoursTarget || hourlyRate || phone);
}

/** True if the server would give `member` the settings of their own row. */
function acceptsDetails(member) {
  return !hasDetails(member) && member.fixedDays.length === 0 && member.terms.length === 1;
}

/**
 * @param {import('./columnMapping').ColumnMapping} mapping
 * @returns {StaffEntry[]} One for each row from `mapping.firstRowIndex`.
 */
export function listStaffEntries(
  rows,
  { roles, firstRowIndex },
  { members, ownMembershipId, skills, currency, decimalSeparator },
) {
  const personRows = rows.slice(firstRowIndex);
  const headings = rows[firstRowIndex - 1] ?? [];
  // A person's job comes first, because the grid groups people by their first skill.
  const skillIndexes = [...roles.keys()]
    .filter((index) => roles[index] === 'skill')
    .sort((first, second) => isJobHeading(headings[second]) - isJobHeading(headings[first]));
  const skillItems = personRows.map((cells) =>
    skillIndexes.flatMap((index) => listSkillItems(cells[index], headings[index])),
  );
  const readSkills = createSkillReader(skillItems.flat(), skills);
  const parseRate = (cell) =>
    parseMoney(cell.replace(PER_HOUR_PATTERN, ''), currency, decimalSeparator);
  const getMemberKey = ({ displayName }) => getExactNameKey(displayName);
  const memberKeys = new Set(members.map(getMemberKey));
  const activeKeys = new Set(members.filter(({ active }) => active).map(getMemberKey));
  const listedKeys = new Set();
  const ownMember = members.find((member) => member.id === ownMembershipId);
  const ownKey = ownMember && acceptsDetails(ownMember) ? getMemberKey(ownMember) : null;

  function findDuplicateProblem(key) {
    if (activeKeys.has(key)) return 'inTeam';
    if (memberKeys.has(key)) return 'removed';
    return listedKeys.has(key) ? 'repeated' : null;
  }

  return personRows.map((cells, index) => {
    const person = readRow(cells, roles, readSkills(skillItems[index]), parseRate);
    if (!person.displayName) {
      return { ...person, displayName: cells.filter(Boolean).join(' '), problem: 'noName' };
    }
    const key = getMemberKey(person);
    const isOwnRow = key === ownKey && !listedKeys.has(key) && hasDetails(person);
    const problem = (isOwnRow ? null : findDuplicateProblem(key)) ?? findValueProblem(person);
    listedKeys.add(key);
    return { ...person, ...(isOwnRow && { id: ownMembershipId }), problem };
  });
}

/** Returns the skills of `entries` that are not among the team's `skills`. */
export function listNewSkillNames(entries, skills) {
  const names = new Set(entries.flatMap(({ skillNames }) => skillNames));
  return [...names].filter((name) => !skills.some((skill) => skill.name === name));
}

/** Returns the `MemberCreation` of `entry`, with `defaults` for what its row lacks. */
export function toMemberCreation(
  { id, displayName, contract, weeklyHoursTarget, skillNames, hourlyRate, phone },
  defaults,
) {
  return {
    ...(id && { id }),
    displayName,
    contract: contract ?? defaults.contract,
    weeklyHoursTarget:
      weeklyHoursTarget ?? (contract === 'casual' ? 0 : defaults.weeklyHoursTarget),
    skillNames,
    ...(hourlyRate !== null && { hourlyRate }),
    ...(phone && { phone }),
  };
}

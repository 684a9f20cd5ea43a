// Reads the skills in the cells of a pasted table, and gives each skill one spelling.
import { getExactNameKey } from './nameMatching';
import { isBlankCell, parseContractCell } from './pastedCells';

const SEPARATOR_PATTERN = /[,;/|+•\n，、]/;
// These also occur inside the name of one skill: "Health and safety", "Bank teller".
const AMBIGUOUS_SEPARATOR_PATTERN = /(?:^| )and |[&()]| - |(?<=^(?:bank|casual|relief)) /i;
const TICK_PATTERN = /^(?:y|yes|x|true|1|[✓✔☑✅])$/iu;
const CROSS_PATTERN = /^(?:n|no|none|false|0|[✗✘☐❌])$/iu;

function splitText(text, pattern) {
  return text
    .split(pattern)
    .map((part) => part.replace(/^[\s"'“‘-]+|[\s"'”’.]+$/g, ''))
    .filter(getExactNameKey);
}

/** A cell holds a list of skills, or a tick for the skill in its column's `heading`. */
export function listSkillItems(cell, heading = '') {
  if (isBlankCell(cell) || CROSS_PATTERN.test(cell)) return [];
  return splitText(TICK_PATTERN.test(cell) ? heading.replace(/\?$/, '') : cell, SEPARATOR_PATTERN);
}

/** "First aid" ranks above "FIRST AID", and "HCA" above "hca". */
function getSpellingRank(name) {
  if (name === name.toLowerCase()) return 0;
  return name === name.toUpperCase() ? 1 : 2;
}

function createSpellingLookup(names, teamSkills) {
  const spellings = [
    ...teamSkills.map(({ name }) => name),
    ...[...new Set(names)]
      .sort((first, second) => getSpellingRank(second) - getSpellingRank(first))
      .map((name) => (getSpellingRank(name) > 0 ? name : name[0].toUpperCase() + name.slice(1))),
  ];
  const namesByKey = new Map(spellings.reverse().map((name) => [getExactNameKey(name), name]));
  return (name) => namesByKey.get(getExactNameKey(name));
}

/**
 * Returns `readSkills(items)`, which gives the `skillNames` in one row's items, and the `contract`
 * if one of them names it. A skill is spelled as in `teamSkills`, or else as best in `allItems`.
 */
export function createSkillReader(allItems, teamSkills) {
  const findItem = createSpellingLookup(allItems, teamSkills);

  // An ambiguous item is split only where one of its parts is a skill in its own right.
  function splitItem(item) {
    const parts = splitText(item, AMBIGUOUS_SEPARATOR_PATTERN);
    const isTeamSkill = teamSkills.some(({ name }) => name === findItem(item));
    return !isTeamSkill && parts.some(findItem) ? parts : [item];
  }

  const getSpelling = createSpellingLookup(allItems.flatMap(splitItem), teamSkills);

  return function readSkills(items) {
    const parts = items.flatMap(splitItem);
    const names = parts.filter((part) => !parseContractCell(part));
    return {
      skillNames: [...new Set(names.map(getSpelling))],
      contract: parts.map(parseContractCell).find(Boolean) ?? null,
    };
  };
}

// Short texts for the grid, each unique within its team.
import { groupBy } from '../../utils/collections';
import { removeTitles } from '../../utils/names/titles';

// A base character with its combining marks, so that no script is cut inside a letter.
const CHARACTER_PATTERN = /\P{M}\p{M}*/gu;

const MAXIMUM_LABEL_LENGTH = 3;

function takeCharacters(text, count) {
  return (text.match(CHARACTER_PATTERN) ?? []).slice(0, count).join('');
}

function splitWords(text) {
  return text.trim().split(/\s+/);
}

// Gives each item the first of its candidates that nothing else has or asks for. `labels` holds
// the labels that are already taken, and receives the new ones.
function assignUniqueLabels(labels, items, candidateGetters) {
  let remainingItems = items;
  for (const getCandidate of candidateGetters) {
    const takenKeys = new Set([...labels.values()].map((label) => label.toLowerCase()));
    const groups = groupBy(remainingItems, (item) => getCandidate(item).toLowerCase());
    for (const [key, [item, ...otherItems]] of groups) {
      if (otherItems.length === 0 && !takenKeys.has(key)) labels.set(item.id, getCandidate(item));
    }
    remainingItems = remainingItems.filter((item) => !labels.has(item.id));
  }
  return remainingItems;
}

function getInitial({ name }) {
  return takeCharacters(name, 1).toUpperCase();
}

function getTwoCharacterLabel({ name }) {
  const words = splitWords(name);
  if (words.length === 1) return takeCharacters(name, 2);
  return (takeCharacters(words[0], 1) + takeCharacters(words.at(-1), 1)).toUpperCase();
}

function getThreeCharacterLabel({ name }) {
  return takeCharacters(name, 3);
}

function assignShiftLabels(labels, shiftTypes) {
  const candidateGetters = [getInitial, getTwoCharacterLabel, getThreeCharacterLabel];
  for (const { id, label } of shiftTypes) if (label) labels.set(id, label);
  const unlabelled = shiftTypes.filter(({ label }) => !label);
  for (const shiftType of assignUniqueLabels(labels, unlabelled, candidateGetters)) {
    const takenLabels = new Set(labels.values());
    let number = 1;
    while (takenLabels.has(getInitial(shiftType) + number)) number += 1;
    labels.set(shiftType.id, getInitial(shiftType) + number);
  }
}

/**
 * Maps each shift type's id to its label, or else to a suggestion: "M", or "Mo" and "Mi" where
 * initials collide. Archived types choose last, so that they never lengthen the label of one in use.
 */
export function getShiftLabels(shiftTypes) {
  const labels = new Map();
  const groups = groupBy(shiftTypes, (shiftType) => Boolean(shiftType.archived));
  assignShiftLabels(labels, groups.get(false) ?? []);
  assignShiftLabels(labels, groups.get(true) ?? []);
  return labels;
}

/** Returns the label that a new shift type named `name` gets beside `shiftTypes`. */
export function suggestLabel(name, shiftTypes) {
  return name && getShiftLabels([...shiftTypes, { id: null, name }]).get(null);
}

export function isValidLabel(text) {
  return text !== '' && takeCharacters(text, MAXIMUM_LABEL_LENGTH) === text;
}

export function getFirstName(displayName) {
  return splitWords(removeTitles(displayName))[0].replace(/,$/, '');
}

function getFirstNameWithInitial({ displayName }) {
  const name = removeTitles(displayName);
  // What follows a comma is usually a qualification, as in "Zoë Šimek, RN".
  const nameWords = splitWords(name.split(',')[0]);
  const words = nameWords.length > 1 ? nameWords : splitWords(name);
  if (words.length === 1) return words[0];
  return `${getFirstName(displayName)} ${takeCharacters(words.at(-1), 1)}`;
}

/** Maps each member's id to a row name: "Elena", else "Elena R", else the whole name. */
export function getShortNames(members) {
  const names = new Map();
  const ambiguousMembers = assignUniqueLabels(names, members, [
    (member) => getFirstName(member.displayName),
    getFirstNameWithInitial,
  ]);
  for (const member of ambiguousMembers) names.set(member.id, member.displayName);
  return names;
}

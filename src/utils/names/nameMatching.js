import { removeTitles } from './titles';

// Latin accents only: in many other scripts a combining mark changes the name.
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['’]/g;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

const NAME_MATCH_SCORES = { none: 0, partial: 1, exact: 2 };

function listWords(name) {
  return (
    name.normalize('NFKD').replace(APOSTROPHE_PATTERN, '').toLowerCase().match(WORD_PATTERN) ?? []
  );
}

function listUnaccentedWords(name) {
  return listWords(name).map((word) => word.replace(ACCENT_PATTERN, ''));
}

function listComparableWords(name) {
  return listUnaccentedWords(removeTitles(name));
}

/** Returns a key that is equal for names with the same letters and accents. */
export function getExactNameKey(name) {
  return listWords(name).join(' ');
}

/** Returns a key that ignores case, accents, punctuation and spacing. */
export function getSearchKey(name) {
  return listUnaccentedWords(name).join(' ');
}

/** True when `name` contains each word of `searchText`, in any order. */
export function matchesSearch(name, searchText) {
  const searchKey = getSearchKey(name);
  return listUnaccentedWords(searchText).every((word) => searchKey.includes(word));
}

// "Ben" and "Ben C" abbreviate "Ben Carter", which abbreviates "Benjamin J Carter".
function isAbbreviation(shortWords, longWords) {
  if (shortWords.length === 0) return false;
  if (shortWords.length === 1) return shortWords[0] === longWords[0];
  return (
    longWords.length > 1 &&
    longWords[0].startsWith(shortWords[0]) &&
    longWords.at(-1).startsWith(shortWords.at(-1))
  );
}

/** Returns 0 for different names, more for an abbreviation, and most for the same words. */
function scoreNameMatch(name, otherName) {
  return scoreWords(listComparableWords(name), listComparableWords(otherName));
}

function scoreWords(words, otherWords) {
  const hasSameWords =
    words.length > 0 &&
    words.every((word) => otherWords.includes(word)) &&
    otherWords.every((word) => words.includes(word));
  if (hasSameWords) return NAME_MATCH_SCORES.exact;
  return isAbbreviation(words, otherWords) || isAbbreviation(otherWords, words)
    ? NAME_MATCH_SCORES.partial
    : NAME_MATCH_SCORES.none;
}

function isLinkableName({ active, userId }) {
  return active && userId === null;
}

function isLinkableAccount({ active, userId, linked }) {
  return active && userId !== null && !linked;
}

/**
 * Returns the entries that `member` can be linked to: accounts for a name-only entry, and name-only
 * entries for an account. Matching names come first, then the most recent joiners.
 *
 * @returns {{ member: object, isMatch: boolean }[]}
 */
export function listLinkCandidates(member, members) {
  if (member.linked) return [];
  return members
    .filter(member.userId === null ? isLinkableAccount : isLinkableName)
    .map((candidate) => ({
      candidate,
      score: scoreNameMatch(candidate.displayName, member.displayName),
    }))
    .sort(
      (match, otherMatch) =>
        compareByScore(match, otherMatch) ||
        otherMatch.candidate.joinedOn.localeCompare(match.candidate.joinedOn),
    )
    .map(({ candidate, score }) => ({
      member: candidate,
      isMatch: score > NAME_MATCH_SCORES.none,
    }));
}

/**
 * Pairs each linkable member with the name-only entry that matches their name best. A tie gives
 * no pair. Exact matches come first.
 *
 * @returns {{ nameOnlyMember: object, joinedMember: object }[]}
 */
export function findLinkSuggestions(members) {
  const candidates = members
    .filter(isLinkableName)
    .map((member) => ({ member, words: listComparableWords(member.displayName) }));

  return members
    .filter(isLinkableAccount)
    .flatMap((joinedMember) => {
      const joinedWords = listComparableWords(joinedMember.displayName);
      const [bestMatch, nextMatch] = candidates
        .map(({ member, words }) => ({
          nameOnlyMember: member,
          joinedMember,
          score: scoreWords(words, joinedWords),
        }))
        .filter(({ score }) => score > NAME_MATCH_SCORES.none)
        .sort(compareByScore);
      return bestMatch && bestMatch.score !== nextMatch?.score ? [bestMatch] : [];
    })
    .sort(compareByScore);
}

function compareByScore(match, otherMatch) {
  return otherMatch.score - match.score;
}

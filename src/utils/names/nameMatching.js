// Latin accents only: in many other scripts a combining mark changes the name.
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['’]/g;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

const NAME_MATCH_SCORES = { none: 0, partial: 1, exact: 2 };

function listNormalizedWords(name) {
  const normalizedName = name
    .normalize('NFKD')
    .replace(ACCENT_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, '')
    .toLowerCase();
  return normalizedName.match(WORD_PATTERN) ?? [];
}

/** Returns a key that ignores case, accents, punctuation and spacing. */
export function getNameKey(name) {
  return listNormalizedWords(name).join(' ');
}

/** True when `name` contains each word of `searchText`, in any order. */
export function matchesSearch(name, searchText) {
  const nameKey = getNameKey(name);
  return listNormalizedWords(searchText).every((word) => nameKey.includes(word));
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
  return scoreWords(listNormalizedWords(name), listNormalizedWords(otherName));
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
    .map((member) => ({ member, words: listNormalizedWords(member.displayName) }));

  return members
    .filter(isLinkableAccount)
    .flatMap((joinedMember) => {
      const joinedWords = listNormalizedWords(joinedMember.displayName);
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

/** Of a sign-in code and of an invite code. */
export const CODE_LENGTH = 6;

const LABEL_PATTERN = /^.*\bcode(?: is)?\W+(?=\w)/is;
const WORD_PATTERN = new RegExp(`\\b[a-z0-9]{${CODE_LENGTH}}\\b`, 'gi');

function findLastCode(text) {
  return text.match(WORD_PATTERN)?.findLast((word) => /\d|^[A-Z]+$/.test(word));
}

/**
 * Returns the code in `typedText`, which can be a whole message copied from a chat. A digit, capitals
 * or the label "code" tell it from other words. Separators are dropped, so "004 217" stays whole.
 */
export function extractCode(typedText) {
  const textAfterLabel = typedText.normalize('NFKC').replace(LABEL_PATTERN, '');
  return (findLastCode(textAfterLabel) ?? textAfterLabel)
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase()
    .slice(0, CODE_LENGTH);
}

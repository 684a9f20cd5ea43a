import i18next from 'i18next';

import { LIMITS } from '../constants/limits';

// U+2800 is the blank Braille pattern, which Unicode classes as a symbol.
const VISIBLE_PATTERN = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Counts code points without surrounding white space, as the server does. */
export function countCharacters(text) {
  return [...text.trim()].length;
}

/** Returns the react-hook-form `rules` of a required name. */
export function getNameRules(minimum = 1) {
  const maximum = LIMITS.nameLength;
  return {
    validate(name) {
      const characterCount = countCharacters(name);
      if (!VISIBLE_PATTERN.test(name)) return i18next.t('common.validation.nameRequired');
      if (characterCount < minimum) return i18next.t('common.validation.tooShort', { minimum });
      return characterCount <= maximum || i18next.t('common.validation.tooLong', { maximum });
    },
  };
}

/** Reads "37.5" or " 37,5 ". Blank text is 0, and anything else is NaN. */
export function parseDecimal(text) {
  const normalizedText = text.trim().replace(',', '.');
  return /^\d*\.?\d*$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

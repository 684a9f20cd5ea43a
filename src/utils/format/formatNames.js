import i18next from 'i18next';

import { removeTitles } from '../names/titles';

// A letter or digit with its combining marks.
const INITIAL_PATTERN = /[\p{L}\p{N}]\p{M}*/u;

/** "AO" for "Amara Okafor, RN": the first and last word before any comma. */
export function getInitials(name) {
  const [firstInitial = '', ...otherInitials] = removeTitles(name)
    .split(',')[0]
    .split(/\s+/)
    .flatMap((word) => word.match(INITIAL_PATTERN) ?? []);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}

/** "Chloe", "Chloe and Dev" or "Ben, Chloe and Dev" */
export function formatList(items) {
  if (items.length < 2) return items.join('');
  const leadingItems = items.slice(0, -1).join(', ');
  return i18next.t('common.list', { leadingItems, lastItem: items.at(-1) });
}

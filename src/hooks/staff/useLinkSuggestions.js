import { useMemo } from 'react';

import { useLinkSuggestionStore } from '../../stores/linkSuggestionStore';
import { findLinkSuggestions } from '../../utils/names/nameMatching';

/**
 * Pairs each joiner among `members` with the entry whose name matches, as `{ id, joinedMember,
 * nameOnlyMember }`. `dismissSuggestion(id)` drops a pair on this phone.
 */
export function useLinkSuggestions(members) {
  const { dismissedKeys, dismissSuggestion } = useLinkSuggestionStore();
  const pairs = useMemo(() => findLinkSuggestions(members ?? []), [members]);
  const isDismissed = ({ id }) => dismissedKeys.includes(id);
  const suggestions = pairs
    .map((pair) => ({ ...pair, id: `${pair.nameOnlyMember.id} ${pair.joinedMember.id}` }))
    .filter((suggestion) => !isDismissed(suggestion));
  return { suggestions, isDismissed, dismissSuggestion };
}

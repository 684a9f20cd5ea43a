import { useIsFocused } from '@react-navigation/native';

import { useLinkSuggestions } from '../../hooks/staff/useLinkSuggestions';
import { useRetainedItems } from '../../hooks/ui/useRetainedItems';
import { JoinerCard } from '../inbox/JoinerCard';

function JoinerCards({ members }) {
  const { suggestions, isDismissed, dismissSuggestion } = useLinkSuggestions(members);

  return useRetainedItems(suggestions, (suggestion) => suggestion === suggestions[0]).map(
    (suggestion) => (
      <JoinerCard
        key={suggestion.id}
        suggestion={suggestion}
        isDismissed={isDismissed(suggestion)}
        onDismiss={() => dismissSuggestion(suggestion.id)}
      />
    ),
  );
}

/** Offers to link one pair of `members` at a time. An answered card stays until the screen loses focus. */
export function LinkSuggestion({ members }) {
  return <JoinerCards key={useIsFocused()} members={members} />;
}

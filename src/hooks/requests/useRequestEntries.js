import { useState } from 'react';

import {
  groupEntriesByCategory,
  updateRequestEntries,
} from '../../scheduling/requests/requestEntries';
import { useSelectedTeam } from '../teams/selectedTeam';

/** Maps each category to its entries. An answered request keeps its section while the caller is mounted. */
export function useRequestEntries(requests) {
  const team = useSelectedTeam();
  const [state, setState] = useState({ requests: undefined, entries: [] });
  if (requests && requests !== state.requests) {
    setState({ requests, entries: updateRequestEntries(state.entries, requests, team) });
  }
  return groupEntriesByCategory(state.entries);
}

import { createPersistedStore } from './createPersistedStore';

/** Remembers the suggested pairs of members that the manager marked as different people. */
export const useLinkSuggestionStore = createPersistedStore('linkSuggestions', (set) => ({
  dismissedKeys: [],
  dismissSuggestion: (key) =>
    set(({ dismissedKeys }) => ({ dismissedKeys: [...dismissedKeys, key] })),
}));

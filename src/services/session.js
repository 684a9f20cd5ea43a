import { useLinkSuggestionStore } from '../stores/linkSuggestionStore';
import { setTappedNotification, useKnownNotificationStore } from '../stores/notificationStores';
import { usePreferencesStore } from '../stores/preferencesStore';
import { useSelectedTeamStore } from '../stores/selectedTeamStore';
import { useSessionStore } from '../stores/sessionStore';
import { getQueryKey } from './queryClient';
import { eraseRosterEdits, restoreRosterEdits } from './rosterEdits/editRecords';
import { hideToast } from './toast';

/** Owns the session token, and the lifetime of everything that the phone holds about its user. */
export function createSession({ tokenStorage, notifications, queryClient, offlineCache }) {
  let restoration;

  async function readStoredState() {
    const [token] = await Promise.all([
      // The keystore cannot decrypt a token that was restored from another phone's backup.
      tokenStorage.getToken().catch(() => null),
      usePreferencesStore.persist.rehydrate(),
      useSelectedTeamStore.persist.rehydrate(),
      useKnownNotificationStore.persist.rehydrate(),
      useLinkSuggestionStore.persist.rehydrate(),
      restoreRosterEdits(),
    ]);
    await (token ? offlineCache.restore() : eraseUserData());
    useSessionStore.setState({ token });
  }

  function eraseUserData() {
    useSelectedTeamStore.setState({ teamId: null });
    useKnownNotificationStore.setState({ knownIds: null });
    useLinkSuggestionStore.setState({ dismissedKeys: [] });
    setTappedNotification(null);
    return offlineCache.erase();
  }

  /** Ends the session but keeps its unsaved roster edits, for the same user's next session. */
  async function suspend() {
    const user = queryClient.getQueryData(getQueryKey('user'));
    if (user) usePreferencesStore.setState({ userId: user.id });
    useSessionStore.setState({ token: null });
    hideToast();
    await Promise.all([eraseUserData(), tokenStorage.deleteToken(), notifications.clearAll()]);
  }

  return {
    /** Reads the token, the stores and the offline cache from the device, once. */
    restore() {
      restoration ??= readStoredState();
      return restoration;
    },

    /** @param {import('./api/schema').Session} session */
    async start({ token, user }) {
      if (user.id !== usePreferencesStore.getState().userId) await eraseRosterEdits();
      await tokenStorage.setToken(token);
      usePreferencesStore.getState().switchUser(user.id);
      queryClient.setQueryData(getQueryKey('user'), user);
      useSessionStore.setState({ token });
    },

    suspend,

    async end() {
      await Promise.all([suspend(), eraseRosterEdits()]);
    },
  };
}

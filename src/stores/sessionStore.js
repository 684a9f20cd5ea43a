import { create } from 'zustand';

/** The session token, or null when signed out. Only `services/session.js` writes it. */
export const useSessionStore = create(() => ({ token: null }));

export function useIsSignedIn() {
  return useSessionStore((state) => state.token !== null);
}

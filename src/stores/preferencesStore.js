import { createPersistedStore } from './createPersistedStore';

const DEFAULT_USER_PREFERENCES = {
  /** Minutes between a reminder and its shift's start. Null disables reminders. */
  reminderLeadMinutes: 60,
  /** @type {'selectedTeam'|'allTeams'} Which teams' shifts My Shifts lists. */
  shiftScope: 'selectedTeam',
};

/** Settings that outlast a session. The theme and clock are the phone's, and the rest one user's. */
export const usePreferencesStore = createPersistedStore('preferences', (set) => ({
  /** @type {'system'|'light'|'dark'} */
  theme: 'system',
  /** @type {'24h'|'12h'} */
  clockFormat: '24h',
  /** The user of the latest session. */
  userId: null,
  ...DEFAULT_USER_PREFERENCES,

  switchUser: (userId) =>
    set((state) => (state.userId === userId ? state : { userId, ...DEFAULT_USER_PREFERENCES })),
  setTheme: (theme) => set({ theme }),
  setClockFormat: (clockFormat) => set({ clockFormat }),
  setReminderLeadMinutes: (reminderLeadMinutes) => set({ reminderLeadMinutes }),
  setShiftScope: (shiftScope) => set({ shiftScope }),
}));

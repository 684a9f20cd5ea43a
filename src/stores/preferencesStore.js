import { createPersistedStore } from './createPersistedStore';

/** Settings of this phone. They outlast a session. */
export const usePreferencesStore = createPersistedStore('preferences', (set) => ({
  /** @type {'system'|'light'|'dark'} */
  theme: 'system',
  /** @type {'24h'|'12h'} */
  clockFormat: '24h',
  /** Minutes between a reminder and its shift's start. Null disables reminders. */
  reminderLeadMinutes: 60,
  /** @type {'selectedTeam'|'allTeams'} Which teams' shifts My Shifts lists. */
  shiftScope: 'selectedTeam',

  setTheme: (theme) => set({ theme }),
  setClockFormat: (clockFormat) => set({ clockFormat }),
  setReminderLeadMinutes: (reminderLeadMinutes) => set({ reminderLeadMinutes }),
  setShiftScope: (shiftScope) => set({ shiftScope }),
}));

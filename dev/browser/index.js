import { createFakeNotifications } from '../fakes/createFakeNotifications';
import { createFakeSharing } from '../fakes/createFakeSharing';
import { DateTimePicker } from './DateTimePicker';
import { presentSharedItem } from './presentSharedItem';

const TOKEN_KEY = 'evenrota.sessionToken';

/** Stand-ins for the device services that a browser lacks. */
export const browserServices = {
  appearance: {
    setTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
  },
  DateTimePicker,
  notifications: createFakeNotifications(),
  sharing: createFakeSharing(presentSharedItem),
  tokenStorage: {
    getToken: async () => window.localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => window.localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => window.localStorage.removeItem(TOKEN_KEY),
  },
};

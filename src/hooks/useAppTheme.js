import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from '../constants/theme';
import { usePreferencesStore } from '../stores/preferencesStore';

/** Resolves the user's theme preference. Components read the result with Paper's `useTheme`. */
export function useAppTheme() {
  const systemScheme = useColorScheme();
  const preference = usePreferencesStore((state) => state.theme);
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? darkTheme : lightTheme;
}

import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from '../../constants/theme';
import { useServices } from '../../services/ServicesContext';
import { usePreferencesStore } from '../../stores/preferencesStore';

/** Applies the user's theme preference. Components read the result with Paper's `useTheme`. */
export function useAppTheme() {
  const { appearance } = useServices();
  const systemScheme = useColorScheme();
  const preference = usePreferencesStore((state) => state.theme);

  useEffect(() => {
    appearance.setTheme(preference);
  }, [appearance, preference]);

  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? darkTheme : lightTheme;
}

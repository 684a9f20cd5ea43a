import { Appearance } from 'react-native';

export const appearance = {
  /**
   * Applies the theme preference to what the system draws: pickers, the keyboard and system bars.
   *
   * @param {'system'|'light'|'dark'} theme
   */
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};

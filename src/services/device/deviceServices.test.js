import * as Haptics from 'expo-haptics';

import { appearance } from './appearance';
import { haptics } from './haptics';

jest.mock('expo-haptics');

describe('haptics', () => {
  test('playSelection plays the selection feedback', () => {
    haptics.playSelection();

    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['playSuccess', 'success'],
    ['playError', 'error'],
  ])('%s plays the %s feedback', (methodName, expected) => {
    haptics[methodName]();

    expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(expected);
  });
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('appearance maps the %s theme to the %s color scheme', (theme, expected) => {
  const setColorScheme = jest.fn();
  jest.spyOn(require('react-native'), 'Appearance', 'get').mockReturnValue({ setColorScheme });

  appearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

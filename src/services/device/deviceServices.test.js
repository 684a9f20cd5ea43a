import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { Appearance } from 'react-native';

import { appearance } from './appearance';
import { haptics } from './haptics';
import { tokenStorage } from './tokenStorage';

jest.mock('expo-haptics');
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

describe('tokenStorage', () => {
  beforeEach(() => tokenStorage.setToken('token'));

  test('returns the stored token', async () => {
    expect(await tokenStorage.getToken()).toBe('token');
  });

  test('returns null after the token is deleted', async () => {
    await tokenStorage.deleteToken();

    expect(await tokenStorage.getToken()).toBeNull();
  });

  test('keeps the token readable on a locked phone, and out of backups', () => {
    const [, , options] = SecureStore.setItemAsync.mock.lastCall;

    expect(options).toEqual({ keychainAccessible: 'afterFirstUnlockThisDeviceOnly' });
  });
});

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
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

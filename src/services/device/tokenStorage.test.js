import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { buildUser } from '../../../dev/testing/builders';
import { createTestServices } from '../../../dev/testing/createTestServices';
import staffStorage from '../../../dev/testing/release1/staffStorage.json';
import { useSessionStore } from '../../stores/sessionStore';
import { createServices } from '../createServices';
import { tokenStorage } from './tokenStorage';

// Like the iOS keychain, this outlives the app's other storage.
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

let device;

async function launchApp() {
  const { session } = createServices({ ...device, tokenStorage });
  await session.restore();
  return { session, token: useSessionStore.getState().token };
}

beforeEach(async () => {
  ({ device } = createTestServices());
  await AsyncStorage.clear();
  const { session } = await launchApp();
  await session.start({ token: 'token', user: buildUser() });
});

test('keeps the token across a restart', async () => {
  expect((await launchApp()).token).toBe('token');
});

test('keeps the token across an upgrade from release 1.0.0', async () => {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(staffStorage));

  expect((await launchApp()).token).toBe('token');
});

test('has no token on the first or second launch after a reinstall', async () => {
  await AsyncStorage.clear();

  const launches = [await launchApp(), await launchApp()];

  expect(launches).toMatchObject([{ token: null }, { token: null }]);
});

test('returns null after the token is deleted', async () => {
  await tokenStorage.deleteToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

test('keeps the token readable on a locked phone, and out of backups', () => {
  const [, , options] = SecureStore.setItemAsync.mock.lastCall;

  expect(options).toEqual({ keychainAccessible: 'afterFirstUnlockThisDeviceOnly' });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'evenrota.sessionToken';

// The background task reads the token while the phone is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  async getToken() {
    if (await isNewInstallation()) await tokenStorage.deleteToken();
    return SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS);
  },
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
};

/**
 * An uninstall empties AsyncStorage but not the iOS keychain. The first launch writes the persisted
 * stores after it has read the token, so every later launch finds keys.
 */
async function isNewInstallation() {
  return (await AsyncStorage.getAllKeys()).length === 0;
}

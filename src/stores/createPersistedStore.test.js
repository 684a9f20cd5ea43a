import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPersistedStore } from './createPersistedStore';

const DEFAULTS = { ids: [], theme: 'system', leadMinutes: 60, teamId: null };

async function restoreState(state) {
  await AsyncStorage.setItem('evenrota.example', JSON.stringify({ state, version: 0 }));
  const store = createPersistedStore('example', () => DEFAULTS);
  await store.persist.rehydrate();
  return store.getState();
}

test('restores stored values, null included', async () => {
  const state = { ids: ['a'], theme: 'dark', leadMinutes: null, teamId: 'ward' };

  expect(await restoreState(state)).toEqual(state);
});

test('replaces only the stored values of a wrong type with their defaults', async () => {
  const state = { ids: null, theme: 3, leadMinutes: 30 };

  expect(await restoreState(state)).toEqual({ ...DEFAULTS, leadMinutes: 30 });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Creates a store kept in AsyncStorage. `session.restore` hydrates it before the first render. */
export function createPersistedStore(name, initializeState, persistOptions) {
  return create(
    persist(initializeState, {
      name: `evenrota.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      ...persistOptions,
    }),
  );
}

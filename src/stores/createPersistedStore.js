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
      merge: mergeStoredState,
      ...persistOptions,
    }),
  );
}

/** Leaves out a value of the wrong type, which would make every start fail. */
function mergeStoredState(storedState, currentState) {
  const validEntries = Object.entries(storedState ?? {}).filter(([field, value]) =>
    hasSameType(value, currentState[field] ?? null),
  );
  return { ...currentState, ...Object.fromEntries(validEntries) };
}

/** Null matches every type but an array. */
function hasSameType(value, currentValue) {
  if (Array.isArray(currentValue)) return Array.isArray(value);
  return value === null || currentValue === null || typeof value === typeof currentValue;
}

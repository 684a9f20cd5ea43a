import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `onForeground`, which must be memoised, each time the app becomes active. */
export function useOnForeground(onForeground) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') onForeground();
    });
    return () => subscription.remove();
  }, [onForeground]);
}

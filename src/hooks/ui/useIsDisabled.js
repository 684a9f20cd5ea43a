import { useIsOffline } from '../api/useIsOffline';

/** Whether a control is disabled, either explicitly or because it writes and the app is offline. */
export function useIsDisabled({ disabled, requiresConnection }) {
  const isOffline = useIsOffline();
  return Boolean(disabled || (requiresConnection && isOffline));
}

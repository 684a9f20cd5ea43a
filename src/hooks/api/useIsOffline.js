import { selectIsOffline, useConnectivityStore } from '../../stores/connectivityStore';

/** True when the phone has no network or the server is unreachable. */
export function useIsOffline() {
  return useConnectivityStore(selectIsOffline);
}

import { create } from 'zustand';

export const useConnectivityStore = create(() => ({
  /** Whether the phone has a network, as NetInfo reports it. */
  isConnected: true,
  /** Whether the server responded to the latest request. */
  isServerReachable: true,
}));

export function selectIsOffline({ isConnected, isServerReachable }) {
  return !isConnected || !isServerReachable;
}

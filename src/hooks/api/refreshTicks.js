// One timer for all queries, so that the readers of a query refetch together and share a request.
import { focusManager } from '@tanstack/react-query';

// With the request's own duration, a change is on screen within 30 seconds.
const REFRESH_INTERVAL_MS = 25_000;

const listeners = new Set();
let intervalId;

function handleTick() {
  if (focusManager.isFocused()) listeners.forEach((listener) => listener());
}

/** Calls `onTick` at the refresh interval while the app is in the foreground. */
export function subscribeToRefreshTicks(onTick) {
  if (listeners.size === 0) intervalId = setInterval(handleTick, REFRESH_INTERVAL_MS);
  listeners.add(onTick);
  return () => {
    listeners.delete(onTick);
    if (listeners.size === 0) clearInterval(intervalId);
  };
}

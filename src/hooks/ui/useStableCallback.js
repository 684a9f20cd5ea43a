import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a function that keeps its identity and calls the latest `callback`, or undefined while
 * there is no `callback`.
 */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  const stableCallback = useCallback((...parameters) => callbackRef.current(...parameters), []);
  return callback ? stableCallback : undefined;
}

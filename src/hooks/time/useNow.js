import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the current instant, updated on each full minute and on foreground. */
export function useNow() {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => subscribeToMinutes(() => setNow(new Date())), []);
  return now;
}

/** Calls `onTick` on each full minute, and on foreground, because timers stop in the background. */
export function subscribeToMinutes(onTick) {
  let timeoutId;
  function scheduleTick() {
    const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
    timeoutId = setTimeout(() => {
      scheduleTick();
      onTick();
    }, delayMs);
  }

  scheduleTick();
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

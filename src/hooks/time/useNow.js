import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getNow, subscribeToClockChanges } from '../../utils/time/clock';

/** Returns the current instant as a Date, updated as `subscribeToMinutes` describes. */
export function useNow() {
  const [now, setNow] = useState(() => new Date(getNow()));
  useEffect(() => subscribeToMinutes(() => setNow(new Date(getNow()))), []);
  return now;
}

/**
 * Calls `onTick` on each full minute, when the server's time moves the clock, and on foreground,
 * because timers stop in the background.
 */
export function subscribeToMinutes(onTick) {
  let timeoutId;

  function scheduleTick() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(handleTick, millisecondsInMinute - (getNow() % millisecondsInMinute));
  }

  function handleTick() {
    scheduleTick();
    onTick();
  }

  scheduleTick();
  const appStateSubscription = AppState.addEventListener('change', handleTick);
  const unsubscribeFromClock = subscribeToClockChanges(handleTick);
  return () => {
    clearTimeout(timeoutId);
    appStateSubscription.remove();
    unsubscribeFromClock();
  };
}

import { localDay, MINUTE_MS } from '@fueltoll/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchClock(onChange) {
  const timer = setInterval(onChange, MINUTE_MS);
  const waking = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** Today's YYYY-MM-DD. It follows midnight, since a phone keeps an app open for days. */
export default function useToday() {
  return useSyncExternalStore(watchClock, () => localDay(Date.now()));
}

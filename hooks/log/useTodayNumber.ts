import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getDayNumber, getUtcOffsetMinutes, MINUTE_MS } from '../../domain/time';
import { useServices } from '../useServices';

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, MINUTE_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the phone's date as a day number. Unlike useNow, it re-renders only at midnight. */
export function useTodayNumber(): number {
  const { locale } = useServices();
  return useSyncExternalStore(subscribeToClock, () => {
    const now = Date.now();
    return getDayNumber(now, getUtcOffsetMinutes(now, locale.getTimeZone()));
  });
}

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the current time, updated every intervalMs and on return from the background. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}

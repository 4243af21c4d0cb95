import { useEffect, useState, type ReactElement } from 'react';

import { useAccountObserver } from '../../hooks/useAccountObserver';

/** Leaves the JavaScript thread and storage to the first screen. */
const START_DELAY_MS = 400;

/** Runs the work that belongs to no screen. */
export function BackgroundTasks(): ReactElement | null {
  const [hasStarted, setHasStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasStarted(true), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasStarted ? <RunningTasks /> : null;
}

function RunningTasks(): null {
  useAccountObserver();
  return null;
}

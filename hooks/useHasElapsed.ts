import { startTransition, useEffect, useState } from 'react';

/** Returns true from delayMs after mount. The render that follows yields to the angler's input. */
export function useHasElapsed(delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setHasElapsed(true)), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasElapsed;
}

import { useEffect, useState } from 'react';

/** Returns false on the first render and true from the next frame, to defer costly children. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setHasPainted(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasPainted;
}

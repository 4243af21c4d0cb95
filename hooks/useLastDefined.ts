import { useState } from 'react';

/** Returns value, or its last defined value, so that a closing screen keeps a removed record. */
export function useLastDefined<T>(value: T | undefined): T | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}

import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { ValueState, ValueStore } from '../store/createValueStore';

/** Subscribes to store and starts reading it. */
export function useStoredValue<T>(store: ValueStore<T>): ValueState<T> {
  useEffect(() => {
    void store.load();
  }, [store]);
  return useStore(store);
}

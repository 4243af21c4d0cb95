import { useStore } from 'zustand';

import type { Stores } from '../store/createStores';
import { useSessionStore } from './useSessionStore';

/** Returns the current owner's stores. The object changes on sign-in and sign-out. */
export function useStores(): Stores {
  return useStore(useSessionStore(), (session) => session.stores);
}

import { useStore } from 'zustand';

import type { Account } from '../domain/account';
import { useSessionStore } from './useSessionStore';

/** Returns the signed-in account, or null for a guest. */
export function useAccount(): Account | null {
  return useStore(useSessionStore(), (session) => session.account);
}

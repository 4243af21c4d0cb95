import { createContext } from 'react';

import type { SessionStore } from '../store/openSession';
import { useRequiredContext } from './useRequiredContext';

export const SessionContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionContext, 'SessionContext');
}

import { useEffect } from 'react';

import { observeAccount } from '../services/firebase';
import { reportError } from '../services/reportError';
import { useServices } from './useServices';
import { useSessionStore } from './useSessionStore';

/** Keeps the session's account equal to Firebase Auth's current user. */
export function useAccountObserver(): void {
  const { firebase } = useServices();
  const session = useSessionStore();
  useEffect(
    () => observeAccount(firebase, (account) => session.switchAccount(account).catch(reportError)),
    [firebase, session],
  );
}

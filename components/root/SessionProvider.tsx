import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useAppQueryClient } from '../../hooks/useAppQueryClient';
import { useServices } from '../../hooks/useServices';
import { SessionContext } from '../../hooks/useSessionStore';
import { openSession, type SessionStore } from '../../store/openSession';

/** Provides the local stores and the server cache. A storage failure reaches the error boundary. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { storage, locale } = useServices();
  const queryClient = useAppQueryClient();
  const [session, setSession] = useState<SessionStore | null>(null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    openSession(storage, locale.getUnitSystem()).then(setSession, setError);
  }, [storage, locale]);

  // One account's server data is never shown to the next.
  useEffect(
    () => session?.subscribe(() => void queryClient.resetQueries()),
    [session, queryClient],
  );

  if (error) throw error;
  if (!session) return null;
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

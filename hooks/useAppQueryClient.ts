import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

/** Creates the QueryClient, and keeps it informed of connectivity and of the app's state. */
export function useAppQueryClient(): QueryClient {
  const { network } = useServices();
  const isForeground = useIsForeground();
  const [queryClient] = useState(
    () =>
      new QueryClient({
        // A mutation made offline fails at once, so that the screen can say so.
        defaultOptions: { queries: { retry: 1 }, mutations: { networkMode: 'always', gcTime: 0 } },
      }),
  );

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  useEffect(() => {
    onlineManager.setEventListener((setOnline) => {
      setOnline(network.isOnline());
      return network.subscribe(() => setOnline(network.isOnline()));
    });
  }, [network]);

  return queryClient;
}

import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

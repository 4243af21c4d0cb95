import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '../deviceTypes';

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability probe would contact a third party every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnlineStore = createStore<boolean>(() => true);
  NetInfo.addEventListener(({ isConnected }) => isOnlineStore.setState(isConnected !== false));
  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}

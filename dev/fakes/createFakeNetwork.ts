import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '../../services/deviceTypes';

export interface FakeNetwork extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(isOnline = true): FakeNetwork {
  const store = createStore(() => isOnline);
  return { isOnline: store.getState, subscribe: store.subscribe, setOnline: store.setState };
}

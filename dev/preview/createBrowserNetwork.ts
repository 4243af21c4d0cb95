import type { NetworkMonitor } from '../../services/deviceTypes';
import { createFakeNetwork } from '../fakes/createFakeNetwork';

/** Follows the browser's offline mode, which NetInfo's web build does not always report. */
export function createBrowserNetwork(): NetworkMonitor {
  const network = createFakeNetwork(navigator.onLine);
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  return network;
}

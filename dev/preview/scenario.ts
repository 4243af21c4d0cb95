import type { StorageEntry } from '../../services/storage/keyValueStorage';
import type { Services } from '../../services/types';

/** The starting state that a screenshot, browser test or benchmark sets before the page loads. */
export interface Scenario {
  /** Served from memory, so nothing persists across a reload. */
  storageEntries: StorageEntry[];
  /** Base64 JPEG contents by photo key. */
  photos: Record<string, string>;
  login?: { email: string; password: string };
}

declare global {
  interface Window {
    riffleScenario?: Scenario;
    /** Called with the services before the app starts, so that a scene can replace some. */
    overrideRiffleServices?(services: Services): void;
    riffleServices: Services;
  }
}

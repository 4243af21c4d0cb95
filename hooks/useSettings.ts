import { useStore } from 'zustand';

import type { Settings } from '../domain/settings';
import { useStores } from './useStores';

export function useSettings(): Settings {
  return useStore(useStores().settings).value;
}

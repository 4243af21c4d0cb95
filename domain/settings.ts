import type { UnitSystem } from './units';

export interface Settings {
  units: UnitSystem;
  isOnboarded: boolean;
}

import { REGIONS } from '../data/regions';
import { isInland } from './inland';
import { containsPosition } from './mapRegion';
import type { Position } from './position';
import type { Species } from './species';

export type RegionId = keyof typeof REGIONS;

/** Returns true when position is in one of the regions of species. Sea fish also need the sea. */
export function occursAt(species: Species, position: Position): boolean {
  if (!species.habitats.includes('fresh') && isInland(position)) return false;
  return species.regionIds.some((regionId) =>
    REGIONS[regionId].some((bounds) => containsPosition(bounds, position)),
  );
}

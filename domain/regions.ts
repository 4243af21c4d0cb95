import { REGIONS } from '../data/regions';
import { isInland } from './inland';
import type { Position } from './position';
import type { Species } from './species';

export type RegionId = keyof typeof REGIONS;

/** Edges in degrees. A box does not cross the antimeridian. */
export interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

function containsPosition(box: BoundingBox, { lat, lon }: Position): boolean {
  return lat >= box.south && lat <= box.north && lon >= box.west && lon <= box.east;
}

/** Returns true when position is in one of the regions of species. Sea fish also need the sea. */
export function occursAt(species: Species, position: Position): boolean {
  if (!species.habitats.includes('fresh') && isInland(position)) return false;
  return species.regionIds.some((regionId) =>
    REGIONS[regionId].some((box) => containsPosition(box, position)),
  );
}

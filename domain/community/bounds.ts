import type { Bounds } from '../mapRegion';
import { wrapLongitude } from './geohash';

const GRID_STEP_DEG = 0.5;

/**
 * Expands bounds to a 0.5° grid. A query then reveals nothing about a map zoomed in on a spot, and
 * a small pan needs no new query.
 */
export function expandToGrid({ south, north, west, east }: Bounds): Bounds {
  return {
    south: Math.floor(south / GRID_STEP_DEG) * GRID_STEP_DEG,
    north: Math.ceil(north / GRID_STEP_DEG) * GRID_STEP_DEG,
    west: Math.floor(west / GRID_STEP_DEG) * GRID_STEP_DEG,
    east: Math.ceil(east / GRID_STEP_DEG) * GRID_STEP_DEG,
  };
}

/** Returns one or two rectangles that cover bounds with longitudes inside ±180. */
export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  if (bounds.east - bounds.west >= 360) return [{ ...bounds, west: -180, east: 180 }];
  const west = wrapLongitude(bounds.west);
  const east = wrapLongitude(bounds.east);
  if (west <= east) return [{ ...bounds, west, east }];
  return [
    { ...bounds, west, east: 180 },
    { ...bounds, west: -180, east },
  ];
}

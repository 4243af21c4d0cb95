import { containsPosition, type Bounds } from '../mapRegion';
import type { Position } from '../position';

/** The US National Weather Service's radar mosaics, by its own names. */
export const RADAR_REGION_IDS = ['conus', 'alaska', 'hawaii', 'carib', 'guam'] as const;
export type RadarRegionId = (typeof RADAR_REGION_IDS)[number];

/** The approximate range of the radars. A mosaic is larger, and blank beyond that range. */
const COVERAGE: Record<RadarRegionId, Bounds[]> = {
  conus: [
    { south: 31, west: -126, north: 49.5, east: -105 },
    { south: 28.5, west: -105, north: 49.5, east: -87 },
    { south: 25.5, west: -100.5, north: 28.5, east: -95 },
    { south: 24, west: -87, north: 47.5, east: -79 },
    { south: 32, west: -79, north: 46, east: -71 },
    { south: 40, west: -71, north: 48, east: -66 },
  ],
  alaska: [
    { south: 58, west: -167, north: 66, east: -143 },
    { south: 55, west: -138, north: 59, east: -132 },
  ],
  hawaii: [{ south: 18, west: -161, north: 23, east: -154 }],
  carib: [{ south: 17, west: -68, north: 19.5, east: -64 }],
  guam: [{ south: 12, west: 143, north: 15.5, east: 146.5 }],
};

export function findRadarRegionId(position: Position): RadarRegionId | null {
  const isCovered = (regionId: RadarRegionId): boolean =>
    COVERAGE[regionId].some((bounds) => containsPosition(bounds, position));
  return RADAR_REGION_IDS.find(isCovered) ?? null;
}

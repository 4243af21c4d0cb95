import { toRadians, type Position } from './position';

/** The centre of a map's viewport, and its full height and width in degrees. */
export interface MapRegion extends Position {
  latDelta: number;
  lonDelta: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** North America, shown while no position is known. */
export const DEFAULT_REGION: MapRegion = { lat: 40, lon: -96, latDelta: 40, lonDelta: 60 };

const KM_PER_DEGREE = 111.2;
const FIT_MARGIN_FACTOR = 1.4;

/** The width of a typical phone, in 256-point tiles. */
const VIEWPORT_TILE_COUNT = 1.5;

/** Returns the square region around a centre whose sides are spanKm long. */
export function createRegion({ lat, lon }: Position, spanKm: number): MapRegion {
  const latDelta = spanKm / KM_PER_DEGREE;
  return { lat, lon, latDelta, lonDelta: Math.min(latDelta / Math.cos(toRadians(lat)), 180) };
}

/** Returns a region that contains positions (not empty) with a margin, at least minSpanKm wide. */
export function fitRegion(positions: readonly Position[], minSpanKm: number): MapRegion {
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => lon);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  const region = createRegion({ lat: (south + north) / 2, lon: (west + east) / 2 }, minSpanKm);
  // Apple Maps throws for a region that is larger than the globe.
  const latDelta = Math.min((north - south) * FIT_MARGIN_FACTOR, 170);
  const lonDelta = Math.min((east - west) * FIT_MARGIN_FACTOR, 350);
  return {
    ...region,
    latDelta: Math.max(region.latDelta, latDelta),
    lonDelta: Math.max(region.lonDelta, lonDelta),
  };
}

/** west and east exceed ±180° when region crosses the antimeridian. */
export function getRegionBounds({ lat, lon, latDelta, lonDelta }: MapRegion): Bounds {
  return {
    south: lat - latDelta / 2,
    west: lon - lonDelta / 2,
    north: lat + latDelta / 2,
    east: lon + lonDelta / 2,
  };
}

export function containsPosition(bounds: Bounds, { lat, lon }: Position): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

/** Returns the whole Web Mercator zoom level at which a phone shows region. */
export function estimateZoom({ lonDelta }: MapRegion): number {
  return Math.max(Math.round(Math.log2((360 * VIEWPORT_TILE_COUNT) / lonDelta)), 0);
}

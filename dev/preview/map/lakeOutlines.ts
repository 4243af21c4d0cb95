import type { LatLngTuple } from 'leaflet';

import { createRegion } from '../../../domain/mapRegion';
import { sampleNoise } from '../../forecast/noise';
import places from './places.json';

type Ellipse = [lat: number, lon: number, eastRadiusKm: number, northRadiusKm: number];

const VERTEX_COUNT = 56;

/** A sketch of Lake Minnetonka's bays, from east to west. */
const MINNETONKA_BAYS: Ellipse[] = [
  [44.954, -93.497, 0.8, 0.4],
  [44.961, -93.519, 1.4, 0.75],
  [44.942, -93.527, 0.7, 0.45],
  [44.924, -93.534, 0.6, 0.35],
  [44.941, -93.545, 1.5, 1.9],
  [44.955, -93.546, 1.3, 0.85],
  [44.907, -93.549, 0.5, 0.6],
  [44.919, -93.563, 2, 1.15],
  [44.945, -93.566, 1, 0.8],
  [44.93, -93.574, 0.9, 1.1],
  [44.909, -93.582, 0.95, 0.6],
  [44.928, -93.591, 1.15, 0.55],
  [44.948, -93.593, 1.45, 0.7],
  [44.959, -93.606, 0.75, 0.65],
  [44.923, -93.611, 0.65, 0.65],
  [44.969, -93.614, 0.5, 0.7],
  [44.911, -93.623, 1.8, 1],
  [44.959, -93.625, 0.5, 1],
  [44.927, -93.628, 0.8, 0.85],
  [44.945, -93.629, 1.4, 0.65],
  [44.894, -93.644, 1.4, 1.15],
  [44.913, -93.646, 0.75, 0.55],
  [44.953, -93.649, 0.8, 0.6],
  [44.941, -93.652, 0.95, 0.35],
  [44.903, -93.664, 1.3, 1.2],
  [44.922, -93.664, 0.65, 1],
  [44.916, -93.677, 0.6, 0.35],
  [44.914, -93.693, 1.1, 0.65],
];

const MINNETONKA_ISLANDS: Ellipse[] = [
  [44.933, -93.561, 0.75, 0.36],
  [44.903, -93.659, 0.22, 0.3],
];

/** Returns a ring whose radius varies by noise, so that it looks like a shore. */
function traceOutline([lat, lon, eastKm, northKm]: Ellipse): LatLngTuple[] {
  const { latDelta: latPerKm, lonDelta: lonPerKm } = createRegion({ lat, lon }, 1);
  return Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / VERTEX_COUNT;
    const [east, north] = [Math.cos(angle), Math.sin(angle)];
    const radius = 0.5 + 1.1 * sampleNoise(lon * 900 + east * 0.8, lat * 900 + north * 0.8);
    return [lat + radius * north * northKm * latPerKm, lon + radius * east * eastKm * lonPerKm];
  });
}

/** The other lakes have their real position and a made-up shape. */
const OTHER_LAKES = places
  .filter(({ kind, name }) => kind === 'lake' && name !== 'Lake Minnetonka')
  .map(({ lat, lon, prominence }): Ellipse => {
    const radiusKm = Math.sqrt(10 ** (prominence - 4) / Math.PI) + 0.06;
    const elongation = 0.5 + 1.1 * sampleNoise(lat * 700, lon * 700);
    return [lat, lon, radiusKm * elongation, radiusKm / elongation];
  });

// Each outline is a separate polygon; rings in one polygon would be holes.
export const LAKE_OUTLINES = [...MINNETONKA_BAYS, ...OTHER_LAKES].map((lake) => [
  traceOutline(lake),
]);
export const ISLAND_OUTLINES = MINNETONKA_ISLANDS.map((island) => [traceOutline(island)]);

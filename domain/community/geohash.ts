import { geohashForLocation } from 'geofire-common';

import { calculateDistanceKm, roundPosition, type Position } from '../position';

export const NEARBY_RADIUS_KM = 30;

/** Four characters span 0.18° by 0.35°. A fifth would be finer than the 0.1° of a post. */
const GEOHASH_LENGTH = 4;

// Steps of 0.1° that reach NEARBY_RADIUS_KM: in latitude everywhere, in longitude up to 84°.
const LAT_STEP_COUNT = 3;
const LON_STEP_COUNT = 30;

/** Returns the geohash of the rounded position, so it reveals nothing finer than 0.1°. */
export function getAreaGeohash(position: Position): string {
  const { lat, lon } = roundPosition(position);
  return geohashForLocation([lat, lon], GEOHASH_LENGTH);
}

export function wrapLongitude(lon: number): number {
  return Math.abs(lon) > 180 ? lon - Math.sign(lon) * 360 : lon;
}

/** Returns the geohash of every rounded position within NEARBY_RADIUS_KM of the rounded center. */
export function listNearbyGeohashes(center: Position): string[] {
  const origin = roundPosition(center);
  const geohashes = new Set<string>();
  for (let latStep = -LAT_STEP_COUNT; latStep <= LAT_STEP_COUNT; latStep++) {
    for (let lonStep = -LON_STEP_COUNT; lonStep <= LON_STEP_COUNT; lonStep++) {
      const area = {
        lat: origin.lat + latStep / 10,
        lon: wrapLongitude(origin.lon + lonStep / 10),
      };
      if (Math.abs(area.lat) <= 90 && calculateDistanceKm(origin, area) <= NEARBY_RADIUS_KM) {
        geohashes.add(getAreaGeohash(area));
      }
    }
  }
  return [...geohashes];
}

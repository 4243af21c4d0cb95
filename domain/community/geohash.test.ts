import fc from 'fast-check';

import { calculateDistanceKm, roundPosition } from '../position';
import { getAreaGeohash, listNearbyGeohashes, NEARBY_RADIUS_KM, wrapLongitude } from './geohash';

test('hashes the rounded position, even when the exact one lies in the next cell', () => {
  expect(getAreaGeohash({ lat: 45.04, lon: -93.3 })).toBe(getAreaGeohash({ lat: 45, lon: -93.3 }));
});

test.each([
  ['the 45th parallel', { lat: 45, lon: -93.3 }, { lat: 45.1, lon: -93.3 }],
  ['the equator', { lat: -0.1, lon: 32.5 }, { lat: 0.1, lon: 32.5 }],
  ['the prime meridian', { lat: 51.5, lon: -0.1 }, { lat: 51.5, lon: 0.1 }],
  ['the antimeridian', { lat: -16.8, lon: 179.9 }, { lat: -16.8, lon: -179.9 }],
])('includes a neighbour across %s', (_border, center, neighbour) => {
  expect(getAreaGeohash(neighbour)[0]).not.toBe(getAreaGeohash(center)[0]);
  expect(listNearbyGeohashes(center)).toContain(getAreaGeohash(neighbour));
});

test('includes every rounded position within the radius', () => {
  const arbitraryDegrees = (limit) =>
    fc.integer({ min: -limit * 10, max: limit * 10 }).map((n) => n / 10);
  const property = fc.property(
    arbitraryDegrees(80),
    arbitraryDegrees(180),
    arbitraryDegrees(0.4),
    arbitraryDegrees(1),
    (lat, lon, latOffset, lonOffset) => {
      const position = roundPosition({ lat: lat + latOffset, lon: wrapLongitude(lon + lonOffset) });
      fc.pre(calculateDistanceKm({ lat, lon }, position) <= NEARBY_RADIUS_KM);
      expect(listNearbyGeohashes({ lat, lon })).toContain(getAreaGeohash(position));
    },
  );

  fc.assert(property, { seed: 8, numRuns: 500 });
});

test('excludes a position 100 km away', () => {
  expect(listNearbyGeohashes({ lat: 44.9, lon: -93.6 })).not.toContain(
    getAreaGeohash({ lat: 45.8, lon: -93.6 }),
  );
});

test('accepts a center at the pole', () => {
  expect(listNearbyGeohashes({ lat: 90, lon: 0 })).toContain(getAreaGeohash({ lat: 90, lon: 0 }));
});

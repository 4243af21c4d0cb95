import fc from 'fast-check';

import { calculateDistanceKm, roundPosition } from './position';

fc.configureGlobal({ seed: 54, numRuns: 1000 });

const anyDegrees = (limit) =>
  fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
const anyPosition = fc.record({ lat: anyDegrees(90), lon: anyDegrees(180) });

test('rounds 44.9731, -93.2654 to 45.0, -93.3', () => {
  expect(roundPosition({ lat: 44.9731, lon: -93.2654 })).toEqual({ lat: 45, lon: -93.3 });
});

test('rounding never gives negative zero', () => {
  expect(roundPosition({ lat: -0.01, lon: -0.04 })).toEqual({ lat: 0, lon: 0 });
});

test('rounding drops every other field', () => {
  expect(roundPosition({ lat: 45, lon: -93, name: 'Secret bay' })).toEqual({ lat: 45, lon: -93 });
});

test('a rounded coordinate prints with at most one decimal', () => {
  fc.assert(
    fc.property(anyPosition, (position) => {
      expect(JSON.stringify(roundPosition(position))).not.toMatch(/\.\d\d/);
    }),
  );
});

test('Minneapolis is 570 km from Chicago', () => {
  expect(calculateDistanceKm({ lat: 44.98, lon: -93.27 }, { lat: 41.88, lon: -87.63 })).toBeCloseTo(
    570,
    -1,
  );
});

test('distance takes the short way across the antimeridian', () => {
  expect(calculateDistanceKm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(
    111.2,
    1,
  );
});

test('the antipode is half the circumference away', () => {
  fc.assert(
    fc.property(anyPosition, ({ lat, lon }) => {
      expect(calculateDistanceKm({ lat, lon }, { lat: -lat, lon: lon + 180 })).toBeCloseTo(
        20_015,
        0,
      );
    }),
  );
});

import fc from 'fast-check';

import { parseNumber } from './parseNumber';
import {
  convertFromMetric,
  convertToMetric,
  formatMagnitude,
  formatQuantity,
  toPoundsAndOunces,
  UNIT_SYSTEMS,
} from './units';

fc.configureGlobal({ seed: 51, numRuns: 1000 });

const anyQuantity = fc.constantFrom(
  'length',
  'weight',
  'temperature',
  'depth',
  'distance',
  'speed',
  'pressure',
  'precipitation',
);
const anyUnits = fc.constantFrom(...UNIT_SYSTEMS);
const anyValue = fc.integer({ min: -50_000, max: 2_000_000 }).map((value) => value / 1000);
const anyWeightKg = fc.integer({ min: 1, max: 1_500_000 }).map((grams) => grams / 1000);

test.each([
  ['length', 46.99, 'imperial', '18.5 in'],
  ['length', 46.99, 'metric', '47 cm'],
  ['weight', 0.9, 'imperial', '2 lb'],
  ['weight', 1.474, 'imperial', '3 lb 4 oz'],
  ['weight', 0.2, 'imperial', '7 oz'],
  ['weight', 3.5, 'metric', '3.5 kg'],
  ['temperature', 20, 'imperial', '68°F'],
  ['temperature', -0.2, 'metric', '0°C'],
  ['depth', 3.048, 'imperial', '10 ft'],
  ['speed', 16.09, 'imperial', '10 mph'],
  ['pressure', 1013.25, 'imperial', '29.92 inHg'],
])('formats %s %d in %s units as %s', (quantity, metricValue, units, expected) => {
  expect(formatQuantity(quantity, metricValue, units)).toBe(expected);
});

test('converting from metric and back returns the value', () => {
  fc.assert(
    fc.property(anyQuantity, anyValue, anyUnits, (quantity, value, units) => {
      const converted = convertFromMetric(quantity, value, units);
      expect(convertToMetric(quantity, converted, units)).toBeCloseTo(value, 9);
    }),
  );
});

test('a displayed value that is typed back in is displayed unchanged', () => {
  fc.assert(
    fc.property(anyQuantity, anyValue, anyUnits, (quantity, value, units) => {
      const text = formatMagnitude(quantity, value, units);
      const storedValue = convertToMetric(quantity, parseNumber(text), units);
      expect(formatMagnitude(quantity, storedValue, units)).toBe(text);
    }),
  );
});

test('a weight never has 16 ounces', () => {
  fc.assert(
    fc.property(anyWeightKg, (weightKg) => {
      expect(toPoundsAndOunces(weightKg).ounces).toBeLessThan(16);
    }),
  );
});

test('pounds and ounces are within half an ounce of the weight', () => {
  const KG_PER_OUNCE = 0.028349523125;
  fc.assert(
    fc.property(anyWeightKg, (weightKg) => {
      const { pounds, ounces } = toPoundsAndOunces(weightKg);
      expect(Math.abs(pounds * 16 + ounces - weightKg / KG_PER_OUNCE)).toBeLessThanOrEqual(0.5);
    }),
  );
});

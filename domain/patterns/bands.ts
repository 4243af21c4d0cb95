import type { Catch } from '../catches';
import { convertFromMetric, type UnitSystem } from '../units';

export type BandQuantity = 'temperature' | 'depth';

/** A range in display units, from min, inclusive, to max, exclusive. Null is unbounded. */
export interface Band {
  min: number | null;
  max: number | null;
}

/** Keeps a value entered as exactly 15 ft out of the band below after conversion to metres. */
const CONVERSION_TOLERANCE = 1e-6;

function createBands(edges: readonly number[]): Band[] {
  return [null, ...edges].map((min, index) => ({ min, max: edges[index] ?? null }));
}

export const BANDS: Record<BandQuantity, Record<UnitSystem, readonly Band[]>> = {
  temperature: {
    imperial: createBands([40, 50, 55, 60, 65, 70, 75, 80]),
    metric: createBands([5, 10, 13, 16, 19, 22, 25, 28]),
  },
  depth: {
    imperial: createBands([5, 10, 15, 20, 30, 50, 100]),
    metric: createBands([1, 2, 4, 6, 10, 15, 30]),
  },
};

/** Returns the band of the catch's water temperature or depth, or null if that is unknown. */
export function findBand(record: Catch, quantity: BandQuantity, units: UnitSystem): Band | null {
  const metricValue = quantity === 'depth' ? record.depthM : record.waterTempC;
  if (metricValue === null) return null;
  const value = convertFromMetric(quantity, metricValue, units) + CONVERSION_TOLERANCE;
  return BANDS[quantity][units].find(({ max }) => max === null || value < max) ?? null;
}

import type { Catch } from '../catches';
import { parseNumber } from '../parseNumber';
import {
  convertToMetric,
  formatMagnitude,
  OUNCES_PER_POUND,
  toPoundsAndOunces,
  type Quantity,
  type UnitSystem,
} from '../units';

export type Measurements = Pick<Catch, 'lengthCm' | 'weightKg' | 'waterTempC' | 'depthM'>;

/** Measurements as typed, in units. ounces is used only with imperial units. */
export interface MeasurementTexts {
  units: UnitSystem;
  length: string;
  weight: string;
  ounces: string;
  waterTemp: string;
  depth: string;
}

export function formatMeasurements(
  measurements: Measurements,
  units: UnitSystem,
): MeasurementTexts {
  const { lengthCm, weightKg, waterTempC, depthM } = measurements;
  const formatValue = (quantity: Quantity, value: number | null): string =>
    value === null ? '' : formatMagnitude(quantity, value, units);
  const imperialWeight = units === 'imperial' && weightKg !== null && toPoundsAndOunces(weightKg);
  return {
    units,
    length: formatValue('length', lengthCm),
    weight: imperialWeight ? String(imperialWeight.pounds) : formatValue('weight', weightKg),
    ounces: imperialWeight ? String(imperialWeight.ounces) : '',
    waterTemp: formatValue('temperature', waterTempC),
    depth: formatValue('depth', depthM),
  };
}

/**
 * Returns metric values: null for blank text, and NaN for text that is not a number. Text that
 * still reads as the stored value keeps that value, so that display rounding never changes it.
 */
export function parseMeasurements(texts: MeasurementTexts, stored?: Measurements): Measurements {
  function parseValue(quantity: Quantity, text: string): number | null {
    return text.trim() === ''
      ? null
      : convertToMetric(quantity, parseNumber(text) ?? NaN, texts.units);
  }
  const mainWeightKg = parseValue('weight', texts.weight);
  const ouncesAsPoundsKg = parseValue('weight', texts.ounces);
  const parsed: Measurements = {
    lengthCm: parseValue('length', texts.length),
    weightKg:
      ouncesAsPoundsKg === null
        ? mainWeightKg
        : (mainWeightKg ?? 0) + ouncesAsPoundsKg / OUNCES_PER_POUND,
    waterTempC: parseValue('temperature', texts.waterTemp),
    depthM: parseValue('depth', texts.depth),
  };
  if (!stored) return parsed;

  const { length, weight, ounces, waterTemp, depth } = formatMeasurements(stored, texts.units);
  return {
    lengthCm: (texts.length === length ? stored : parsed).lengthCm,
    weightKg: (texts.weight === weight && texts.ounces === ounces ? stored : parsed).weightKg,
    waterTempC: (texts.waterTemp === waterTemp ? stored : parsed).waterTempC,
    depthM: (texts.depth === depth ? stored : parsed).depthM,
  };
}

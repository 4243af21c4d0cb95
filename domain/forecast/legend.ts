import { convertToMetric, getUnitSymbol, type UnitSystem } from '../units';
import {
  COLOR_SCALES,
  convertRainRateToReflectivity,
  getScaleFraction,
  type ForecastLayer,
} from './layers';

export interface Legend {
  unitSymbol: string;
  /** value is in the legend's unit; fraction is its position along the colour bar, from 0 to 1. */
  ticks: { value: number; fraction: number }[];
}

const RAIN_RATES = { metric: [0.5, 2, 10, 50], imperial: [0.02, 0.1, 0.5, 2] };
const WIND_SPEEDS = { metric: [10, 20, 30, 40, 50, 60], imperial: [5, 10, 15, 20, 30, 40] };

export function createLegend(layer: ForecastLayer, units: UnitSystem): Legend {
  const createTicks = (
    values: number[],
    toScaleValue = (value: number): number => value,
  ): Legend['ticks'] =>
    values.map((value) => ({
      value,
      fraction: getScaleFraction(COLOR_SCALES[layer], toScaleValue(value)),
    }));

  switch (layer) {
    case 'radar':
      return {
        unitSymbol: `${getUnitSymbol('precipitation', units)}/h`,
        ticks: createTicks(RAIN_RATES[units], (rate) =>
          convertRainRateToReflectivity(convertToMetric('precipitation', rate, units)),
        ),
      };
    case 'wind':
    case 'gusts':
      return {
        unitSymbol: getUnitSymbol('speed', units),
        ticks: createTicks(WIND_SPEEDS[units], (speed) => convertToMetric('speed', speed, units)),
      };
    case 'cape':
      return { unitSymbol: 'J/kg', ticks: createTicks([1000, 2000, 3000]) };
    case 'cloud':
      return { unitSymbol: '%', ticks: createTicks([25, 50, 75]) };
  }
}

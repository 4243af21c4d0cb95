import { clampValue } from '../../domain/arithmetic';
import type { Position } from '../../domain/position';
import { HOUR_MS } from '../../domain/time';
import { STEP_HOURS } from '../../functions/src/forecast/layerRecipes';
import type { Variable } from '../../functions/src/forecast/sources';
import { sampleNoise } from './noise';

const DRIFT_DEGREES_PER_HOUR = 0.25;
const FRONT_SPACING_DEGREES = 6.5;

/** Returns made-up weather: wavy fronts with storm cells, drifting east. */
export function generateVariable(variable: Variable, { lat, lon }: Position, time: number): number {
  const x = lon - (time / HOUR_MS) * DRIFT_DEGREES_PER_HOUR;
  const bend = 11 * sampleNoise(x / 9, lat / 6);
  const phase = ((x - 0.8 * lat + bend) / FRONT_SPACING_DEGREES) * 2 * Math.PI;
  const activity = clampValue(3.2 * sampleNoise(x / 11 + 40, lat / 9) - 0.85, 0.5, 1);
  // From 0 between two fronts to 1 on a strong one. A positive lead looks east of the front.
  const getFrontStrength = (lead: number): number => ((1 + Math.cos(phase - lead)) / 2) * activity;
  const cells = sampleNoise(x * 1.9, lat * 2.4);

  const reflectivity = getFrontStrength(0) ** 1.3 * (22 + 52 * cells ** 2) + 24 * cells - 16;
  const windSpeed = 1 + 8 * getFrontStrength(-0.7) + 2.5 * cells;

  switch (variable) {
    case 'radar_reflectivity':
      return reflectivity;
    case 'precipitation':
      return STEP_HOURS.global * (10 ** (reflectivity / 10) / 200) ** 0.625;
    case 'cloud_cover':
      return clampValue(115 * getFrontStrength(0) + 130 * cells - 75, 0, 100);
    case 'cape':
      return getFrontStrength(0.9) ** 2 * (1200 + 3000 * cells);
    case 'wind_speed_10m':
      return windSpeed;
    case 'wind_u_component_10m':
      return 0.8 * windSpeed;
    case 'wind_v_component_10m':
      return 0.6 * windSpeed;
    case 'wind_gusts_10m':
      return windSpeed * (1.2 + 0.7 * cells);
  }
}

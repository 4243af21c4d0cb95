import type { Clarity } from './water';

export type WeatherSource = 'primary' | 'nws' | 'cache';

export const PRESSURE_TRENDS = ['falling', 'steady', 'rising'] as const;
export type PressureTrend = (typeof PRESSURE_TRENDS)[number];

/** The conditions at one time and position. An unknown value is null. */
export interface ConditionSnapshot {
  airTempC: number | null;
  waterClarity: Clarity | null;
  windKph: number | null;
  windDirectionDeg: number | null;
  pressureHpa: number | null;
  pressureTrend: PressureTrend | null;
  cloudPct: number | null;
  source: WeatherSource | null;
}

export const UNKNOWN_CONDITIONS: ConditionSnapshot = {
  airTempC: null,
  waterClarity: null,
  windKph: null,
  windDirectionDeg: null,
  pressureHpa: null,
  pressureTrend: null,
  cloudPct: null,
  source: null,
};

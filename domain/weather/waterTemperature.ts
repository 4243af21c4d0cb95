import { DAY_MS } from '../time';
import { FORECAST_PAST_DAY_COUNT } from './history';
import type { WeatherHour } from './weatherReport';

// Fewer hours than a full day would be biased by the daily cycle.
const MIN_HOUR_COUNT = 24;
const NEAR_FREEZING_C = 1;

/**
 * Returns the mean air temperature of the week up to time, floored at 0 °C, or null if fewer than
 * 24 hours of that week are known.
 */
export function estimateWaterTempC(hourly: readonly WeatherHour[], time: number): number | null {
  const startTime = time - FORECAST_PAST_DAY_COUNT * DAY_MS;
  let totalTempC = 0;
  let hourCount = 0;
  for (const hour of hourly) {
    if (hour.time <= startTime || hour.time > time || hour.tempC === null) continue;
    totalTempC += hour.tempC;
    hourCount++;
  }
  return hourCount < MIN_HOUR_COUNT ? null : Math.max(totalTempC / hourCount, 0);
}

export function isNearFreezing(waterTempC: number | null): boolean {
  return waterTempC !== null && waterTempC <= NEAR_FREEZING_C;
}

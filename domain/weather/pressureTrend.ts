import type { PressureTrend } from '../conditions';
import { HOUR_MS } from '../time';
import { findWeatherHour, type WeatherHour } from './weatherReport';

const TREND_PERIOD_MS = 3 * HOUR_MS;
const TREND_THRESHOLD_HPA = 1;

/** Returns the trend over the three hours up to time, or null if either pressure is unknown. */
export function getPressureTrend(
  hourly: readonly WeatherHour[],
  time: number,
): PressureTrend | null {
  const pressureHpa = findWeatherHour(hourly, time)?.pressureHpa ?? null;
  const earlierPressureHpa = findWeatherHour(hourly, time - TREND_PERIOD_MS)?.pressureHpa ?? null;
  if (pressureHpa === null || earlierPressureHpa === null) return null;

  // Rounding removes floating-point error: 1023.1 - 1024.1 is slightly above -1.
  const changeHpa = Math.round((pressureHpa - earlierPressureHpa) * 100) / 100;
  if (changeHpa <= -TREND_THRESHOLD_HPA) return 'falling';
  return changeHpa >= TREND_THRESHOLD_HPA ? 'rising' : 'steady';
}

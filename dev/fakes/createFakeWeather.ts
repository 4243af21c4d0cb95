import { roundPosition, type Position } from '../../domain/position';
import { FORECAST_PAST_DAY_COUNT } from '../../domain/weather/history';
import type { WeatherReport } from '../../domain/weather/weatherReport';
import type { WeatherService } from '../../services/weather/createWeatherService';
import { generateWeather } from '../weather/generateWeather';

/** Returns the report that the primary source would have returned at fetchedAt. */
export function generateReport(
  position: Position,
  fetchedAt: number,
  pastDayCount = FORECAST_PAST_DAY_COUNT,
): WeatherReport {
  const cell = roundPosition(position);
  const hourly = generateWeather(cell, fetchedAt, pastDayCount * 24, 72);
  return { ...cell, fetchedAt, provider: 'primary', hourly };
}

/** Returns generated weather without a server. */
export function createFakeWeather(): WeatherService {
  return {
    fetchReport: async (position, pastDayCount) =>
      generateReport(position, Date.now(), pastDayCount),
  };
}

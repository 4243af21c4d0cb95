import type { Position } from '../../domain/position';
import { DAY_MS } from '../../domain/time';
import { FORECAST_PAST_DAY_COUNT } from '../../domain/weather/history';
import { parseNwsGridForecast, parseNwsGridPath } from '../../domain/weather/nwsForecast';
import {
  mergeObservedHours,
  parseNwsObservations,
  parseNwsStationIds,
} from '../../domain/weather/nwsObservations';
import {
  findWeatherHour,
  floorToHour,
  WEATHER_TIMEOUT_MS,
  type WeatherHour,
  type WeatherReport,
} from '../../domain/weather/weatherReport';
import { fetchJson, HttpStatusError } from '../fetchJson';
import { reportError } from '../reportError';

// api.weather.gov refuses a request that does not identify its application.
const HEADERS = { 'User-Agent': 'Riffle fishing app', Accept: 'application/geo+json' };
const MAX_STATION_COUNT = 3;

/** Retries once after status 500, which api.weather.gov returns intermittently. */
async function fetchNwsJson(url: string): Promise<unknown> {
  try {
    return await fetchJson(url, WEATHER_TIMEOUT_MS, { headers: HEADERS });
  } catch (error) {
    if (error instanceof HttpStatusError && error.status === 500)
      return fetchJson(url, WEATHER_TIMEOUT_MS, { headers: HEADERS });
    throw error;
  }
}

/** Returns the past week at the nearest station that reports pressure, or else at the nearest. */
async function fetchObservedHours(
  baseUrl: string,
  gridPath: string,
  time: number,
): Promise<WeatherHour[]> {
  const stationIds = parseNwsStationIds(await fetchNwsJson(`${baseUrl}${gridPath}/stations`));
  const startDate = new Date(floorToHour(time) - FORECAST_PAST_DAY_COUNT * DAY_MS);
  const start = startDate.toISOString().replace('.000Z', 'Z');

  let nearestHours: WeatherHour[] = [];
  for (const stationId of stationIds.slice(0, MAX_STATION_COUNT)) {
    const json = await fetchNwsJson(`${baseUrl}/stations/${stationId}/observations?start=${start}`);
    const hours = parseNwsObservations(json, time);
    if (findWeatherHour(hours, time)?.pressureHpa) return hours;
    if (nearestHours.length === 0) nearestHours = hours;
  }
  return nearestHours;
}

/** Rejects outside the United States. Without observations, the report has no pressure or past. */
export async function fetchNwsReport(
  baseUrl: string,
  cell: Position,
  time: number,
): Promise<WeatherReport> {
  const gridPath = parseNwsGridPath(
    await fetchNwsJson(`${baseUrl}/points/${cell.lat},${cell.lon}`),
  );
  const [forecastHours, observedHours] = await Promise.all([
    fetchNwsJson(baseUrl + gridPath).then(parseNwsGridForecast),
    fetchObservedHours(baseUrl, gridPath, time).catch(reportError),
  ]);
  const hourly = mergeObservedHours(forecastHours, observedHours ?? []);
  return { ...cell, fetchedAt: time, provider: 'nws', hourly };
}

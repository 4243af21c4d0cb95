import type { defineSecret } from 'firebase-functions/params';

import type { Position } from '../../../domain/position';
import type { PastDayCount } from '../../../domain/weather/history';
import { buildOpenMeteoQuery, parseOpenMeteoForecast } from '../../../domain/weather/openMeteo';
import { WEATHER_TIMEOUT_MS, type WeatherReport } from '../../../domain/weather/weatherReport';

export interface WeatherSettings {
  /** The origin of the Open-Meteo API. */
  baseUrl: string;
  /** Omitted for the free, non-commercial API. */
  apiKey?: ReturnType<typeof defineSecret>;
}

/** Its message has no URL or response text, which could contain a position or the API key. */
export class UpstreamError extends Error {}

export async function fetchOpenMeteoReport(
  { baseUrl, apiKey }: WeatherSettings,
  cell: Position,
  pastDayCount: PastDayCount,
): Promise<WeatherReport> {
  const query = new URLSearchParams(buildOpenMeteoQuery(cell, pastDayCount));
  if (apiKey) query.set('apikey', apiKey.value());
  try {
    const response = await fetch(`${baseUrl}/v1/forecast?${query}`, {
      signal: AbortSignal.timeout(WEATHER_TIMEOUT_MS),
    });
    if (!response.ok) throw new UpstreamError(`Open-Meteo returned status ${response.status}`);
    const hourly = parseOpenMeteoForecast(await response.json());
    return { ...cell, fetchedAt: Date.now(), provider: 'primary', hourly };
  } catch (error) {
    if (error instanceof UpstreamError) throw error;
    throw new UpstreamError(`Open-Meteo request failed with ${(error as Error).name}`);
  }
}

import { roundPosition, type Position } from '../position';
import { SECOND_MS } from '../time';
import type { PastDayCount } from './history';
import { convertProviderValue } from './providerUnits';
import { readArray, readNumber, readString } from './readJson';
import { createWeatherHour, WeatherFormatError, type WeatherHour } from './weatherReport';

const HOURLY_VARIABLES = [
  'temperature_2m',
  'wind_speed_10m',
  'wind_direction_10m',
  'wind_gusts_10m',
  'cloud_cover',
  'pressure_msl',
  'precipitation',
  'weather_code',
] as const;
export type OpenMeteoVariable = (typeof HOURLY_VARIABLES)[number];

const FORECAST_HOUR_COUNT = 72;
/** WMO weather codes from this value up denote a thunderstorm. */
export const THUNDERSTORM_CODE = 95;

/** Returns the query parameters of /v1/forecast for the cell that contains position. */
export function buildOpenMeteoQuery(
  position: Position,
  pastDayCount: PastDayCount,
): Record<string, string> {
  const { lat, lon } = roundPosition(position);
  return {
    latitude: String(lat),
    longitude: String(lon),
    hourly: HOURLY_VARIABLES.join(','),
    past_hours: String(pastDayCount * 24),
    forecast_hours: String(FORECAST_HOUR_COUNT),
    timeformat: 'unixtime',
    timezone: 'GMT',
  };
}

/** A local timestamp uses the response's single UTC offset, even across a DST change. */
function parseTimestamp(timestamp: unknown, utcOffsetSeconds: number): number {
  if (typeof timestamp === 'number') return timestamp * SECOND_MS;
  if (typeof timestamp !== 'string') return NaN;
  return Date.parse(`${timestamp}:00Z`) - utcOffsetSeconds * SECOND_MS;
}

function readVariable(json: unknown, variable: OpenMeteoVariable, index: number): number | null {
  const value = readNumber(readArray(json, 'hourly', variable)[index]);
  return convertProviderValue(value, readString(json, 'hourly_units', variable));
}

/** Parses a /v1/forecast response. Throws a WeatherFormatError if no hour has a temperature. */
export function parseOpenMeteoForecast(json: unknown): WeatherHour[] {
  const utcOffsetSeconds = readNumber(json, 'utc_offset_seconds') ?? 0;
  const weatherCodes = readArray(json, 'hourly', 'weather_code');
  const hourly = readArray(json, 'hourly', 'time')
    .map((timestamp, index) =>
      createWeatherHour(parseTimestamp(timestamp, utcOffsetSeconds), {
        tempC: readVariable(json, 'temperature_2m', index),
        windKph: readVariable(json, 'wind_speed_10m', index),
        windDirectionDeg: readVariable(json, 'wind_direction_10m', index),
        cloudPct: readVariable(json, 'cloud_cover', index),
        pressureHpa: readVariable(json, 'pressure_msl', index),
        // Open-Meteo lists gusts and precipitation under the end of the hour that they cover.
        gustKph: readVariable(json, 'wind_gusts_10m', index + 1),
        precipMm: readVariable(json, 'precipitation', index + 1),
        hasThunder: (readNumber(weatherCodes[index]) ?? 0) >= THUNDERSTORM_CODE,
      }),
    )
    .filter((hour) => Number.isFinite(hour.time));

  if (hourly.every((hour) => hour.tempC === null)) {
    throw new WeatherFormatError('hourly.temperature_2m has no valid value');
  }
  return hourly;
}

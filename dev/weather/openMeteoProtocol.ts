import { isValidPosition } from '../../domain/position';
import { SECOND_MS } from '../../domain/time';
import { THUNDERSTORM_CODE, type OpenMeteoVariable } from '../../domain/weather/openMeteo';
import { generateWeather, type GeneratedHour } from './generateWeather';
import type { JsonReply } from './jsonReply';

const MAX_PAST_HOUR_COUNT = 92 * 24;
const MAX_FORECAST_HOUR_COUNT = 16 * 24;
const RAIN_CODE = 61;
const OVERCAST_CODE = 3;

interface Column {
  unit: string;
  getValue: (hour: GeneratedHour) => number;
}

function getWeatherCode({ hasThunder, precipMm, cloudPct }: GeneratedHour): number {
  if (hasThunder) return THUNDERSTORM_CODE;
  return precipMm > 0 ? RAIN_CODE : Math.round((cloudPct / 100) * OVERCAST_CODE);
}

const COLUMNS: Record<OpenMeteoVariable | 'time', Column> = {
  time: { unit: 'unixtime', getValue: (hour) => hour.time / SECOND_MS },
  temperature_2m: { unit: '°C', getValue: (hour) => hour.tempC },
  wind_speed_10m: { unit: 'km/h', getValue: (hour) => hour.windKph },
  wind_direction_10m: { unit: '°', getValue: (hour) => hour.windDirectionDeg },
  wind_gusts_10m: { unit: 'km/h', getValue: (hour) => hour.gustKph },
  cloud_cover: { unit: '%', getValue: (hour) => hour.cloudPct },
  pressure_msl: { unit: 'hPa', getValue: (hour) => hour.pressureHpa },
  precipitation: { unit: 'mm', getValue: (hour) => hour.precipMm },
  weather_code: { unit: 'wmo code', getValue: getWeatherCode },
};

export function createOpenMeteoError(status: number, reason: string): JsonReply {
  return { status, body: { error: true, reason } };
}

/** Answers GET /v1/forecast with Unix timestamps in GMT. */
export function answerOpenMeteoRequest({ searchParams }: URL, time: number): JsonReply {
  const lat = Number(searchParams.get('latitude') ?? NaN);
  const lon = Number(searchParams.get('longitude') ?? NaN);
  const pastHourCount = Number(searchParams.get('past_hours') ?? 0);
  const forecastHourCount = Number(searchParams.get('forecast_hours') ?? MAX_FORECAST_HOUR_COUNT);
  if (!isValidPosition({ lat, lon })) {
    return createOpenMeteoError(400, 'latitude or longitude is out of range');
  }
  if (!(pastHourCount <= MAX_PAST_HOUR_COUNT && forecastHourCount <= MAX_FORECAST_HOUR_COUNT)) {
    return createOpenMeteoError(400, 'past_hours or forecast_hours is out of range');
  }

  const hours = generateWeather({ lat, lon }, time, pastHourCount, forecastHourCount);
  const requestedNames = ['time', ...(searchParams.get('hourly') ?? '').split(',')];
  const columns = Object.entries(COLUMNS).filter(([name]) => requestedNames.includes(name));
  const body = {
    latitude: lat,
    longitude: lon,
    utc_offset_seconds: 0,
    timezone: 'GMT',
    hourly_units: Object.fromEntries(columns.map(([name, { unit }]) => [name, unit])),
    hourly: Object.fromEntries(columns.map(([name, { getValue }]) => [name, hours.map(getValue)])),
  };
  return { status: 200, body };
}

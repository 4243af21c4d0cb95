import { HOUR_MS } from '../time';
import { convertProviderValue } from './providerUnits';
import { readArray, readNumber, readProperty, readString } from './readJson';
import { createWeatherHour, WeatherFormatError, type WeatherHour } from './weatherReport';

const OFFICE_ID_PATTERN = /^[A-Z]{3}$/;
const VALID_TIME_PATTERN = /^(.+)\/P(?:(\d{1,2})D)?(?:T(\d{1,3})H)?$/;

interface LayerValue {
  value: unknown;
  /** The length of the interval that value applies to. */
  hourCount: number;
}

/**
 * Returns the path of the forecast grid cell in a /points response. The path is built from the
 * grid coordinates, so no link in a response can send a request to another host.
 */
export function parseNwsGridPath(json: unknown): string {
  const officeId = readString(json, 'properties', 'gridId') ?? '';
  const gridX = readNumber(json, 'properties', 'gridX');
  const gridY = readNumber(json, 'properties', 'gridY');
  if (!OFFICE_ID_PATTERN.test(officeId) || gridX === null || gridY === null) {
    throw new WeatherFormatError('properties lacks a valid gridId, gridX or gridY');
  }
  return `/gridpoints/${officeId}/${gridX},${gridY}`;
}

/** Returns the start of each hour in an interval such as "2026-07-15T12:00:00+00:00/P1DT3H". */
function expandValidTime(validTime: string): number[] {
  const [, start = '', days = 0, hours = 0] = VALID_TIME_PATTERN.exec(validTime) ?? [];
  const startTime = Date.parse(start);
  if (Number.isNaN(startTime)) return [];
  const hourCount = Number(days) * 24 + Number(hours);
  return Array.from({ length: hourCount }, (_, index) => startTime + index * HOUR_MS);
}

function expandLayer(json: unknown, layerName: string): Map<number, LayerValue> {
  const valuesByTime = new Map<number, LayerValue>();
  for (const interval of readArray(json, 'properties', layerName, 'values')) {
    const times = expandValidTime(readString(interval, 'validTime') ?? '');
    const layerValue = { value: readProperty(interval, 'value'), hourCount: times.length };
    for (const time of times) valuesByTime.set(time, layerValue);
  }
  return valuesByTime;
}

/** A layer whose isTotal is true holds sums, which are divided evenly across their intervals. */
function readNumericLayer(
  json: unknown,
  layerName: string,
  { isTotal = false } = {},
): Map<number, number> {
  const unit = readString(json, 'properties', layerName, 'uom');
  const numbersByTime = new Map<number, number>();
  expandLayer(json, layerName).forEach(({ value, hourCount }, time) => {
    const metricValue = convertProviderValue(readNumber(value), unit);
    if (metricValue !== null)
      numbersByTime.set(time, isTotal ? metricValue / hourCount : metricValue);
  });
  return numbersByTime;
}

function includesThunderstorms(weatherTypes: unknown): boolean {
  return readArray(weatherTypes).some((type) => readString(type, 'weather') === 'thunderstorms');
}

/**
 * Parses a /gridpoints response, which has no usable pressure. Throws a WeatherFormatError if no
 * hour has a temperature.
 */
export function parseNwsGridForecast(json: unknown): WeatherHour[] {
  const temperatures = readNumericLayer(json, 'temperature');
  if (temperatures.size === 0) {
    throw new WeatherFormatError('properties.temperature has no valid value');
  }
  const windSpeeds = readNumericLayer(json, 'windSpeed');
  const windDirections = readNumericLayer(json, 'windDirection');
  const gusts = readNumericLayer(json, 'windGust');
  const skyCover = readNumericLayer(json, 'skyCover');
  const precipitation = readNumericLayer(json, 'quantitativePrecipitation', { isTotal: true });
  const weatherTypes = expandLayer(json, 'weather');

  return [...temperatures].map(([time, tempC]) =>
    createWeatherHour(time, {
      tempC,
      windKph: windSpeeds.get(time),
      windDirectionDeg: windDirections.get(time),
      gustKph: gusts.get(time),
      cloudPct: skyCover.get(time),
      precipMm: precipitation.get(time),
      hasThunder: includesThunderstorms(weatherTypes.get(time)?.value),
    }),
  );
}

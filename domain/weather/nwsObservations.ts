import { HOUR_MS, MINUTE_MS } from '../time';
import { FORECAST_PAST_DAY_COUNT } from './history';
import { convertProviderValue } from './providerUnits';
import { readArray, readNumber, readProperty, readString } from './readJson';
import { createWeatherHour, floorToHour, type WeatherHour } from './weatherReport';

const STATION_ID_PATTERN = /^[A-Z0-9]{3,8}$/;
// Many stations report once an hour, and a report is published up to half an hour late.
const MAX_READING_DISTANCE_MS = 90 * MINUTE_MS;

interface Reading {
  time: number;
  value: number;
}

/** Returns the station ids of a /stations response, nearest first. */
export function parseNwsStationIds(json: unknown): string[] {
  return readArray(json, 'features')
    .map((station) => readString(station, 'properties', 'stationIdentifier') ?? '')
    .filter((stationId) => STATION_ID_PATTERN.test(stationId));
}

function readSeries(json: unknown, fieldName: string): Reading[] {
  return readArray(json, 'features').flatMap((observation) => {
    const time = Date.parse(readString(observation, 'properties', 'timestamp') ?? '');
    const field = readProperty(observation, 'properties', fieldName);
    const value = convertProviderValue(readNumber(field, 'value'), readString(field, 'unitCode'));
    return value === null || Number.isNaN(time) ? [] : [{ time, value }];
  });
}

function findNearestValue(readings: readonly Reading[], time: number): number | null {
  const getDistanceMs = (reading: Reading): number => Math.abs(reading.time - time);
  const [nearestReading] = readings
    .filter((reading) => getDistanceMs(reading) <= MAX_READING_DISTANCE_MS)
    .sort((a, b) => getDistanceMs(a) - getDistanceMs(b));
  return nearestReading?.value ?? null;
}

/** Returns the hours of the week up to time for which one station's /observations has a reading. */
export function parseNwsObservations(json: unknown, time: number): WeatherHour[] {
  const temperatures = readSeries(json, 'temperature');
  const windSpeeds = readSeries(json, 'windSpeed');
  const windDirections = readSeries(json, 'windDirection');
  // The two pressure fields differ by enough to imitate a trend, so only the fuller one is used.
  const seaLevelSeries = readSeries(json, 'seaLevelPressure');
  const barometricSeries = readSeries(json, 'barometricPressure');
  const pressures =
    seaLevelSeries.length >= barometricSeries.length ? seaLevelSeries : barometricSeries;

  const pastHourCount = FORECAST_PAST_DAY_COUNT * 24;
  return Array.from({ length: pastHourCount + 1 }, (_, index) => {
    const hourStartTime = floorToHour(time) - (pastHourCount - index) * HOUR_MS;
    return createWeatherHour(hourStartTime, {
      tempC: findNearestValue(temperatures, hourStartTime),
      windKph: findNearestValue(windSpeeds, hourStartTime),
      windDirectionDeg: findNearestValue(windDirections, hourStartTime),
      pressureHpa: findNearestValue(pressures, hourStartTime),
    });
  }).filter((hour) => hour.tempC !== null || hour.pressureHpa !== null);
}

/** Returns the hours of both series in ascending order. An observed value replaces a forecast. */
export function mergeObservedHours(
  forecastHours: readonly WeatherHour[],
  observedHours: readonly WeatherHour[],
): WeatherHour[] {
  const hoursByTime = new Map(forecastHours.map((hour) => [hour.time, hour]));
  for (const observed of observedHours) {
    const forecast = hoursByTime.get(observed.time) ?? observed;
    hoursByTime.set(observed.time, {
      ...forecast,
      tempC: observed.tempC ?? forecast.tempC,
      windKph: observed.windKph ?? forecast.windKph,
      windDirectionDeg: observed.windDirectionDeg ?? forecast.windDirectionDeg,
      pressureHpa: observed.pressureHpa,
    });
  }
  return [...hoursByTime.values()].sort((a, b) => a.time - b.time);
}

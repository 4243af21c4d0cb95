import type { Position } from '../../domain/position';
import { HOUR_MS } from '../../domain/time';
import type { Measurement } from '../../domain/weather/weatherReport';
import { generateWeather, type GeneratedHour } from './generateWeather';
import type { JsonReply } from './jsonReply';

// One forecast office covers a box around the United States with a grid of 0.1° cells. Each cell
// has one station, whose id is the cell's zero-padded gridX and gridY.
const OFFICE_ID = 'DEV';
const COVERAGE = { south: 18, north: 72, west: -170, east: -65 };
const CELLS_PER_DEGREE = 10;
const GRID_PAST_HOUR_COUNT = 6;
const WEEK_HOUR_COUNT = 168;

export function createNwsError(status: number, title: string): JsonReply {
  return { status, body: { title, status } };
}

function getCellPosition(gridX: string, gridY: string): Position {
  return {
    lat: COVERAGE.south + Number(gridY) / CELLS_PER_DEGREE,
    lon: COVERAGE.west + Number(gridX) / CELLS_PER_DEGREE,
  };
}

function formatTimestamp(time: number): string {
  return new Date(time).toISOString().replace('.000Z', '+00:00');
}

function answerPoint({ lat, lon }: Position): JsonReply {
  const { south, north, west, east } = COVERAGE;
  if (!(lat >= south && lat <= north && lon >= west && lon <= east)) {
    return createNwsError(404, 'Data Unavailable For Requested Point');
  }
  const gridX = Math.round((lon - west) * CELLS_PER_DEGREE);
  const gridY = Math.round((lat - south) * CELLS_PER_DEGREE);
  return { status: 200, body: { properties: { gridId: OFFICE_ID, gridX, gridY } } };
}

function answerGridForecast(position: Position, time: number): JsonReply {
  const hours = generateWeather(position, time, GRID_PAST_HOUR_COUNT, WEEK_HOUR_COUNT);
  const listValues = (getValue: (hour: GeneratedHour) => unknown): unknown[] =>
    hours.map((hour) => ({
      validTime: `${formatTimestamp(hour.time)}/PT1H`,
      value: getValue(hour),
    }));
  const createLayer = (measurement: Measurement, unit: string): unknown => ({
    uom: `wmoUnit:${unit}`,
    values: listValues((hour) => hour[measurement]),
  });
  const properties = {
    temperature: createLayer('tempC', 'degC'),
    windSpeed: createLayer('windKph', 'km_h-1'),
    windDirection: createLayer('windDirectionDeg', 'degree_(angle)'),
    windGust: createLayer('gustKph', 'km_h-1'),
    skyCover: createLayer('cloudPct', 'percent'),
    quantitativePrecipitation: createLayer('precipMm', 'mm'),
    weather: {
      values: listValues((hour) => [{ weather: hour.hasThunder ? 'thunderstorms' : null }]),
    },
    pressure: { values: [] },
  };
  return { status: 200, body: { properties } };
}

function answerStations(gridX: string, gridY: string): JsonReply {
  const stationIdentifier = gridX.padStart(4, '0') + gridY.padStart(3, '0');
  return { status: 200, body: { features: [{ properties: { stationIdentifier } }] } };
}

function answerObservations(position: Position, start: string | null, time: number): JsonReply {
  const startTime = start === null ? time - WEEK_HOUR_COUNT * HOUR_MS : Date.parse(start);
  if (Number.isNaN(startTime)) return createNwsError(400, 'Invalid Parameter');
  const features = generateWeather(position, time, WEEK_HOUR_COUNT, 1)
    .filter((hour) => hour.time >= startTime)
    .reverse()
    .map((hour) => ({
      properties: {
        timestamp: formatTimestamp(hour.time),
        temperature: { unitCode: 'wmoUnit:degC', value: hour.tempC },
        windSpeed: { unitCode: 'wmoUnit:km_h-1', value: hour.windKph },
        windDirection: { unitCode: 'wmoUnit:degree_(angle)', value: hour.windDirectionDeg },
        barometricPressure: { unitCode: 'wmoUnit:Pa', value: Math.round(hour.pressureHpa * 100) },
        seaLevelPressure: { unitCode: 'wmoUnit:Pa', value: null },
      },
    }));
  return { status: 200, body: { features } };
}

/** Answers the points, gridpoints, stations and observations endpoints of api.weather.gov. */
export function answerNwsRequest({ pathname, searchParams }: URL, time: number): JsonReply {
  const [, lat, lon] = /^\/points\/([-\d.]+),([-\d.]+)$/.exec(pathname) ?? [];
  if (lat && lon) return answerPoint({ lat: Number(lat), lon: Number(lon) });

  const [, gridX, gridY, stationsSuffix] =
    /^\/gridpoints\/\w+\/(\d+),(\d+)(\/stations)?$/.exec(pathname) ?? [];
  if (gridX && gridY) {
    return stationsSuffix
      ? answerStations(gridX, gridY)
      : answerGridForecast(getCellPosition(gridX, gridY), time);
  }

  const [, stationX, stationY] = /^\/stations\/(\d{4})(\d{3})\/observations$/.exec(pathname) ?? [];
  if (stationX && stationY) {
    return answerObservations(getCellPosition(stationX, stationY), searchParams.get('start'), time);
  }
  return createNwsError(404, 'Not Found');
}

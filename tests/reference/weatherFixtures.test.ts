import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { HOUR_MS } from '../../domain/time';
import { parseNwsGridForecast, parseNwsGridPath } from '../../domain/weather/nwsForecast';
import { parseNwsObservations } from '../../domain/weather/nwsObservations';
import { parseOpenMeteoForecast } from '../../domain/weather/openMeteo';
import { getPressureTrend } from '../../domain/weather/pressureTrend';
import { findWeatherHour, WeatherFormatError } from '../../domain/weather/weatherReport';
import {
  fetchOpenMeteoReport,
  UpstreamError,
} from '../../functions/src/weather/fetchOpenMeteoReport';
import { fetchNwsReport } from '../../services/weather/fetchNwsReport';

const BASE_URL = 'http://127.0.0.1';

const readText = (path) =>
  readFileSync(join(process.env.REFERENCE_DIRECTORY, 'fixtures', path), 'utf8');
const readJson = (path) => JSON.parse(readText(path));
const sumValues = (values) => values.reduce((total, value) => total + (value ?? 0), 0);

function stubFetch(fixturePathsByPathname) {
  vi.stubGlobal(
    'fetch',
    async (url) => new Response(readText(fixturePathsByPathname[new URL(url).pathname])),
  );
}

afterEach(() => vi.unstubAllGlobals());

describe('Open-Meteo', () => {
  test.each([
    ['forecast_96_hours', 3.6],
    ['forecast_all_fields_3_hours', 1],
  ])('reads every column of %s', (name, kphPerWindUnit) => {
    const toKph = (speed) => speed * kphPerWindUnit;
    const json = readJson(`open-meteo/${name}.json`);
    const hours = parseOpenMeteoForecast(json);
    const listValues = (measurement) => hours.map((hour) => hour[measurement]);
    expect(listValues('tempC')).toEqual(json.hourly.temperature_2m);
    expect(listValues('windKph')).toEqual(json.hourly.wind_speed_10m.map(toKph));
    expect(listValues('windDirectionDeg')).toEqual(json.hourly.wind_direction_10m);
    expect(listValues('cloudPct')).toEqual(json.hourly.cloud_cover);
    expect(listValues('pressureHpa')).toEqual(json.hourly.pressure_msl);
    expect(listValues('gustKph')).toEqual([
      ...json.hourly.wind_gusts_10m.slice(1).map(toKph),
      null,
    ]);
    expect(listValues('precipMm')).toEqual([...json.hourly.precipitation.slice(1), null]);
  });

  test('keeps hours consecutive across a DST change', () => {
    const hours = parseOpenMeteoForecast(readJson('open-meteo/forecast_toronto_dst.json'));
    const startTime = Date.parse('2026-03-04T05:00:00Z');
    expect(hours.map(({ time }) => (time - startTime) / HOUR_MS)).toEqual([...Array(192).keys()]);
  });

  test('converts imperial units and leaves absent columns unknown', () => {
    const [hour] = parseOpenMeteoForecast(readJson('open-meteo/forecast_toronto_dst.json'));
    expect(hour).toMatchObject({
      tempC: 0,
      windKph: expect.closeTo(6.44),
      pressureHpa: null,
      cloudPct: null,
    });
  });

  test.each([
    'forecast_trailing_nulls',
    'forecast_multi_coordinate_unixtime',
    'error_400_latitude',
  ])('rejects %s', (name) => {
    expect(() => parseOpenMeteoForecast(readJson(`open-meteo/${name}.json`))).toThrow(
      WeatherFormatError,
    );
  });

  test('rejects a successful response that is not JSON', async () => {
    stubFetch({ '/v1/forecast': 'open-meteo/invalid_json_nan.txt' });
    await expect(
      fetchOpenMeteoReport({ baseUrl: BASE_URL }, { lat: 45, lon: -93.3 }, 7),
    ).rejects.toThrow(UpstreamError);
  });
});

describe('api.weather.gov', () => {
  test.each(['albany', 'tallahassee', 'topeka'])(
    'builds the grid path that %s links to',
    (city) => {
      const json = readJson(`nws/${city}/points.json`);
      expect(parseNwsGridPath(json)).toBe(new URL(json.properties.forecastGridData).pathname);
    },
  );

  test.each(['albany', 'tallahassee'])('conserves the total precipitation of %s', (city) => {
    const json = readJson(`nws/${city}/gridpoints.json`);
    const expectedMm = sumValues(
      json.properties.quantitativePrecipitation.values.map(({ value }) => value),
    );
    expect(sumValues(parseNwsGridForecast(json).map(({ precipMm }) => precipMm))).toBeCloseTo(
      expectedMm,
    );
  });

  test('reads one hour from layers with different intervals', () => {
    const hours = parseNwsGridForecast(readJson('nws/albany/gridpoints.json'));
    expect(findWeatherHour(hours, Date.parse('2026-07-15T13:00:00Z'))).toMatchObject({
      tempC: expect.closeTo(26.67),
      windKph: 16.668,
      windDirectionDeg: 310,
      gustKph: 29.632,
      cloudPct: 31,
      pressureHpa: null,
    });
  });

  test('derives a pressure trend from a series of observations', () => {
    const time = Date.parse('2026-11-20T22:10:00Z');
    const hours = parseNwsObservations(readJson('nws/observations_series.json'), time);
    expect([findWeatherHour(hours, time).pressureHpa, getPressureTrend(hours, time)]).toEqual([
      1026.4,
      'steady',
    ]);
  });

  test('takes pressure from the second station when the first has none', async () => {
    stubFetch({
      '/points/42.7,-73.8': 'nws/albany/points.json',
      '/gridpoints/ALY/71,67': 'nws/albany/gridpoints.json',
      '/gridpoints/ALY/71,67/stations': 'nws/albany/stations.json',
      '/stations/KALB/observations': 'nws/albany/observations_KALB.json',
      '/stations/KDDH/observations': 'nws/albany/observations_KDDH.json',
    });
    const time = Date.parse('2026-07-15T20:08:47Z');
    const report = await fetchNwsReport(BASE_URL, { lat: 42.7, lon: -73.8 }, time);
    expect(findWeatherHour(report.hourly, time).pressureHpa).toBeCloseTo(1011.18);
  });

  test.each(['404_outside_coverage', '500_unexpected_problem', '503_grid_expired'])(
    'rejects %s',
    (name) => {
      const json = readJson(`nws/errors/${name}.json`);
      expect(() => parseNwsGridPath(json)).toThrow(WeatherFormatError);
      expect(() => parseNwsGridForecast(json)).toThrow(WeatherFormatError);
    },
  );
});

import fc from 'fast-check';

import { answerNwsRequest } from '../../dev/weather/nwsProtocol';
import { answerOpenMeteoRequest } from '../../dev/weather/openMeteoProtocol';
import { parseNwsGridForecast } from '../../domain/weather/nwsForecast';
import { parseNwsObservations } from '../../domain/weather/nwsObservations';
import { buildOpenMeteoQuery, parseOpenMeteoForecast } from '../../domain/weather/openMeteo';
import { parseWeatherReport, WeatherFormatError } from '../../domain/weather/weatherReport';
import { buildReport, JUNE_MIDDAY, MINNEAPOLIS } from '../support/weatherFactories';

const toUrl = (path) => new URL(path, 'http://localhost');
const forecastUrl = toUrl(
  `/v1/forecast?${new URLSearchParams(buildOpenMeteoQuery(MINNEAPOLIS, 7))}`,
);

function truncateArrays(json) {
  return JSON.parse(
    JSON.stringify(json, (_, value) => (Array.isArray(value) ? value.slice(0, 3) : value)),
  );
}

/** Returns a copy of json in which the node reached by childIndexes is replacement. */
function replaceNode(json, childIndexes, replacement) {
  const keys = json && typeof json === 'object' ? Object.keys(json) : [];
  if (childIndexes.length === 0 || keys.length === 0) return replacement;
  const key = keys[childIndexes[0] % keys.length];
  const copy = structuredClone(json);
  copy[key] = replaceNode(json[key], childIndexes.slice(1), replacement);
  return copy;
}

function parseOrReturnEmpty(parse, json) {
  try {
    return parse(json);
  } catch (error) {
    if (error instanceof WeatherFormatError) return [];
    throw error;
  }
}

function isValidHour({ time, hasThunder, ...measurements }) {
  const isValidMeasurement = (value) =>
    value === null || (Number.isFinite(value) && Math.abs(value) <= 1100);
  return (
    Number.isFinite(time) &&
    typeof hasThunder === 'boolean' &&
    Object.values(measurements).every(isValidMeasurement)
  );
}

test.each([
  [
    'Open-Meteo forecast',
    answerOpenMeteoRequest(forecastUrl, JUNE_MIDDAY).body,
    parseOpenMeteoForecast,
  ],
  [
    'NWS grid',
    answerNwsRequest(toUrl('/gridpoints/DEV/767,270'), JUNE_MIDDAY).body,
    parseNwsGridForecast,
  ],
  [
    'NWS observation list',
    answerNwsRequest(toUrl('/stations/0767270/observations'), JUNE_MIDDAY).body,
    (json) => parseNwsObservations(json, JUNE_MIDDAY),
  ],
  ['stored report', buildReport(), (json) => parseWeatherReport(json)?.hourly ?? []],
])('a corrupted %s gives valid hours or a WeatherFormatError', (_, fullJson, parse) => {
  const json = truncateArrays(fullJson);
  expect(parse(json)).not.toHaveLength(0);

  const property = fc.property(
    fc.array(fc.nat(), { maxLength: 6 }),
    fc.jsonValue({ maxDepth: 2 }),
    (childIndexes, replacement) =>
      parseOrReturnEmpty(parse, replaceNode(json, childIndexes, replacement)).every(isValidHour),
  );
  fc.assert(property, { seed: 4, numRuns: 500 });
});

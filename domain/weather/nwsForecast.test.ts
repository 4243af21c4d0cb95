import { parseNwsGridForecast, parseNwsGridPath } from './nwsForecast';
import { WeatherFormatError } from './weatherReport';

function buildLayer(unit, duration, value) {
  return {
    uom: `wmoUnit:${unit}`,
    values: [{ validTime: `2026-07-15T12:00:00+00:00/${duration}`, value }],
  };
}

function parseLayers(layers) {
  return parseNwsGridForecast({
    properties: { temperature: buildLayer('degC', 'PT3H', 20), ...layers },
  });
}

test('builds the grid path from the grid coordinates', () => {
  expect(parseNwsGridPath({ properties: { gridId: 'MPX', gridX: 107, gridY: 71 } })).toBe(
    '/gridpoints/MPX/107,71',
  );
});

test.each([null, '../alerts'])('rejects the gridId %j', (gridId) => {
  expect(() => parseNwsGridPath({ properties: { gridId, gridX: 1, gridY: 1 } })).toThrow(
    WeatherFormatError,
  );
});

test.each([
  ['PT1H', 1],
  ['P1D', 24],
  ['P4DT15H', 111],
])('expands the duration %s to %i hours', (duration, hourCount) => {
  expect(parseLayers({ temperature: buildLayer('degC', duration, 20) })).toHaveLength(hourCount);
});

test('divides precipitation across its interval', () => {
  const hours = parseLayers({ quantitativePrecipitation: buildLayer('mm', 'PT2H', 5) });
  expect(hours.map(({ precipMm }) => precipMm)).toEqual([2.5, 2.5, null]);
});

test('reads thunderstorms from the weather layer', () => {
  const hours = parseLayers({
    weather: buildLayer('', 'PT1H', [{ weather: 'rain' }, { weather: 'thunderstorms' }]),
  });
  expect(hours.map(({ hasThunder }) => hasThunder)).toEqual([true, false, false]);
});

test('rejects a grid without temperatures', () => {
  expect(() => parseLayers({ temperature: buildLayer('degC', 'PT1H', null) })).toThrow(
    WeatherFormatError,
  );
});

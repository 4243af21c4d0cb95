import { getFunctionsUrl, LOOPBACK_HOST } from '../../dev/addresses';
import { findWeatherHour } from '../../domain/weather/weatherReport';
import { MINNEAPOLIS, MINNEAPOLIS_CELL } from '../support/weatherFactories';

function requestWeather(body) {
  return fetch(`${getFunctionsUrl(LOOPBACK_HOST)}/weather`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

test('returns the current weather of the cell without sign-in', async () => {
  const report = await (await requestWeather(MINNEAPOLIS)).json();

  expect(report).toMatchObject({ ...MINNEAPOLIS_CELL, provider: 'primary' });
  expect(findWeatherHour(report.hourly, Date.now())).not.toBeNull();
});

test.each([
  {},
  { lat: 91, lon: 0 },
  { lat: 'north', lon: 0 },
  { ...MINNEAPOLIS, pastDayCount: 365 },
])('refuses %j with status 400', async (body) => {
  expect((await requestWeather(body)).status).toBe(400);
});

import { buildOpenMeteoQuery, parseOpenMeteoForecast } from './openMeteo';
import { WeatherFormatError } from './weatherReport';

function buildResponse(columns, units = {}) {
  return {
    hourly_units: { temperature_2m: '°C', wind_gusts_10m: 'km/h', precipitation: 'mm', ...units },
    hourly: { time: [3600, 7200], temperature_2m: [10, 11], ...columns },
  };
}

test('rounds the requested position to 0.1°', () => {
  expect(buildOpenMeteoQuery({ lat: 44.9731, lon: -93.2654 }, 7)).toMatchObject({
    latitude: '45',
    longitude: '-93.3',
  });
});

test('converts Unix timestamps to milliseconds', () => {
  expect(parseOpenMeteoForecast(buildResponse({})).map(({ time }) => time)).toEqual([
    3_600_000, 7_200_000,
  ]);
});

test('assigns gusts and precipitation to the hour that they cover', () => {
  const [firstHour] = parseOpenMeteoForecast(
    buildResponse({ wind_gusts_10m: [5, 30], precipitation: [0, 2] }),
  );
  expect(firstHour).toMatchObject({ gustKph: 30, precipMm: 2 });
});

test('reads weather code 95 as thunder', () => {
  const hours = parseOpenMeteoForecast(buildResponse({ weather_code: [82, 95] }));
  expect(hours.map(({ hasThunder }) => hasThunder)).toEqual([false, true]);
});

test.each([null, '11', 999])('reads the temperature %j as unknown', (value) => {
  expect(
    parseOpenMeteoForecast(buildResponse({ temperature_2m: [10, value] }))[1].tempC,
  ).toBeNull();
});

test('reads a value in an unknown unit as unknown', () => {
  const response = buildResponse({ wind_gusts_10m: [5, 30] }, { wind_gusts_10m: 'beaufort' });
  expect(parseOpenMeteoForecast(response)[0].gustKph).toBeNull();
});

test('rejects a response in which every temperature is null', () => {
  expect(() => parseOpenMeteoForecast(buildResponse({ temperature_2m: [null, null] }))).toThrow(
    WeatherFormatError,
  );
});
